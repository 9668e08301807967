import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import Animated, { useReducedMotion } from "react-native-reanimated"

import { Text } from "@/components/Text"
import type { CookStats } from "@/domain/recipes/cookStats"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useToday } from "@/hooks/useToday"
import { MOTION_DURATION_MS } from "@/theme/metrics"

const ROLL_IN = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 18 }] } },
  animationDuration: MOTION_DURATION_MS,
  animationTimingFunction: "ease-out",
} as const

/** "Cooked 12 times · last on 1 January". The count rolls in when it changes. */
export function CookSummary({
  stats: { cookCount, lastCookedAt },
}: {
  stats: CookStats
}): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useDateFormat()
  const today = useToday()
  const isMotionReduced = useReducedMotion()
  const [initialCount] = useState(cookCount)

  function describeLastDate(date: string): string {
    if (date === today) return t("recipes.detail.lastCookedToday")
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4)
    return t("recipes.detail.lastCookedOn", {
      date: formatDate(date, isCurrentYear ? "monthDay" : "full"),
    })
  }

  return (
    <View style={styles.clip}>
      <Animated.View
        key={cookCount}
        style={cookCount !== initialCount && !isMotionReduced && ROLL_IN}
      >
        <Text variant="caption" style={styles.text}>
          {lastCookedAt
            ? `${t("recipes.detail.cookedCount", { count: cookCount })} · ${describeLastDate(lastCookedAt)}`
            : t("recipes.labels.none")}
        </Text>
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  clip: { overflow: "hidden" },
  text: { fontSize: 14, lineHeight: 21 },
})
