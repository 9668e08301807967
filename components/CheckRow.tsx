import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { useDevice } from "@/hooks/useDevice"
import { createStyles } from "@/theme/createStyles"
import { radius, spacing } from "@/theme/metrics"

import { Icon } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface CheckRowProps {
  title: string
  subtitle?: string
  /** A quantity, shown in the accent colour at the trailing edge. */
  amount?: string
  role?: "checkbox" | "radio"
  isChecked: boolean
  /** Strikes the title through when checked, as on a shopping list. */
  isStruckWhenChecked?: boolean
  isDisabled?: boolean
  leading?: ReactNode
  /** A control of its own, outside the row's touch area. */
  action?: ReactNode
  onChange(isChecked: boolean): void
  onLongPress?(): void
}

export function CheckRow({
  title,
  subtitle,
  amount,
  role = "checkbox",
  isChecked,
  isStruckWhenChecked = false,
  isDisabled,
  leading,
  action,
  onChange,
  onLongPress,
}: CheckRowProps): ReactElement {
  const styles = useStyles()
  const { haptics } = useDevice()
  const isStruck = isChecked && isStruckWhenChecked

  function toggleChecked(): void {
    haptics.play("selection")
    onChange(role === "radio" || !isChecked)
  }

  return (
    <View style={styles.row}>
      <Touchable
        role={role}
        label={[title, amount, subtitle].filter(Boolean).join(", ")}
        aria-checked={isChecked}
        isDisabled={isDisabled}
        onPress={toggleChecked}
        onLongPress={onLongPress}
        style={[styles.content, !!action && styles.beforeAction]}
      >
        <View
          style={[styles.box, role === "radio" && styles.round, isChecked && styles.checkedBox]}
        >
          {isChecked && <Icon name="checkmark" size={17} color="onChecked" />}
        </View>
        {leading}
        <View style={styles.texts}>
          <Text color={isStruck ? "secondaryText" : "text"} style={isStruck && styles.struck}>
            {title}
          </Text>
          {!!subtitle && <Text variant="caption">{subtitle}</Text>}
        </View>
        {!!amount && (
          <Text
            variant="number"
            color={isStruck ? "secondaryText" : "accent"}
            style={styles.amount}
          >
            {amount}
          </Text>
        )}
      </Touchable>
      {action}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  beforeAction: { paddingRight: 0 },
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.small,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
  round: { borderRadius: radius.pill },
  checkedBox: { backgroundColor: colors.checked, borderColor: colors.checked },
  texts: { flex: 1 },
  struck: { textDecorationLine: "line-through" },
  amount: { maxWidth: "40%", textAlign: "right" },
}))
