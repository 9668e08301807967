import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import type { SessionRecipe } from "@/domain/cooking/session"
import { useCloseRecipe } from "@/hooks/cooking/useCloseRecipe"
import { useLogMeal } from "@/hooks/useLogMeal"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { useToday } from "@/hooks/useToday"
import { dismissToast } from "@/stores/toast"

export function FinishOptions({ sessionRecipe }: { sessionRecipe: SessionRecipe }): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const logMeal = useLogMeal()
  const today = useToday()
  const closeRecipe = useCloseRecipe()
  const { recipeId, title } = sessionRecipe

  function finishRecipe(): string {
    const meal = logMeal({ date: today, recipeId, title })
    closeRecipe(recipeId)
    return meal.id
  }

  function finishWithPhoto(): void {
    const mealId = finishRecipe()
    dismissToast()
    navigation.navigate("MealEditor", { mealId, addsPhoto: true })
  }

  return (
    <EmptyState
      illustration="bowl"
      title={t("cooking.finished.title")}
      message={t("cooking.finished.message", { title })}
    >
      <Button
        size="large"
        icon="camera"
        label={t("cooking.finished.withPhoto")}
        onPress={finishWithPhoto}
      />
      <Button
        size="large"
        variant="secondary"
        icon="checkmark-circle-outline"
        label={t("cooking.finished.withoutPhoto")}
        onPress={finishRecipe}
      />
      <Button
        size="large"
        variant="text"
        label={t("cooking.finished.skip")}
        onPress={() => closeRecipe(recipeId)}
      />
    </EmptyState>
  )
}
