import type { ReactElement, ReactNode } from "react"
import { ScrollView, View } from "react-native"

import { createStyles } from "@/theme/createStyles"
import { MIN_TOUCH_SIZE, PAGE_MARGIN, radius, spacing } from "@/theme/metrics"

import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface ChipProps {
  label: string
  accessibilityLabel?: string
  /** Leave it out for a chip that acts as a button. */
  isSelected?: boolean
  /** Use "checkbox" where several chips can be selected together. */
  selectionRole?: "radio" | "checkbox"
  icon?: IconName
  trailingIcon?: IconName
  onPress(): void
}

export function Chip({
  label,
  accessibilityLabel = label,
  isSelected,
  selectionRole = "radio",
  icon,
  trailingIcon,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles()
  const color = isSelected ? "background" : "text"
  return (
    <Touchable
      label={accessibilityLabel}
      role={isSelected === undefined ? "button" : selectionRole}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchArea}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  )
}

interface ChipRowProps {
  /** Scrolls sideways through the page margins instead of wrapping. */
  isScrollable?: boolean
  children: ReactNode
}

export function ChipRow({ isScrollable = false, children }: ChipRowProps): ReactElement {
  const styles = useStyles()
  if (!isScrollable) return <View style={styles.wrappingRow}>{children}</View>
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  )
}

const useStyles = createStyles(({ colors }) => ({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 280,
    flexShrink: 1,
    justifyContent: "center",
    paddingVertical: 4,
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.soft,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  label: { flexShrink: 1 },
  wrappingRow: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN },
  scrollContent: { gap: spacing.sm, paddingHorizontal: PAGE_MARGIN },
}))
