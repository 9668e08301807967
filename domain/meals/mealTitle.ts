import type { MealRecord } from "@/domain/records/types"

/** A meal may have only a restaurant, or only a photo, which `fallback` then names. */
export function getMealTitle(
  meal: Pick<MealRecord, "title" | "restaurantName">,
  fallback: string,
): string {
  return meal.title || meal.restaurantName || fallback
}
