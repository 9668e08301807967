import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import Animated, { useReducedMotion } from "react-native-reanimated"

import { Icon } from "@/components/Icon"
import { IconTile } from "@/components/IconTile"
import { Text } from "@/components/Text"
import type { CookedLabel } from "@/domain/recipes/cookStats"
import { useAnnouncement } from "@/hooks/useAnnouncement"
import { createStyles } from "@/theme/createStyles"
import { MOTION_DURATION_MS, radius, spacing } from "@/theme/metrics"

import { LABEL_TONES } from "../LabelBadge"

const VISIBLE_DURATION_MS = 2400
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
  const styles = useStyles()
  const isMotionReduced = useReducedMotion()
  const message = t(`recipes.cooked.newLabel.${label}`)
  const tone = LABEL_TONES[label]
  useAnnouncement(message)

  useEffect(() => {
    const timeout = setTimeout(onEnd, VISIBLE_DURATION_MS)
    return () => clearTimeout(timeout)
  }, [label, onEnd])

  return (
    <View pointerEvents="none" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View style={[styles.card, !isMotionReduced && POP_IN]}>
        <View style={styles.emblem}>
          <Icon name="sparkles" size={22} color="decoration" />
          <IconTile icon={LABEL_ICONS[label]} tone={tone} size={76} isRound />
          <Icon name="sparkles" size={22} color="decoration" />
        </View>
        <Text variant="section" isCentered>
          {message}
        </Text>
        <Text variant="caption" isCentered>
          {t(`recipes.cooked.labelReason.${label}`)}
        </Text>
      </Animated.View>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { alignItems: "center", justifyContent: "center", padding: spacing.xxl },
  card: {
    alignItems: "center",
    gap: spacing.xs,
    minWidth: 240,
    padding: spacing.xl,
    borderWidth: 2,
    borderColor: colors.decoration,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  emblem: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginBottom: spacing.sm },
}))
