import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/Notice"
import { OptionCard } from "@/components/OptionCard"
import { SyncErrorNotice } from "@/components/sync/SyncErrorNotice"
import type { Recipe } from "@/domain/records/types"
import { useRootNavigation } from "@/hooks/useRootNavigation"

import { AutosaveNotice } from "../AutosaveNotice"

/** What is unfinished about one of the user's own recipes. */
export function OwnerNotices({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const openEditor = (): void => navigation.navigate("RecipeEditor", { recipeId: recipe.id })
  const hasNoContent = recipe.ingredients.length + recipe.steps.length === 0

  return (
    <>
      <SyncErrorNotice collection="recipes" recordId={recipe.id} />
      {recipe.isDraft ? (
        <Notice
          tone="gold"
          icon="eye-outline"
          message={t("recipes.detail.draftMessage")}
          actions={[{ label: t("recipes.detail.reviewDraft"), onPress: openEditor }]}
        />
      ) : (
        <AutosaveNotice recipeId={recipe.id} />
      )}
      {hasNoContent && !recipe.isDraft && (
        <OptionCard
          icon="create-outline"
          title={t("recipes.detail.addDetails")}
          subtitle={t("recipes.detail.addDetailsHint")}
          onPress={openEditor}
        />
      )}
    </>
  )
}
