import type { Recipe } from "@/domain/records/types"

import {
  findSeasonalIngredient,
  SEASONAL_CATEGORIES,
  SEASONAL_INGREDIENTS,
  type SeasonalIngredient,
} from "./catalog"
import type { SeasonRegion } from "./regions"

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const

export type SeasonStatus = "inSeason" | "outOfSeason" | "allYear" | "noData"

export interface MonthRange {
  start: number
  end: number
}

export function getSeasonStatus(seasonMonths: readonly number[], month: number): SeasonStatus {
  if (seasonMonths.length === 0) return "noData"
  if (seasonMonths.length === MONTHS.length) return "allYear"
  return seasonMonths.includes(month) ? "inSeason" : "outOfSeason"
}

/** Returns what is in season in `month`, the shortest season first, since it is easiest to miss. */
export function listInSeason(region: SeasonRegion, month: number): SeasonalIngredient[] {
  return SEASONAL_INGREDIENTS.filter(({ seasonMonths }) =>
    seasonMonths[region].includes(month),
  ).sort((first, second) => first.seasonMonths[region].length - second.seasonMonths[region].length)
}

/** Returns `count` entries in season, taking each category in turn so that the choice is varied. */
export function pickSeasonHighlights(
  region: SeasonRegion,
  month: number,
  count: number,
): SeasonalIngredient[] {
  const inSeason = listInSeason(region, month)
  const listsByCategory = SEASONAL_CATEGORIES.map((category) =>
    inSeason.filter((ingredient) => ingredient.category === category),
  )
  return Array.from({ length: count })
    .flatMap((_, rank) => listsByCategory.flatMap((list) => list[rank] ?? []))
    .slice(0, count)
}

/** Joins consecutive months, across the new year too. A season of all 12 months has no range. */
export function listMonthRanges(seasonMonths: readonly number[]): MonthRange[] {
  const starts = seasonMonths.filter((month) => !seasonMonths.includes(addMonths(month, -1)))
  return starts.map((start) => {
    let end = start
    while (seasonMonths.includes(addMonths(end, 1))) end = addMonths(end, 1)
    return { start, end }
  })
}

const seasonalIdsByRecipe = new WeakMap<Recipe, Set<string | undefined>>()

export function listRecipesUsing(ingredientId: string, recipes: readonly Recipe[]): Recipe[] {
  return recipes.filter((recipe) => {
    let seasonalIds = seasonalIdsByRecipe.get(recipe)
    if (!seasonalIds) {
      seasonalIds = new Set(recipe.ingredients.map(({ name }) => findSeasonalIngredient(name)?.id))
      seasonalIdsByRecipe.set(recipe, seasonalIds)
    }
    return seasonalIds.has(ingredientId)
  })
}

function addMonths(month: number, monthCount: number): number {
  return ((month + monthCount + 11) % 12) + 1
}
