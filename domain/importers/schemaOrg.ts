import { isJsonObject, type JsonObject } from "@/domain/json"
import type { RecipeDraft } from "@/domain/recipes/draft"

import {
  createNote,
  createSteps,
  formatDuration,
  type NoteLabels,
  parseServings,
  readWebUrl,
  toSectionHeading,
} from "./draftParts"
import { readHtmlText } from "./htmlText"
import { readLines, readList, readName, readNames, readSingleLine, readText } from "./jsonValues"

const MAX_NESTING_DEPTH = 12

function isSchemaOrgRecipe(node: JsonObject): boolean {
  return readList(node["@type"]).some((type) => /(?:^|[/:])recipe$/i.test(readText(type)))
}

/** Finds the Recipe nodes of a JSON-LD document, under `@graph`, `mainEntity` or any other key. */
export function findSchemaOrgRecipes(value: unknown, depth = 0): JsonObject[] {
  if (typeof value !== "object" || value === null || depth > MAX_NESTING_DEPTH) return []
  if (isJsonObject(value) && isSchemaOrgRecipe(value)) return [value]
  return Object.values(value).flatMap((child) => findSchemaOrgRecipes(child, depth + 1))
}

/** Maps a schema.org Recipe, which is also the format of Nextcloud Cookbook. */
export function mapSchemaOrgRecipe(recipe: JsonObject, labels: NoteLabels): RecipeDraft {
  const yields = readList(recipe.recipeYield ?? recipe.yield).map(readYield)
  const details = {
    yield: yields.at(-1),
    prepTime: formatDuration(recipe.prepTime, labels),
    cookTime: formatDuration(recipe.cookTime, labels),
    totalTime: formatDuration(recipe.totalTime, labels),
    source: readHtmlText(readNames(recipe.author).join(", ")),
  }
  return {
    title: readHtmlLine(readList(recipe.name ?? recipe.headline)[0]),
    servings: parseServings(yields.join(" ")),
    ingredients: readIngredientLines(recipe.recipeIngredient ?? recipe.ingredients),
    steps: createSteps(readInstructionLines(recipe.recipeInstructions)),
    note: createNote([readHtmlText(readList(recipe.description)[0])], details, labels),
    tags: [recipe.recipeCategory, recipe.recipeCuisine, recipe.keywords]
      .flatMap(readNames)
      .flatMap((names) => readHtmlText(names).split(/[,、]/))
      .map((tag) => tag.trim())
      .filter(Boolean),
    sourceUrl: readWebUrl(recipe.url),
  }
}

function readHtmlLine(value: unknown): string {
  return readSingleLine(readHtmlText(value))
}

function readYield(value: unknown): string {
  return readHtmlLine(isJsonObject(value) ? value.value : value)
}

function readIngredientLines(value: unknown): string[] {
  const items = readList(value).flat()
  const lines =
    items.length === 1 && typeof items[0] === "string"
      ? readLines(readHtmlText(items[0]))
      : items.map(readIngredientLine).filter(Boolean)
  // Nextcloud Cookbook marks a section with a Markdown heading.
  return lines.map((line) => (line.startsWith("## ") ? toSectionHeading(line.slice(3)) : line))
}

function readIngredientLine(item: unknown): string {
  if (!isJsonObject(item)) return readHtmlLine(item)
  // A PropertyValue holds the amount apart from the name.
  const parts = [item.value, item.unitText, item.name ?? item.text]
  return parts.map(readHtmlLine).filter(Boolean).join(" ")
}

function readInstructionLines(value: unknown, depth = 0): string[] {
  if (depth > MAX_NESTING_DEPTH) return []
  if (Array.isArray(value)) return value.flatMap((item) => readInstructionLines(item, depth + 1))
  if (!isJsonObject(value)) return readLines(readHtmlText(value))

  const childLines = readInstructionLines(value.itemListElement ?? value.item, depth + 1)
  if (childLines.length === 0) {
    const text = [value.text, value.description, value.name].map(readHtmlLine).find(Boolean)
    return text ? [text] : []
  }
  const sectionName = readHtmlLine(readName(value))
  return sectionName ? [toSectionHeading(sectionName), ...childLines] : childLines
}
