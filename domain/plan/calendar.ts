import { addMonths } from "date-fns/addMonths"
import { getDaysInMonth } from "date-fns/getDaysInMonth"

import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  listCalendarDates,
  toCalendarDate,
  toLocalDate,
} from "@/domain/dates/calendarDate"

const WEEK_DAY_COUNT = 7

/** Returns the seven days that contain `date`. Weeks start on today's weekday. */
export function listWeekDates(date: CalendarDate, today: CalendarDate): CalendarDate[] {
  const weekOffset = Math.floor(countDaysBetween(today, date) / WEEK_DAY_COUNT)
  return listCalendarDates(addCalendarDays(today, weekOffset * WEEK_DAY_COUNT), WEEK_DAY_COUNT)
}

/** Returns the rows of the month that contains `date`, each from Sunday to Saturday. */
export function listMonthWeeks(date: CalendarDate): CalendarDate[][] {
  const firstDate = `${date.slice(0, 8)}01`
  const leadingDayCount = toLocalDate(firstDate).getDay()
  const weekCount = Math.ceil(
    (leadingDayCount + getDaysInMonth(toLocalDate(date))) / WEEK_DAY_COUNT,
  )
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    listCalendarDates(
      addCalendarDays(firstDate, weekIndex * WEEK_DAY_COUNT - leadingDayCount),
      WEEK_DAY_COUNT,
    ),
  )
}

export function shiftDate(date: CalendarDate, unit: "week" | "month", count: number): CalendarDate {
  return unit === "week"
    ? addCalendarDays(date, count * WEEK_DAY_COUNT)
    : toCalendarDate(addMonths(toLocalDate(date), count))
}

export function isSameMonth(a: CalendarDate, b: CalendarDate): boolean {
  return a.slice(0, 7) === b.slice(0, 7)
}
