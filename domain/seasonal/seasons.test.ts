import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"
import { buildRecord } from "@/tests/buildRecord"

import { getDefaultRegion } from "./regions"
import {
  getSeasonStatus,
  listInSeason,
  listMonthRanges,
  listRecipesUsing,
  MONTHS,
  pickSeasonHighlights,
} from "./seasons"

test.each([
  [[4, 5], "inSeason"],
  [[9], "outOfSeason"],
  [MONTHS, "allYear"],
  [[], "noData"],
])("in May, the months %j mean %s", (seasonMonths, expectedStatus) => {
  expect(getSeasonStatus(seasonMonths, 5)).toBe(expectedStatus)
})

test("what is in season depends on the region", () => {
  const asparagus = expect.objectContaining({ id: "asparagus" })
  expect(listInSeason("northern", 5)).toContainEqual(asparagus)
  expect(listInSeason("southern", 5)).not.toContainEqual(asparagus)
})

test("the highlights start with one entry of each category", () => {
  const categories = pickSeasonHighlights("japan", 10, 5).map(({ category }) => category)
  expect(categories).toEqual(["vegetable", "fruit", "fish", "mushroom", "vegetable"])
})

test("a range of months continues across the new year", () => {
  expect(listMonthRanges([1, 2, 6, 11, 12])).toEqual([
    { start: 6, end: 6 },
    { start: 11, end: 2 },
  ])
})

test.each([
  ["JP", "japan"],
  ["NZ", "southern"],
  ["DE", "northern"],
  [null, "northern"],
])("the country %s starts with the region %s", (countryCode, expectedRegion) => {
  expect(getDefaultRegion(countryCode)).toBe(expectedRegion)
})

test("a recipe uses an entry under any of its names", () => {
  const recipes = ["2 eggplants", "なす 2本", "2 eggs"].map((line) =>
    buildRecord("recipes", { title: line, ingredients: parseIngredientLines([line]) }),
  )
  expect(listRecipesUsing("aubergine", recipes)).toEqual(recipes.slice(0, 2))
})
