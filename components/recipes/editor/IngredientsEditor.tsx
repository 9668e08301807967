import type { ReactElement } from "react"
import { useController, useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { RowCard } from "@/components/Card"
import { IconButton } from "@/components/IconButton"
import { Section } from "@/components/Section"
import { TextField } from "@/components/TextField"
import {
  createHeadingRow,
  parseIngredientRows,
  type RecipeFormValues,
} from "@/domain/recipes/recipeFormValues"
import { useEditorRows } from "@/hooks/recipes/useEditorRows"
import { spacing } from "@/theme/metrics"

import { ServingsStepper } from "../ServingsStepper"
import { HeadingRowEditor } from "./HeadingRowEditor"
import { IngredientRowEditor } from "./IngredientRowEditor"
import { RowListActions } from "./RowListActions"

export function IngredientsEditor(): ReactElement {
  const { t } = useTranslation()
  const { control, getValues, setFocus } = useFormContext<RecipeFormValues>()
  const { field: servings } = useController({ control, name: "baseServings" })
  const rows = useEditorRows("ingredientRows")
  const lastIndex = rows.fields.length - 1

  function addPendingRows(text: string): void {
    rows.append(parseIngredientRows(text), { shouldFocus: false })
  }

  function insertHeading(index: number): void {
    rows.insert(index, createHeadingRow(""), { focusName: `ingredientRows.${index}.name` })
  }

  return (
    <Section
      title={t("recipes.ingredients")}
      action={
        <View style={styles.stepper}>
          <ServingsStepper servings={servings.value} onChange={servings.onChange} />
        </View>
      }
    >
      {rows.fields.length > 0 && (
        <RowCard>
          {rows.fields.map(({ id, isHeading }, index) => {
            const rowProps = {
              index,
              onSubmit: () =>
                setFocus(
                  index === lastIndex ? "pendingIngredient" : `ingredientRows.${index + 1}.name`,
                ),
              onRemove: (text: string) => rows.removeWithUndo(index, text),
            }
            return isHeading ? (
              <HeadingRowEditor key={id} {...rowProps} />
            ) : (
              <IngredientRowEditor
                key={id}
                {...rowProps}
                number={rows.fields.slice(0, index + 1).filter((row) => !row.isHeading).length}
                onInsertBelow={(newRows) => rows.insert(index + 1, newRows, { shouldFocus: false })}
                onInsertHeading={() => insertHeading(index)}
              />
            )
          })}
        </RowCard>
      )}
      <PendingIngredientField onAdd={addPendingRows} />
      <RowListActions
        addLabel={t("recipes.editor.addHeading")}
        reorderLabel={t("recipes.editor.reorderIngredients")}
        rowCount={rows.fields.length}
        getRows={() =>
          getValues("ingredientRows").map(({ name, isHeading }, index) => ({
            id: rows.fields[index]?.id ?? "",
            text: name,
            isHeading,
          }))
        }
        onAdd={() => insertHeading(lastIndex + 1)}
        onMove={rows.move}
      />
    </Section>
  )
}

/** Multiline, so that a pasted list keeps its line breaks. Confirming a kana conversion adds none. */
function PendingIngredientField({ onAdd }: { onAdd(text: string): void }): ReactElement {
  const { t } = useTranslation()
  const { control } = useFormContext<RecipeFormValues>()
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "pendingIngredient" })

  function addText(text: string): void {
    onAdd(text)
    onChange("")
  }

  return (
    <TextField
      ref={ref}
      isLabelHidden
      label={t("recipes.editor.addIngredient")}
      placeholder={t("recipes.editor.ingredientPlaceholder")}
      hint={t("recipes.editor.ingredientHint")}
      error={fieldState.error?.message}
      value={value}
      multiline
      minLineCount={1}
      autoCapitalize="none"
      onChangeText={(text) => (/[\r\n]/.test(text) ? addText(text) : onChange(text))}
      trailing={
        <IconButton
          icon="add-circle"
          color="accent"
          size={48}
          label={t("common.add")}
          isDisabled={value.trim() === ""}
          onPress={() => addText(value)}
        />
      }
    />
  )
}

const styles = StyleSheet.create({
  stepper: { marginVertical: spacing.sm },
})
