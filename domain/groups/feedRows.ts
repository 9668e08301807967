import { countDaysBetween, type CalendarDate } from "@/domain/dates/calendarDate"

export type FeedPeriod = "today" | "yesterday" | "pastWeek" | "earlier"

export type FeedRow<Meal> = { type: "heading"; period: FeedPeriod } | { type: "meal"; meal: Meal }

/** Puts a heading before each period of `meals`, which are ordered newest first. */
export function listFeedRows<Meal extends { date: CalendarDate }>(
  meals: readonly Meal[],
  today: CalendarDate,
): FeedRow<Meal>[] {
  const rows: FeedRow<Meal>[] = []
  let previousPeriod: FeedPeriod | null = null
  for (const meal of meals) {
    const period = getFeedPeriod(meal.date, today)
    if (period !== previousPeriod) rows.push({ type: "heading", period })
    rows.push({ type: "meal", meal })
    previousPeriod = period
  }
  return rows
}

function getFeedPeriod(date: CalendarDate, today: CalendarDate): FeedPeriod {
  const ageInDays = countDaysBetween(date, today)
  // A member in a time zone ahead of the viewer's may already be on the next day.
  if (ageInDays <= 0) return "today"
  if (ageInDays === 1) return "yesterday"
  return ageInDays < 7 ? "pastWeek" : "earlier"
}
