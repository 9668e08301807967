import type { ReactElement } from "react"
import { View } from "react-native"

import { Text } from "@/components/Text"
import { MONTHS } from "@/domain/seasonal/seasons"
import { useSeason } from "@/hooks/seasonal/useSeason"
import { createStyles } from "@/theme/createStyles"
import { radius, spacing } from "@/theme/metrics"

/** The twelve months, with `seasonMonths` raised and the current one marked. Text beside it says the same. */
export function MonthBar({ seasonMonths }: { seasonMonths: number[] }): ReactElement {
  const styles = useStyles()
  const { month: currentMonth, formatMonth } = useSeason()
  // "Jan" becomes "J", and "1月" becomes "1".
  const abbreviateMonth = (month: number): string | undefined =>
    formatMonth(month, "monthShort").match(/^\d+|^./)?.[0]

  return (
    <View aria-hidden style={styles.row}>
      {MONTHS.map((month) => (
        <View key={month} style={styles.month}>
          <View style={[styles.bar, seasonMonths.includes(month) && styles.seasonBar]} />
          <View style={[styles.label, month === currentMonth && styles.currentLabel]}>
            <Text
              variant="smallLabel"
              color={month === currentMonth ? "onAccent" : "secondaryText"}
              allowFontScaling={false}
            >
              {abbreviateMonth(month)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "flex-end", gap: 3 },
  month: { flex: 1, gap: spacing.xs },
  bar: { height: 10, borderRadius: 5, backgroundColor: colors.soft },
  seasonBar: { height: 34, backgroundColor: colors.success },
  label: { alignItems: "center", paddingVertical: 3, borderRadius: radius.pill },
  currentLabel: { backgroundColor: colors.accent },
}))
