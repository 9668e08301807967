import { createArrangementFields } from "@/domain/community/arrangement"
import type { Recipe } from "@/domain/records/types"
import { useRootNavigation } from "@/hooks/useRootNavigation"

/** Returns a function that opens the editor on a copy of a recipe. */
export function useArrange(): (source: Recipe) => void {
  const navigation = useRootNavigation()
  return (source) =>
    navigation.push("RecipeEditor", { initialFields: createArrangementFields(source) })
}
