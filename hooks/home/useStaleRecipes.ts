import { useMemo } from "react"

import { findStaleRecipes, type StaleRecipe } from "@/domain/home/home"
import { useReadableRecipes } from "@/hooks/queries/useVisibleRecipe"
import { useCookStats } from "@/hooks/recipes/useCookStats"
import { useToday } from "@/hooks/useToday"

export function useStaleRecipes(): StaleRecipe[] {
  const recipes = useReadableRecipes()
  const cookStats = useCookStats()
  const today = useToday()
  return useMemo(() => findStaleRecipes(recipes, cookStats, today), [cookStats, recipes, today])
}
