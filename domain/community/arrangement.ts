import type { Recipe, RecordFields } from "@/domain/records/types"

/** Returns what the editor opens with. Nothing is stored or shared until the user saves it. */
export function createArrangementFields(source: Recipe): Partial<RecordFields<"recipes">> {
  const { title, baseServings, ingredients, steps, note, tags, sourceUrl, visibility } = source
  return {
    title,
    baseServings,
    ingredients,
    steps,
    note,
    tags,
    sourceUrl,
    visibility,
    groupIds: visibility === "group" ? source.groupIds : [],
    sourceRecipeId: source.id,
  }
}
