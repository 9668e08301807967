import { useTranslation } from "react-i18next"

import { createRecipeFieldsFromDraft } from "@/domain/recipes/createRecipeFieldsFromDraft"
import type { RecipeDraft } from "@/domain/recipes/draft"
import type { Recipe } from "@/domain/records/types"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { useServices } from "@/hooks/useServices"

type DraftSource = Pick<Recipe, "origin"> & Partial<Pick<Recipe, "photoUrls" | "audioUrls">>

/**
 * Returns a function that saves an imported draft and replaces the current screen with its editor.
 * It resolves once the draft is in storage, and only then may the import's input be cleared.
 */
export function useOpenDraft(): (draft: RecipeDraft, source: DraftSource) => Promise<void> {
  const { t } = useTranslation()
  const { records, device } = useServices()
  const navigation = useRootNavigation()
  return (draft, source) => {
    const fields = createRecipeFieldsFromDraft(draft)
    const title = fields.title || t("recipes.untitled")
    const recipe = records.create("recipes", { ...fields, ...source, title, isDraft: true })
    device.haptics.play("success")
    navigation.replace("RecipeEditor", { recipeId: recipe.id, doubtfulLines: draft.doubtfulLines })
    return records.flush()
  }
}
