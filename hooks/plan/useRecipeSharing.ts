import { createSharingFields, isHiddenFromGroup } from "@/domain/plan/entries"
import type { Recipe } from "@/domain/records/types"
import { useIsOwnRecord } from "@/hooks/useAccount"
import { useServices } from "@/hooks/useServices"

interface RecipeSharing {
  /** Whether `recipe` is the user's, and members of `groupId` could not open it. */
  canShare(recipe: Recipe, groupId: string | null): boolean
  share(recipe: Recipe, groupId: string): void
}

export function useRecipeSharing(): RecipeSharing {
  const { records } = useServices()
  const isOwnRecord = useIsOwnRecord()
  return {
    canShare: (recipe, groupId) =>
      groupId !== null &&
      !recipe.isDraft &&
      isOwnRecord(recipe) &&
      isHiddenFromGroup(recipe, groupId),
    share: (recipe, groupId) =>
      records.update("recipes", recipe.id, createSharingFields(recipe, groupId)),
  }
}
