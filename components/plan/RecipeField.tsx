import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { Card } from "@/components/Card"
import { Field } from "@/components/Field"
import { IconTile } from "@/components/IconTile"
import { ListRow } from "@/components/ListRow"
import { RecipePicker } from "@/components/recipes/RecipePicker"
import type { Recipe } from "@/domain/records/types"

import { EntryCover } from "./EntryCover"

interface RecipeFieldProps {
  /** Empty until a recipe is chosen. */
  title: string
  photoUrl?: string
  error?: string
  onSelect(recipe: Recipe): void
}

export function RecipeField({ title, photoUrl, error, onSelect }: RecipeFieldProps): ReactElement {
  const { t } = useTranslation()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const hasRecipe = title !== ""
  return (
    <Field label={t("plan.types.recipe")} error={error}>
      <Card>
        <ListRow
          title={hasRecipe ? title : t("plan.editor.chooseRecipe")}
          value={hasRecipe ? t("plan.editor.changeRecipe") : undefined}
          leading={
            hasRecipe ? (
              <EntryCover type="recipe" title={title} photoUrl={photoUrl} />
            ) : (
              <IconTile icon="search" size={46} />
            )
          }
          hasChevron
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      {isPickerOpen && <RecipePicker onSelect={onSelect} onClose={() => setIsPickerOpen(false)} />}
    </Field>
  )
}
