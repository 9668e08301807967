import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Button } from "@/components/Button"
import { Card } from "@/components/Card"
import { Icon } from "@/components/Icon"
import { IconButton } from "@/components/IconButton"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import type { CalendarDate } from "@/domain/dates/calendarDate"
import { isSameMonth, listMonthWeeks, listWeekDates, shiftDate } from "@/domain/plan/calendar"
import type { PlanEntry } from "@/domain/records/types"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useToday } from "@/hooks/useToday"
import { MIN_TOUCH_SIZE, spacing } from "@/theme/metrics"

import { DayCell } from "./DayCell"

interface CalendarCardProps {
  selectedDate: CalendarDate
  unit: "week" | "month"
  entriesByDate: ReadonlyMap<CalendarDate, PlanEntry[]>
  onChangeUnit(unit: "week" | "month"): void
  onSelectDate(date: CalendarDate): void
  onShopWeek(): void
}

/** A week strip that expands to a month. */
export function CalendarCard({
  selectedDate,
  unit,
  entriesByDate,
  onChangeUnit,
  onSelectDate,
  onShopWeek,
}: CalendarCardProps): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useDateFormat()
  const today = useToday()
  const isMonth = unit === "month"
  const weeks = isMonth ? listMonthWeeks(selectedDate) : [listWeekDates(selectedDate, today)]
  const month = formatDate(
    selectedDate,
    selectedDate.slice(0, 4) === today.slice(0, 4) ? "month" : "monthYear",
  )

  function renderDay(date: CalendarDate): ReactElement {
    const count = entriesByDate.get(date)?.length ?? 0
    return (
      <DayCell
        key={date}
        date={date}
        label={t("plan.calendar.day", { date: formatDate(date, "weekdayMonthDay"), count })}
        entryCount={count}
        isToday={date === today}
        isSelected={date === selectedDate}
        isOutsideMonth={isMonth && !isSameMonth(date, selectedDate)}
        onPress={() => {
          onSelectDate(date)
          onChangeUnit("week")
        }}
      />
    )
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          label={t(isMonth ? "plan.calendar.showWeek" : "plan.calendar.showMonth", { month })}
          aria-expanded={isMonth}
          style={styles.monthButton}
          onPress={() => onChangeUnit(isMonth ? "week" : "month")}
        >
          <Text variant="rowTitle" maxFontSizeMultiplier={1.3}>
            {month}
          </Text>
          <Icon name={isMonth ? "chevron-up" : "chevron-down"} size={15} />
        </Touchable>
        <View style={styles.arrows}>
          <IconButton
            icon="chevron-back"
            color="secondaryText"
            label={t(`plan.calendar.previous.${unit}`)}
            onPress={() => onSelectDate(shiftDate(selectedDate, unit, -1))}
          />
          <IconButton
            icon="chevron-forward"
            color="secondaryText"
            label={t(`plan.calendar.next.${unit}`)}
            onPress={() => onSelectDate(shiftDate(selectedDate, unit, 1))}
          />
        </View>
        <Button
          variant="text"
          size="small"
          icon="cart-outline"
          label={t("shopping.week.action")}
          onPress={onShopWeek}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="caption"
            isCentered
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {formatDate(date, "weekdayNarrow")}
          </Text>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(renderDay)}
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", paddingHorizontal: 14 },
  monthButton: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 92,
  },
  arrows: { flexDirection: "row", flexGrow: 1 },
  week: { flexDirection: "row" },
  weekday: { flex: 1, marginBottom: 2 },
})
