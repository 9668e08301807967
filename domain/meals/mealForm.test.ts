import { buildRecord } from "@/tests/buildRecord"

import { toMealFields, toMealFormValues } from "./mealForm"

const values = toMealFormValues(
  buildRecord("meal_records", {
    date: "2027-03-10",
    recipeId: "stew",
    restaurantName: "Ume",
    wantRevisit: true,
  }),
)

test("a home meal is saved without the restaurant that was typed before switching", () => {
  expect(toMealFields({ ...values, kind: "home" })).toMatchObject({
    recipeId: "stew",
    restaurantName: null,
    wantRevisit: false,
  })
})

test("an out meal is saved without the recipe that was linked before switching", () => {
  expect(toMealFields({ ...values, kind: "out" })).toMatchObject({
    recipeId: null,
    restaurantName: "Ume",
  })
})

test("an empty restaurant name is saved as none", () => {
  expect(toMealFields({ ...values, kind: "out", restaurantName: "" }).restaurantName).toBeNull()
})
