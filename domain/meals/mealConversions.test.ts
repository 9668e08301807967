import { buildRecord } from "@/tests/buildRecord"

import {
  findRecipeMadeFrom,
  toPlanEntryFields,
  toRecipeFields,
  toRepeatedMealFields,
} from "./mealConversions"

const date = "2027-12-25"
const homeMeal = buildRecord("meal_records", { date, title: "Turkey", recipeId: "turkey" })
const outMeal = buildRecord("meal_records", {
  date,
  kind: "out",
  title: "Pho",
  restaurantName: "Little Hanoi",
  note: "Star anise",
  photoUrls: ["/media/1"],
  groupIds: ["family"],
})

test("a recipe made from a meal takes its title, photos and note, and not its audience", () => {
  expect(toRecipeFields(outMeal)).toEqual({
    title: "Pho",
    photoUrls: ["/media/1"],
    note: "Star anise",
    origin: "meal",
  })
})

test("planning a meal again links its recipe", () => {
  expect(toPlanEntryFields(homeMeal, date, true)).toMatchObject({
    type: "recipe",
    recipeId: "turkey",
  })
})

test("planning a meal again uses its title when the recipe cannot be read", () => {
  expect(toPlanEntryFields(homeMeal, date, false)).toEqual({ date, type: "text", text: "Turkey" })
})

test("planning an out meal again names the restaurant", () => {
  expect(toPlanEntryFields(outMeal, date, false)).toEqual({
    date,
    type: "eatOut",
    text: "Little Hanoi",
  })
})

test("a repeated meal keeps the audience of the original", () => {
  expect(toRepeatedMealFields({ title: "Pho", groupIds: [] }).groupIds).toEqual([])
})

test("the recipe made from a meal has its title and the origin meal", () => {
  const recipes = [
    { title: "Pho", origin: "manual" },
    { title: "pho ", origin: "meal" },
  ]

  expect(findRecipeMadeFrom({ title: "Pho" }, recipes)).toBe(recipes[1])
})
