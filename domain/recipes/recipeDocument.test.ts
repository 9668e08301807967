import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"
import { buildRecord } from "@/tests/buildRecord"

import { createPdfFileName, formatRecipeHtml, formatRecipeText } from "./recipeDocument"

const OPTIONS = {
  servings: 3,
  language: "en",
  labels: {
    servings: "3 servings",
    ingredients: "Ingredients",
    steps: "Steps",
    note: "Note",
    source: "Source",
  },
}
const RECIPE = buildRecord("recipes", {
  title: "Flatbread",
  ingredients: parseIngredientLines(["200 g flour", "Topping:", "salt to taste"]),
  steps: ["Knead.", "Bake."],
})

test("the text has the quantities of the shown servings and no empty section", () => {
  expect(formatRecipeText(RECIPE, OPTIONS)).toBe(
    "Flatbread\n3 servings\n\nIngredients\n- 300 g flour\nTopping:\n- salt, to taste\n\nSteps\n1. Knead.\n2. Bake.",
  )
})

test("the page has the quantities of the shown servings", () => {
  expect(formatRecipeHtml(RECIPE, OPTIONS)).toContain("<b>300 g</b>")
})

test("every field of the page is escaped", () => {
  const markup = "<marquee>"
  const ingredient = {
    name: markup,
    quantity: 1,
    quantityMax: null,
    unit: markup,
    note: markup,
    section: markup,
  }
  const recipe = {
    ...RECIPE,
    title: markup,
    ingredients: [ingredient],
    steps: [markup],
    note: markup,
    sourceUrl: markup,
  }

  expect(formatRecipeHtml(recipe, OPTIONS)).not.toContain(markup)
})

test.each([
  ["../Mum's 50/50 loaf?", "Mum s 50 50 loaf.pdf"],
  ["肉じゃが", "肉じゃが.pdf"],
  ["🍲", "Okawari.pdf"],
])("the title %s gives the file name %s", (title, expected) => {
  expect(createPdfFileName(title)).toBe(expected)
})
