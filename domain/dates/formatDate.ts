import { format } from "date-fns/format"
import { enGB } from "date-fns/locale/en-GB"
import { ja } from "date-fns/locale/ja"

import type { Language } from "@/domain/text/language"

import { type CalendarDate, toLocalDate } from "./calendarDate"

const PATTERNS = {
  /** 10 January */
  monthDay: { en: "d MMMM", ja: "M月d日" },
  /** 10 January 2027 */
  full: { en: "d MMMM yyyy", ja: "yyyy年M月d日" },
  /** Sunday 10 January */
  weekdayMonthDay: { en: "EEEE d MMMM", ja: "M月d日(EEE)" },
  /** Sunday 10 */
  weekdayDay: { en: "EEEE d", ja: "d日(EEE)" },
  /** Sun */
  weekdayShort: { en: "EEE", ja: "EEE" },
  /** S */
  weekdayNarrow: { en: "EEEEE", ja: "EEEEE" },
  /** January */
  month: { en: "MMMM", ja: "M月" },
  /** Jan */
  monthShort: { en: "MMM", ja: "M月" },
  /** January 2027 */
  monthYear: { en: "MMMM yyyy", ja: "yyyy年M月" },
}

export type DateStyle = keyof typeof PATTERNS

const LOCALES = { en: enGB, ja }

export function formatCalendarDate(
  date: CalendarDate,
  style: DateStyle,
  language: Language,
): string {
  return format(toLocalDate(date), PATTERNS[style][language], { locale: LOCALES[language] })
}
