import { useCallback, useSyncExternalStore } from "react"

/** Returns `getValue(now)`, checked every `intervalMs`. It re-renders only when the value changes. */
export function useClockValue<Value extends string | number | boolean>(
  getValue: (now: number) => Value,
  intervalMs = 250,
): Value {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const interval = setInterval(onChange, intervalMs)
      return () => clearInterval(interval)
    },
    [intervalMs],
  )
  return useSyncExternalStore(subscribe, () => getValue(Date.now()))
}
