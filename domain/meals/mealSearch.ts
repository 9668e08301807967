import type { MealRecord } from "@/domain/records/types"
import { normalizeSearchText } from "@/domain/text/normalize"

export interface MealSearchEntry {
  meal: MealRecord
  text: string
}

// An unchanged record keeps its identity, so a save normalizes one meal and not the whole journal.
const entriesByMeal = new WeakMap<MealRecord, MealSearchEntry>()

export function buildMealSearchIndex(meals: readonly MealRecord[]): MealSearchEntry[] {
  return meals.map((meal) => {
    let entry = entriesByMeal.get(meal)
    if (!entry) {
      const text = normalizeSearchText(`${meal.title} ${meal.restaurantName ?? ""} ${meal.note}`)
      entry = { meal, text }
      entriesByMeal.set(meal, entry)
    }
    return entry
  })
}

/** Returns the meals whose title, restaurant and note together contain every word of `query`. */
export function searchMeals(index: readonly MealSearchEntry[], query: string): MealRecord[] {
  let matches = index
  for (const word of normalizeSearchText(query).split(" ")) {
    matches = matches.filter((entry) => entry.text.includes(word))
  }
  return matches.map((entry) => entry.meal)
}
