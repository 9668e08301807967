import { useEffect, useState } from "react"

/** Counts down to `time`, in epoch milliseconds, and stays right after time in the background. */
export function useSecondsUntil(time: number): number {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000)
    return () => clearInterval(timer)
  }, [])
  return Math.max(0, Math.round((time - now) / 1000))
}
