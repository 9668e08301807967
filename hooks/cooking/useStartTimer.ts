import { useTranslation } from "react-i18next"

import { addTimer, createTimer } from "@/domain/cooking/timers"
import { useDevice } from "@/hooks/useDevice"
import { updateTimers } from "@/stores/cooking"

/** Returns a function that starts a timer named after the parts that are defined: "Rice · steam". */
export function useStartTimer(): (seconds: number, nameParts: (string | undefined)[]) => void {
  const { t } = useTranslation()
  const { haptics, ids, system } = useDevice()

  return function startTimer(seconds, nameParts) {
    const name = nameParts.filter(Boolean).join(" · ") || t("cooking.timer.defaultName")
    updateTimers((timers) =>
      addTimer(timers, createTimer(ids.createUuid(), name, seconds, Date.now())),
    )
    haptics.play("success")
    system.announce(t("cooking.timer.started", { name }))
  }
}
