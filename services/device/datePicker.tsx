import DateTimePicker from "@react-native-community/datetimepicker"
import { type ReactElement, useCallback, useEffect, useRef } from "react"
import { Platform } from "react-native"

import { type CalendarDate, toCalendarDate, toLocalDate } from "@/domain/dates/calendarDate"

export interface DatePickerProps {
  value: CalendarDate
  locale: string
  accentColor: string
  onChange(date: CalendarDate): void
  onClose(): void
}

/** An inline calendar on iOS. On Android, a dialog that opens on mount and closes itself. */
export function NativeDatePicker(props: DatePickerProps): ReactElement {
  // The Android picker reopens its dialog whenever a callback changes identity.
  const latestProps = useRef(props)
  useEffect(() => {
    latestProps.current = props
  })
  const handleDismiss = useCallback(() => latestProps.current.onClose(), [])
  const handleValueChange = useCallback((_event: unknown, date: Date) => {
    if (Platform.OS === "android") latestProps.current.onClose()
    latestProps.current.onChange(toCalendarDate(date))
  }, [])

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === "ios" ? "inline" : "default"}
      value={toLocalDate(props.value)}
      locale={props.locale}
      accentColor={props.accentColor}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  )
}
