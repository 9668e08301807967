import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { RowCard } from "@/components/Card"
import { IconButton } from "@/components/IconButton"
import { Section } from "@/components/Section"
import { type CalendarDate, countDaysBetween } from "@/domain/dates/calendarDate"
import type { PlanEntry } from "@/domain/records/types"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { useToday } from "@/hooks/useToday"
import { createStyles } from "@/theme/createStyles"
import { radius } from "@/theme/metrics"

import { PlanEntryRow } from "./PlanEntryRow"

export function AgendaDay({
  date,
  entries,
}: {
  date: CalendarDate
  entries: PlanEntry[]
}): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useRootNavigation()
  const { formatDate, formatDay } = useDateFormat()
  const isNearToday = Math.abs(countDaysBetween(useToday(), date)) <= 1
  const day = isNearToday ? formatDay(date) : formatDate(date, "weekdayDay")
  const addLabel = t("plan.calendar.addTo", { day })
  const addEntry = (): void => navigation.navigate("PlanEntryEditor", { initialFields: { date } })

  if (entries.length === 0) {
    return (
      <Section title={day} level="minor">
        <Button
          variant="text"
          size="small"
          icon="add"
          label={t("plan.calendar.addSomething")}
          accessibilityLabel={addLabel}
          style={styles.emptyDay}
          onPress={addEntry}
        />
      </Section>
    )
  }
  return (
    <Section
      title={day}
      level="minor"
      action={<IconButton icon="add" color="accent" label={addLabel} onPress={addEntry} />}
    >
      <RowCard>
        {entries.map((entry) => (
          <PlanEntryRow key={entry.id} entry={entry} />
        ))}
      </RowCard>
    </Section>
  )
}

const useStyles = createStyles(({ colors }) => ({
  emptyDay: {
    justifyContent: "flex-start",
    paddingHorizontal: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.decoration,
  },
}))
