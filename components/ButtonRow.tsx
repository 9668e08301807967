import { Children, type ReactElement, type ReactNode } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"

import { spacing } from "@/theme/metrics"

const MAX_ROW_FONT_SCALE = 1.4

/** Buttons of equal width side by side, stacked when the system text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const isStacked = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={!isStacked && styles.cell}>{child}</View>,
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  column: { gap: spacing.sm },
  cell: { flex: 1 },
})
