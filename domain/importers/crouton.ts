import { isJsonObject, type JsonObject } from "@/domain/json"

import {
  createNote,
  createSteps,
  formatMinutes,
  type MappedRecipe,
  type NoteLabels,
  parseServings,
  readBase64Photos,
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

/** The other quantity types, such as CUP and PINCH, are unit names once in lower case. */
const UNITS_BY_QUANTITY_TYPE = new Map([
  ["ITEM", ""],
  ["GRAMS", "g"],
  ["KGS", "kg"],
  ["MILLS", "ml"],
  ["CENTILITER", "cl"],
  ["DECILITER", "dl"],
  ["LITRES", "l"],
  ["TEASPOON", "tsp"],
  ["TABLESPOON", "tbsp"],
  ["OUNCE", "oz"],
  ["POUND", "lb"],
])

export function mapCroutonRecipe(recipe: JsonObject, labels: NoteLabels): MappedRecipe {
  const details = {
    prepTime: formatMinutes(recipe.duration, labels),
    cookTime: formatMinutes(recipe.cookingDuration, labels),
    source: readSingleLine(recipe.sourceName),
  }
  return {
    draft: {
      title: readSingleLine(recipe.name),
      servings: parseServings(recipe.serves),
      ingredients: readInOrder(recipe.ingredients).map(readIngredientLine).filter(Boolean),
      steps: createSteps(readInOrder(recipe.steps).map(readStepLine)),
      note: createNote([recipe.notes, recipe.neutritionalInfo].map(readText), details, labels),
      tags: readNames(recipe.tags),
      sourceUrl: readWebUrl(recipe.webLink),
    },
    // `sourceImage` is left out: it is the icon of the source site.
    base64Photos: readBase64Photos(readList(recipe.images)),
  }
}

function readInOrder(value: unknown): JsonObject[] {
  const getOrder = (item: JsonObject): number => readPositiveNumber(item.order) ?? 0
  return readObjects(value).sort((first, second) => getOrder(first) - getOrder(second))
}

function readIngredientLine(item: JsonObject): string {
  const name = readName(item.ingredient)
  const quantity = isJsonObject(item.quantity) ? item.quantity : {}
  const quantityType = readText(quantity.quantityType).toUpperCase()
  if (quantityType === "SECTION") return name && toSectionHeading(name)

  const range = [quantity.amount, quantity.secondaryAmount].map(readPositiveNumber).filter(Boolean)
  if (range.length === 0) return name
  const unit = UNITS_BY_QUANTITY_TYPE.get(quantityType) ?? quantityType.toLowerCase()
  return [range.join("-"), unit, name].filter(Boolean).join(" ")
}

function readStepLine(item: JsonObject): string {
  const text = readText(item.step)
  return item.isSection === true && text ? toSectionHeading(text) : text
}
