import { type ReactElement, useMemo } from "react"
import { useTranslation } from "react-i18next"

import { RowCard } from "@/components/Card"
import { IconTile } from "@/components/IconTile"
import { ListRow } from "@/components/ListRow"
import { countDaysBetween } from "@/domain/dates/calendarDate"
import { listUpcomingOccurrences } from "@/domain/events/yearlyEvents"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useRecords } from "@/hooks/useRecords"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { useToday } from "@/hooks/useToday"

/** Reminds of the yearly events of the next two weeks. It is empty when there are none. */
export function UpcomingEventCard(): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const { formatDate } = useDateFormat()
  const today = useToday()
  const events = useRecords("events")
  const occurrences = useMemo(() => listUpcomingOccurrences(events, today), [events, today])
  if (occurrences.length === 0) return null

  return (
    <RowCard>
      {occurrences.map(({ date, event: { id, title }, isCreated }) => {
        const count = countDaysBetween(today, date)
        return (
          <ListRow
            key={id}
            title={
              count === 0
                ? t("events.reminder.today", { title })
                : t("events.reminder.days", { title, count })
            }
            subtitle={
              isCreated ? formatDate(date, "weekdayMonthDay") : t("events.reminder.seeLastTime")
            }
            leading={<IconTile icon="gift-outline" tone="gold" />}
            hasChevron
            onPress={() => navigation.navigate("EventDetail", { eventId: id })}
          />
        )
      })}
    </RowCard>
  )
}
