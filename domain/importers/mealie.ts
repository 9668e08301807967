import { isJsonObject, type JsonObject } from "@/domain/json"

import {
  createNote,
  createSteps,
  formatDuration,
  formatMinutes,
  type MappedRecipe,
  type NoteLabels,
  parseServings,
  readWebUrl,
  toSectionHeading,
} from "./draftParts"
import {
  readList,
  readName,
  readNames,
  readObjects,
  readPositiveNumber,
  readSingleLine,
  readText,
} from "./jsonValues"

/** Maps a recipe of any Mealie version. Its photo is a separate archive entry. */
export function mapMealieRecipe(json: JsonObject, labels: NoteLabels): MappedRecipe {
  const recipe = toSnakeCaseKeys(json)
  const areAmountsDisabled = toSnakeCaseKeys(recipe.settings).disable_amount === true
  const readTime = (key: string): string =>
    formatDuration(recipe[key], labels) ||
    formatMinutes(Number(recipe[`${key}_seconds`]) / 60, labels)
  const yieldParts = [readPositiveNumber(recipe.recipe_yield_quantity), recipe.recipe_yield]
  const details = {
    yield: yieldParts.map(readSingleLine).filter(Boolean).join(" "),
    prepTime: readTime("prep_time"),
    cookTime: readTime("perform_time") || readTime("cook_time"),
    totalTime: readTime("total_time"),
  }
  const notes = readObjects(recipe.notes).map((note) =>
    [note.title, note.text].map(readText).filter(Boolean).join("\n"),
  )
  return {
    draft: {
      title: readSingleLine(recipe.name),
      servings: parseServings(recipe.recipe_servings) ?? parseServings(details.yield),
      ingredients: readSections(recipe.recipe_ingredient, (item) =>
        readIngredientLine(item, areAmountsDisabled),
      ),
      steps: createSteps(readSections(recipe.recipe_instructions, (step) => readText(step.text))),
      note: createNote([readText(recipe.description), ...notes], details, labels),
      tags: [recipe.recipe_category, recipe.tags].flatMap(readNames),
      sourceUrl: readWebUrl(recipe.org_url),
    },
    base64Photos: [],
  }
}

/** Mealie's ZIP exports use snake_case keys, and its JSON download uses camelCase. */
function toSnakeCaseKeys(value: unknown): JsonObject {
  const entries = isJsonObject(value) ? Object.entries(value) : []
  return Object.fromEntries(
    entries.map(([key, field]) => [key.replace(/[A-Z]+/g, "_$&").toLowerCase(), field]),
  )
}

/** An item with a `title` starts a section. */
function readSections(value: unknown, readLine: (item: JsonObject) => string): string[] {
  return readList(value)
    .flatMap((item) => {
      if (!isJsonObject(item)) return [readText(item)]
      const title = readSingleLine(item.title)
      return [title && toSectionHeading(title), readLine(toSnakeCaseKeys(item))]
    })
    .filter(Boolean)
}

function readIngredientLine(item: JsonObject, areAmountsDisabled: boolean): string {
  const note = readSingleLine(item.note)
  const food = readName(item.referenced_recipe) || readName(item.food)
  const unit = readName(item.unit)
  const quantity = readPositiveNumber(item.quantity)
  // A row that Mealie has not parsed holds the whole line in `note`, with a placeholder quantity of 1.
  const isUnparsed = item.disable_amount === true || areAmountsDisabled
  if (!food && !unit && (isUnparsed || (quantity === 1 && /^\p{N}/u.test(note)))) return note

  const amount = quantity === null ? [] : [String(quantity), unit]
  return [...amount, [food, note].filter(Boolean).join(", ")].filter(Boolean).join(" ")
}
