import * as fc from "fast-check"

import {
  addCalendarDays,
  countDaysBetween,
  listCalendarDates,
  toCalendarDate,
  toLocalDate,
} from "./calendarDate"
import { formatCalendarDate } from "./formatDate"

const SEEDED = { seed: 1 }
const dayOffsets = fc.integer({ min: -20_000, max: 20_000 })

test("a week lists each day once", () => {
  expect(listCalendarDates("2027-11-04", 7).map((date) => date.slice(8))).toEqual([
    "04",
    "05",
    "06",
    "07",
    "08",
    "09",
    "10",
  ])
})

test("adding days crosses a leap day", () => {
  expect(addCalendarDays("2028-02-28", 2)).toBe("2028-03-01")
})

test("counting days reverses adding them", () => {
  fc.assert(
    fc.property(dayOffsets, (offset) => {
      expect(countDaysBetween("2027-03-10", addCalendarDays("2027-03-10", offset))).toBe(offset)
    }),
    SEEDED,
  )
})

test("a date survives the round trip through a picker's local time", () => {
  fc.assert(
    fc.property(dayOffsets, (offset) => {
      const date = addCalendarDays("2027-03-10", offset)
      expect(toCalendarDate(toLocalDate(date))).toBe(date)
    }),
    SEEDED,
  )
})

test.each([
  ["en", "Wednesday 10 March"],
  ["ja", "3月10日(水)"],
])("a date is written in %s", (language, expected) => {
  expect(formatCalendarDate("2027-03-10", "weekdayMonthDay", language)).toBe(expected)
})
