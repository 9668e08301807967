import { normalizeUnit } from "./units"

test.each([
  ["piece", "pieces"],
  ["g", "Grams"],
  ["ｇ", "グラム"],
  ["tbsp.", "大さじ"],
  ["T", "tablespoons"],
  ["fl. oz", "fluid ounces"],
  ["cc", "ml"],
  ["個", "コ"],
])("%s and %s are the same unit", (first, second) => {
  expect(normalizeUnit(first)).toBe(normalizeUnit(second))
})

test.each([
  ["g", "kg"],
  ["T", "t"],
  ["cup", "カップ"],
  ["piece", ""],
])("%s and %s are different units", (first, second) => {
  expect(normalizeUnit(first)).not.toBe(normalizeUnit(second))
})
