import { formatAmount, formatIngredientLine } from "./formatAmount"
import { parseIngredientLine } from "./parseIngredientLine"
import { scaleIngredient } from "./scaleIngredient"

function scaleLine(line: string, baseServings: number, servings: number) {
  return scaleIngredient(parseIngredientLine(line), baseServings, servings)
}

test.each([
  ["200 g flour", 2, 3, "300 g"],
  ["0.2 l milk", 1, 3, "0.6 l"],
  ["⅛ tsp salt", 4, 2, "0.063 tsp"],
  ["⅓ cup sugar", 1, 3, "1 cup"],
  ["2-3 cloves garlic", 2, 4, "4–6 cloves"],
])("scaling %s from %d to %d servings gives %s", (line, baseServings, servings, expected) => {
  expect(formatAmount(scaleLine(line, baseServings, servings))).toBe(expected)
})

test.each(["125 g", "1¼ cups", "1.125 kg"])("%s is unchanged at the base servings", (amount) => {
  expect(formatAmount(scaleLine(`${amount} butter`, 2, 2))).toBe(amount)
})

test.each([
  ["125 g butter", 2, 3, 190],
  ["2.3 l stock", 2, 1, 1.2],
])("%s is rounded half up to two significant figures", (line, baseServings, servings, expected) => {
  expect(scaleLine(line, baseServings, servings).quantity).toBe(expected)
})

test("a row without a quantity is not scaled", () => {
  const ingredient = parseIngredientLine("salt to taste")

  expect(scaleIngredient(ingredient, 2, 3)).toBe(ingredient)
})

test.each([
  ["1 onion", 3, "1½"],
  ["⅓ cup rice", 4, "⅔ cup"],
  ["¼ tsp mace", 1, "⅛ tsp"],
  ["醤油 大さじ1", 3, "大さじ1½"],
  ["卵 1個", 1, "½個"],
])("spoons, cups and counts show fractions: %s", (line, servings, expected) => {
  expect(formatAmount(scaleLine(line, 2, servings))).toBe(expected)
})

test("metric units show decimals", () => {
  expect(formatAmount(scaleLine("1 kg potatoes", 2, 1))).toBe("0.5 kg")
})

test("a spelled-out unit agrees with the scaled number", () => {
  expect(formatAmount(scaleLine("1 bunch dill", 1, 2))).toBe("2 bunches")
})

test.each([
  ["1 cup (120 g) flour, sifted", "2 cups flour, sifted, 240 g"],
  ["米 1合(約150g)", "米 2合（約300g）"],
])("the restated amount in %s scales too", (line, expected) => {
  expect(formatIngredientLine(scaleLine(line, 1, 2))).toBe(expected)
})

test("the size of one item does not scale", () => {
  expect(formatIngredientLine(scaleLine("1 (400 g) can beans", 1, 2))).toBe("2 cans beans, 400 g")
})
