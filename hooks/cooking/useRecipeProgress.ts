import { useMemo } from "react"

import {
  clampStepIndex,
  getFinishIndex,
  type SessionRecipe,
  updateRecipe,
} from "@/domain/cooking/session"
import { scaleIngredient } from "@/domain/ingredients/scaleIngredient"
import type { Ingredient } from "@/domain/records/types"
import { useVisibleRecipe, type VisibleRecipe } from "@/hooks/queries/useVisibleRecipe"
import { updateSession } from "@/stores/cooking"

export interface RecipeProgress {
  source: VisibleRecipe
  stepCount: number
  /** Scaled to the session's servings. */
  ingredients: Ingredient[]
  stepIndex: number
  /** Empty on a page that is not a step. */
  stepText: string
  isLastStep: boolean
  isFinished: boolean
  moveBy(offset: number): void
}

export function useRecipeProgress(sessionRecipe: SessionRecipe | undefined): RecipeProgress {
  const { recipeId = "", servings = 1, stepIndex: storedIndex = 0 } = sessionRecipe ?? {}
  const source = useVisibleRecipe(sessionRecipe?.recipeId)
  const { recipe } = source
  const steps = recipe?.steps ?? []
  const stepIndex = clampStepIndex(storedIndex, steps.length)
  const finishIndex = getFinishIndex(steps.length)
  const ingredients = useMemo(
    () =>
      recipe?.ingredients.map((row) => scaleIngredient(row, recipe.baseServings, servings)) ?? [],
    [recipe, servings],
  )

  return {
    source,
    stepCount: steps.length,
    ingredients,
    stepIndex,
    stepText: steps[stepIndex] ?? "",
    isLastStep: stepIndex === finishIndex - 1,
    isFinished: stepIndex === finishIndex,
    moveBy: (offset) =>
      updateSession((session) =>
        updateRecipe(session, recipeId, {
          stepIndex: clampStepIndex(stepIndex + offset, steps.length),
        }),
      ),
  }
}
