import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { type StyleProp, View, type ViewStyle } from "react-native"

import { Notice } from "@/components/Notice"
import type { EditorSession } from "@/domain/recipes/editorSession"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { removeAutosave, useRecipeAutosaveStore, writeAutosave } from "@/stores/recipeAutosaveStore"
import { showToast } from "@/stores/toast"

interface AutosaveNoticeProps {
  /** Without it, the notice is about the latest new recipe that was not saved. */
  recipeId?: string
  style?: StyleProp<ViewStyle>
}

export function AutosaveNotice({ recipeId, style }: AutosaveNoticeProps): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const session = useRecipeAutosaveStore(({ sessions }) =>
    sessions.find(({ input }) => input.recipeId === recipeId),
  )
  if (!session) return null

  function discardSession(discarded: EditorSession): void {
    removeAutosave(discarded.input)
    showToast({
      message: t("recipes.autosave.discarded"),
      actions: [{ label: t("common.undo"), onPress: () => writeAutosave(discarded) }],
    })
  }

  const title = session.values.title.trim() || t("recipes.untitled")
  return (
    <View style={style}>
      <Notice
        icon="create-outline"
        message={
          recipeId ? t("recipes.autosave.unsavedEdits") : t("recipes.autosave.unsaved", { title })
        }
        actions={[
          {
            label: t("recipes.autosave.resume"),
            onPress: () => navigation.navigate("RecipeEditor", session.input),
          },
          { label: t("recipes.autosave.discard"), onPress: () => discardSession(session) },
        ]}
      />
    </View>
  )
}
