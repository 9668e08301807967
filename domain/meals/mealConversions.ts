import type { CalendarDate } from "@/domain/dates/calendarDate"
import type { MealRecord, Recipe, RecordFields } from "@/domain/records/types"
import { normalizeName } from "@/domain/text/normalize"

/** The fields that "Make it a recipe" opens the recipe editor with. */
export function toRecipeFields(meal: MealRecord): Partial<RecordFields<"recipes">> {
  return { title: meal.title, photoUrls: meal.photoUrls, note: meal.note, origin: "meal" }
}

/** Returns the recipe that "Make it a recipe" made from a meal of this title, if there is one. */
export function findRecipeMadeFrom(
  meal: MealRecord,
  recipes: readonly Recipe[],
): Recipe | undefined {
  const name = normalizeName(meal.title)
  return recipes.find(({ origin, title }) => origin === "meal" && normalizeName(title) === name)
}

/** The fields that "Plan again" opens the plan entry editor with. */
export function toPlanEntryFields(
  meal: Pick<MealRecord, "kind" | "title" | "recipeId" | "restaurantName">,
  date: CalendarDate,
  isRecipeReadable: boolean,
): Partial<RecordFields<"plan_entries">> {
  if (meal.kind === "out") return { date, type: "eatOut", text: meal.restaurantName ?? meal.title }
  if (isRecipeReadable) return { date, type: "recipe", recipeId: meal.recipeId, text: meal.title }
  return { date, type: "text", text: meal.title }
}

/** The fields that "Had it again" opens the meal editor with. */
export function toRepeatedMealFields(meal: MealRecord): Partial<RecordFields<"meal_records">> {
  const { kind, title, recipeId, restaurantName, groupIds } = meal
  return { kind, title, recipeId, restaurantName, groupIds }
}
