import { formatIngredientLine } from "@/domain/ingredients/formatAmount"
import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"
import { LIMITS } from "@/domain/limits"
import { DEFAULT_SERVINGS } from "@/domain/records/defaults"
import type { Ingredient, RecordFields } from "@/domain/records/types"
import { countCodePoints, truncateCodePoints } from "@/domain/text/codePoints"

import type { RecipeDraft } from "./draft"
import { deduplicateTags } from "./tags"

export type DraftRecipeFields = Pick<
  RecordFields<"recipes">,
  "title" | "baseServings" | "ingredients" | "steps" | "note" | "tags" | "sourceUrl"
>

function cleanText(text: string): string {
  return text.replaceAll("\0", "").replace(/\r\n?/g, "\n").trim()
}

function isWithinLimits({ name, note, unit }: Ingredient): boolean {
  return (
    name.length <= LIMITS.ingredientNameLength &&
    note.length <= LIMITS.ingredientNoteLength &&
    unit.length <= LIMITS.unitLength
  )
}

function splitText(text: string, maxLength: number): string[] {
  if (text.length <= maxLength) return text === "" ? [] : [text]
  const characters = Array.from(text)
  return Array.from({ length: Math.ceil(characters.length / maxLength) }, (_, index) =>
    characters.slice(index * maxLength, (index + 1) * maxLength).join(""),
  )
}

/** Joins the steps past the count limit to the last ones, as far as their length limit allows. */
function fitSteps(steps: string[]): string[] {
  if (steps.length <= LIMITS.stepCount) return steps
  for (let keptCount = LIMITS.stepCount - 1; keptCount >= 0; keptCount -= 1) {
    const joinedSteps = splitText(steps.slice(keptCount).join("\n"), LIMITS.stepLength)
    if (keptCount + joinedSteps.length <= LIMITS.stepCount) {
      return [...steps.slice(0, keptCount), ...joinedSteps]
    }
  }
  return steps.slice(0, LIMITS.stepCount)
}

/**
 * Converts an imported draft to fields that are within `LIMITS`. Text that does not fit its field
 * moves to `note`, and a note that is too long continues after the last step. `title` can be empty.
 */
export function createRecipeFieldsFromDraft(draft: RecipeDraft): DraftRecipeFields {
  const fullTitle = cleanText(draft.title).replace(/\s+/g, " ")
  const title = truncateCodePoints(fullTitle, LIMITS.titleLength).trim()
  const overflow = title === fullTitle ? [] : [fullTitle]

  const ingredients: Ingredient[] = []
  for (const ingredient of parseIngredientLines(draft.ingredients)) {
    if (ingredients.length < LIMITS.ingredientCount && isWithinLimits(ingredient))
      ingredients.push(ingredient)
    else overflow.push(formatIngredientLine(ingredient))
  }

  const tags: string[] = []
  for (const tag of deduplicateTags((draft.tags ?? []).map(cleanText))) {
    if (tags.length < LIMITS.tagCount && countCodePoints(tag) <= LIMITS.tagLength) tags.push(tag)
    else overflow.push(tag)
  }

  const noteText = [cleanText(draft.note), ...overflow].filter(Boolean).join("\n")
  const [note = "", ...noteOverflow] = splitText(noteText, LIMITS.noteLength)
  const steps = draft.steps.flatMap((step) => splitText(cleanText(step), LIMITS.stepLength))
  const servings = Math.round(draft.servings ?? 0)
  const sourceUrl = draft.sourceUrl?.trim() ?? ""
  return {
    title,
    baseServings: servings >= 1 ? Math.min(servings, LIMITS.servings) : DEFAULT_SERVINGS,
    ingredients,
    steps: fitSteps([...steps, ...noteOverflow]),
    note,
    tags,
    sourceUrl:
      /^https?:\/\/\S+$/i.test(sourceUrl) && sourceUrl.length <= LIMITS.urlLength
        ? sourceUrl
        : null,
  }
}
