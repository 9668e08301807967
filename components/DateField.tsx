import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { addCalendarDays, type CalendarDate, countDaysBetween } from "@/domain/dates/calendarDate"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useDevice } from "@/hooks/useDevice"
import { useToday } from "@/hooks/useToday"
import { useLanguage } from "@/i18n/useLanguage"
import { useTheme } from "@/theme/ThemeProvider"

import { Chip, ChipRow } from "./Chip"
import { Field } from "./Field"

interface DateFieldProps {
  label: string
  value: CalendarDate
  /** Days from today that get a chip of their own: `[0, -1]` gives Today and Yesterday. */
  shortcutOffsets: number[]
  onChange(date: CalendarDate): void
}

/** Chips for the likely days, and the platform's date picker for any other. */
export function DateField({
  label,
  value,
  shortcutOffsets,
  onChange,
}: DateFieldProps): ReactElement {
  const { t } = useTranslation()
  const { DatePicker } = useDevice()
  const { colors } = useTheme()
  const { formatDate, formatDay } = useDateFormat()
  const language = useLanguage()
  const today = useToday()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const shortcutDates = shortcutOffsets.map((offset) => addCalendarDays(today, offset))
  const isOtherDate = !shortcutDates.includes(value)

  function selectShortcut(date: CalendarDate): void {
    setIsPickerOpen(false)
    onChange(date)
  }

  return (
    <Field label={label}>
      <ChipRow>
        {shortcutDates.map((date) => (
          <Chip
            key={date}
            label={
              Math.abs(countDaysBetween(today, date)) > 1
                ? formatDate(date, "weekdayDay")
                : formatDay(date)
            }
            isSelected={date === value}
            onPress={() => selectShortcut(date)}
          />
        ))}
        <Chip
          icon="calendar-outline"
          label={isOtherDate ? formatDay(value) : t("common.dates.pick")}
          isSelected={isOtherDate}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
      </ChipRow>
      {isPickerOpen && (
        <DatePicker
          value={value}
          locale={language}
          accentColor={colors.accent}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  )
}
