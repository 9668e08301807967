import type { Favorite, PlanEntry, Recipe } from "@/domain/records/types"

/** Returns, sorted, the favourited and planned recipes that sync does not bring to the device. */
export function listRecipeIdsToStore(
  references: readonly Pick<Favorite | PlanEntry, "recipeId">[],
  syncedRecipes: readonly Pick<Recipe, "id">[],
): string[] {
  const recipeIds = new Set(references.flatMap(({ recipeId }) => recipeId ?? []))
  for (const { id } of syncedRecipes) recipeIds.delete(id)
  return [...recipeIds].sort()
}
