import { scaleIngredient } from "@/domain/ingredients/scaleIngredient"
import { normalizeUnit } from "@/domain/ingredients/units"
import type { Ingredient, Recipe } from "@/domain/records/types"
import { normalizeName } from "@/domain/text/normalize"

export type IngredientChange =
  | { kind: "added" | "removed"; ingredient: Ingredient }
  | { kind: "changed"; ingredient: Ingredient; previous: Ingredient }

export interface IngredientComparison {
  changes: IngredientChange[]
  unchangedCount: number
}

type Servings = Pick<Recipe, "baseServings" | "ingredients">

/** An arranger who scales by hand types rounded numbers, such as 190 g for 187.5 g. */
const ROUNDING_TOLERANCE = 0.05

/** Compares at the original's servings, so that doubling a whole recipe changes no ingredient. */
export function compareIngredients(original: Servings, arranged: Servings): IngredientComparison {
  const factor = original.baseServings / arranged.baseServings
  const isSame = (first: Ingredient, second: Ingredient): boolean =>
    isSameIngredient(first, second, factor)
  const scale = (ingredient: Ingredient): Ingredient =>
    scaleIngredient(ingredient, arranged.baseServings, original.baseServings)

  // Equal rows pair off first, because a name can occur twice, as sugar in a dough and its icing.
  const unmatched = [...original.ingredients]
  const differing = arranged.ingredients.filter(
    (ingredient) => !removeFirst(unmatched, (previous) => isSame(previous, ingredient)),
  )
  const added: IngredientChange[] = []
  const changed: IngredientChange[] = []
  for (const ingredient of differing) {
    const previous = removeFirst(unmatched, (candidate) => hasSameName(candidate, ingredient))
    if (previous) changed.push({ kind: "changed", ingredient: scale(ingredient), previous })
    else added.push({ kind: "added", ingredient: scale(ingredient) })
  }
  const removed = unmatched.map((ingredient): IngredientChange => ({ kind: "removed", ingredient }))
  return {
    changes: [...added, ...removed, ...changed],
    unchangedCount: arranged.ingredients.length - differing.length,
  }
}

function isSameIngredient(original: Ingredient, arranged: Ingredient, factor: number): boolean {
  return (
    isSameQuantity(original.quantity, arranged.quantity, factor) &&
    isSameQuantity(original.quantityMax, arranged.quantityMax, factor) &&
    hasSameName(original, arranged) &&
    normalizeUnit(original.unit) === normalizeUnit(arranged.unit) &&
    normalizeName(original.note) === normalizeName(arranged.note)
  )
}

function hasSameName(first: Ingredient, second: Ingredient): boolean {
  return normalizeName(first.name) === normalizeName(second.name)
}

function isSameQuantity(original: number | null, arranged: number | null, factor: number): boolean {
  if (original === null || arranged === null || factor === 1) return original === arranged
  return Math.abs(arranged * factor - original) <= original * ROUNDING_TOLERANCE
}

function removeFirst<Item>(items: Item[], predicate: (item: Item) => boolean): Item | undefined {
  const index = items.findIndex(predicate)
  return index === -1 ? undefined : items.splice(index, 1)[0]
}
