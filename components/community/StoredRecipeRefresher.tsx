import { useSharedRecipeInvalidation } from "@/hooks/community/useSharedRecipeInvalidation"
import { useStoredRecipeRefresh } from "@/hooks/queries/useStoredRecipes"

/** A component of its own, so that a change to the records re-renders nothing else. */
export function StoredRecipeRefresher(): null {
  useStoredRecipeRefresh()
  useSharedRecipeInvalidation()
  return null
}
