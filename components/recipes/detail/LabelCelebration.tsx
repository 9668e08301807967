import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import Animated, { useReducedMotion } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import type { CookedLabel } from "@/domain/recipes/cookStats"
import { useAnnouncement } from "@/hooks/useAnnouncement"
import { MOTION_DURATION_MS, PAGE_MARGIN, radius, spacing } from "@/theme/metrics"
import { useTheme } from "@/theme/ThemeProvider"

import { LABEL_TONES } from "../LabelBadge"

const VISIBLE_DURATION_MS = 2400
/** Clears the buttons of the top bar. */
const TOP_OFFSET = 60
const LABEL_ICONS = { tried: "restaurant", repertoire: "ribbon", staple: "star" } as const
const POP_IN = {
  animationName: { from: { opacity: 0, transform: [{ scale: 0.8 }] } },
  animationDuration: MOTION_DURATION_MS,
  animationTimingFunction: "ease-out",
} as const

interface LabelCelebrationProps {
  label: CookedLabel
  /** Must keep its identity between renders. */
  onEnd(): void
}

/** Shows a newly earned label over the screen for a moment. It blocks no touch. */
export function LabelCelebration({ label, onEnd }: LabelCelebrationProps): ReactElement {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const isMotionReduced = useReducedMotion()
  const message = t(`recipes.cooked.newLabel.${label}`)
  const tone = LABEL_TONES[label]
  const { fill, text } = useTheme().tones[tone]
  useAnnouncement(message)

  useEffect(() => {
    const timeout = setTimeout(onEnd, VISIBLE_DURATION_MS)
    return () => clearTimeout(timeout)
  }, [label, onEnd])

  return (
    <Animated.View
      pointerEvents="none"
      style={[
        styles.banner,
        { top: insets.top + TOP_OFFSET, backgroundColor: fill, borderColor: text },
        !isMotionReduced && POP_IN,
      ]}
    >
      <Icon name={LABEL_ICONS[label]} tone={tone} size={38} />
      <View style={styles.texts}>
        <Text variant="section" style={{ color: text }}>
          {message}
        </Text>
        <Text variant="caption" style={{ color: text }}>
          {t(`recipes.cooked.labelReason.${label}`)}
        </Text>
      </View>
      <Icon name="sparkles" tone={tone} size={24} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
})
