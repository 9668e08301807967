import {
  createRecipeFormValues,
  parseIngredientRows,
  type RecipeFormValues,
} from "@/domain/recipes/recipeFormValues"
import { i18n } from "@/i18n/i18n"
import { buildRecord } from "@/tests/buildRecord"

import { createRecipeFormSchema } from "./recipeForm"

const VALUES = createRecipeFormValues(buildRecord("recipes", { title: "Stew" }))
const EGG_ROW = parseIngredientRows("1 egg")[0]!

function validateValues(changes: Partial<RecipeFormValues>) {
  return createRecipeFormSchema(i18n.t).validate({ ...VALUES, ...changes })
}

test("a title alone is enough", async () => {
  await expect(validateValues({})).resolves.toEqual(VALUES)
})

test("lengths count code points", async () => {
  await expect(validateValues({ title: "🍲".repeat(100) })).resolves.toBeDefined()
})

test.each<[string, Partial<RecipeFormValues>, string]>([
  ["a blank title", { title: " " }, "Give your recipe a title."],
  ["a long title", { title: "x".repeat(101) }, "100 characters"],
  [
    "an amount without a name",
    { ingredientRows: [{ ...EGG_ROW, name: "" }] },
    "Name this ingredient",
  ],
  [
    "a quantity in words",
    { ingredientRows: [{ ...EGG_ROW, quantityText: "lots" }] },
    "as a number",
  ],
  ["a quantity of 0", { ingredientRows: [{ ...EGG_ROW, quantityText: "0" }] }, "above 0"],
  [
    "a long ingredient that was not yet added",
    { pendingIngredient: "x".repeat(201) },
    "200 characters",
  ],
  [
    "201 ingredients",
    { ingredientRows: Array(200).fill(EGG_ROW), pendingIngredient: "salt" },
    "200 ingredients",
  ],
  ["101 steps", { stepRows: Array(101).fill({ text: "Stir", isDoubtful: false }) }, "100 steps"],
  ["31 tags", { tags: Array.from({ length: 31 }, (_, index) => `tag${index}`) }, "30 tags"],
  ["a long tag", { tags: ["x".repeat(51)] }, "50 characters"],
  ["group visibility without a group", { visibility: "group" }, "at least one group"],
])("%s is refused", async (_, changes, message) => {
  await expect(validateValues(changes)).rejects.toThrow(message)
})
