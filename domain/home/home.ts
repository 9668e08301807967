import { addCalendarDays, type CalendarDate } from "@/domain/dates/calendarDate"
import { isEaten, sortByCreation } from "@/domain/plan/entries"
import type { CookStats } from "@/domain/recipes/cookStats"
import type { MealRecord, PlanEntry, Recipe } from "@/domain/records/types"
import { compareCodeUnits } from "@/domain/text/compare"

const STALE_DAY_COUNT = 60

export interface StaleRecipe {
  recipe: Recipe
  lastCookedAt: CalendarDate
}

/** Returns the recipes last cooked 60 or more days ago, longest ago first. */
export function findStaleRecipes(
  recipes: readonly Recipe[],
  cookStats: ReadonlyMap<string, CookStats>,
  today: CalendarDate,
): StaleRecipe[] {
  const latestDate = addCalendarDays(today, -STALE_DAY_COUNT)
  const staleRecipes: StaleRecipe[] = []
  for (const recipe of recipes) {
    const lastCookedAt = cookStats.get(recipe.id)?.lastCookedAt
    if (lastCookedAt && lastCookedAt <= latestDate) staleRecipes.push({ recipe, lastCookedAt })
  }
  return staleRecipes.sort((a, b) => compareCodeUnits(a.lastCookedAt, b.lastCookedAt))
}

/** Returns today's entries from every plan that the user can see: uneaten first, then recipes. */
export function listTodayEntries(
  entries: readonly PlanEntry[],
  meals: readonly MealRecord[],
  today: CalendarDate,
): PlanEntry[] {
  const todayMeals = meals.filter((meal) => meal.date === today)
  const getRank = (entry: PlanEntry): number =>
    (isEaten(entry, todayMeals, today) ? 2 : 0) + (entry.type === "recipe" ? 0 : 1)
  return sortByCreation(entries.filter((entry) => entry.date === today)).sort(
    (a, b) => getRank(a) - getRank(b),
  )
}

export function getDayPeriod(hour: number): "morning" | "afternoon" | "evening" {
  if (hour >= 4 && hour < 12) return "morning"
  return hour >= 12 && hour < 17 ? "afternoon" : "evening"
}
