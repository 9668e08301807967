import type { JsonObject } from "@/domain/json"

import {
  createNote,
  createSteps,
  type MappedRecipe,
  type NoteLabels,
  parseServings,
  readBase64Photos,
  readWebUrl,
  toSectionHeading,
} from "./draftParts"
import { readLines, readList, readNames, readSingleLine, readText } from "./jsonValues"

const MARKDOWN_HEADING = /^#+\s*(?=[^#\s])/

export function mapMelaRecipe(recipe: JsonObject, labels: NoteLabels): MappedRecipe {
  const sourceUrl = readWebUrl(recipe.link)
  const details = {
    yield: readSingleLine(recipe.yield),
    prepTime: readSingleLine(recipe.prepTime),
    cookTime: readSingleLine(recipe.cookTime),
    totalTime: readSingleLine(recipe.totalTime),
    // `link` also takes free text, such as the title of a book.
    source: sourceUrl ? "" : readSingleLine(recipe.link),
  }
  return {
    draft: {
      title: readSingleLine(recipe.title),
      servings: parseServings(recipe.yield),
      ingredients: readMarkdownLines(recipe.ingredients),
      steps: createSteps(readMarkdownLines(recipe.instructions)),
      note: createNote(
        [recipe.text, recipe.notes, recipe.nutrition].map(readText),
        details,
        labels,
      ),
      tags: readNames(recipe.categories),
      sourceUrl,
    },
    base64Photos: readBase64Photos(readList(recipe.images)),
  }
}

function readMarkdownLines(value: unknown): string[] {
  return readLines(value).map((line) =>
    MARKDOWN_HEADING.test(line) ? toSectionHeading(line.replace(MARKDOWN_HEADING, "")) : line,
  )
}
