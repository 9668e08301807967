import type { ReactElement } from "react"
import { View } from "react-native"

import { createStyles } from "@/theme/createStyles"
import { MIN_TOUCH_SIZE, radius, spacing } from "@/theme/metrics"

import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface Segment<Value> {
  value: Value
  label: string
  /** Shows a dot, and replaces `label` for screen readers. */
  unreadLabel?: string
}

interface SegmentedControlProps<Value> {
  segments: readonly Segment<Value>[]
  value: Value
  onChange(value: Value): void
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles()
  return (
    <View role="tablist" style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value
        return (
          <Touchable
            key={segment.value}
            role="tab"
            label={segment.unreadLabel ?? segment.label}
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isSelected ? "text" : "secondaryText"}
              isCentered
              maxFontSizeMultiplier={1.5}
              style={styles.label}
            >
              {segment.label}
            </Text>
            {!!segment.unreadLabel && <View style={styles.unreadDot} />}
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStyles(({ colors, scheme }) => ({
  track: { flexDirection: "row", backgroundColor: colors.soft, borderRadius: radius.control },
  segment: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 3,
    borderColor: colors.soft,
  },
  selected: { backgroundColor: scheme === "dark" ? colors.background : colors.surface },
  label: { flexShrink: 1 },
  unreadDot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.accent },
}))
