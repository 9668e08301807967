import { sortMealsNewestFirst } from "@/domain/meals/timeline"
import type { MealRecord } from "@/domain/records/types"
import { useRecords } from "@/hooks/useRecords"

// Shared between callers, so that opening a form does not sort the journal again.
const sortedMealsByList = new WeakMap<readonly MealRecord[], MealRecord[]>()

function getSortedMeals(meals: readonly MealRecord[]): MealRecord[] {
  const sortedMeals = sortedMealsByList.get(meals) ?? sortMealsNewestFirst(meals)
  sortedMealsByList.set(meals, sortedMeals)
  return sortedMeals
}

/** The user's meals, newest first. */
export function useSortedMeals(): readonly MealRecord[] {
  return getSortedMeals(useRecords("meal_records"))
}
