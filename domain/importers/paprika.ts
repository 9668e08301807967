import type { JsonObject } from "@/domain/json"

import {
  createNote,
  createSteps,
  type MappedRecipe,
  type NoteLabels,
  parseServings,
  readBase64Photos,
  readWebUrl,
} from "./draftParts"
import { readLines, readNames, readObjects, readSingleLine, readText } from "./jsonValues"

export function mapPaprikaRecipe(recipe: JsonObject, labels: NoteLabels): MappedRecipe {
  const paragraphs = [recipe.description, recipe.notes, recipe.nutritional_info].map(readText)
  const details = {
    yield: readSingleLine(recipe.servings),
    prepTime: readSingleLine(recipe.prep_time),
    cookTime: readSingleLine(recipe.cook_time),
    totalTime: readSingleLine(recipe.total_time),
    source: readSingleLine(recipe.source),
  }
  return {
    draft: {
      title: readSingleLine(recipe.name),
      servings: parseServings(recipe.servings),
      ingredients: readLines(recipe.ingredients),
      steps: createSteps(readLines(recipe.directions)),
      note: createNote(paragraphs, details, labels),
      tags: readNames(recipe.categories),
      sourceUrl: readWebUrl(recipe.source_url),
    },
    base64Photos: readBase64Photos([
      recipe.photo_data,
      ...readObjects(recipe.photos).map((photo) => photo.data),
    ]),
  }
}
