import { useMemo } from "react"

import {
  createRecipeEntries,
  type RecipeEntry,
  type RecipeSortOrder,
  sortRecipeEntries,
} from "@/domain/recipes/recipeList"
import { useFavoriteRecipeIds } from "@/hooks/community/useFavoriteRecipeIds"
import { useGroups } from "@/hooks/queries/useGroups"
import { useReadableRecipes } from "@/hooks/queries/useVisibleRecipe"
import { useIsOwnRecord } from "@/hooks/useAccount"

import { useCookStats } from "./useCookStats"

/** Returns the user's own, favourite and group recipes, prepared for searching. */
export function useRecipeEntries(sortOrder: RecipeSortOrder): RecipeEntry[] {
  const recipes = useReadableRecipes()
  const statsByRecipeId = useCookStats()
  const favoriteIds = useFavoriteRecipeIds()
  const isOwnRecipe = useIsOwnRecord()
  const groups = useGroups()
  return useMemo(() => {
    const groupIds = new Set(groups.map(({ id }) => id))
    const entries = createRecipeEntries(recipes, {
      statsByRecipeId,
      favoriteIds,
      groupIds,
      isOwnRecipe,
    })
    return sortRecipeEntries(entries, sortOrder)
  }, [recipes, statsByRecipeId, favoriteIds, isOwnRecipe, groups, sortOrder])
}
