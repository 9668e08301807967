import type { MealRecord } from "@/domain/records/types"
import { normalizeName, normalizeSearchText } from "@/domain/text/normalize"

export interface Place {
  /** The normalized restaurant name. */
  key: string
  /** The name as the latest visit spells it. */
  name: string
  /** Newest first. Each dish is one record, so a day can have several. */
  meals: [MealRecord, ...MealRecord[]]
  /** The number of different days with a meal here. */
  visitCount: number
  /** True when any meal here has the flag. */
  wantRevisit: boolean
  photoUrl: string | undefined
}

/** Returns the restaurants of the out meals in `sortedMeals`, the most recently visited first. */
export function listPlaces(sortedMeals: readonly MealRecord[]): Place[] {
  const mealsByKey = new Map<string, Place["meals"]>()
  for (const meal of sortedMeals) {
    const key = meal.kind === "out" ? normalizeName(meal.restaurantName ?? "") : ""
    if (key === "") continue
    const meals = mealsByKey.get(key)
    if (meals) meals.push(meal)
    else mealsByKey.set(key, [meal])
  }
  return Array.from(mealsByKey, ([key, meals]) => ({
    key,
    name: meals[0].restaurantName ?? key,
    meals,
    visitCount: new Set(meals.map((meal) => meal.date)).size,
    wantRevisit: meals.some((meal) => meal.wantRevisit),
    photoUrl: meals.find((meal) => meal.photoUrls.length > 0)?.photoUrls[0],
  }))
}

export function searchPlaces(places: readonly Place[], query: string): Place[] {
  const text = normalizeSearchText(query)
  return places.filter((place) => normalizeSearchText(place.key).includes(text))
}

/** Setting the flag marks the latest meal. Clearing it unmarks every meal, since any one counts. */
export function listRevisitEdits(
  place: Place,
  wantRevisit: boolean,
): { id: string; changedFields: Pick<MealRecord, "wantRevisit"> }[] {
  const meals = wantRevisit ? [place.meals[0]] : place.meals.filter((meal) => meal.wantRevisit)
  return meals.map(({ id }) => ({ id, changedFields: { wantRevisit } }))
}
