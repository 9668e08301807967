import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/Notice"
import { Section } from "@/components/Section"
import { getEventHistory, getNextAnniversary } from "@/domain/events/yearlyEvents"
import type { MealEvent } from "@/domain/records/types"
import { useRecords } from "@/hooks/useRecords"
import { useToday } from "@/hooks/useToday"

import { PastEventCard } from "./PastEventCard"

/** "Last year" and "Earlier years" of `event`. */
export function EventHistory({ event }: { event: MealEvent }): ReactElement {
  const { t } = useTranslation()
  const today = useToday()
  const { lastYear, earlierYears } = getEventHistory(event, useRecords("events"))
  const planDate = event.date >= today ? event.date : getNextAnniversary(event.date, today)
  const isFirstYear = event.yearly && lastYear.length + earlierYears.length === 0

  return (
    <>
      {lastYear.map((pastEvent) => (
        <PastEventCard
          key={pastEvent.id}
          heading={t("events.detail.lastYear")}
          event={pastEvent}
          planDate={planDate}
        />
      ))}
      {earlierYears.length > 0 && (
        <Section title={t("events.detail.earlierYears")}>
          {earlierYears.map((pastEvent) => (
            <PastEventCard
              key={pastEvent.id}
              heading={pastEvent.date.slice(0, 4)}
              event={pastEvent}
              planDate={planDate}
            />
          ))}
        </Section>
      )}
      {isFirstYear && <Notice icon="time-outline" message={t("events.detail.firstYear")} />}
    </>
  )
}
