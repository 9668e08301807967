import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { type DimensionValue, StyleSheet, View } from "react-native"
import Animated, { useReducedMotion } from "react-native-reanimated"

import { radius, spacing } from "@/theme/metrics"
import { useTheme } from "@/theme/ThemeProvider"

import { RowCard } from "./Card"

const PULSE = {
  animationName: { to: { opacity: 0.55 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const

/** Wraps the blocks of a page that is loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation()
  const isMotionReduced = useReducedMotion()
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.skeleton, !isMotionReduced && PULSE]}
    >
      {children}
    </Animated.View>
  )
}

interface SkeletonBlockProps {
  width?: DimensionValue
  height: number
}

export function SkeletonBlock({ width = "100%", height }: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme()
  return (
    <View
      style={{
        width,
        height,
        borderRadius: Math.min(height / 2, radius.control),
        backgroundColor: colors.soft,
      }}
    />
  )
}

/** The skeleton of a list whose rows have a cover and two lines. */
export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      <RowCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={52} height={52} />
            <View style={styles.lines}>
              <SkeletonBlock width="65%" height={14} />
              <SkeletonBlock width="40%" height={10} />
            </View>
          </View>
        ))}
      </RowCard>
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
})
