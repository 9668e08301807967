import "@/i18n/i18n"

import { act, renderHook } from "@testing-library/react-native"

import { useDateFormat } from "./useDateFormat"

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 23, 50) }))
afterEach(() => jest.useRealTimers())

test.each([
  ["2027-03-10", "Today"],
  ["2027-03-09", "Yesterday"],
  ["2027-03-11", "Tomorrow"],
  ["2027-01-01", "1 January"],
  ["2026-12-25", "25 December 2026"],
])("the day %s reads %s", async (date, expected) => {
  const { result } = await renderHook(useDateFormat)

  expect(result.current.formatDay(date)).toBe(expected)
})

test.each([
  [0, "just now"],
  [5, "5 min ago"],
  [130, "2 h ago"],
  [24 * 60, "yesterday"],
  [74 * 24 * 60, "74 days ago"],
  [95 * 24 * 60, "3 months ago"],
  [400 * 24 * 60, "a year ago"],
])("%d minutes ago reads %s", async (minuteCount, expected) => {
  const { result } = await renderHook(useDateFormat)
  const timestamp = new Date(2027, 2, 10, 23, 50 - minuteCount).toISOString()

  expect(result.current.formatTimeAgo(timestamp)).toBe(expected)
})

test("today becomes yesterday at midnight", async () => {
  const { result } = await renderHook(useDateFormat)

  await act(() => jest.advanceTimersByTime(11 * 60_000))

  expect(result.current.formatDay("2027-03-10")).toBe("Yesterday")
})
