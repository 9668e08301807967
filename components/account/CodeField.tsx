import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { TextInput, View } from "react-native"

import { Field } from "@/components/Field"
import { Text } from "@/components/Text"
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from "@/domain/account/signInInput"
import { createStyles } from "@/theme/createStyles"
import { radius, spacing } from "@/theme/metrics"

interface CodeFieldProps {
  code: string
  error?: string
  onChange(code: string): void
}

/** One box per digit, drawn over a single input so that pasting and autofill work. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)
  const activeIndex = isFocused ? Math.min(code.length, SIGN_IN_CODE_LENGTH - 1) : -1

  return (
    <Field label={t("account.signIn.code")} error={error}>
      <View>
        <TextInput
          aria-label={t("account.signIn.code")}
          value={code}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={styles.input}
          onChangeText={(text) => onChange(extractSignInCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.active,
                !!error && styles.invalid,
              ]}
            >
              <Text variant="heading" maxFontSizeMultiplier={1.5}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Field>
  )
}

const useStyles = createStyles(({ colors }) => ({
  input: { height: 62, outlineStyle: "solid", outlineWidth: 0, color: colors.text },
  boxes: {
    position: "absolute",
    inset: 0,
    flexDirection: "row",
    gap: spacing.sm,
    backgroundColor: colors.background,
    pointerEvents: "none",
  },
  box: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  active: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}))
