import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import type { Tone } from "@/theme/colors"
import { radius, spacing } from "@/theme/metrics"
import { useTheme } from "@/theme/ThemeProvider"

import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"

interface BadgeProps {
  label: string
  tone?: Tone
  icon?: IconName
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps): ReactElement {
  const { fill, text } = useTheme().tones[tone]
  return (
    // The outer row keeps the badge from stretching in a column.
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: fill }]}>
        {icon && <Icon name={icon} size={12} tone={tone} />}
        <Text
          variant="smallLabel"
          maxFontSizeMultiplier={1.5}
          style={[styles.label, { color: text }]}
        >
          {label}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  badge: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
})
