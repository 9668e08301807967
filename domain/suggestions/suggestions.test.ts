import { computeCookStats } from "@/domain/recipes/cookStats"

import { rankSuggestions } from "./suggestions"

const TODAY = "2027-03-10"

function createMeals(recipeId, count, date = "2027-01-01") {
  return Array.from({ length: count }, () => ({ kind: "home", recipeId, title: recipeId, date }))
}

function rank(titles, { meals = [], planEntries = [], groupMeals = [] } = {}) {
  const recipes = titles.map((title) => ({ id: title, title, isDraft: title === "Draft" }))
  const cookStats = computeCookStats(meals)
  return rankSuggestions({ today: TODAY, recipes, cookStats, meals, planEntries, groupMeals })
}

const listTitles = (suggestions) => suggestions.map(({ title }) => title)

test("ranks by cook count and fills with untried recipes", () => {
  const meals = [...createMeals("Soup", 1), ...createMeals("Curry", 5)]

  expect(rank(["Pie", "Soup", "Curry"], { meals })).toMatchObject([
    { title: "Curry", reason: { type: "cooked", cookCount: 5 } },
    { title: "Soup" },
    { title: "Pie", reason: { type: "untried" } },
  ])
})

test("lists at most 10", () => {
  expect(rank([..."ABCDEFGHIJKL"])).toHaveLength(10)
})

test("leaves out drafts", () => {
  expect(rank(["Draft"])).toEqual([])
})

test("leaves out what is planned today", () => {
  const planEntries = [
    { date: TODAY, recipeId: "Soup", text: "Soup" },
    { date: "2027-03-11", recipeId: "Pie", text: "Pie" },
  ]

  expect(listTitles(rank(["Soup", "Pie"], { planEntries }))).toEqual(["Pie"])
})

test.each([
  ["2027-03-08", ["Pie", "Curry"]],
  ["2027-03-07", ["Curry", "Pie"]],
])("ranks last what was eaten in the past two days: eaten on %s gives %j", (date, expected) => {
  expect(listTitles(rank(["Curry", "Pie"], { meals: createMeals("Curry", 9, date) }))).toEqual(
    expected,
  )
})

test("a member's recent record raises the recipe of the same name and is its reason", () => {
  const groupMeals = [{ date: "2027-03-09", recipeId: null, title: " ｐｉｅ", authorName: "Ken" }]

  const [first] = rank(["Soup", "Pie"], { meals: createMeals("Soup", 2), groupMeals })

  expect(first).toMatchObject({
    recipe: { id: "Pie" },
    reason: { type: "group", authorName: "Ken" },
  })
})

test("a member's dish without a readable recipe is suggested once, by title", () => {
  const meal = { date: "2027-03-09", recipeId: "private", title: "Gyoza", authorName: "Ken" }

  expect(rank([], { groupMeals: [meal, meal] })).toMatchObject([
    { title: "Gyoza", recipe: undefined },
  ])
})

test("a member's old record does not count", () => {
  const groupMeals = [{ date: "2027-01-01", recipeId: null, title: "Gyoza", authorName: "Ken" }]

  expect(rank([], { groupMeals })).toEqual([])
})
