import { useMemo } from "react"
import { useTranslation } from "react-i18next"

import { createMealFields, findLoggedMeal } from "@/domain/plan/entries"
import type { PlanEntry, Recipe } from "@/domain/records/types"
import { useVisibleRecipe } from "@/hooks/queries/useVisibleRecipe"
import { useLogMeal } from "@/hooks/useLogMeal"
import { useMenu } from "@/hooks/useMenu"
import { useRecords } from "@/hooks/useRecords"
import { useRemoveWithUndo } from "@/hooks/useRemoveWithUndo"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { useToday } from "@/hooks/useToday"

import { useAuthorCaption } from "./useAuthorCaption"

export interface PlanEntryModel {
  title: string
  caption: string
  /** Undefined unless the entry names a recipe that the user can read. */
  recipe: Recipe | undefined
  isDue: boolean
  isLogged: boolean
  open(): void
  startCooking(): void
  /** Logs the entry as a meal, or opens the meal once it is logged. */
  logOrOpenMeal(): void
  openOptions(onMove: () => void): void
}

/** What a plan entry shows and does, on Home and in the agenda. */
export function usePlanEntry(entry: PlanEntry): PlanEntryModel {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const openMenu = useMenu()
  const removeWithUndo = useRemoveWithUndo()
  const logMeal = useLogMeal(entry)
  const today = useToday()
  const meals = useRecords("meal_records")
  const loggedMeal = useMemo(() => findLoggedMeal(entry, meals, today), [entry, meals, today])
  const { recipe, status } = useVisibleRecipe(entry.recipeId)
  const authorCaption = useAuthorCaption([entry])
  const title = recipe?.title ?? (entry.text || t(`plan.types.${entry.type}`))
  const servings = entry.servings ?? recipe?.baseServings

  function describeEntry(): string | undefined {
    if (entry.type !== "recipe")
      return entry.text === "" ? undefined : t(`plan.types.${entry.type}`)
    if (status === "removed") return t("plan.entry.unreadable")
    return servings ? t("recipes.servings.count", { count: servings }) : undefined
  }

  const editEntry = (): void => navigation.navigate("PlanEntryEditor", { entryId: entry.id })
  const startCooking = (): void =>
    navigation.navigate("Cooking", { recipeId: recipe?.id, servings })
  const logEntry = (): void =>
    void logMeal(createMealFields({ ...entry, text: recipe?.title ?? entry.text }, today))
  const createEvent = (): void =>
    navigation.navigate("EventEditor", { initialFields: { title, date: entry.date } })
  const deleteEntry = (): void =>
    removeWithUndo("plan_entries", [entry.id], t("plan.entry.deleted", { title }))

  return {
    title,
    caption: [describeEntry(), authorCaption].filter(Boolean).join(" · "),
    recipe,
    isDue: entry.date <= today,
    isLogged: loggedMeal !== undefined,
    open: () =>
      recipe ? navigation.navigate("RecipeDetail", { recipeId: recipe.id, servings }) : editEntry(),
    startCooking,
    logOrOpenMeal: () =>
      loggedMeal ? navigation.navigate("MealDetail", { mealId: loggedMeal.id }) : logEntry(),
    openOptions: (onMove) =>
      openMenu({
        title,
        items: [
          !!recipe && { label: t("plan.entry.cook"), onSelect: startCooking },
          !loggedMeal && { label: t("plan.entry.logAction"), onSelect: logEntry },
          entry.type === "special" && { label: t("plan.entry.createEvent"), onSelect: createEvent },
          { label: t("common.edit"), onSelect: editEntry },
          { label: t("plan.entry.move"), onSelect: onMove },
          { label: t("common.delete"), isDestructive: true, onSelect: deleteEntry },
        ],
      }),
  }
}
