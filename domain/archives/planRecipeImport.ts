import { LIMITS } from "@/domain/limits"
import {
  createRecipeFieldsFromDraft,
  type DraftRecipeFields,
} from "@/domain/recipes/createRecipeFieldsFromDraft"
import { normalizeName } from "@/domain/text/normalize"

import type { ImportPlan } from "./importPlan"
import type { ProgressCallback, RecipeScan } from "./scanRecipes"

/**
 * Converts scanned drafts to recipes and leaves out duplicates: the same title with the same
 * ingredients and steps, or with the source link of a recipe that the user may since have edited.
 */
export async function planRecipeImport(
  scan: RecipeScan,
  existingRecipes: readonly DraftRecipeFields[],
  onProgress?: ProgressCallback,
): Promise<ImportPlan> {
  const contentKeys = new Set(existingRecipes.map(getContentKey))
  const sourceKeys = new Set(existingRecipes.filter(({ sourceUrl }) => sourceUrl).map(getSourceKey))
  const plan: ImportPlan = { source: "otherApp", records: [], skipped: [...scan.skipped] }

  for (const [index, { draft, photoReaders }] of scan.recipes.entries()) {
    const fields = createRecipeFieldsFromDraft(draft)
    const contentKey = getContentKey(fields)
    if (contentKeys.has(contentKey) || sourceKeys.has(getSourceKey(fields))) {
      plan.skipped.push({ name: fields.title, reason: "duplicate" })
    } else {
      contentKeys.add(contentKey)
      plan.records.push({
        collection: "recipes",
        name: fields.title,
        fields: { ...fields, origin: "archive" },
        media: photoReaders
          .slice(0, LIMITS.photoCount)
          .map((read) => ({ field: "photoUrls", read })),
      })
    }
    await onProgress?.(index + 1, scan.recipes.length)
  }
  return plan
}

function getContentKey({ title, ingredients, steps }: DraftRecipeFields): string {
  const rows = ingredients.map(({ name, quantity, unit }) => [name, quantity, unit])
  return JSON.stringify([normalizeName(title), rows, steps])
}

function getSourceKey({ title, sourceUrl }: DraftRecipeFields): string {
  return JSON.stringify([normalizeName(title), sourceUrl])
}
