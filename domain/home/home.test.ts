import { findStaleRecipes, getDayPeriod, listTodayEntries } from "./home"

function listStaleIds(lastCookedDates) {
  const recipes = Object.keys(lastCookedDates).map((id) => ({ id }))
  const cookStats = new Map(recipes.map(({ id }) => [id, { lastCookedAt: lastCookedDates[id] }]))
  return findStaleRecipes(recipes, cookStats, "2027-03-02").map(({ recipe }) => recipe.id)
}

test("a recipe is stale from 60 days after its last cook", () => {
  expect(listStaleIds({ days60: "2027-01-01", days59: "2027-01-02" })).toEqual(["days60"])
})

test("a recipe that was never cooked is not stale", () => {
  expect(listStaleIds({ untried: null })).toEqual([])
})

test("the recipe cooked longest ago comes first", () => {
  expect(listStaleIds({ pie: "2026-12-01", soup: "2026-01-01" })).toEqual(["soup", "pie"])
})

test("today's entries list recipes first", () => {
  const entries = [
    { id: "note", type: "text", date: "2027-03-02", text: "" },
    { id: "tomorrow", type: "recipe", date: "2027-03-03", text: "" },
    { id: "dinner", type: "recipe", date: "2027-03-02", text: "" },
  ]

  expect(listTodayEntries(entries, [], "2027-03-02").map(({ id }) => id)).toEqual([
    "dinner",
    "note",
  ])
})

test("an entry that was eaten comes last", () => {
  const date = "2027-03-02"
  const entries = ["lunch", "dinner"].map((id) => ({
    id,
    date,
    type: "recipe",
    recipeId: id,
    text: id,
  }))

  const todayEntries = listTodayEntries(entries, [{ date, recipeId: "lunch" }], date)

  expect(todayEntries.map(({ id }) => id)).toEqual(["dinner", "lunch"])
})

test.each([
  [1, "evening"],
  [7, "morning"],
  [12, "afternoon"],
  [18, "evening"],
])("hour %d is in the %s", (hour, period) => {
  expect(getDayPeriod(hour)).toBe(period)
})
