import { useEffect } from "react"

import { isTimerRinging, type Timer } from "@/domain/cooking/timers"
import { useClockValue } from "@/hooks/useClockValue"
import { useDevice } from "@/hooks/useDevice"
import { useIsAppActive } from "@/hooks/useIsAppActive"

const HAPTIC_INTERVAL_MS = 1500

/** Sounds and vibrates while a timer rings. In the background its notification does that. */
export function useRinging(timers: readonly Timer[]): void {
  const { alarm, haptics } = useDevice()
  const isAppActive = useIsAppActive()
  const isRinging = useClockValue((now) => timers.some((timer) => isTimerRinging(timer, now)))

  useEffect(() => {
    if (!isRinging || !isAppActive) return
    const stopAlarm = alarm.start()
    haptics.play("warning")
    const interval = setInterval(() => haptics.play("warning"), HAPTIC_INTERVAL_MS)
    return () => {
      stopAlarm()
      clearInterval(interval)
    }
  }, [alarm, haptics, isAppActive, isRinging])
}
