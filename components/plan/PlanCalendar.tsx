import { type ComponentRef, type ReactElement, useEffect, useMemo, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"

import { Button } from "@/components/Button"
import { Card } from "@/components/Card"
import { Illustration } from "@/components/illustrations/Illustration"
import { ListRow } from "@/components/ListRow"
import type { CalendarDate } from "@/domain/dates/calendarDate"
import { listWeekDates } from "@/domain/plan/calendar"
import { groupEntriesByDate } from "@/domain/plan/entries"
import { useScopedRecords } from "@/hooks/plan/useScopedRecords"
import { useShopWeek } from "@/hooks/shopping/useShopWeek"
import { useBottomInset } from "@/hooks/useBottomInset"
import { useToday } from "@/hooks/useToday"
import { PAGE_MARGIN, spacing } from "@/theme/metrics"

import { AgendaDay } from "./AgendaDay"
import { CalendarCard } from "./CalendarCard"
import { MoveOffer } from "./MoveOffer"

/** Below this window height, in units of the text size, the strip scrolls with the agenda. */
const MIN_HEIGHT_FOR_FIXED_STRIP = 640

interface PlanCalendarProps {
  groupId: string | null
  /** Undefined follows today, also past midnight. */
  date: CalendarDate | undefined
  onSelectDate(date: CalendarDate | undefined): void
}

export function PlanCalendar({ groupId, date, onSelectDate }: PlanCalendarProps): ReactElement {
  const { t } = useTranslation()
  const today = useToday()
  const bottomInset = useBottomInset()
  const { height, fontScale } = useWindowDimensions()
  const shopWeek = useShopWeek(groupId)
  const entries = useScopedRecords("plan_entries", groupId)
  const entriesByDate = useMemo(() => groupEntriesByDate(entries), [entries])
  const [unit, setUnit] = useState<"week" | "month">("week")
  const selectedDate = date ?? today
  const weekDates = listWeekDates(selectedDate, today)
  const isCardFixed = unit === "week" && height / fontScale >= MIN_HEIGHT_FOR_FIXED_STRIP
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null)
  const dayOffsets = useRef<number[]>([])
  const selectedIndex = weekDates.indexOf(selectedDate)

  useEffect(() => {
    const y = unit === "month" || selectedIndex === 0 ? 0 : dayOffsets.current[selectedIndex]
    scrollViewRef.current?.scrollTo({ y: y ?? 0 })
  }, [selectedDate, selectedIndex, unit])

  const card = (
    <CalendarCard
      selectedDate={selectedDate}
      unit={unit}
      entriesByDate={entriesByDate}
      onChangeUnit={setUnit}
      onSelectDate={(day) => onSelectDate(day === today ? undefined : day)}
      onShopWeek={() => shopWeek(selectedDate)}
    />
  )

  return (
    <>
      {isCardFixed && <View style={styles.fixedCard}>{card}</View>}
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[styles.agenda, { paddingBottom: bottomInset + spacing.xl }]}
      >
        {!isCardFixed && card}
        <MoveOffer />
        {!weekDates.includes(today) && (
          <Button
            variant="secondary"
            size="small"
            icon="return-up-back"
            label={t("plan.calendar.backToToday")}
            onPress={() => onSelectDate(undefined)}
          />
        )}
        {!weekDates.some((day) => entriesByDate.has(day)) && (
          <Card>
            <ListRow
              title={t("plan.calendar.emptyTitle")}
              subtitle={t("plan.calendar.emptyMessage")}
              leading={<Illustration name="calendar" width={96} />}
            />
          </Card>
        )}
        {weekDates.map((day, index) => (
          <View
            key={index}
            style={styles.day}
            onLayout={(event) => {
              dayOffsets.current[index] = event.nativeEvent.layout.y
            }}
          >
            <AgendaDay date={day} entries={entriesByDate.get(day) ?? []} />
          </View>
        ))}
      </ScrollView>
    </>
  )
}

const styles = StyleSheet.create({
  fixedCard: { paddingHorizontal: PAGE_MARGIN, paddingVertical: spacing.xs },
  agenda: { gap: spacing.sm, paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.xs },
  day: { paddingTop: spacing.sm },
})
