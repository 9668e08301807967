import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"

import {
  copyItemFields,
  createEditedItem,
  createRecipeItems,
  formatShoppingList,
  parseItems,
  planWeekShopping,
} from "./items"
import { buildShoppingSections } from "./rows"

const recipe = {
  id: "pilaf",
  title: "Pilaf",
  baseServings: 2,
  ingredients: parseIngredientLines(["150 g rice"]),
}
const entry = {
  id: "entry",
  type: "recipe",
  date: "2027-03-10",
  recipeId: "pilaf",
  text: "Pilaf",
  servings: 4,
  groupId: null,
}
const week = {
  entries: [entry],
  dates: ["2027-03-10"],
  recipesById: new Map([["pilaf", recipe]]),
  knownItems: [],
}

test("each pasted line is an item", () => {
  expect(parseItems("2 lemons\r\n\r\n- milk\n卵　６個").items).toMatchObject([
    { name: "lemons", quantity: 2 },
    { name: "milk", quantity: null },
    { name: "卵", quantity: 6, unit: "個" },
  ])
})

test.each([
  ["milk, eggs, bread", ["milk", "eggs", "bread"]],
  ["卵、牛乳", ["卵", "牛乳"]],
  ["salt, to taste", ["salt"]],
  ["1 can tomatoes, Italian", ["tomatoes"]],
])("the line %s names %j", (line, names) => {
  expect(parseItems(line).items.map(({ name }) => name)).toEqual(names)
})

test.each([
  ["tooManyLines", "egg\n".repeat(201)],
  ["lineTooLong", "a".repeat(800)],
])("input over a limit gives the error %s", (error, text) => {
  expect(parseItems(text)).toEqual({ error })
})

test("rice 150 g for 2 is 450 g at 6 servings", () => {
  expect(createRecipeItems(recipe, 6)).toMatchObject([{ quantity: 450, recipeTitle: "Pilaf" }])
})

test("shopping a week uses the planned servings", () => {
  expect(planWeekShopping(week).items).toMatchObject([{ quantity: 300, planEntryId: "entry" }])
})

test("shopping a week skips an entry that it has added", () => {
  const knownItems = planWeekShopping(week).items

  expect(planWeekShopping({ ...week, knownItems })).toMatchObject({
    items: [],
    hasAlreadyAddedEntries: true,
  })
})

test("shopping a week ignores other dates", () => {
  expect(planWeekShopping({ ...week, dates: ["2027-03-11"] }).items).toEqual([])
})

test("shopping a week names a recipe that it cannot read", () => {
  expect(planWeekShopping({ ...week, recipesById: new Map() }).unreadableTitles).toEqual(["Pilaf"])
})

test("an edited row stays under its recipe", () => {
  const [section] = buildShoppingSections(planWeekShopping(week).items)

  expect(createEditedItem(section.rows[0], { name: "basmati" })).toMatchObject({
    name: "basmati",
    recipeTitle: "Pilaf",
    planEntryId: "entry",
  })
})

test("an item that moves to a group follows its moved plan entry", () => {
  const [item] = planWeekShopping(week).items

  expect(copyItemFields(item, "family", new Map([["entry", "moved"]]))).toMatchObject({
    groupId: "family",
    planEntryId: "moved",
  })
})

test("a shared list pastes back as the items left to buy", () => {
  const items = parseItems("2 lemons\n300 g rice\n卵 6個").items
  const sections = buildShoppingSections(
    [...items, { ...items[0], name: "milk", checked: true }].map((item) => ({
      checked: false,
      ...item,
    })),
  )

  expect(parseItems(formatShoppingList(sections, () => "Other items")).items).toEqual(items)
})
