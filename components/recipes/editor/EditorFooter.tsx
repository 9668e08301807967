import type { ReactElement } from "react"
import { useFormState, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { Field } from "@/components/Field"
import { Text } from "@/components/Text"
import { isPublishing } from "@/domain/recipes/editorSession"
import { useGroupNames } from "@/hooks/recipes/useGroupNames"
import type { RecipeEditor } from "@/hooks/recipes/useRecipeEditor"

interface EditorFooterProps {
  editor: RecipeEditor
  isDisabled: boolean
}

/** The Save button. Above it stands who will see the recipe, since that field can be off screen. */
export function EditorFooter({ editor, isDisabled }: EditorFooterProps): ReactElement {
  const { t } = useTranslation()
  const { control } = editor.form
  const { errors } = useFormState({ control })
  const [visibility, groupIds] = useWatch({ control, name: ["visibility", "groupIds"] })
  const groupNames = useGroupNames(groupIds)
  const hasErrors = Object.keys(errors).length > 0

  return (
    <>
      {hasErrors && <Field error={t("recipes.editor.invalid.summary")} />}
      {!hasErrors &&
        (visibility === "community" || (visibility === "group" && groupNames !== "")) && (
          <Text variant="caption" isCentered>
            {visibility === "community"
              ? t("recipes.editor.seenByEveryone")
              : t("recipes.editor.seenByGroups", { names: groupNames })}
          </Text>
        )}
      <Button
        label={t(
          isPublishing(editor.session, visibility)
            ? "recipes.editor.saveAndPublish"
            : "common.save",
        )}
        isDisabled={isDisabled}
        onPress={editor.saveRecipe}
      />
    </>
  )
}
