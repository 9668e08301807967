import { useEffect, useEffectEvent, useState } from "react"
import { useTranslation } from "react-i18next"

import type { Timer } from "@/domain/cooking/timers"
import { useDevice } from "@/hooks/useDevice"
import { useIsAppActive } from "@/hooks/useIsAppActive"
import { TimerScheduler } from "@/services/cooking/TimerScheduler"
import { setNotificationPermission, useNotificationPermissionStore } from "@/stores/cooking"

/** Schedules a notification per running timer. They outlive this hook, to ring after the app exits. */
export function useTimerNotifications(timers: readonly Timer[]): void {
  const { t } = useTranslation()
  const { notifications } = useDevice()
  const isAppActive = useIsAppActive()
  const { permission } = useNotificationPermissionStore()
  const [scheduler] = useState(() => new TimerScheduler(notifications))
  const hasTimers = timers.length > 0

  const requestPermission = useEffectEvent(() =>
    notifications.requestPermission(t("cooking.timer.channel")),
  )
  useEffect(() => {
    if (hasTimers) void requestPermission().then(setNotificationPermission)
  }, [hasTimers])

  // The user may have changed the permission in the system settings.
  useEffect(() => {
    if (isAppActive) void notifications.getPermission().then(setNotificationPermission)
  }, [isAppActive, notifications])

  // A new permission needs new requests: iOS drops those made before it was granted.
  useEffect(() => {
    void scheduler.update(timers, t("cooking.timer.finished"))
  }, [permission, scheduler, t, timers])
}
