import type { TFunction } from "i18next"
import { useMemo } from "react"
import { useTranslation } from "react-i18next"

import { type CalendarDate, countDaysBetween, toCalendarDate } from "@/domain/dates/calendarDate"
import { type DateStyle, formatCalendarDate } from "@/domain/dates/formatDate"
import { useLanguage } from "@/i18n/useLanguage"

import { useToday } from "./useToday"

export interface DateFormat {
  formatDate(date: CalendarDate, style: DateStyle): string
  /** "Today", "Yesterday", "Tomorrow", or the date, with its year unless that is the current one. */
  formatDay(date: CalendarDate): string
  /** "today", "9 days ago", "3 months ago". */
  formatDaysAgo(date: CalendarDate): string
  /** "5 min ago" or "2 h ago" within a day of the ISO `timestamp`, then as `formatDaysAgo`. */
  formatTimeAgo(timestamp: string): string
}

function describeDayCount(dayCount: number, t: TFunction): string {
  if (dayCount <= 0) return t("common.ago.today")
  if (dayCount === 1) return t("common.ago.yesterday")
  if (dayCount < 90) return t("common.ago.days", { count: dayCount })
  if (dayCount < 365) return t("common.ago.months", { count: Math.floor(dayCount / 30) })
  return t("common.ago.years", { count: Math.floor(dayCount / 365) })
}

export function useDateFormat(): DateFormat {
  const { t } = useTranslation()
  const language = useLanguage()
  const today = useToday()

  return useMemo(() => {
    const formatDaysAgo = (date: CalendarDate): string =>
      describeDayCount(countDaysBetween(date, today), t)
    return {
      formatDaysAgo,
      formatDate: (date, style) => formatCalendarDate(date, style, language),
      formatDay(date) {
        const offset = countDaysBetween(today, date)
        if (offset === 0) return t("common.dates.today")
        if (offset === -1) return t("common.dates.yesterday")
        if (offset === 1) return t("common.dates.tomorrow")
        const isCurrentYear = date.slice(0, 4) === today.slice(0, 4)
        return formatCalendarDate(date, isCurrentYear ? "monthDay" : "full", language)
      },
      formatTimeAgo(timestamp) {
        const minuteCount = Math.floor((Date.now() - Date.parse(timestamp)) / 60_000)
        if (minuteCount < 1) return t("common.ago.now")
        if (minuteCount < 60) return t("common.ago.minutes", { count: minuteCount })
        const hourCount = Math.floor(minuteCount / 60)
        if (hourCount < 24) return t("common.ago.hours", { count: hourCount })
        return formatDaysAgo(toCalendarDate(new Date(timestamp)))
      },
    }
  }, [language, t, today])
}
