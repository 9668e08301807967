import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"
import { buildRecord } from "@/tests/buildRecord"

import {
  convertFormValuesToFields,
  createRecipeFormValues,
  findRecipeEdit,
  parseIngredientRows,
  splitStepText,
} from "./recipeFormValues"

const RECIPE = buildRecord("recipes", {
  title: "Stew",
  ingredients: parseIngredientLines(["⅓ cup barley", "Topping:", "2-3 sprigs dill, torn"]),
  steps: ["Simmer.", "Serve."],
})

test("a recipe is unchanged by passing through the form", () => {
  expect(RECIPE).toMatchObject(convertFormValuesToFields(createRecipeFormValues(RECIPE)))
})

test("a pasted list becomes headings and rows", () => {
  expect(parseIngredientRows("Sauce:\r\n\r\n2 tbsp olive oil\r\n醤油 大さじ2\r\n")).toMatchObject([
    { isHeading: true, name: "Sauce" },
    { name: "olive oil", quantityText: "2", unit: "tbsp" },
    { name: "醤油", quantityText: "2", unit: "大さじ" },
  ])
})

test("an ingredient and a tag that were typed without Return are saved", () => {
  const values = {
    ...createRecipeFormValues(RECIPE),
    pendingIngredient: "1 leek",
    pendingTag: "winter",
  }

  const { ingredients, tags } = convertFormValuesToFields(values)

  expect([ingredients.at(-1)?.name, tags]).toEqual(["leek", ["winter"]])
})

test("a private recipe is saved without groups", () => {
  const values = { ...createRecipeFormValues(RECIPE), groupIds: ["family"] }

  expect(convertFormValuesToFields(values).groupIds).toEqual([])
})

test("an edit holds only the changed fields, with the values that the editor opened with", () => {
  const values = {
    ...createRecipeFormValues(RECIPE),
    stepRows: [{ text: "Boil.", isDoubtful: false }],
  }

  expect(findRecipeEdit(RECIPE, values)).toEqual({
    changedFields: { steps: ["Boil."] },
    baseFields: { steps: ["Simmer.", "Serve."] },
  })
})

test("a quantity that the form rounds for display is not an edit", () => {
  const recipe = { ...RECIPE, ingredients: parseIngredientLines(["1.23456 kg beef"]) }

  expect(findRecipeEdit(recipe, createRecipeFormValues(recipe)).changedFields).toEqual({})
})

test("doubtful lines are marked", () => {
  const { ingredientRows, stepRows } = createRecipeFormValues(RECIPE, ["1/3 cup barley", "Serve."])

  expect([...ingredientRows, ...stepRows].map(({ isDoubtful }) => isDoubtful)).toEqual([
    true,
    false,
    false,
    false,
    true,
  ])
})

test.each([
  ["Chop.\n", ["Chop.", ""]],
  ["1. Chop.\r\n\r\n2. Fry.", ["Chop.", "Fry."]],
  ["①切る\n②焼く", ["切る", "焼く"]],
  ["1.5 hours is enough.\nServe.", ["1.5 hours is enough.", "Serve."]],
])("the step text %j splits into %j", (text, expected) => {
  expect(splitStepText(text)).toEqual(expected)
})
