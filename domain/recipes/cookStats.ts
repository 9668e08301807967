import type { CalendarDate } from "@/domain/dates/calendarDate"
import type { MealRecord } from "@/domain/records/types"

export type CookedLabel = "tried" | "repertoire" | "staple"
export type RecipeLabel = "none" | CookedLabel

export interface CookStats {
  cookCount: number
  lastCookedAt: CalendarDate | null
  label: RecipeLabel
}

/** Has an entry for each recipe that was cooked at least once. */
export type CookStatsByRecipeId = ReadonlyMap<string, CookStats>

const NEVER_COOKED: CookStats = { cookCount: 0, lastCookedAt: null, label: "none" }

export function getRecipeLabel(cookCount: number): RecipeLabel {
  if (cookCount >= 10) return "staple"
  if (cookCount >= 3) return "repertoire"
  return cookCount >= 1 ? "tried" : "none"
}

/** Returns the label that a recipe earns on reaching `cookCount`, or null when it keeps its label. */
export function findNewLabel(cookCount: number): CookedLabel | null {
  const label = getRecipeLabel(cookCount)
  return label === "none" || label === getRecipeLabel(cookCount - 1) ? null : label
}

/** Derives the statistics from the viewer's own meal records. Meals eaten out do not count. */
export function computeCookStats(
  meals: readonly Pick<MealRecord, "kind" | "recipeId" | "date">[],
): CookStatsByRecipeId {
  const statsByRecipeId = new Map<string, CookStats>()
  for (const { kind, recipeId, date } of meals) {
    if (kind !== "home" || recipeId === null) continue
    const stats = statsByRecipeId.get(recipeId) ?? { ...NEVER_COOKED }
    stats.cookCount += 1
    stats.label = getRecipeLabel(stats.cookCount)
    if (stats.lastCookedAt === null || date > stats.lastCookedAt) stats.lastCookedAt = date
    statsByRecipeId.set(recipeId, stats)
  }
  return statsByRecipeId
}

export function getCookStats(statsByRecipeId: CookStatsByRecipeId, recipeId: string): CookStats {
  return statsByRecipeId.get(recipeId) ?? NEVER_COOKED
}
