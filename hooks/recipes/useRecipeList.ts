import { useMemo, useState } from "react"

import {
  EMPTY_FILTER,
  type RecipeEntry,
  type RecipeFilter,
  type RecipeSearchResult,
  type RecipeSortOrder,
  searchRecipeEntries,
} from "@/domain/recipes/recipeList"
import { useRecipeListStore } from "@/stores/recipeListStore"

import { useRecipeEntries } from "./useRecipeEntries"

export interface RecipeListState extends RecipeSearchResult {
  allEntries: RecipeEntry[]
  filter: RecipeFilter
  sortOrder: RecipeSortOrder
  updateFilter(changes: Partial<RecipeFilter>): void
  setSortOrder(sortOrder: RecipeSortOrder): void
}

export function useRecipeList(): RecipeListState {
  const sortOrder = useRecipeListStore((state) => state.sortOrder)
  const allEntries = useRecipeEntries(sortOrder)
  const [filter, setFilter] = useState(EMPTY_FILTER)
  const result = useMemo(() => searchRecipeEntries(allEntries, filter), [allEntries, filter])
  return {
    ...result,
    allEntries,
    filter,
    sortOrder,
    updateFilter: (changes) => setFilter((current) => ({ ...current, ...changes })),
    setSortOrder: (order) => useRecipeListStore.setState({ sortOrder: order }),
  }
}
