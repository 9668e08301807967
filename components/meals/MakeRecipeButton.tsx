import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { findRecipeMadeFrom, toRecipeFields } from "@/domain/meals/mealConversions"
import type { MealRecord } from "@/domain/records/types"
import { useRecords } from "@/hooks/useRecords"
import { useRootNavigation } from "@/hooks/useRootNavigation"

/** Starts a recipe from `meal`, or opens the one that was already made from it. */
export function MakeRecipeButton({ meal }: { meal: MealRecord }): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const recipe = findRecipeMadeFrom(meal, useRecords("recipes"))

  return recipe ? (
    <Button
      label={t("meals.detail.openMadeRecipe")}
      onPress={() => navigation.navigate("RecipeDetail", { recipeId: recipe.id })}
    />
  ) : (
    <Button
      label={t("meals.detail.makeRecipe")}
      onPress={() => navigation.navigate("RecipeEditor", { initialFields: toRecipeFields(meal) })}
    />
  )
}
