import type { Ingredient } from "@/domain/records/types"

import { formatQuantity } from "./formatAmount"
import { createRange, NUMBER, parseNumber, RANGE_SEPARATOR } from "./quantity"
import { isMeasureUnit, MEASURE_UNIT, usesFractions } from "./units"

/** Fractions that two significant figures would turn into 0.13, 0.33 and 0.67. */
const EXACT_FRACTIONS = [1 / 8, 1 / 3, 2 / 3]
const FRACTION_TOLERANCE = 0.001
/** Lifts a tie that binary floating point stores just below its decimal value, such as 1.15. */
const TIE_BIAS = 1 + 1e-12

const MEASURE = `(${NUMBER})(?:${RANGE_SEPARATOR}(${NUMBER}))?( ?)(${MEASURE_UNIT}|個|本|枚)`
const MEASURES = new RegExp(MEASURE, "gi")
/** A part of a note that only restates or adjusts the amount: "2oz", "plus 1 tbsp", "約150g". */
const RESTATED_AMOUNT = new RegExp(`^(?:about |plus |minus |約|計)?(?:${MEASURE}[ /]?){1,3}$`, "i")

function scaleQuantity(quantity: number, factor: number, unit: string): number {
  const scaled = quantity * factor
  const fraction = EXACT_FRACTIONS.find((value) => Math.abs(scaled - value) < FRACTION_TOLERANCE)
  return fraction && usesFractions(unit) ? fraction : Number((scaled * TIE_BIAS).toPrecision(2))
}

function scaleNotePart(part: string, factor: number): string {
  if (!RESTATED_AMOUNT.test(part)) return part
  return part.replace(
    MEASURES,
    (_, first: string, second: string | undefined, space: string, unit: string) => {
      const scale = (text: string): number => scaleQuantity(parseNumber(text), factor, unit)
      const range = createRange(scale(first), second ? scale(second) : null)
      return `${formatQuantity({ ...range, unit })}${space}${unit}`
    },
  )
}

/**
 * Returns `ingredient` for `servings`, rounded half up to two significant figures.
 * At `baseServings`, and without a quantity, it is returned as entered.
 */
export function scaleIngredient(
  ingredient: Ingredient,
  baseServings: number,
  servings: number,
): Ingredient {
  const { quantity, quantityMax, unit, note } = ingredient
  if (quantity === null || servings === baseServings) return ingredient
  const factor = servings / baseServings
  const range = createRange(
    scaleQuantity(quantity, factor, unit),
    quantityMax === null ? null : scaleQuantity(quantityMax, factor, unit),
  )
  // Beside a count, a measure is the size of one item ("2 cans, 400 g"), which does not scale.
  const scaledNote = isMeasureUnit(unit)
    ? note
        .split(/(, |、)/)
        .map((part) => scaleNotePart(part, factor))
        .join("")
    : note
  return { ...ingredient, ...range, note: scaledNote }
}
