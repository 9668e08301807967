import * as fc from "fast-check"

import { RECORD_DEFAULTS } from "@/domain/records/defaults"

import { buildShoppingSections } from "./rows"

const STEW = { recipeId: "stew", recipeTitle: "Stew" }
const CURRY = { recipeId: "curry", recipeTitle: "Curry" }

function createItems(...fieldsList) {
  return fieldsList.map((fields, index) => ({
    ...RECORD_DEFAULTS.shopping_items,
    id: `item-${index}`,
    createdAt: "2027-01-10T00:00:00Z",
    name: "onion",
    ...fields,
  }))
}

function listRows(...fieldsList) {
  return buildShoppingSections(createItems(...fieldsList)).flatMap((section) => section.rows)
}

test("names merge across case and spaces", () => {
  expect(listRows({ name: "lemon", quantity: 1 }, { name: "Lemon ", quantity: 2 })).toMatchObject([
    { name: "lemon", quantity: 3 },
  ])
})

test("a counted singular and plural merge under the plural", () => {
  expect(
    listRows({ name: "tomato", quantity: 1 }, { name: "tomatoes", quantity: 2 }),
  ).toMatchObject([{ name: "tomatoes", quantity: 3 }])
})

test("a singular without a count stays apart from its plural", () => {
  expect(listRows({ name: "pepper" }, { name: "peppers", quantity: 2 })).toHaveLength(2)
})

test("unit spellings merge", () => {
  expect(listRows({ quantity: 100, unit: "g" }, { quantity: 50, unit: "grams" })).toMatchObject([
    { quantity: 150, unit: "g" },
  ])
})

test("different units do not merge", () => {
  expect(listRows({ quantity: 100, unit: "g" }, { quantity: 1, unit: "piece" })).toHaveLength(2)
})

test("an item with no quantity, added twice, is one row with no number", () => {
  expect(listRows({ name: "pepper" }, { name: "pepper" })).toMatchObject([{ quantity: null }])
})

test("a range adds at both ends", () => {
  expect(listRows({ quantity: 2, quantityMax: 3 }, { quantity: 1 })).toMatchObject([
    { quantity: 3, quantityMax: 4 },
  ])
})

test("decimal quantities add without rounding error", () => {
  expect(listRows({ quantity: 0.1 }, { quantity: 0.2 })[0].quantity).toBe(0.3)
})

test("an addition never merges into a checked row", () => {
  expect(listRows({ quantity: 1, checked: true }, { quantity: 2 })).toMatchObject([
    { quantity: 2, checked: false },
    { quantity: 1, checked: true },
  ])
})

test("a row fed by several recipes appears once and names them", () => {
  expect(buildShoppingSections(createItems(STEW, CURRY))).toMatchObject([
    { kind: "several", rows: [{ recipes: [{ title: "Stew" }, { title: "Curry" }] }] },
  ])
})

test("sections run from shared ingredients to the basket", () => {
  const items = createItems(
    { name: "rice", checked: true },
    { name: "milk" },
    { ...STEW, name: "beef" },
    STEW,
    CURRY,
  )

  expect(buildShoppingSections(items).map(({ kind }) => kind)).toEqual([
    "several",
    "recipe",
    "other",
    "checked",
  ])
})

test("a pinned row shows its new state in its old section", () => {
  const items = createItems({ ...STEW, checked: true })

  expect(buildShoppingSections(items, new Map([["item-0", false]]))).toMatchObject([
    { kind: "recipe", rows: [{ checked: true }] },
  ])
})

test("merging preserves the total quantity", () => {
  const item = fc.record({
    name: fc.constantFrom("onion", "Onion ", "タマネギ", "たまねぎ"),
    unit: fc.constantFrom("", "g", "grams"),
    quantity: fc.nat(500),
    checked: fc.boolean(),
    recipeId: fc.constantFrom(null, "stew", "curry"),
  })
  const sumQuantities = (records) => records.reduce((sum, { quantity }) => sum + quantity, 0)

  fc.assert(
    fc.property(
      fc.array(item),
      (items) => sumQuantities(listRows(...items)) === sumQuantities(items),
    ),
    { seed: 1 },
  )
})
