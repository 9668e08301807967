import { buildRecord } from "@/tests/buildRecord"

import { buildTimeline, numberCooks, sortMealsNewestFirst } from "./timeline"

const buildMeal = (date: string, fields = {}) => buildRecord("meal_records", { date, ...fields })

test("meals are ordered by date, and within a day by the time of logging", () => {
  const lunch = buildMeal("2027-03-10")
  const dinner = buildMeal("2027-03-10")
  const backdated = buildMeal("2027-03-09")
  expect(sortMealsNewestFirst([backdated, lunch, dinner])).toEqual([dinner, lunch, backdated])
})

test("each month has one heading with its home and out totals", () => {
  const rows = buildTimeline([
    buildMeal("2027-03-10"),
    buildMeal("2027-03-01", { kind: "out" }),
    buildMeal("2026-03-31"),
  ])
  expect(rows.filter((row) => row.type === "month")).toEqual([
    { type: "month", month: "2027-03", homeCount: 1, outCount: 1 },
    { type: "month", month: "2026-03", homeCount: 1, outCount: 0 },
  ])
})

test("only the first meal of a day shows the date", () => {
  const rows = buildTimeline(
    ["2027-03-10", "2027-03-10", "2027-03-09"].map((date) => buildMeal(date)),
  )
  const flags = rows.flatMap((row) => (row.type === "meal" ? [row.isFirstOfDay] : []))
  expect(flags).toEqual([true, false, true])
})

test("cooks are numbered from the oldest home meal of a recipe", () => {
  const first = buildMeal("2027-03-01", { recipeId: "stew" })
  const eatenOut = buildMeal("2027-03-02", { recipeId: "stew", kind: "out" })
  const second = buildMeal("2027-03-03", { recipeId: "stew" })
  expect(Object.fromEntries(numberCooks([second, eatenOut, first]))).toEqual({
    [first.id]: 1,
    [second.id]: 2,
  })
})
