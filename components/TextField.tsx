import { type ComponentRef, type ReactElement, type ReactNode, type Ref, useState } from "react"
import { TextInput, type TextInputProps, View } from "react-native"

import { createStyles } from "@/theme/createStyles"
import { radius, spacing } from "@/theme/metrics"
import { useTheme } from "@/theme/ThemeProvider"

import { Field } from "./Field"

export type TextFieldHandle = ComponentRef<typeof TextInput>

export interface TextFieldProps extends TextInputProps {
  label: string
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean
  hint?: string
  error?: string
  leading?: ReactNode
  trailing?: ReactNode
  /** Smallest height of a multiline field, in lines. */
  minLineCount?: number
  ref?: Ref<TextFieldHandle>
}

const LINE_HEIGHT = 24

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  leading,
  trailing,
  minLineCount = 3,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const multilineStyle = [
    styles.multiline,
    { minHeight: minLineCount * LINE_HEIGHT + 2 * spacing.md },
  ]

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          selectionColor={colors.decoration}
          {...inputProps}
          style={[
            styles.input,
            !!leading && styles.afterLeading,
            inputProps.multiline && multilineStyle,
            style,
          ]}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
        />
        {trailing}
      </View>
    </Field>
  )
}

const useStyles = createStyles(({ colors, typography }) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  leading: { paddingLeft: 14 },
  input: {
    ...typography.body,
    // A line height moves the text of a single-line field off centre on iOS.
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    color: colors.text,
  },
  afterLeading: { paddingLeft: spacing.sm },
  multiline: { lineHeight: LINE_HEIGHT, paddingVertical: spacing.md, textAlignVertical: "top" },
}))
