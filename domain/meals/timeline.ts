import type { MealRecord } from "@/domain/records/types"

export interface TimelineMonthRow {
  type: "month"
  /** `YYYY-MM`. */
  month: string
  homeCount: number
  outCount: number
}

export interface TimelineMealRow {
  type: "meal"
  meal: MealRecord
  isFirstOfDay: boolean
}

export type TimelineRow = TimelineMonthRow | TimelineMealRow

/** Orders by date, and within a day by the time of logging. */
export function sortMealsNewestFirst(meals: readonly MealRecord[]): MealRecord[] {
  return [...meals].sort((first, second) => {
    if (first.date !== second.date) return first.date < second.date ? 1 : -1
    if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? 1 : -1
    return first.id < second.id ? 1 : -1
  })
}

/** Puts a heading with the month's totals before each month of `sortedMeals`. */
export function buildTimeline(sortedMeals: readonly MealRecord[]): TimelineRow[] {
  const rows: TimelineRow[] = []
  let monthRow: TimelineMonthRow | undefined
  let previousDate = ""
  for (const meal of sortedMeals) {
    const isFirstOfDay = meal.date !== previousDate
    if (!monthRow || (isFirstOfDay && !meal.date.startsWith(monthRow.month))) {
      monthRow = { type: "month", month: meal.date.slice(0, 7), homeCount: 0, outCount: 0 }
      rows.push(monthRow)
    }
    if (meal.kind === "home") monthRow.homeCount += 1
    else monthRow.outCount += 1
    rows.push({ type: "meal", meal, isFirstOfDay })
    previousDate = meal.date
  }
  return rows
}

/** Returns, by meal id, which cook of its recipe each home meal was: 1 for the first. */
export function numberCooks(sortedMeals: readonly MealRecord[]): Map<string, number> {
  const countsByRecipeId = new Map<string, number>()
  const numbersByMealId = new Map<string, number>()
  for (const meal of [...sortedMeals].reverse()) {
    if (meal.kind !== "home" || meal.recipeId === null) continue
    const cookNumber = (countsByRecipeId.get(meal.recipeId) ?? 0) + 1
    countsByRecipeId.set(meal.recipeId, cookNumber)
    numbersByMealId.set(meal.id, cookNumber)
  }
  return numbersByMealId
}
