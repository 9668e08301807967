import type { ReactElement } from "react"
import { View } from "react-native"

import { createStyles } from "@/theme/createStyles"
import { PAGE_MARGIN, radius, spacing } from "@/theme/metrics"

/** Above this many steps, gaps would leave no room for the segments. */
const MAX_SEPARATED_STEP_COUNT = 20

/** Decorative: the "Step 3 of 6" heading carries the meaning. */
export function StepProgress({
  stepIndex,
  stepCount,
}: {
  stepIndex: number
  stepCount: number
}): ReactElement {
  const styles = useStyles()
  return (
    <View
      aria-hidden
      style={[styles.track, stepCount <= MAX_SEPARATED_STEP_COUNT && styles.separated]}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
      ))}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: "row", marginHorizontal: PAGE_MARGIN, marginTop: spacing.xs },
  separated: { gap: spacing.xs },
  segment: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: colors.soft },
  reached: { backgroundColor: colors.accent },
}))
