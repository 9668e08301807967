import { buildRecord } from "@/tests/buildRecord"

import { buildMealSearchIndex, searchMeals } from "./mealSearch"

const index = buildMealSearchIndex(
  [
    { title: "Crème caramel" },
    { title: "豚肉の生姜焼き" },
    { title: "バンバンジー" },
    { title: "Pho", restaurantName: "Little Hanoi", note: "Ask for extra basil" },
  ].map((fields) => buildRecord("meal_records", { date: "2027-03-10", ...fields })),
)

test.each([
  ["creme", ["Crème caramel"]],
  ["生姜", ["豚肉の生姜焼き"]],
  ["パン", []],
  ["ﾊﾞﾝﾊﾞﾝ", ["バンバンジー"]],
  ["hanoi", ["Pho"]],
  [" BASIL　pho ", ["Pho"]],
  ["pho caramel", []],
])("searching for %j finds %j", (query, expectedTitles) => {
  expect(searchMeals(index, query).map((meal) => meal.title)).toEqual(expectedTitles)
})
