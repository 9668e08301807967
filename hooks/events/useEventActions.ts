import { useTranslation } from "react-i18next"

import { createNearDateTest } from "@/domain/events/eventMeals"
import { getRepeatDate, toRepeatedEventFields } from "@/domain/events/yearlyEvents"
import type { MealEvent } from "@/domain/records/types"
import { useIsOwnRecord } from "@/hooks/useAccount"
import { useMenu } from "@/hooks/useMenu"
import { useRecords } from "@/hooks/useRecords"
import { useRemoveWithUndo } from "@/hooks/useRemoveWithUndo"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { useServices } from "@/hooks/useServices"
import { useToday } from "@/hooks/useToday"

interface EventActions {
  /** Only its owner edits an event. Any member who sees it can add their own meals. */
  isOwn: boolean
  /** "Create this year's", or null when that event exists. */
  repeatAction: { label: string; onPress(): void } | null
  addMeal(): void
  openEventMenu(): void
}

export function useEventActions(event: MealEvent): EventActions {
  const { t } = useTranslation()
  const { records } = useServices()
  const navigation = useRootNavigation()
  const openMenu = useMenu()
  const removeWithUndo = useRemoveWithUndo()
  const today = useToday()
  const isOwn = useIsOwnRecord()(event)
  const repeatDate = getRepeatDate(event, useRecords("events"), today)

  const editEvent = (): void => navigation.navigate("EventEditor", { eventId: event.id })

  function deleteEvent(): void {
    navigation.goBack()
    removeWithUndo("events", [event.id], t("events.detail.deleted"))
  }

  function logMeal(): void {
    const initialFields = { date: event.date, eventId: event.id, groupIds: event.groupIds }
    navigation.navigate("MealEditor", { initialFields })
  }

  function addMeal(): void {
    const isNearDate = createNearDateTest(event.date)
    const hasUnlinkedMeals = records
      .list("meal_records")
      .some(({ date, eventId }) => eventId !== event.id && isNearDate(date))
    if (!isOwn || !hasUnlinkedMeals) return logMeal()
    openMenu({
      items: [
        { label: t("events.detail.logNewMeal"), onSelect: logMeal },
        { label: t("events.detail.chooseMeals"), onSelect: editEvent },
      ],
    })
  }

  return {
    isOwn,
    addMeal,
    repeatAction:
      repeatDate === null
        ? null
        : {
            label: t(
              repeatDate.startsWith(today.slice(0, 4))
                ? "events.detail.createThisYear"
                : "events.detail.createNextYear",
            ),
            onPress: () =>
              navigation.navigate("EventEditor", {
                initialFields: toRepeatedEventFields(event, repeatDate),
              }),
          },
    openEventMenu: () =>
      openMenu({
        items: [
          { label: t("events.detail.edit"), onSelect: editEvent },
          { label: t("events.detail.delete"), isDestructive: true, onSelect: deleteEvent },
        ],
      }),
  }
}
