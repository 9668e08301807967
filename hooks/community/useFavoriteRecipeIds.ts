import { useMemo } from "react"

import { useRecords } from "@/hooks/useRecords"

export function useFavoriteRecipeIds(): ReadonlySet<string> {
  const favorites = useRecords("favorites")
  return useMemo(() => new Set(favorites.map(({ recipeId }) => recipeId)), [favorites])
}
