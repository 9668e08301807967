import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { ScreenList } from "@/components/ScreenList"
import { Section } from "@/components/Section"
import { Text } from "@/components/Text"
import type { TimelineMealRow, TimelineMonthRow, TimelineRow } from "@/domain/meals/timeline"
import { type DateFormat, useDateFormat } from "@/hooks/useDateFormat"
import { useToday } from "@/hooks/useToday"
import { spacing } from "@/theme/metrics"

import { getMealCardLayout, MealCard } from "./MealCard"

interface TimelineListProps {
  rows: TimelineRow[]
  cookNumbers?: Map<string, number>
  header?: ReactElement
  emptyState?: ReactElement
}

/** Meals under month headings, with each day's date in the margin. */
export function TimelineList({
  rows,
  cookNumbers,
  header,
  emptyState,
}: TimelineListProps): ReactElement {
  const { formatDate } = useDateFormat()
  return (
    <ScreenList
      data={rows}
      keyExtractor={(row) => (row.type === "month" ? row.month : row.meal.id)}
      getItemType={(row) => (row.type === "month" ? row.type : getMealCardLayout(row.meal))}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item: row, index }) =>
        row.type === "month" ? (
          <MonthHeading row={row} isFirst={index === 0} />
        ) : (
          <MealRow
            meal={row.meal}
            isFirstOfDay={row.isFirstOfDay}
            cookNumber={cookNumbers?.get(row.meal.id)}
            formatDate={formatDate}
          />
        )
      }
    />
  )
}

function MonthHeading({ row, isFirst }: { row: TimelineMonthRow; isFirst: boolean }): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useDateFormat()
  const isCurrentYear = row.month.startsWith(useToday().slice(0, 4))
  const totals = [
    row.homeCount > 0 && t("meals.homeCount", { count: row.homeCount }),
    row.outCount > 0 && t("meals.outCount", { count: row.outCount }),
  ]
  return (
    <View style={!isFirst && styles.laterMonth}>
      <Section
        title={formatDate(`${row.month}-01`, isCurrentYear ? "month" : "monthYear")}
        action={<Text variant="caption">{totals.filter(Boolean).join(" · ")}</Text>}
      />
    </View>
  )
}

interface MealRowProps extends Omit<TimelineMealRow, "type"> {
  cookNumber: number | undefined
  formatDate: DateFormat["formatDate"]
}

const MealRow = memo(function MealRow({
  meal,
  isFirstOfDay,
  cookNumber,
  formatDate,
}: MealRowProps) {
  return (
    <View style={[styles.mealRow, isFirstOfDay && styles.firstOfDay]}>
      <View aria-hidden style={styles.day}>
        {isFirstOfDay && (
          <>
            <Text variant="section" maxFontSizeMultiplier={1.3}>
              {Number(meal.date.slice(8))}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={1.2} style={styles.weekday}>
              {formatDate(meal.date, "weekdayShort")}
            </Text>
          </>
        )}
      </View>
      <View style={styles.card}>
        <MealCard meal={meal} dateText={formatDate(meal.date, "full")} cookNumber={cookNumber} />
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  laterMonth: { paddingTop: spacing.xl },
  mealRow: { flexDirection: "row", gap: spacing.sm, paddingTop: spacing.sm },
  firstOfDay: { paddingTop: 14 },
  day: { width: 38, alignItems: "center" },
  weekday: { marginTop: -2 },
  card: { flex: 1 },
})
