import { type ReactElement, useState } from "react"
import { useController, useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"

import {
  type IngredientRowValues,
  parseIngredientRows,
  type RecipeFormValues,
} from "@/domain/recipes/recipeFormValues"
import { createStyles } from "@/theme/createStyles"
import { spacing } from "@/theme/metrics"

import { CellInput } from "./CellInput"
import { RowFrame } from "./RowFrame"

export interface RowEditorProps {
  index: number
  onSubmit(): void
  onRemove(text: string): void
}

interface IngredientRowEditorProps extends RowEditorProps {
  /** The row's number among the ingredients, without the headings. */
  number: number
  onInsertBelow(rows: IngredientRowValues[]): void
  onInsertHeading(): void
}

const CHARACTER_WIDTH = 9
const MAX_CELL_WIDTH = 112

/** A text input has no intrinsic width, and "160–200" or "tablespoons" needs more than most. */
function getCellWidth(text: string, minWidth: number): number {
  return Math.min(Math.max(text.length * CHARACTER_WIDTH + spacing.md, minWidth), MAX_CELL_WIDTH)
}

export function IngredientRowEditor({
  index,
  number,
  onSubmit,
  onRemove,
  onInsertBelow,
  onInsertHeading,
}: IngredientRowEditorProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { fontScale } = useWindowDimensions()
  const { control } = useFormContext<RecipeFormValues>()
  const name = useController({ control, name: `ingredientRows.${index}.name` })
  const quantity = useController({ control, name: `ingredientRows.${index}.quantityText` })
  const unit = useController({ control, name: `ingredientRows.${index}.unit` })
  const note = useController({ control, name: `ingredientRows.${index}.note` })
  const { field: doubt } = useController({ control, name: `ingredientRows.${index}.isDoubtful` })
  const [isNoteOpen, setIsNoteOpen] = useState(false)
  const [isNameEdited, setIsNameEdited] = useState(false)
  const hasNote = isNoteOpen || note.field.value !== ""

  function bindInput({
    field,
    fieldState,
  }: typeof name | typeof quantity | typeof unit | typeof note) {
    const onChangeText = (text: string): void => {
      field.onChange(text)
      if (doubt.value) doubt.onChange(false)
    }
    return { ref: field.ref, value: field.value, hasError: fieldState.invalid, onChangeText }
  }

  function changeName(text: string): void {
    const [firstLine = "", ...otherLines] = text.split(/[\r\n]+/)
    bindInput(name).onChangeText(firstLine)
    setIsNameEdited(true)
    if (otherLines.length === 0) return
    const pastedRows = parseIngredientRows(otherLines.join("\n"))
    if (pastedRows.length > 0) onInsertBelow(pastedRows)
    else onSubmit()
  }

  /** A whole line typed into the name field fills the row's empty amount. */
  function distributeName(): void {
    const [row] = parseIngredientRows(name.field.value)
    if (!isNameEdited || !row?.quantityText || quantity.field.value + unit.field.value !== "")
      return
    name.field.onChange(row.name)
    quantity.field.onChange(row.quantityText)
    unit.field.onChange(row.unit)
    note.field.onChange([row.note, note.field.value].filter(Boolean).join(", "))
  }

  const label = t("recipes.editor.ingredientName", { number })
  return (
    <RowFrame
      name={name.field.value || label}
      error={
        [name, quantity, unit, note].find(({ fieldState }) => fieldState.error)?.fieldState.error
          ?.message
      }
      isDoubtful={doubt.value}
      onConfirm={() => doubt.onChange(false)}
      menuItems={[
        !hasNote && { label: t("recipes.editor.addNote"), onSelect: () => setIsNoteOpen(true) },
        { label: t("recipes.editor.insertHeading"), onSelect: onInsertHeading },
        {
          label: t("common.remove"),
          isDestructive: true,
          onSelect: () => onRemove(name.field.value),
        },
      ]}
    >
      <View style={styles.cells}>
        <CellInput
          {...bindInput(name)}
          label={label}
          placeholder={t("recipes.editor.namePlaceholder")}
          multiline
          scrollEnabled={false}
          returnKeyType="next"
          submitBehavior="submit"
          style={[styles.name, { flexBasis: 120 * fontScale }]}
          onChangeText={changeName}
          onSubmitEditing={onSubmit}
          onBlur={distributeName}
        />
        <View style={styles.amount}>
          <CellInput
            {...bindInput(quantity)}
            label={t("recipes.editor.quantity", { number })}
            placeholder={t("recipes.editor.quantityPlaceholder")}
            keyboardType="numbers-and-punctuation"
            selectTextOnFocus
            returnKeyType="next"
            submitBehavior="submit"
            style={[
              styles.amountCell,
              styles.quantity,
              { width: getCellWidth(quantity.field.value, 54) * fontScale },
            ]}
            onSubmitEditing={onSubmit}
          />
          <CellInput
            {...bindInput(unit)}
            label={t("recipes.editor.unit", { number })}
            placeholder={t("recipes.editor.unitPlaceholder")}
            autoCapitalize="none"
            returnKeyType="next"
            submitBehavior="submit"
            style={[styles.amountCell, { width: getCellWidth(unit.field.value, 66) * fontScale }]}
            onSubmitEditing={onSubmit}
          />
        </View>
      </View>
      {hasNote && (
        <CellInput
          {...bindInput(note)}
          label={t("recipes.editor.ingredientNote", { number })}
          placeholder={t("recipes.editor.ingredientNotePlaceholder")}
          autoFocus={isNoteOpen && note.field.value === ""}
          autoCapitalize="none"
          multiline
          scrollEnabled={false}
          returnKeyType="next"
          submitBehavior="submit"
          style={styles.note}
          onSubmitEditing={onSubmit}
          onChange={() => setIsNoteOpen(true)}
        />
      )}
    </RowFrame>
  )
}

const useStyles = createStyles(({ colors, typography }) => ({
  cells: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", gap: spacing.xs },
  name: { flexGrow: 1, flexShrink: 1 },
  amount: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, gap: spacing.xs },
  amountCell: {
    ...typography.label,
    lineHeight: undefined,
    paddingHorizontal: spacing.xs,
    textAlign: "center",
    backgroundColor: colors.background,
    borderColor: colors.soft,
  },
  quantity: { color: colors.accent },
  note: {
    ...typography.caption,
    paddingTop: spacing.xs,
    textAlignVertical: "top",
    color: colors.secondaryText,
  },
}))
