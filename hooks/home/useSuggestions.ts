import { useMemo, useState } from "react"
import { useTranslation } from "react-i18next"

import type { PlanEntry } from "@/domain/records/types"
import { rankSuggestions, type Suggestion } from "@/domain/suggestions/suggestions"
import { usePlanScope } from "@/hooks/plan/usePlanScope"
import { useRecipeSharing } from "@/hooks/plan/useRecipeSharing"
import { useRecentSharedMeals } from "@/hooks/queries/useSharedMeals"
import { useReadableRecipes } from "@/hooks/queries/useVisibleRecipe"
import { useCookStats } from "@/hooks/recipes/useCookStats"
import { useRecords } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { useToday } from "@/hooks/useToday"
import { dismissToast, showToast } from "@/stores/toast"

import { useTodayEntries } from "./useTodayEntries"

interface Suggestions {
  suggestions: Suggestion[]
  isPlanned(suggestion: Suggestion): boolean
  /** Adds the suggestion to today's plan, or takes it out again. */
  togglePlanned(suggestion: Suggestion): void
}

export function useSuggestions(): Suggestions {
  const { t } = useTranslation()
  const { records, device } = useServices()
  const { groupId } = usePlanScope()
  const { canShare, share } = useRecipeSharing()
  const today = useToday()
  const recipes = useReadableRecipes()
  const cookStats = useCookStats()
  const meals = useRecords("meal_records")
  const groupMeals = useRecentSharedMeals()
  const todayEntries = useTodayEntries()
  // Ranking against the plan as it was on opening keeps a tapped row where it is.
  const [planEntries] = useState(todayEntries)
  const suggestions = useMemo(
    () => rankSuggestions({ today, recipes, cookStats, meals, planEntries, groupMeals }),
    [cookStats, groupMeals, meals, planEntries, recipes, today],
  )

  function findEntry({ recipe, title }: Suggestion): PlanEntry | undefined {
    return todayEntries.find((entry) =>
      recipe ? entry.recipeId === recipe.id : entry.text === title,
    )
  }

  function addToPlan({ recipe, title }: Suggestion): void {
    const entry = records.create("plan_entries", {
      date: today,
      type: recipe ? "recipe" : "text",
      recipeId: recipe?.id ?? null,
      text: title,
      servings: recipe?.baseServings ?? null,
      groupId,
    })
    const actions = [
      { label: t("common.undo"), onPress: () => records.remove("plan_entries", [entry.id]) },
    ]
    if (recipe && groupId && canShare(recipe, groupId)) {
      actions.push({
        label: t("home.suggestions.shareRecipe"),
        onPress: () => share(recipe, groupId),
      })
    }
    device.haptics.play("success")
    showToast({ message: t("home.suggestions.added", { title }), actions })
  }

  return {
    suggestions,
    isPlanned: (suggestion) => findEntry(suggestion) !== undefined,
    togglePlanned(suggestion) {
      const entry = findEntry(suggestion)
      if (!entry) return addToPlan(suggestion)
      records.remove("plan_entries", [entry.id])
      dismissToast()
    },
  }
}
