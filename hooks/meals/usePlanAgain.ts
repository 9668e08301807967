import type { CalendarDate } from "@/domain/dates/calendarDate"
import { toPlanEntryFields } from "@/domain/meals/mealConversions"
import { useReadableRecipes } from "@/hooks/queries/useVisibleRecipe"
import { useRootNavigation } from "@/hooks/useRootNavigation"

/** Returns a function that opens the plan entry editor with `meal` on `date`. */
export function usePlanAgain(): (
  meal: Parameters<typeof toPlanEntryFields>[0],
  date: CalendarDate,
) => void {
  const navigation = useRootNavigation()
  const recipes = useReadableRecipes()
  return (meal, date) => {
    const isRecipeReadable = recipes.some(({ id }) => id === meal.recipeId)
    navigation.navigate("PlanEntryEditor", {
      initialFields: toPlanEntryFields(meal, date, isRecipeReadable),
    })
  }
}
