import type { ReactElement } from "react"
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form"

import { TextField, type TextFieldProps } from "./TextField"

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>
  name: FieldPathByValue<Values, string>
}

/** A `TextField` bound to a react-hook-form field whose error messages are already translated. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...fieldProps}
    />
  )
}
