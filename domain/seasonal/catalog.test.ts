import { normalizeSearchText } from "@/domain/text/normalize"

import {
  findSeasonalIngredient,
  SEASONAL_CATEGORIES,
  SEASONAL_INGREDIENTS,
  searchSeasonalIngredients,
} from "./catalog"
import { GLYPH_PATHS } from "./glyphs"
import { MONTHS } from "./seasons"

describe("the bundled list", () => {
  test("has at least 120 entries with different ids", () => {
    const ids = new Set(SEASONAL_INGREDIENTS.map(({ id }) => id))
    expect(ids.size).toBe(SEASONAL_INGREDIENTS.length)
    expect(ids.size).toBeGreaterThanOrEqual(120)
  })

  test("uses exactly the known categories", () => {
    const categories = SEASONAL_INGREDIENTS.map(({ category }) => category)
    expect(new Set(categories)).toEqual(new Set(SEASONAL_CATEGORIES))
  })

  test("uses exactly the known glyphs", () => {
    const glyphs = SEASONAL_INGREDIENTS.map(({ glyph }) => glyph)
    expect(new Set(glyphs)).toEqual(new Set(Object.keys(GLYPH_PATHS)))
  })

  test("uses exactly the known tones", () => {
    const tones = SEASONAL_INGREDIENTS.map(({ tone }) => tone)
    expect(new Set(tones)).toEqual(new Set(["rose", "sage", "indigo", "gold", "neutral"]))
  })

  test("uses only the months 1 to 12", () => {
    const months = SEASONAL_INGREDIENTS.flatMap(({ seasonMonths }) => Object.values(seasonMonths))
    expect(new Set(months.flat())).toEqual(new Set(MONTHS))
  })

  test("has a preparation tip of its own for each entry, in both languages", () => {
    const tips = SEASONAL_INGREDIENTS.flatMap(({ prepTips }) => [prepTips.en, prepTips.ja])
    expect(new Set(tips).size).toBe(SEASONAL_INGREDIENTS.length * 2)
  })

  test("gives no name to two entries", () => {
    const names = SEASONAL_INGREDIENTS.flatMap(({ name, aliases }) => [
      ...new Set([name.en, name.ja, ...aliases].map(normalizeSearchText)),
    ])
    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([])
  })
})

test.each([
  ["Large ripe tomatoes", "tomato"],
  ["strawberries", "strawberry"],
  ["eggplant", "aubergine"],
  ["sweet potatoes", "sweet-potato"],
  ["green onions, sliced", "spring-onion"],
  ["red onion", "onion"],
  ["garlic cloves", "garlic"],
  ["salmon fillets (skin on)", "salmon"],
  ["タマネギ", "onion"],
  ["新玉ねぎ（中）", "onion"],
  ["生鮭の切り身", "salmon"],
  ["生姜", "ginger"],
])("%s is the entry %s", (name, expectedId) => {
  expect(findSeasonalIngredient(name)?.id).toBe(expectedId)
})

test.each([
  "black pepper",
  "garlic powder",
  "water chestnuts",
  "dried basil",
  "春雨",
  "鶏もも肉",
  "",
])("%j has no entry", (name) => {
  expect(findSeasonalIngredient(name)).toBeUndefined()
})

test("a search lists the exact match before partial ones", () => {
  const ids = searchSeasonalIngredients("pear").map(({ id }) => id)
  expect(ids[0]).toBe("pear")
  expect(ids).toContain("asian-pear")
})
