import { RECORD_DEFAULTS } from "@/domain/records/defaults"
import type { RecordFields } from "@/domain/records/types"

import type { RecipeDraft } from "./draft"
import { createRecipeFormValues, type RecipeFormValues } from "./recipeFormValues"

/** Edits `recipeId`, or starts a recipe from `initialFields`. */
export interface RecipeEditorInput {
  recipeId?: string
  initialFields?: Partial<RecordFields<"recipes">>
  doubtfulLines?: RecipeDraft["doubtfulLines"]
}

/** Everything that the editor needs to continue after the process has ended. */
export interface EditorSession {
  input: RecipeEditorInput
  /** The recipe as it was when editing began. Changes are measured against it. */
  openedFields: RecordFields<"recipes">
  values: RecipeFormValues
}

/** An arrangement, a recipe made from a meal and a blank recipe each have their own autosave. */
export function getAutosaveKey({ recipeId, initialFields }: RecipeEditorInput): string {
  return recipeId ?? `new/${initialFields?.sourceRecipeId ?? initialFields?.title ?? ""}`
}

export function createEditorSession(
  input: RecipeEditorInput,
  recipe: RecordFields<"recipes"> | undefined,
): EditorSession {
  const fields = recipe ?? { ...RECORD_DEFAULTS.recipes, title: "", ...input.initialFields }
  const fieldNames = ["title", ...Object.keys(RECORD_DEFAULTS.recipes)]
  // A stored recipe also has an id and an owner, which a copy must not inherit.
  const openedFields = Object.fromEntries(
    Object.entries(fields).filter(([name]) => fieldNames.includes(name)),
  ) as RecordFields<"recipes">
  return { input, openedFields, values: createRecipeFormValues(openedFields, input.doubtfulLines) }
}

/** Whether saving with `visibility` shows the recipe to everyone for the first time. */
export function isPublishing(
  { input, openedFields }: Omit<EditorSession, "values">,
  visibility: RecipeFormValues["visibility"],
): boolean {
  const wasPublished =
    input.recipeId !== undefined && openedFields.visibility === "community" && !openedFields.isDraft
  return visibility === "community" && !wasPublished
}

export function getEditorMode({
  input,
  openedFields,
}: EditorSession): "new" | "edit" | "draft" | "arrangement" {
  if (openedFields.isDraft) return "draft"
  if (input.recipeId !== undefined) return "edit"
  return openedFields.sourceRecipeId === null ? "new" : "arrangement"
}
