import { countDaysBetween, type CalendarDate } from "@/domain/dates/calendarDate"
import type { MealEvent, RecordFields } from "@/domain/records/types"
import { normalizeName } from "@/domain/text/normalize"

const REMINDER_DAY_COUNT = 14
/** An occasion that moves, such as a party on the nearest Saturday, stays within this many days. */
const SAME_OCCASION_DAY_COUNT = 45

export interface EventHistory {
  lastYear: MealEvent[]
  /** Newest first. */
  earlierYears: MealEvent[]
}

export interface Occurrence {
  date: CalendarDate
  /** The event of that date, or the latest one of its title when that date has none yet. */
  event: MealEvent
  isCreated: boolean
}

export function sortEventsNewestFirst(events: readonly MealEvent[]): MealEvent[] {
  return [...events].sort((first, second) => countDaysBetween(first.date, second.date))
}

/**
 * "Last year" has the events of the same title, month and day one year before `event`, where
 * 29 February matches 28 February. "Earlier years" has the other earlier events of that title.
 * The yearly flag on either event links the two.
 */
export function getEventHistory(event: MealEvent, events: readonly MealEvent[]): EventHistory {
  const earlier = listSameTitle(event, events).filter(
    (other) => other.date < event.date && (event.yearly || other.yearly),
  )
  const isLastYear = (other: MealEvent): boolean =>
    getYear(other.date) === getYear(event.date) - 1 &&
    getMonthAndDay(other.date) === getMonthAndDay(event.date)
  return {
    lastYear: earlier.filter(isLastYear),
    earlierYears: sortEventsNewestFirst(earlier.filter((other) => !isLastYear(other))),
  }
}

/**
 * Returns the date that "Create this year's" offers for `event`: its anniversary this year, or next
 * year's once that is within two weeks. Returns null when that year already has the event.
 */
export function getRepeatDate(
  event: MealEvent,
  events: readonly MealEvent[],
  today: CalendarDate,
): CalendarDate | null {
  if (!event.yearly) return null
  const nextDate = getNextAnniversary(event.date, today)
  const date = isWithinReminder(nextDate, today) ? nextDate : setYear(event.date, getYear(today))
  if (date <= event.date) return null
  const isCreated = listSameTitle(event, events).some(
    (other) => Math.abs(countDaysBetween(other.date, date)) <= SAME_OCCASION_DAY_COUNT,
  )
  return isCreated ? null : date
}

export function toRepeatedEventFields(
  event: MealEvent,
  date: CalendarDate,
): Partial<RecordFields<"events">> {
  return { title: event.title, date, yearly: true, groupIds: event.groupIds }
}

/** Returns the yearly events that fall within the two weeks from `today`, soonest first. */
export function listUpcomingOccurrences(
  events: readonly MealEvent[],
  today: CalendarDate,
): Occurrence[] {
  const occurrencesByTitle = new Map<string, Occurrence>()
  for (const event of sortEventsNewestFirst(events)) {
    const title = normalizeName(event.title)
    if (!event.yearly || occurrencesByTitle.has(title)) continue
    const isCreated = event.date >= today
    const date = isCreated ? event.date : getNextAnniversary(event.date, today)
    if (!isWithinReminder(date, today)) continue
    if (isCreated || getRepeatDate(event, events, today) !== null) {
      occurrencesByTitle.set(title, { date, event, isCreated })
    }
  }
  return [...occurrencesByTitle.values()].sort((first, second) =>
    countDaysBetween(second.date, first.date),
  )
}

/** Returns the first date from `today` on that has the month and day of `date`. */
export function getNextAnniversary(date: CalendarDate, today: CalendarDate): CalendarDate {
  const thisYearDate = setYear(date, getYear(today))
  return thisYearDate >= today ? thisYearDate : setYear(date, getYear(today) + 1)
}

function listSameTitle(event: MealEvent, events: readonly MealEvent[]): MealEvent[] {
  const title = normalizeName(event.title)
  return events.filter((other) => other.id !== event.id && normalizeName(other.title) === title)
}

function isWithinReminder(date: CalendarDate, today: CalendarDate): boolean {
  return countDaysBetween(today, date) <= REMINDER_DAY_COUNT
}

function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4))
}

/** Returns `MM-DD`, with 29 February as 28 February. */
function getMonthAndDay(date: CalendarDate): string {
  return date.slice(5).replace("02-29", "02-28")
}

function setYear(date: CalendarDate, year: number): CalendarDate {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0)
  return `${year}-${isLeapYear ? date.slice(5) : getMonthAndDay(date)}`
}
