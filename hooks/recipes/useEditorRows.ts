import {
  type FieldArray,
  useFieldArray,
  type UseFieldArrayReturn,
  useFormContext,
} from "react-hook-form"
import { useTranslation } from "react-i18next"

import type { RecipeFormValues } from "@/domain/recipes/recipeFormValues"
import { truncateCodePoints } from "@/domain/text/codePoints"
import { showToast } from "@/stores/toast"

type RowListName = "ingredientRows" | "stepRows"

const MAX_TOAST_NAME_LENGTH = 30

export interface EditorRows<Name extends RowListName> extends UseFieldArrayReturn<
  RecipeFormValues,
  Name
> {
  /** Offers Undo unless `text`, which names the row, is blank. */
  removeWithUndo(index: number, text: string): void
}

export function useEditorRows<Name extends RowListName>(name: Name): EditorRows<Name> {
  const { t } = useTranslation()
  const { control, getValues } = useFormContext<RecipeFormValues>()
  const rows = useFieldArray({ control, name })

  function removeWithUndo(index: number, text: string): void {
    const row = getValues()[name][index] as FieldArray<RecipeFormValues, Name>
    rows.remove(index)
    if (text.trim() === "") return
    const restoreRow = (): void =>
      rows.insert(Math.min(index, getValues()[name].length), row, { shouldFocus: false })
    showToast({
      message: t("recipes.editor.rowRemoved", {
        name: truncateCodePoints(text, MAX_TOAST_NAME_LENGTH),
      }),
      actions: [{ label: t("common.undo"), onPress: restoreRow }],
    })
  }

  return { ...rows, removeWithUndo }
}
