import type { RecipeDraft } from "@/domain/recipes/draft"
import type { RecordFields } from "@/domain/records/types"

export type RecipeRoutes = {
  RecipeDetail: { recipeId: string; servings?: number }
  /** Edits `recipeId`, or starts a recipe from `initialFields`. */
  RecipeEditor:
    | {
        recipeId?: string
        initialFields?: Partial<RecordFields<"recipes">>
        doubtfulLines?: RecipeDraft["doubtfulLines"]
      }
    | undefined
}
