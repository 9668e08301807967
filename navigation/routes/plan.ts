import type { RecordFields } from "@/domain/records/types"

export type PlanRoutes = {
  /** Edits `entryId`, or starts an entry from `initialFields`. */
  PlanEntryEditor:
    { entryId?: string; initialFields?: Partial<RecordFields<"plan_entries">> } | undefined
  AddToShopping: { recipeId: string; servings: number }
  Suggestions: undefined
  StaleRecipes: undefined
  /** Adds `recipeId` to the cooking session, or resumes the session. */
  Cooking: { recipeId?: string; servings?: number } | undefined
}
