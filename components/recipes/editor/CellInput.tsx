import { type ReactElement, type Ref, useState } from "react"
import { TextInput, type TextInputProps } from "react-native"

import type { TextFieldHandle } from "@/components/TextField"
import { createStyles } from "@/theme/createStyles"
import { MIN_TOUCH_SIZE, radius, spacing } from "@/theme/metrics"
import { useTheme } from "@/theme/ThemeProvider"

interface CellInputProps extends TextInputProps {
  label: string
  hasError?: boolean
  ref?: Ref<TextFieldHandle>
}

/** A text input inside a row of a card, which has a border only while it is focused or invalid. */
export function CellInput({
  label,
  hasError = false,
  style,
  onBlur,
  ...inputProps
}: CellInputProps): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      selectionColor={colors.decoration}
      {...inputProps}
      style={[styles.input, style, isFocused && styles.focused, hasError && styles.invalid]}
      onFocus={() => setIsFocused(true)}
      onBlur={(event) => {
        setIsFocused(false)
        onBlur?.(event)
      }}
    />
  )
}

const useStyles = createStyles(({ colors, typography }) => ({
  input: {
    ...typography.body,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    paddingVertical: 9,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radius.small,
    color: colors.text,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}))
