import { toCalendarDate } from "@/domain/dates/calendarDate"
import { type CookedLabel, findNewLabel, getCookStats } from "@/domain/recipes/cookStats"
import type { Recipe } from "@/domain/records/types"
import { useLogMeal } from "@/hooks/useLogMeal"

import { useCookStats } from "./useCookStats"

/** Returns the "Cooked it" action, which logs a home meal of the recipe for today. */
export function useLogCooked(
  onNewLabel?: (label: CookedLabel) => void,
): (recipe: Pick<Recipe, "id" | "title">) => void {
  const logMeal = useLogMeal()
  const statsByRecipeId = useCookStats()

  return function logCooked({ id, title }) {
    logMeal({ date: toCalendarDate(new Date()), recipeId: id, title })
    const newLabel = findNewLabel(getCookStats(statsByRecipeId, id).cookCount + 1)
    if (newLabel) onNewLabel?.(newLabel)
  }
}
