import { useTranslation } from "react-i18next"

import type { SessionRecipe } from "@/domain/cooking/session"
import { isTimerFinished } from "@/domain/cooking/timers"
import type { VoiceCommand } from "@/domain/cooking/voiceCommands"
import { formatIngredientLine } from "@/domain/ingredients/formatAmount"
import { useAnnouncement } from "@/hooks/useAnnouncement"
import { useDevice } from "@/hooks/useDevice"
import { updateTimers } from "@/stores/cooking"

import { type RecipeProgress, useRecipeProgress } from "./useRecipeProgress"
import { useStartTimer } from "./useStartTimer"
import { type StepReader, useStepReader } from "./useStepReader"

interface CookingControls {
  progress: RecipeProgress
  reader: StepReader
  moveBy(offset: number): void
  runCommand(command: VoiceCommand): void
}

/** What buttons and voice commands do to the visible recipe. */
export function useCookingControls(sessionRecipe: SessionRecipe | undefined): CookingControls {
  const { t } = useTranslation()
  const { haptics } = useDevice()
  const startTimer = useStartTimer()
  const progress = useRecipeProgress(sessionRecipe)
  const pageText = progress.isFinished
    ? t("cooking.finished.title")
    : progress.stepText || progress.ingredients.map(formatIngredientLine).join("\n")
  const reader = useStepReader(pageText)
  useAnnouncement(pageText)

  function moveBy(offset: number): void {
    if (!progress.source.recipe) return
    haptics.play("selection")
    progress.moveBy(offset)
  }

  function runCommand(command: VoiceCommand): void {
    switch (command.type) {
      case "next":
        return moveBy(1)
      case "back":
        return moveBy(-1)
      case "repeat":
        return reader.start()
      case "stop":
        return updateTimers((timers) =>
          timers.filter((timer) => !isTimerFinished(timer, Date.now())),
        )
      case "timer": {
        const stepName = t("cooking.timer.stepName", { number: progress.stepIndex + 1 })
        return startTimer(command.seconds, [sessionRecipe?.title, progress.stepText && stepName])
      }
    }
  }

  return { progress, reader, moveBy, runCommand }
}
