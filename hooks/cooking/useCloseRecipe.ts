import { removeRecipe } from "@/domain/cooking/session"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { updateSession, useCookingStore } from "@/stores/cooking"

/** Returns a function that closes a tab, and leaves cooking mode after the last. Timers go on. */
export function useCloseRecipe(): (recipeId: string) => void {
  const navigation = useRootNavigation()
  return function closeRecipe(recipeId) {
    updateSession((session) => removeRecipe(session, recipeId))
    if (useCookingStore.getState().session.recipes.length === 0) navigation.goBack()
  }
}
