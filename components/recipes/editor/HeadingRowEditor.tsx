import type { ReactElement } from "react"
import { useController, useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"

import type { RecipeFormValues } from "@/domain/recipes/recipeFormValues"
import { createStyles } from "@/theme/createStyles"

import { CellInput } from "./CellInput"
import type { RowEditorProps } from "./IngredientRowEditor"
import { RowFrame } from "./RowFrame"

export function HeadingRowEditor({ index, onSubmit, onRemove }: RowEditorProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { control } = useFormContext<RecipeFormValues>()
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: `ingredientRows.${index}.name` })
  const label = t("recipes.editor.heading")

  return (
    <RowFrame
      name={value || label}
      error={fieldState.error?.message}
      menuItems={[
        { label: t("common.remove"), isDestructive: true, onSelect: () => onRemove(value) },
      ]}
    >
      <CellInput
        ref={ref}
        label={label}
        placeholder={label}
        value={value}
        hasError={fieldState.invalid}
        returnKeyType="next"
        submitBehavior="submit"
        style={styles.heading}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
    </RowFrame>
  )
}

const useStyles = createStyles(({ colors, typography }) => ({
  heading: { ...typography.rowTitle, lineHeight: undefined, color: colors.accent },
}))
