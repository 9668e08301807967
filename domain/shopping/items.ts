import type { CalendarDate } from "@/domain/dates/calendarDate"
import { ADVERB, CLAUSE_START, PREPARATION, SIZE } from "@/domain/ingredients/englishWords"
import { formatIngredientLine } from "@/domain/ingredients/formatAmount"
import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"
import { scaleIngredient } from "@/domain/ingredients/scaleIngredient"
import { LIMITS } from "@/domain/limits"
import type { NewRecordFields } from "@/domain/records/defaults"
import type { Ingredient, PlanEntry, Recipe, ShoppingItem } from "@/domain/records/types"
import { countCodePoints } from "@/domain/text/codePoints"

import type { ShoppingRow, ShoppingSection } from "./rows"

type NewItem = NewRecordFields<"shopping_items">
type ItemContent = Omit<Ingredient, "section">

export type ParsedItems =
  | { items: ItemContent[]; error?: undefined }
  | { error: "tooManyLines" | "lineTooLong" | "quantityTooLarge" }

export interface WeekShopping {
  items: NewItem[]
  /** Titles of planned recipes that are deleted or private to another member. */
  unreadableTitles: string[]
  hasAlreadyAddedEntries: boolean
}

/** What follows a comma in "salt, to taste" or "onion, finely chopped". */
const REMARK = new RegExp(`^\\s*(?:${[CLAUSE_START, ADVERB, PREPARATION, SIZE].join("|")})\\b`, "i")

/** Reads typed or pasted text: one item per line, or several in a line such as "milk, eggs". */
export function parseItems(text: string): ParsedItems {
  const lines = text.split(/[\r\n\u2028\u2029]+/).flatMap(splitEnumeration)
  const items = parseIngredientLines(lines).map(toItemContent)
  if (items.length > LIMITS.ingredientCount) return { error: "tooManyLines" }
  if (items.some(isTooLong)) return { error: "lineTooLong" }
  if (items.some((item) => (item.quantityMax ?? item.quantity ?? 0) > LIMITS.quantity)) {
    return { error: "quantityTooLarge" }
  }
  return { items }
}

/** Returns one item per ingredient, in recipe order, with the quantities shown at `servings`. */
export function createRecipeItems(recipe: Recipe, servings: number): (NewItem & ItemContent)[] {
  return recipe.ingredients.map((ingredient) => ({
    ...toItemContent(scaleIngredient(ingredient, recipe.baseServings, servings)),
    recipeId: recipe.id,
    recipeTitle: recipe.title,
  }))
}

/** Lists what "Shop this week" adds. It skips each planned recipe that `knownItems` came from. */
export function planWeekShopping(input: {
  entries: readonly PlanEntry[]
  dates: readonly CalendarDate[]
  recipesById: ReadonlyMap<string, Recipe>
  knownItems: readonly ShoppingItem[]
}): WeekShopping {
  const addedKeys = new Set(input.knownItems.map((item) => `${item.planEntryId}/${item.recipeId}`))
  // An edited row that several recipes fed has no recipe, and still stands for its entry.
  const isAdded = ({ id, recipeId }: PlanEntry): boolean =>
    addedKeys.has(`${id}/${recipeId}`) || addedKeys.has(`${id}/null`)
  const entries = input.entries.filter(
    (entry) => entry.type === "recipe" && input.dates.includes(entry.date),
  )
  const items: NewItem[] = []
  const unreadableTitles = new Set<string>()
  for (const entry of entries.filter((entry) => !isAdded(entry))) {
    const recipe = input.recipesById.get(entry.recipeId ?? "")
    if (!recipe) {
      unreadableTitles.add(entry.text)
      continue
    }
    for (const item of createRecipeItems(recipe, entry.servings ?? recipe.baseServings)) {
      items.push({ ...item, planEntryId: entry.id, groupId: entry.groupId })
    }
  }
  return {
    items,
    unreadableTitles: [...unreadableTitles],
    hasAlreadyAddedEntries: entries.some(isAdded),
  }
}

/** Returns the new amounts of what is left to buy for `entry`, when its servings change. */
export function rescaleEntryItems(
  entry: PlanEntry,
  servings: number | null,
  items: readonly ShoppingItem[],
): { id: string; changedFields: ItemContent }[] {
  const { id, recipeId, servings: previousServings } = entry
  if (previousServings === null || servings === null) return []
  return items
    .filter((item) => item.planEntryId === id && item.recipeId === recipeId && !item.checked)
    .map((item) => ({
      id: item.id,
      changedFields: toItemContent(
        scaleIngredient({ ...item, section: "" }, previousServings, servings),
      ),
    }))
}

/** Returns the fields of the one record that replaces `row`'s records after an edit. */
export function createEditedItem(row: ShoppingRow, content: ItemContent): NewItem {
  const [recipe, secondRecipe] = row.recipes
  const source = secondRecipe ? undefined : recipe
  return {
    ...content,
    checked: row.checked,
    groupId: row.items[0]?.groupId ?? null,
    recipeId: source?.id ?? null,
    recipeTitle: source?.title ?? "",
    planEntryId: row.items.find((item) => item.planEntryId !== null)?.planEntryId ?? null,
  }
}

/** `entryIds` maps the id of each plan entry that moves with the list to its new id. */
export function copyItemFields(
  item: ShoppingItem,
  groupId: string,
  entryIds: ReadonlyMap<string, string>,
): NewItem {
  const { recipeId, recipeTitle, checked } = item
  const planEntryId = entryIds.get(item.planEntryId ?? "") ?? item.planEntryId
  return { ...toItemContent(item), recipeId, recipeTitle, checked, planEntryId, groupId }
}

/** Formats what is left to buy, in a form that `parseItems` reads back. */
export function formatShoppingList(
  sections: readonly ShoppingSection[],
  getTitle: (section: ShoppingSection) => string,
): string {
  return sections
    .filter((section) => section.kind !== "checked")
    .map((section) => {
      const lines = section.rows.map((row) => `- ${formatIngredientLine(row)}`)
      return [`${getTitle(section)}:`, ...lines].join("\n")
    })
    .join("\n\n")
}

/** In a bulleted line, or one with a number or a bracket, a comma starts a note instead. */
function splitEnumeration(line: string): string[] {
  const names = line.split(/[,、，]/)
  const isEnumeration =
    !/^\s*[-*•・]|[\p{N}(（]/u.test(line) && !names.slice(1).some((name) => REMARK.test(name))
  return isEnumeration ? names : [line]
}

function toItemContent({ name, quantity, quantityMax, unit, note }: ItemContent): ItemContent {
  return { name, quantity, quantityMax, unit, note }
}

function isTooLong({ name, unit, note }: ItemContent): boolean {
  return (
    countCodePoints(name) > LIMITS.ingredientNameLength ||
    countCodePoints(unit) > LIMITS.unitLength ||
    countCodePoints(note) > LIMITS.ingredientNoteLength
  )
}
