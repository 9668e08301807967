import type { CalendarDate } from "@/domain/dates/calendarDate"
import type { NewRecordFields } from "@/domain/records/defaults"
import type { MealRecord, PlanEntry, Recipe, RecordFields } from "@/domain/records/types"
import { compareCodeUnits } from "@/domain/text/compare"
import { normalizeName } from "@/domain/text/normalize"

export function groupEntriesByDate(entries: readonly PlanEntry[]): Map<CalendarDate, PlanEntry[]> {
  const entriesByDate = new Map<CalendarDate, PlanEntry[]>()
  for (const entry of sortByCreation(entries)) {
    entriesByDate.set(entry.date, [...(entriesByDate.get(entry.date) ?? []), entry])
  }
  return entriesByDate
}

export function sortByCreation<T extends { createdAt: string }>(records: readonly T[]): T[] {
  return [...records].sort((a, b) => compareCodeUnits(a.createdAt, b.createdAt))
}

/** An entry that is eaten ahead of its day is logged today. */
function getMealDate(entry: PlanEntry, today: CalendarDate): CalendarDate {
  return entry.date < today ? entry.date : today
}

export function createMealFields(
  entry: PlanEntry,
  today: CalendarDate,
): NewRecordFields<"meal_records"> {
  const isOut = entry.type === "eatOut"
  return {
    date: getMealDate(entry, today),
    kind: isOut ? "out" : "home",
    recipeId: entry.recipeId,
    title: entry.text,
    restaurantName: isOut && entry.text !== "" ? entry.text : null,
  }
}

/** Returns the meal record that shows `entry` was eaten, however the meal was logged. */
export function findLoggedMeal(
  entry: PlanEntry,
  meals: readonly MealRecord[],
  today: CalendarDate,
): MealRecord | undefined {
  const date = getMealDate(entry, today)
  const name = normalizeName(entry.text)
  return meals.find((meal) => {
    if (meal.date !== date) return false
    if (entry.recipeId !== null) return meal.recipeId === entry.recipeId
    if (entry.type !== "eatOut") return normalizeName(meal.title) === name
    const names = [meal.title, meal.restaurantName ?? ""].map(normalizeName)
    return meal.kind === "out" && (name === "" || names.includes(name))
  })
}

/** Whether the day of `entry` has come and one of `meals` shows that it was eaten. */
export function isEaten(
  entry: PlanEntry,
  meals: readonly MealRecord[],
  today: CalendarDate,
): boolean {
  return entry.date <= today && findLoggedMeal(entry, meals, today) !== undefined
}

export function copyEntryFields(entry: PlanEntry, groupId: string): RecordFields<"plan_entries"> {
  const { date, type, recipeId, text, servings } = entry
  return { date, type, recipeId, text, servings, groupId }
}

/** Whether the members of `groupId` would see only the title of `recipe`. */
export function isHiddenFromGroup(recipe: Recipe, groupId: string): boolean {
  if (recipe.isDraft || recipe.visibility === "private") return true
  return recipe.visibility === "group" && !recipe.groupIds.includes(groupId)
}

/** A private recipe's leftover `groupIds` are dropped, so that it reaches no other group. */
export function createSharingFields(
  recipe: Recipe,
  groupId: string,
): Pick<Recipe, "visibility" | "groupIds"> {
  const currentGroupIds = recipe.visibility === "group" ? recipe.groupIds : []
  return { visibility: "group", groupIds: [...currentGroupIds, groupId] }
}
