import type { ReactElement } from "react"
import { View } from "react-native"

import { LIMITS } from "@/domain/limits"
import { createStyles } from "@/theme/createStyles"
import { radius, spacing } from "@/theme/metrics"

/** One segment per monthly import, filled while it is unused. Text beside it gives the number. */
export function QuotaBar({ remainingCount }: { remainingCount: number }): ReactElement {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: LIMITS.monthlyPhotoImportCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < remainingCount && styles.unused]} />
      ))}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: "row", gap: spacing.xs },
  segment: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: colors.soft },
  unused: { backgroundColor: colors.decoration },
}))
