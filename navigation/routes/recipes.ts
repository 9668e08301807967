import type { RecipeEditorInput } from "@/domain/recipes/editorSession"

export type RecipeRoutes = {
  RecipeDetail: { recipeId: string; servings?: number }
  RecipeEditor: RecipeEditorInput | undefined
  LinkImport: undefined
}
