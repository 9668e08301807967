import { computeCookStats, type CookStatsByRecipeId } from "@/domain/recipes/cookStats"
import type { MealRecord } from "@/domain/records/types"
import { useRecords } from "@/hooks/useRecords"

// Shared by all callers, so that a list of rows reads the meal records once.
const statsByMealList = new WeakMap<readonly MealRecord[], CookStatsByRecipeId>()

function getStats(meals: readonly MealRecord[]): CookStatsByRecipeId {
  const stats = statsByMealList.get(meals) ?? computeCookStats(meals)
  statsByMealList.set(meals, stats)
  return stats
}

/** Returns the viewer's statistics. Other members' meal records are never stored on the device. */
export function useCookStats(): CookStatsByRecipeId {
  return getStats(useRecords("meal_records"))
}
