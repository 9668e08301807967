import { useRootNavigation } from "@/hooks/useRootNavigation"

import type { EventMeal } from "./useEventMeals"

/** Returns a function that gives a meal's press handler. Of a member's meal, only photos open. */
export function useOpenEventMeal(): (meal: EventMeal) => (() => void) | undefined {
  const navigation = useRootNavigation()
  return ({ id, authorName, photoUrls }) => {
    if (authorName === undefined) return () => navigation.push("MealDetail", { mealId: id })
    if (photoUrls.length === 0) return undefined
    return () => navigation.navigate("PhotoViewer", { photoUrls, initialIndex: 0 })
  }
}
