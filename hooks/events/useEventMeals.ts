import { useMemo } from "react"

import { groupMealsByEvent } from "@/domain/events/eventMeals"
import type { MealEvent, MealRecord } from "@/domain/records/types"
import { useSharedEventMeals } from "@/hooks/queries/useSharedMeals"
import { useRecords } from "@/hooks/useRecords"

export type EventMeal = Pick<
  MealRecord,
  "id" | "kind" | "title" | "recipeId" | "restaurantName" | "photoUrls"
> & {
  /** Set for another member's meal, which is not stored on this device. */
  authorName?: string
}

/** The user's own linked meals, by event id. */
export function useMealsByEvent(): Map<string, MealRecord[]> {
  const meals = useRecords("meal_records")
  return useMemo(() => groupMealsByEvent(meals), [meals])
}

/** The user's meals of `event`, then those that members of its groups have shared. */
export function useEventMeals(event: MealEvent): EventMeal[] {
  const ownMeals = useMealsByEvent().get(event.id) ?? []
  return [...ownMeals, ...useSharedEventMeals(event)]
}
