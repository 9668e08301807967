import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"

import { findMentionedIngredients } from "./mentionedIngredients"

test.each([
  ["Stir in the tomatoes.", ["Crushed tomatoes", "Cream"], ["Crushed tomatoes"]],
  ["Brown the chicken.", ["Chicken thighs", "Brown sugar"], ["Chicken thighs"]],
  ["Slice the onions.", ["Onion (large)"], ["Onion (large)"]],
  ["Add the sesame oil.", ["Olive oil", "Sesame oil"], ["Sesame oil"]],
  ["Bring to the boil.", ["Oil"], []],
  ["Fold in the creme fraiche.", ["Crème fraîche"], ["Crème fraîche"]],
  ["ごま油でニンジンを炒める", ["サラダ油", "ごま油", "にんじん"], ["ごま油", "にんじん"]],
  ["鶏肉を焼く", ["鶏もも肉", "豚バラ肉", "鶏がらスープ"], ["鶏もも肉"]],
  ["油を熱する", ["サラダ油"], ["サラダ油"]],
  ["油を熱する", ["醤油"], []],
])("%s mentions, of %j, only %j", (step, names, expectedNames) => {
  const ingredients = names.map((name) => ({ name, section: "", note: "" }))

  expect(findMentionedIngredients(step, ingredients).map(({ name }) => name)).toEqual(expectedNames)
})

test("a section's letter mentions the whole section", () => {
  const ingredients = [
    { name: "みりん", section: "【A】", note: "" },
    { name: "酢", section: "B", note: "" },
  ]

  expect(findMentionedIngredients("Ａを加える", ingredients)).toEqual([ingredients[0]])
})

test.each(["★", "A "])("the mark %s before a line mentions that ingredient", (mark) => {
  const ingredients = parseIngredientLines([`${mark}みりん 大さじ1`, "酢 小さじ1"])

  expect(findMentionedIngredients(`${mark.trim()}を加える`, ingredients)).toEqual([ingredients[0]])
})
