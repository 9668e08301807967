import { computeCookStats, findNewLabel, getCookStats, getRecipeLabel } from "./cookStats"

const FIRST_APRIL = { kind: "home", recipeId: "stew", date: "2027-04-01" } as const
const NINTH_APRIL = { ...FIRST_APRIL, date: "2027-04-09" }

function getStewStats(meals: Parameters<typeof computeCookStats>[0]) {
  return getCookStats(computeCookStats(meals), "stew")
}

test.each([
  [0, "none"],
  [1, "tried"],
  [2, "tried"],
  [3, "repertoire"],
  [9, "repertoire"],
  [10, "staple"],
])("a cook count of %d gives the label %s", (cookCount, label) => {
  expect(getRecipeLabel(cookCount)).toBe(label)
})

test("a label is new only at the count that earns it", () => {
  expect([1, 2, 3, 4, 10, 11].map(findNewLabel)).toEqual([
    "tried",
    null,
    "repertoire",
    null,
    "staple",
    null,
  ])
})

test("the last date is the latest one, in whichever order meals were logged", () => {
  expect(getStewStats([NINTH_APRIL, FIRST_APRIL])).toMatchObject({
    cookCount: 2,
    lastCookedAt: "2027-04-09",
  })
})

test("without the latest meal, the count and the last date come from the earlier one", () => {
  expect(getStewStats([FIRST_APRIL])).toEqual({
    cookCount: 1,
    lastCookedAt: "2027-04-01",
    label: "tried",
  })
})

test("without meals there is no count, date or label", () => {
  expect(getStewStats([])).toEqual({ cookCount: 0, lastCookedAt: null, label: "none" })
})

test("a meal eaten out is not counted", () => {
  expect(getStewStats([{ ...FIRST_APRIL, kind: "out" }]).cookCount).toBe(0)
})
