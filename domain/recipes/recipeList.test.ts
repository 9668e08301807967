import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"
import type { Recipe } from "@/domain/records/types"
import { buildRecord } from "@/tests/buildRecord"

import { computeCookStats } from "./cookStats"
import {
  countLabels,
  createRecipeEntries,
  EMPTY_FILTER,
  type RecipeFilter,
  searchRecipeEntries,
  sortRecipeEntries,
} from "./recipeList"

function buildRecipe(title: string, fields: Partial<Recipe> = {}) {
  return buildRecord("recipes", { id: title, title, ownerId: "me", ...fields })
}

const RECIPES = [
  buildRecipe("Ginger cake", {
    ingredients: parseIngredientLines(["200 g caramel"]),
    tags: ["Baking"],
  }),
  buildRecipe("Crème caramel", { tags: ["baking", "French"] }),
  buildRecipe("豚肉の生姜焼き", { sourceRecipeId: "original" }),
  buildRecipe("バンバンジー", { ownerId: "ken", groupIds: ["family"] }),
  buildRecipe("パン", { ownerId: "stranger" }),
  buildRecipe("Only planned", { ownerId: "stranger" }),
]

const ENTRIES = createRecipeEntries(RECIPES, {
  statsByRecipeId: computeCookStats([
    { kind: "home", recipeId: "パン", date: "2027-01-01" },
    { kind: "home", recipeId: "パン", date: "2027-01-02" },
    { kind: "home", recipeId: "Ginger cake", date: "2027-01-03" },
  ]),
  favoriteIds: new Set(["パン"]),
  groupIds: new Set(["family"]),
  isOwnRecipe: ({ ownerId }) => ownerId === "me",
})

function searchTitles(filter: Partial<RecipeFilter>) {
  return searchRecipeEntries(ENTRIES, { ...EMPTY_FILTER, ...filter }).entries.map(
    ({ recipe }) => recipe.title,
  )
}

test.each([
  ["creme", ["Crème caramel"]],
  ["生姜", ["豚肉の生姜焼き"]],
  ["パン", ["パン"]],
  ["ばんばん", ["バンバンジー"]],
  ["french", ["Crème caramel"]],
  ["caramel　GINGER ", ["Ginger cake"]],
])("searching for %s finds %j", (query, expected) => {
  expect(searchTitles({ query })).toEqual(expected)
})

test("a title match comes before an ingredient match", () => {
  expect(searchTitles({ query: "caramel" })).toEqual(["Crème caramel", "Ginger cake"])
})

test.each([
  ["mine", ["Ginger cake", "Crème caramel"]],
  ["arranged", ["豚肉の生姜焼き"]],
  ["favorites", ["パン"]],
  ["group", ["バンバンジー"]],
] as const)("the source %s lists %j", (source, expected) => {
  expect(searchTitles({ source })).toEqual(expected)
})

test("a recipe that is only planned is not listed", () => {
  expect(searchTitles({})).not.toContain("Only planned")
})

test("a recipe must have every chosen tag, in any letter case", () => {
  expect(searchTitles({ tags: ["Baking", "French"] })).toEqual(["Crème caramel"])
})

test("a recipe must have one of the chosen labels", () => {
  expect(searchTitles({ labels: ["tried", "staple"] })).toEqual(["Ginger cake", "パン"])
})

test("source counts follow the query but not the chosen source", () => {
  const { sourceCounts } = searchRecipeEntries(ENTRIES, {
    ...EMPTY_FILTER,
    query: "ン",
    source: "mine",
  })

  expect(sourceCounts).toEqual({ all: 2, mine: 0, arranged: 0, favorites: 1, group: 1 })
})

test("labels are counted", () => {
  expect(countLabels(ENTRIES)).toEqual({ none: 3, tried: 2, repertoire: 0, staple: 0 })
})

test.each([
  ["newest", ["パン", "バンバンジー"]],
  ["title", ["Crème caramel", "Ginger cake"]],
  ["mostCooked", ["パン", "Ginger cake"]],
  ["recentlyCooked", ["Ginger cake", "パン"]],
] as const)("sorting by %s starts with %j", (sortOrder, expected) => {
  const titles = sortRecipeEntries(ENTRIES, sortOrder).map(({ recipe }) => recipe.title)

  expect(titles.slice(0, 2)).toEqual(expected)
})
