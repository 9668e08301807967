import type { ReactElement } from "react"
import { useFormContext, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { DraftAudioPlayer } from "@/components/imports/DraftAudioPlayer"
import { Notice } from "@/components/Notice"
import type { RecipeFormValues } from "@/domain/recipes/recipeFormValues"

/** Tells the user what to check in an imported draft, and plays the recording it came from. */
export function DraftReview({ audioUrls }: { audioUrls: string[] }): ReactElement {
  const { t } = useTranslation()
  const { control } = useFormContext<RecipeFormValues>()
  const count = useWatch({
    control,
    compute: ({ ingredientRows, stepRows }: RecipeFormValues) =>
      [...ingredientRows, ...stepRows].filter(({ isDoubtful }) => isDoubtful).length,
  })
  return (
    <>
      <Notice
        tone="gold"
        icon="eye-outline"
        message={
          count > 0
            ? t("recipes.editor.doubtfulMessage", { count })
            : t("recipes.editor.draftMessage")
        }
      />
      {audioUrls.length > 0 && <DraftAudioPlayer audioUrls={audioUrls} />}
    </>
  )
}
