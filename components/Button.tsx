import type { ReactElement } from "react"
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native"

import { useIsNarrow } from "@/hooks/useIsNarrow"
import { createStyles } from "@/theme/createStyles"
import { MIN_TOUCH_SIZE, radius, spacing } from "@/theme/metrics"
import { useTheme } from "@/theme/ThemeProvider"

import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

const CONTENT_COLORS = {
  primary: "onAccent",
  secondary: "text",
  outline: "text",
  danger: "onAccent",
  text: "accent",
  dangerText: "error",
} as const

const TEXT_VARIANTS = { small: "label", regular: "rowTitle", large: "section" } as const

interface ButtonProps {
  label: string
  /** Replaces `label` for screen readers, when several buttons have the same text. */
  accessibilityLabel?: string
  variant?: keyof typeof CONTENT_COLORS
  size?: keyof typeof TEXT_VARIANTS
  icon?: IconName
  trailingIcon?: IconName
  isDisabled?: boolean
  isLoading?: boolean
  style?: StyleProp<ViewStyle>
  onPress(): void
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = "primary",
  size = "regular",
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  // On a small screen, the label of a half-width button needs the icon's room.
  const isIconShown = !useIsNarrow() || size === "small"
  const color = CONTENT_COLORS[variant]
  const iconSize = size === "small" ? 16 : 19

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && isIconShown && !isLoading && <Icon name={icon} size={iconSize} color={color} />}
      <Text variant={TEXT_VARIANTS[size]} color={color} isCentered style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  small: { minHeight: MIN_TOUCH_SIZE },
  regular: { minHeight: 52 },
  large: { minHeight: 64, borderRadius: radius.card },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.soft },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.inputBorder },
  danger: { backgroundColor: colors.error },
  text: { paddingHorizontal: 0 },
  dangerText: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
}))
