import { normalizeUnit } from "@/domain/ingredients/units"
import { sortByCreation } from "@/domain/plan/entries"
import type { ShoppingItem } from "@/domain/records/types"
import { normalizeName } from "@/domain/text/normalize"
import { toStem } from "@/domain/text/stem"

interface SourceRecipe {
  id: string
  title: string
}

/** The items that share a name, a unit and a checked state, shown as one line. */
export interface ShoppingRow extends Pick<
  ShoppingItem,
  "name" | "quantity" | "quantityMax" | "unit" | "note" | "checked"
> {
  key: string
  items: ShoppingItem[]
  recipes: SourceRecipe[]
}

export interface ShoppingSection {
  key: string
  kind: "several" | "recipe" | "other" | "checked"
  /** Set when `kind` is "recipe". */
  recipe?: SourceRecipe
  rows: ShoppingRow[]
}

const SECTION_ORDER: ShoppingSection["kind"][] = ["several", "recipe", "other", "checked"]

/**
 * `pinnedStates` maps an item id to the checked state that decides its position, so that a row
 * which was just tapped can show its new state without moving.
 */
export function buildShoppingSections(
  items: readonly ShoppingItem[],
  pinnedStates: ReadonlyMap<string, boolean> = new Map(),
): ShoppingSection[] {
  const isPositionedAsChecked = (item: ShoppingItem) => pinnedStates.get(item.id) ?? item.checked
  const countedNames = new Set(items.filter(isCounted).map(({ name }) => normalizeName(name)))
  const itemsByKey = new Map<string, [ShoppingItem, ...ShoppingItem[]]>()
  for (const item of sortByCreation(items)) {
    const key = JSON.stringify([
      getNameKey(item, countedNames),
      normalizeUnit(item.unit),
      isPositionedAsChecked(item),
    ])
    const rowItems = itemsByKey.get(key)
    if (rowItems) rowItems.push(item)
    else itemsByKey.set(key, [item])
  }

  const sectionsByKey = new Map<string, ShoppingSection>()
  for (const [key, rowItems] of itemsByKey) {
    const row = mergeItems(key, rowItems)
    const emptySection = createSection(row, isPositionedAsChecked(rowItems[0]))
    const section = sectionsByKey.get(emptySection.key) ?? emptySection
    section.rows.push(row)
    sectionsByKey.set(section.key, section)
  }
  return SECTION_ORDER.flatMap((kind) =>
    [...sectionsByKey.values()].filter((section) => section.kind === kind),
  )
}

function isCounted(item: ShoppingItem): boolean {
  return item.quantity !== null && item.unit === ""
}

/** "1 onion" and "2 onions" share a key. "Pepper" without a count stays apart from "2 peppers". */
function getNameKey(
  item: ShoppingItem,
  countedNames: ReadonlySet<string>,
): [isStem: boolean, name: string] {
  const name = normalizeName(item.name)
  return countedNames.has(name) ? [true, toStem(name)] : [false, name]
}

function createSection(row: ShoppingRow, isChecked: boolean): ShoppingSection {
  const [recipe, secondRecipe] = row.recipes
  if (isChecked) return { key: "checked", kind: "checked", rows: [] }
  if (secondRecipe) return { key: "several", kind: "several", rows: [] }
  if (recipe) return { key: recipe.id, kind: "recipe", recipe, rows: [] }
  return { key: "other", kind: "other", rows: [] }
}

function mergeItems(key: string, items: [ShoppingItem, ...ShoppingItem[]]): ShoppingRow {
  const hasRange = items.some((item) => item.quantityMax !== null)
  const titlesById = new Map(
    items.flatMap((item) => (item.recipeId ? [[item.recipeId, item.recipeTitle] as const] : [])),
  )
  // The largest amount has the spelling that suits the sum: "pieces" rather than "piece".
  const largestItem = items.reduce((a, b) => ((b.quantity ?? 0) > (a.quantity ?? 0) ? b : a))
  const names = items.map((item) => item.name.trim())
  return {
    key,
    items,
    // Where a singular and a plural merge, the plural is the longer one.
    name: names.reduce((a, b) => (b.length > a.length ? b : a)),
    quantity: sumQuantities(items.map((item) => item.quantity)),
    quantityMax: hasRange
      ? sumQuantities(items.map((item) => item.quantityMax ?? item.quantity))
      : null,
    unit: largestItem.unit,
    note: [...new Set(items.map((item) => item.note).filter(Boolean))].join(", "),
    checked: items.every((item) => item.checked),
    recipes: [...titlesById].map(([id, title]) => ({ id, title })),
  }
}

function sumQuantities(quantities: (number | null)[]): number | null {
  const values = quantities.filter((quantity) => quantity !== null)
  if (values.length === 0) return null
  // Twelve digits remove binary rounding error, so that 0.1 + 0.2 is 0.3.
  return Number(values.reduce((sum, value) => sum + value).toPrecision(12))
}
