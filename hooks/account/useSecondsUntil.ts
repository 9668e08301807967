import { useClockValue } from "@/hooks/useClockValue"

/** Counts down to `time`, in epoch milliseconds, and stays right after time in the background. */
export function useSecondsUntil(time: number): number {
  return useClockValue((now) => Math.max(0, Math.round((time - now) / 1000)), 1000)
}
