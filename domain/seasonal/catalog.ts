import bundledIngredients from "@/assets/data/seasonalIngredients.json"
import { normalizeSearchText } from "@/domain/text/normalize"

import type { GLYPH_PATHS } from "./glyphs"
import type { SeasonRegion } from "./regions"

export const SEASONAL_CATEGORIES = ["vegetable", "fruit", "fish", "mushroom"] as const

type SeasonalCategory = (typeof SEASONAL_CATEGORIES)[number]

interface LocalizedText {
  en: string
  ja: string
}

export interface SeasonalIngredient {
  id: string
  category: SeasonalCategory
  /** The drawing that stands for it, and the tint behind that. */
  glyph: keyof typeof GLYPH_PATHS
  tone: "rose" | "sage" | "indigo" | "gold" | "neutral"
  name: LocalizedText
  aliases: string[]
  /** Months from 1 to 12. Empty where the region has no harvest on record. */
  seasonMonths: Record<SeasonRegion, number[]>
  prepTips: LocalizedText
  storageTips: LocalizedText
}

// A JSON import widens the union fields to string. catalog.test.ts checks their values.
export const SEASONAL_INGREDIENTS = bundledIngredients as SeasonalIngredient[]

// Only words that leave it the same fresh ingredient: "dried tomato" and "water chestnut" are not.
const LEADING_QUALIFIER =
  /^(?:(?:large|medium|small|big|baby|fresh|freshly|ripe|raw|whole|young|organic|red|green|white|yellow|finely|thinly|roughly|chopped|diced|sliced|minced|grated|shredded|peeled|skinless|boneless|squeezed) |新|生|春|完熟|刻み|おろし|ゆで|むき)/
const TRAILING_PART =
  /(?: (?:fillets?|steaks?|leaf|leaves|cloves?|florets?|stalks?|sticks?|sprigs?|bulbs?|wedges?|slices?|juice|zest)|の?(?:切り身|みじん切り|薄切り|せん切り|千切り|すりおろし|絞り汁|果汁|汁))$/
const REMARK = /[(,、].*$/

const namesByIngredient = new Map(
  SEASONAL_INGREDIENTS.map((ingredient) => [
    ingredient,
    [ingredient.name.en, ingredient.name.ja, ...ingredient.aliases].map(normalizeSearchText),
  ]),
)

const ingredientsByName = new Map(
  [...namesByIngredient].flatMap(([ingredient, names]) =>
    names.flatMap(listInflections).map((name) => [name, ingredient] as const),
  ),
)

export function getSeasonalIngredient(id: string): SeasonalIngredient {
  const match = SEASONAL_INGREDIENTS.find((ingredient) => ingredient.id === id)
  if (!match) throw new Error(`No seasonal ingredient has id=${id}`)
  return match
}

/** Returns the entry for an ingredient name as a recipe writes it, such as "ripe tomatoes". */
export function findSeasonalIngredient(name: string): SeasonalIngredient | undefined {
  let candidate = normalizeSearchText(name).replace(REMARK, "").trim()
  for (;;) {
    const ingredient =
      ingredientsByName.get(candidate) ??
      ingredientsByName.get(candidate.replace(TRAILING_PART, ""))
    if (ingredient || !LEADING_QUALIFIER.test(candidate)) return ingredient
    candidate = candidate.replace(LEADING_QUALIFIER, "")
  }
}

/** Returns the entries with `query` in a name or alias of either language, an exact match first. */
export function searchSeasonalIngredients(query: string): SeasonalIngredient[] {
  const text = normalizeSearchText(query)
  const exactMatch = findSeasonalIngredient(query)
  const partialMatches = SEASONAL_INGREDIENTS.filter(
    (ingredient) =>
      ingredient !== exactMatch &&
      namesByIngredient.get(ingredient)?.some((name) => name.includes(text)),
  )
  return exactMatch ? [exactMatch, ...partialMatches] : partialMatches
}

function listInflections(name: string): string[] {
  return /[a-z]$/.test(name) ? [name, `${name}s`, `${name}es`, name.replace(/y$/, "ies")] : [name]
}
