import { buildRecord } from "@/tests/buildRecord"

import { getEventHistory, getRepeatDate, listUpcomingOccurrences } from "./yearlyEvents"

const buildEvent = (date: string, fields = {}) =>
  buildRecord("events", { title: "Christmas", date, yearly: true, ...fields })

describe("getEventHistory", () => {
  test("last year is the same title, month and day one year earlier", () => {
    const lastYear = buildEvent("2026-12-25", { title: " ｃｈｒｉｓｔｍａｓ" })
    const otherTitle = buildEvent("2026-12-25", { title: "Birthday" })
    const history = getEventHistory(buildEvent("2027-12-25"), [lastYear, otherTitle])
    expect(history).toEqual({ lastYear: [lastYear], earlierYears: [] })
  })

  test.each([
    ["2029-02-28", "2028-02-29"],
    ["2028-02-29", "2027-02-28"],
  ])("last year of %s includes %s", (date, lastYearDate) => {
    const lastYear = buildEvent(lastYearDate)
    expect(getEventHistory(buildEvent(date), [lastYear]).lastYear).toEqual([lastYear])
  })

  test("earlier years has the other earlier events of the title, newest first", () => {
    const events = ["2025-12-25", "2026-12-26", "2028-12-25"].map((date) => buildEvent(date))
    const { earlierYears } = getEventHistory(buildEvent("2027-12-25"), events)
    expect(earlierYears.map((event) => event.date)).toEqual(["2026-12-26", "2025-12-25"])
  })

  test("events that are not yearly have no history", () => {
    const [previous, current] = ["2026-12-25", "2027-12-25"].map((date) =>
      buildEvent(date, { yearly: false }),
    )
    expect(getEventHistory(current!, [previous!])).toEqual({ lastYear: [], earlierYears: [] })
  })
})

describe("getRepeatDate", () => {
  test.each([
    ["2026-12-25", "2027-03-01", "2027-12-25"],
    ["2026-02-01", "2027-03-01", "2027-02-01"],
    ["2027-01-01", "2027-12-25", "2028-01-01"],
    ["2028-02-29", "2029-01-10", "2029-02-28"],
    ["2027-02-01", "2027-03-01", null],
  ])("an event of %s, seen on %s, offers %s", (date, today, expectedDate) => {
    const event = buildEvent(date)
    expect(getRepeatDate(event, [event], today)).toBe(expectedDate)
  })

  test("nothing is offered when this year's event exists on a nearby date", () => {
    const event = buildEvent("2026-12-25")
    expect(getRepeatDate(event, [event, buildEvent("2027-12-18")], "2027-12-01")).toBeNull()
  })
})

describe("listUpcomingOccurrences", () => {
  const lastYear = buildEvent("2026-12-25")

  test.each([
    ["2027-12-10", 0],
    ["2027-12-11", 1],
    ["2027-12-25", 1],
    ["2027-12-26", 0],
  ])("on %s, 25 December gives %i reminder", (today, expectedCount) => {
    expect(listUpcomingOccurrences([lastYear], today)).toHaveLength(expectedCount)
  })

  test("a reminder names this year's event once that exists", () => {
    const thisYear = buildEvent("2027-12-24")
    expect(listUpcomingOccurrences([lastYear, thisYear], "2027-12-20")).toEqual([
      { date: "2027-12-24", event: thisYear, isCreated: true },
    ])
  })

  test("there is no reminder after this year's event took place early", () => {
    const events = [lastYear, buildEvent("2027-12-18")]
    expect(listUpcomingOccurrences(events, "2027-12-20")).toEqual([])
  })

  test("reminders are ordered by date", () => {
    const newYear = buildEvent("2027-01-01", { title: "New Year" })
    const occurrences = listUpcomingOccurrences([newYear, lastYear], "2027-12-20")
    expect(occurrences.map(({ date }) => date)).toEqual(["2027-12-25", "2028-01-01"])
  })
})
