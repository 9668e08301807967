import type { Recipe } from "@/domain/records/types"
import { compareCodeUnits } from "@/domain/text/compare"
import { normalizeName, normalizeSearchText } from "@/domain/text/normalize"

import {
  type CookStats,
  type CookStatsByRecipeId,
  getCookStats,
  type RecipeLabel,
} from "./cookStats"

export const RECIPE_SOURCES = ["all", "mine", "arranged", "favorites", "group"] as const
export const RECIPE_SORT_ORDERS = ["newest", "title", "mostCooked", "recentlyCooked"] as const
export const RECIPE_LABELS = ["staple", "repertoire", "tried", "none"] as const

export type RecipeSource = (typeof RECIPE_SOURCES)[number]
export type RecipeSortOrder = (typeof RECIPE_SORT_ORDERS)[number]

export interface RecipeFilter {
  query: string
  source: RecipeSource
  /** A recipe must have one of these labels, unless the list is empty. */
  labels: RecipeLabel[]
  /** A recipe must have all of these tags. */
  tags: string[]
}

export const EMPTY_FILTER: RecipeFilter = { query: "", source: "all", labels: [], tags: [] }

interface SearchKeys {
  title: string
  /** The title, ingredient names and tags. */
  text: string
  tagKeys: string[]
}

export interface RecipeEntry {
  recipe: Recipe
  stats: CookStats
  sources: RecipeSource[]
  keys: SearchKeys
}

export interface RecipeListContext {
  statsByRecipeId: CookStatsByRecipeId
  favoriteIds: ReadonlySet<string>
  groupIds: ReadonlySet<string>
  isOwnRecipe: (recipe: Recipe) => boolean
}

// An unchanged record keeps its identity, so a save normalizes one recipe and not the whole list.
const searchKeysByRecipe = new WeakMap<Recipe, SearchKeys>()

function getSearchKeys(recipe: Recipe): SearchKeys {
  let keys = searchKeysByRecipe.get(recipe)
  if (!keys) {
    const texts = [recipe.title, ...recipe.ingredients.map(({ name }) => name), ...recipe.tags]
    keys = {
      title: normalizeSearchText(recipe.title),
      text: normalizeSearchText(texts.join(" ")),
      tagKeys: recipe.tags.map(normalizeName),
    }
    searchKeysByRecipe.set(recipe, keys)
  }
  return keys
}

function listSources(recipe: Recipe, context: RecipeListContext): RecipeSource[] {
  const isOwn = context.isOwnRecipe(recipe)
  const sources: RecipeSource[] = []
  if (isOwn) sources.push(recipe.sourceRecipeId === null ? "mine" : "arranged")
  if (context.favoriteIds.has(recipe.id)) sources.push("favorites")
  if (!isOwn && recipe.groupIds.some((id) => context.groupIds.has(id))) sources.push("group")
  return sources.length > 0 ? ["all", ...sources] : []
}

/** Prepares `recipes` for searching. A recipe from no source, such as a planned one, is left out. */
export function createRecipeEntries(
  recipes: readonly Recipe[],
  context: RecipeListContext,
): RecipeEntry[] {
  return recipes
    .map((recipe) => ({
      recipe,
      stats: getCookStats(context.statsByRecipeId, recipe.id),
      sources: listSources(recipe, context),
      keys: getSearchKeys(recipe),
    }))
    .filter(({ sources }) => sources.length > 0)
}

const COMPARATORS: Record<RecipeSortOrder, (first: RecipeEntry, second: RecipeEntry) => number> = {
  newest: (first, second) => compareCodeUnits(second.recipe.createdAt, first.recipe.createdAt),
  title: (first, second) => compareCodeUnits(first.keys.title, second.keys.title),
  mostCooked: (first, second) => second.stats.cookCount - first.stats.cookCount,
  recentlyCooked: (first, second) =>
    compareCodeUnits(second.stats.lastCookedAt ?? "", first.stats.lastCookedAt ?? ""),
}

export function sortRecipeEntries(
  entries: readonly RecipeEntry[],
  sortOrder: RecipeSortOrder,
): RecipeEntry[] {
  const compare = COMPARATORS[sortOrder]
  return [...entries].sort(
    (first, second) => compare(first, second) || COMPARATORS.title(first, second),
  )
}

export interface RecipeSearchResult {
  entries: RecipeEntry[]
  /** The number of entries that each source would show with the rest of the filter. */
  sourceCounts: Record<RecipeSource, number>
}

/** Keeps the entries that contain every word of the query. Title matches come first. */
export function searchRecipeEntries(
  entries: readonly RecipeEntry[],
  filter: RecipeFilter,
): RecipeSearchResult {
  const terms = normalizeSearchText(filter.query).split(" ").filter(Boolean)
  const tagKeys = filter.tags.map(normalizeName)
  const sourceCounts = { all: 0, mine: 0, arranged: 0, favorites: 0, group: 0 }
  const titleMatches: RecipeEntry[] = []
  const otherMatches: RecipeEntry[] = []
  for (const entry of entries) {
    const { keys, stats, sources } = entry
    if (!terms.every((term) => keys.text.includes(term))) continue
    if (filter.labels.length > 0 && !filter.labels.includes(stats.label)) continue
    if (!tagKeys.every((tagKey) => keys.tagKeys.includes(tagKey))) continue
    for (const source of sources) sourceCounts[source] += 1
    if (!sources.includes(filter.source)) continue
    const matches = terms.every((term) => keys.title.includes(term)) ? titleMatches : otherMatches
    matches.push(entry)
  }
  return { entries: titleMatches.concat(otherMatches), sourceCounts }
}

export function countLabels(entries: readonly RecipeEntry[]): Record<RecipeLabel, number> {
  const counts = { none: 0, tried: 0, repertoire: 0, staple: 0 }
  for (const { stats } of entries) counts[stats.label] += 1
  return counts
}
