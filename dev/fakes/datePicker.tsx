import type { ReactElement } from "react"
import { TextInput } from "react-native"

import type { DatePickerProps } from "@/services/device/datePicker"

/** A text field labelled "Date picker" that selects a date typed as YYYY-MM-DD. */
export function FakeDatePicker({
  value,
  accentColor,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  function handleChangeText(text: string): void {
    if (!/^\d{4}-\d\d-\d\d$/.test(text) || Number.isNaN(Date.parse(text))) return
    onClose()
    onChange(text)
  }

  return (
    <TextInput
      aria-label="Date picker"
      defaultValue={value}
      onChangeText={handleChangeText}
      style={{
        color: accentColor,
        borderColor: accentColor,
        borderWidth: 1,
        fontSize: 18,
        padding: 12,
      }}
    />
  )
}
