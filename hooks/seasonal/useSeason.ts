import { useTranslation } from "react-i18next"

import { formatCalendarDate } from "@/domain/dates/formatDate"
import type { SeasonalIngredient } from "@/domain/seasonal/catalog"
import type { SeasonRegion } from "@/domain/seasonal/regions"
import { getSeasonStatus, listMonthRanges, type SeasonStatus } from "@/domain/seasonal/seasons"
import { useToday } from "@/hooks/useToday"
import { useLanguage } from "@/i18n/useLanguage"

import { useSeasonRegion } from "./useSeasonRegion"

export interface SeasonSummary {
  name: string
  months: number[]
  /** Such as "Nov to Feb". */
  monthsText: string
  status: SeasonStatus
}

interface Season {
  region: SeasonRegion
  /** The current month, from 1 to 12. */
  month: number
  formatMonth(month: number, style: "month" | "monthShort"): string
  summarize(ingredient: SeasonalIngredient): SeasonSummary
}

/** Describes ingredients for today's month, the chosen region and the app's language. */
export function useSeason(): Season {
  const { t } = useTranslation()
  const language = useLanguage()
  const region = useSeasonRegion()
  const month = Number(useToday().slice(5, 7))

  const formatMonth: Season["formatMonth"] = (monthNumber, style) =>
    formatCalendarDate(`2000-${String(monthNumber).padStart(2, "0")}-01`, style, language)

  function formatMonths(months: number[], status: SeasonStatus): string {
    if (status === "noData") return t("seasonal.noRegionData")
    if (status === "allYear") return t("seasonal.everyMonth")
    return listMonthRanges(months)
      .map((range) => {
        const start = formatMonth(range.start, "monthShort")
        const end = formatMonth(range.end, "monthShort")
        return start === end ? start : t("seasonal.monthRange", { start, end })
      })
      .join(t("seasonal.rangeSeparator"))
  }

  return {
    region,
    month,
    formatMonth,
    summarize({ name, seasonMonths }) {
      const months = seasonMonths[region]
      const status = getSeasonStatus(months, month)
      return { name: name[language], months, status, monthsText: formatMonths(months, status) }
    },
  }
}
