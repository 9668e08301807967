import type { ReactElement } from "react"
import { useController, useFormContext, useFormState } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { RowCard } from "@/components/Card"
import { Field } from "@/components/Field"
import { Section } from "@/components/Section"
import { type RecipeFormValues, splitStepText } from "@/domain/recipes/recipeFormValues"
import { useEditorRows } from "@/hooks/recipes/useEditorRows"
import { spacing } from "@/theme/metrics"

import { StepNumber } from "../StepNumber"
import { CellInput } from "./CellInput"
import { RowFrame } from "./RowFrame"
import { RowListActions } from "./RowListActions"

export function StepsEditor(): ReactElement {
  const { t } = useTranslation()
  const { control, getValues } = useFormContext<RecipeFormValues>()
  const listError = useFormState({ control, name: "stepRows" }).errors.stepRows
  const errorMessage = listError?.root?.message ?? listError?.message
  const rows = useEditorRows("stepRows")

  function insertSteps(index: number, texts: string[]): void {
    const newRows = texts.map((text) => ({ text, isDoubtful: false }))
    rows.insert(index, newRows, { focusName: `stepRows.${index + texts.length - 1}.text` })
  }

  return (
    <Section title={t("recipes.steps")}>
      {rows.fields.length > 0 && (
        <RowCard>
          {rows.fields.map(({ id }, index) => (
            <StepRowEditor
              key={id}
              index={index}
              onInsert={insertSteps}
              onRemove={(text) => rows.removeWithUndo(index, text)}
            />
          ))}
        </RowCard>
      )}
      {!!errorMessage && <Field error={errorMessage} />}
      <RowListActions
        addLabel={t("recipes.editor.addStep")}
        reorderLabel={t("recipes.editor.reorderSteps")}
        rowCount={rows.fields.length}
        getRows={() =>
          getValues("stepRows").map(({ text }, index) => ({
            id: rows.fields[index]?.id ?? "",
            text,
          }))
        }
        onAdd={() => insertSteps(rows.fields.length, [""])}
        onMove={rows.move}
      />
    </Section>
  )
}

interface StepRowEditorProps {
  index: number
  onInsert(index: number, texts: string[]): void
  onRemove(text: string): void
}

function countLineBreaks(text: string): number {
  return text.split(/\r\n?|\n/).length - 1
}

function StepRowEditor({ index, onInsert, onRemove }: StepRowEditorProps): ReactElement {
  const { t } = useTranslation()
  const { control } = useFormContext<RecipeFormValues>()
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: `stepRows.${index}.text` })
  const { field: doubt } = useController({ control, name: `stepRows.${index}.isDoubtful` })
  const label = t("recipes.editor.step", { number: index + 1 })

  function changeText(text: string): void {
    // An imported step can contain line breaks. Only a new one, typed or pasted, splits the step.
    const [firstStep = "", ...otherSteps] =
      countLineBreaks(text) > countLineBreaks(value) ? splitStepText(text) : [text]
    onChange(firstStep)
    if (doubt.value) doubt.onChange(false)
    if (otherSteps.length > 0) onInsert(index + 1, otherSteps)
  }

  return (
    <RowFrame
      name={label}
      error={fieldState.error?.message}
      isDoubtful={doubt.value}
      onConfirm={() => doubt.onChange(false)}
      menuItems={[
        { label: t("recipes.editor.insertStep"), onSelect: () => onInsert(index, [""]) },
        { label: t("common.remove"), isDestructive: true, onSelect: () => onRemove(value) },
      ]}
    >
      <View style={styles.row}>
        <View aria-hidden style={styles.number}>
          <StepNumber number={index + 1} />
        </View>
        <CellInput
          ref={ref}
          label={label}
          placeholder={t(
            index === 0 ? "recipes.editor.firstStepPlaceholder" : "recipes.editor.stepPlaceholder",
          )}
          value={value}
          hasError={fieldState.invalid}
          multiline
          scrollEnabled={false}
          style={styles.text}
          onChangeText={changeText}
        />
      </View>
    </RowFrame>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.xs },
  number: { paddingTop: spacing.sm, paddingLeft: 6 },
  text: { flex: 1 },
})
