import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { useIsNarrow } from "@/hooks/useIsNarrow"
import type { ColorName } from "@/theme/colors"
import { spacing } from "@/theme/metrics"

import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface ListRowProps {
  title: string
  subtitle?: string
  /** Current value of a setting, shown at the trailing edge. */
  value?: string
  /** Defaults to the title, subtitle and value. */
  accessibilityLabel?: string
  icon?: IconName
  color?: ColorName
  /** A cover, avatar or icon tile. */
  leading?: ReactNode
  /** Content that is not interactive, such as a badge. */
  trailing?: ReactNode
  /** A control of its own, outside the row's touch area. */
  action?: ReactNode
  hasChevron?: boolean
  isDisabled?: boolean
  onPress?(): void
}

export function ListRow({
  title,
  subtitle,
  value,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(", "),
  icon,
  color,
  leading,
  trailing,
  action,
  hasChevron = false,
  isDisabled,
  onPress,
}: ListRowProps): ReactElement {
  const isNarrow = useIsNarrow()
  const content = (
    <>
      {icon && <Icon name={icon} size={21} color={color ?? "secondaryText"} />}
      {leading}
      <View style={styles.texts}>
        <Text variant="rowTitle" color={color} numberOfLines={isNarrow ? 4 : 2}>
          {title}
        </Text>
        {!!subtitle && <Text variant="caption">{subtitle}</Text>}
        {!!value && isNarrow && <Text variant="caption">{value}</Text>}
      </View>
      {!!value && !isNarrow && (
        <Text variant="caption" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </>
  )

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          label={accessibilityLabel}
          isDisabled={isDisabled}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  value: { maxWidth: "45%", textAlign: "right", fontSize: 14 },
  action: { paddingRight: spacing.sm, maxWidth: "50%" },
})
