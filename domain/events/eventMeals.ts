import { addCalendarDays, type CalendarDate } from "@/domain/dates/calendarDate"
import type { MealEvent, MealRecord } from "@/domain/records/types"
import { compareCodeUnits } from "@/domain/text/compare"

/** Returns a test for `date` and the days next to it, since a gathering can span midnight or a weekend. */
export function createNearDateTest(date: CalendarDate): (other: CalendarDate) => boolean {
  const firstDate = addCalendarDays(date, -1)
  const lastDate = addCalendarDays(date, 1)
  return (other) => other >= firstDate && other <= lastDate
}

/** Returns the linked meals of each event id, in the order that they were logged. */
export function groupMealsByEvent(meals: readonly MealRecord[]): Map<string, MealRecord[]> {
  const mealsByEventId = new Map<string, MealRecord[]>()
  for (const meal of meals) {
    if (meal.eventId === null) continue
    const eventMeals = mealsByEventId.get(meal.eventId) ?? []
    mealsByEventId.set(meal.eventId, [...eventMeals, meal])
  }
  for (const eventMeals of mealsByEventId.values()) {
    eventMeals.sort((first, second) => compareCodeUnits(first.createdAt, second.createdAt))
  }
  return mealsByEventId
}

/** Returns the edits that take the links of `eventId` from `initialMealIds` to `mealIds`. */
export function listMealLinkEdits(
  eventId: string,
  initialMealIds: readonly string[],
  mealIds: readonly string[],
): { id: string; changedFields: Pick<MealRecord, "eventId"> }[] {
  const addedIds = mealIds.filter((id) => !initialMealIds.includes(id))
  const removedIds = initialMealIds.filter((id) => !mealIds.includes(id))
  return [
    ...addedIds.map((id) => ({ id, changedFields: { eventId } })),
    ...removedIds.map((id) => ({ id, changedFields: { eventId: null } })),
  ]
}

/** Returns the scene photos, or without any, the first photo of each meal. */
export function listEventPhotoUrls(
  event: MealEvent,
  meals: readonly Pick<MealRecord, "photoUrls">[],
): string[] {
  if (event.scenePhotoUrls.length > 0) return event.scenePhotoUrls
  return [...new Set(meals.flatMap(({ photoUrls }) => photoUrls.slice(0, 1)))]
}
