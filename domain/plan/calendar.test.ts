import { listMonthWeeks, listWeekDates, shiftDate } from "./calendar"

test("the week starts today", () => {
  const dates = listWeekDates("2027-11-06", "2027-11-04")

  expect(dates.map((date) => Number(date.slice(8)))).toEqual([4, 5, 6, 7, 8, 9, 10])
})

test("yesterday is the last day of the previous week", () => {
  expect(listWeekDates("2027-11-03", "2027-11-04").at(-1)).toBe("2027-11-03")
})

test("a month fills whole rows from Sunday to Saturday", () => {
  const dates = listMonthWeeks("2027-01-10").flat()

  expect([dates[0], dates.at(-1)]).toEqual(["2026-12-27", "2027-02-06"])
})

test("moving by a month stops at the end of a shorter month", () => {
  expect(shiftDate("2027-01-31", "month", 1)).toBe("2027-02-28")
})
