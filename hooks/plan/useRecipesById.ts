import { useMemo } from "react"

import type { Recipe } from "@/domain/records/types"
import { useReadableRecipes } from "@/hooks/queries/useVisibleRecipe"

export function useRecipesById(): ReadonlyMap<string, Recipe> {
  const recipes = useReadableRecipes()
  return useMemo(() => new Map(recipes.map((recipe) => [recipe.id, recipe])), [recipes])
}
