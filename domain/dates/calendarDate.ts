import { lightFormat } from "date-fns/lightFormat"
import { parseISO } from "date-fns/parseISO"

/** A day without a time zone, as `YYYY-MM-DD`. String order equals chronological order. */
export type CalendarDate = string

const DAY_MILLISECONDS = 86_400_000

/** Returns the day that `date` falls on in the device's time zone. */
export function toCalendarDate(date: Date): CalendarDate {
  return lightFormat(date, "yyyy-MM-dd")
}

/** Returns the start of `date` in the device's time zone. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date)
}

// Date.parse reads a date-only string as UTC, where every day has the same length.
export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MILLISECONDS).toISOString().slice(0, 10)
}

/** Returns the number of days from `start` to `end`, negative when `end` is earlier. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MILLISECONDS
}

export function listCalendarDates(start: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, offset) => addCalendarDays(start, offset))
}
