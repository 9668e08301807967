import { listFeedRows } from "./feedRows"

function describeRows(dates: string[]) {
  const meals = dates.map((date) => ({ date }))
  return listFeedRows(meals, "2027-03-10").map((row) =>
    row.type === "heading" ? row.period : row.meal.date,
  )
}

it("groups meals by recency, with one heading per period", () => {
  expect(describeRows(["2027-03-09", "2027-03-08", "2027-03-04", "2027-03-03"])).toEqual([
    "yesterday",
    "2027-03-09",
    "pastWeek",
    "2027-03-08",
    "2027-03-04",
    "earlier",
    "2027-03-03",
  ])
})

it("lists a meal from a time zone that is a day ahead under today", () => {
  expect(describeRows(["2027-03-11", "2027-03-10"])).toEqual(["today", "2027-03-11", "2027-03-10"])
})
