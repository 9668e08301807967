import { formatQuantity } from "@/domain/ingredients/formatAmount"
import { parseIngredientLine, parseSectionHeading } from "@/domain/ingredients/parseIngredientLine"
import { parseQuantity } from "@/domain/ingredients/quantity"
import type { Ingredient, RecipeVisibility, RecordFields } from "@/domain/records/types"

import { deduplicateTags } from "./tags"

export interface IngredientRowValues {
  /** A heading row uses only `name`, which becomes the section of the rows below it. */
  isHeading: boolean
  name: string
  quantityText: string
  unit: string
  note: string
  /** Text recognition was unsure of this row, and the user has not yet changed or confirmed it. */
  isDoubtful: boolean
}

export interface StepRowValues {
  text: string
  isDoubtful: boolean
}

export interface RecipeFormValues {
  title: string
  baseServings: number
  ingredientRows: IngredientRowValues[]
  /** Text in the "add an ingredient" field, which is saved although Return was not pressed. */
  pendingIngredient: string
  stepRows: StepRowValues[]
  note: string
  tags: string[]
  pendingTag: string
  photoUrls: string[]
  visibility: RecipeVisibility
  groupIds: string[]
}

export type EditableRecipeFields = Pick<
  RecordFields<"recipes">,
  | "title"
  | "baseServings"
  | "ingredients"
  | "steps"
  | "note"
  | "tags"
  | "photoUrls"
  | "visibility"
  | "groupIds"
>

const STEP_MARKER =
  /^\s*(?:[0-9０-９]{1,2}(?:[.)] |[．）、]|\.(?=\D))|[①-⑳]|[-*•] |・|step \d{1,2}[.:]?)\s*/i

export function createHeadingRow(name: string): IngredientRowValues {
  return { isHeading: true, name, quantityText: "", unit: "", note: "", isDoubtful: false }
}

function createIngredientRow(ingredient: Ingredient, isDoubtful = false): IngredientRowValues {
  const { name, unit, note } = ingredient
  return {
    isHeading: false,
    name,
    quantityText: formatQuantity(ingredient),
    unit,
    note,
    isDoubtful,
  }
}

/** Converts typed or pasted text to rows, one for each line that is not blank. */
export function parseIngredientRows(text: string): IngredientRowValues[] {
  return text
    .split(/[\r\n\u2028]+/)
    .map((line) => {
      const heading = parseSectionHeading(line)
      return heading === null
        ? createIngredientRow(parseIngredientLine(line))
        : createHeadingRow(heading)
    })
    .filter(({ name }) => name !== "")
}

/** Splits the text of one step at its line breaks. A trailing line break starts an empty step. */
export function splitStepText(text: string): string[] {
  const lines = text.split(/[\r\n]+/)
  const filledLines = lines.filter((line) => line.trim() !== "")
  const isList = filledLines.length > 1 && filledLines.every((line) => STEP_MARKER.test(line))
  const steps = filledLines.map((line) => (isList ? line.replace(STEP_MARKER, "") : line).trim())
  return lines.at(-1)?.trim() === "" ? [...steps, ""] : steps
}

export function createRecipeFormValues(
  fields: EditableRecipeFields,
  doubtfulLines: string[] = [],
): RecipeFormValues {
  const doubtfulRows = doubtfulLines.map((line) => createIngredientRow(parseIngredientLine(line)))
  const ingredientRows = fields.ingredients.flatMap((ingredient, index) => {
    const row = createIngredientRow(ingredient)
    row.isDoubtful = doubtfulRows.some(
      ({ name, quantityText }) => name === row.name && quantityText === row.quantityText,
    )
    const startsSection = ingredient.section !== (fields.ingredients[index - 1]?.section ?? "")
    return startsSection ? [createHeadingRow(ingredient.section), row] : [row]
  })
  const steps = fields.steps.length > 0 ? fields.steps : [""]
  return {
    title: fields.title,
    baseServings: fields.baseServings,
    ingredientRows,
    pendingIngredient: "",
    stepRows: steps.map((text) => ({ text, isDoubtful: doubtfulLines.includes(text) })),
    note: fields.note,
    tags: fields.tags,
    pendingTag: "",
    photoUrls: fields.photoUrls,
    visibility: fields.visibility,
    groupIds: fields.groupIds,
  }
}

function cleanText(text: string): string {
  return text.replaceAll("\0", "").trim()
}

function convertRowsToIngredients(rows: IngredientRowValues[]): Ingredient[] {
  const ingredients: Ingredient[] = []
  let section = ""
  for (const row of rows) {
    const name = cleanText(row.name)
    if (row.isHeading) section = name
    if (row.isHeading || name === "") continue
    const { quantity = null, quantityMax = null } = parseQuantity(row.quantityText) ?? {}
    ingredients.push({
      name,
      quantity,
      quantityMax,
      unit: cleanText(row.unit),
      note: cleanText(row.note),
      section,
    })
  }
  return ingredients
}

/** Converts valid form values to record fields, without the blank rows. */
export function convertFormValuesToFields(values: RecipeFormValues): EditableRecipeFields {
  return {
    title: cleanText(values.title).replace(/\s+/g, " "),
    baseServings: values.baseServings,
    ingredients: convertRowsToIngredients([
      ...values.ingredientRows,
      ...parseIngredientRows(values.pendingIngredient),
    ]),
    steps: values.stepRows.map(({ text }) => cleanText(text)).filter(Boolean),
    note: cleanText(values.note),
    tags: deduplicateTags([...values.tags, values.pendingTag].map(cleanText)),
    photoUrls: values.photoUrls,
    visibility: values.visibility,
    groupIds: values.visibility === "private" ? [] : values.groupIds,
  }
}

export interface RecipeEdit {
  changedFields: Partial<EditableRecipeFields>
  /** The values that the changed fields had when the editor opened. */
  baseFields: Partial<EditableRecipeFields>
}

/** Returns only what the user changed, so that another device's edits to other fields survive. */
export function findRecipeEdit(
  openedFields: EditableRecipeFields,
  values: RecipeFormValues,
): RecipeEdit {
  // Both sides pass through the form, which can round a stored quantity for display.
  const before = convertFormValuesToFields(createRecipeFormValues(openedFields))
  const after = convertFormValuesToFields(values)
  const changedKeys = (Object.keys(after) as (keyof EditableRecipeFields)[]).filter(
    (key) => JSON.stringify(after[key]) !== JSON.stringify(before[key]),
  )
  return {
    changedFields: Object.fromEntries(changedKeys.map((key) => [key, after[key]])),
    baseFields: Object.fromEntries(changedKeys.map((key) => [key, openedFields[key]])),
  }
}
