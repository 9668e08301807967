import { type ReactElement, useMemo } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState, NoResults } from "@/components/EmptyState"
import type { MealsSectionProps } from "@/components/meals/MealTimeline"
import { ScreenList } from "@/components/ScreenList"
import { searchEvents } from "@/domain/events/eventSearch"
import { sortEventsNewestFirst } from "@/domain/events/yearlyEvents"
import { useMealsByEvent } from "@/hooks/events/useEventMeals"
import { useRecords } from "@/hooks/useRecords"

import { EventCard } from "./EventCard"

export function EventList({ query, onAdd }: MealsSectionProps): ReactElement {
  const { t } = useTranslation()
  const allEvents = useRecords("events")
  const mealsByEventId = useMealsByEvent()
  const events = useMemo(
    () => sortEventsNewestFirst(searchEvents(allEvents, query ?? "")),
    [allEvents, query],
  )

  const emptyState =
    allEvents.length > 0 ? (
      <NoResults message={t("meals.search.noResults")} />
    ) : (
      <EmptyState
        illustration="cake"
        title={t("events.empty.title")}
        message={t("events.empty.message")}
        action={{ label: t("events.empty.action"), icon: "gift-outline", onPress: onAdd }}
      />
    )

  return (
    <ScreenList
      data={events}
      keyExtractor={({ id }) => id}
      ListEmptyComponent={emptyState}
      renderItem={({ item: event }) => (
        <EventCard event={event} meals={mealsByEventId.get(event.id) ?? []} />
      )}
    />
  )
}
