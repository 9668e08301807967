import { object, string } from "yup"

import { RECIPE_SORT_ORDERS, type RecipeSortOrder } from "@/domain/recipes/recipeList"

import { createPersistedStore } from "./createPersistedStore"

export const useRecipeListStore = createPersistedStore<{ sortOrder: RecipeSortOrder }>({
  name: "recipeList",
  scope: "device",
  initialState: { sortOrder: "newest" },
  schema: object({ sortOrder: string().oneOf(RECIPE_SORT_ORDERS).required() }),
})
