import type { Ingredient } from "@/domain/records/types"

import { JAPANESE_CHARACTER } from "./parseIngredientLine"
import type { Amount } from "./quantity"
import { findUnit, usesFractions } from "./units"

// prettier-ignore
const FRACTION_GLYPHS: [value: number, glyph: string][] = [
  [1 / 8, "⅛"], [1 / 4, "¼"], [1 / 3, "⅓"], [3 / 8, "⅜"], [1 / 2, "½"],
  [5 / 8, "⅝"], [2 / 3, "⅔"], [3 / 4, "¾"], [7 / 8, "⅞"],
]
const FRACTION_TOLERANCE = 0.0005
const LEADING_UNIT = /^(?:(?:大|小|おお|こ)(?:さじ|サジ|匙)|大|小)$/

function formatNumber(value: number, unit: string): string {
  const whole = Math.floor(value)
  const [, glyph] =
    FRACTION_GLYPHS.find(([fraction]) => Math.abs(value - whole - fraction) < FRACTION_TOLERANCE) ??
    []
  if (glyph && usesFractions(unit)) return `${whole || ""}${glyph}`
  return String(Number(value < 1 ? value.toPrecision(3) : value.toFixed(3)))
}

/** Returns the number or range without its unit: "1½", "4–6", or "" when there is no quantity. */
export function formatQuantity({ quantity, quantityMax, unit }: Amount): string {
  if (quantity === null) return ""
  const minimum = formatNumber(quantity, unit)
  return quantityMax === null ? minimum : `${minimum}–${formatNumber(quantityMax, unit)}`
}

/** Makes a spelled-out English unit agree with its number. Abbreviations stay as entered. */
function inflectUnit({ quantity, quantityMax, unit }: Amount): string {
  const forms = findUnit(unit)
  if (quantity === null || !forms || ![forms.singular, forms.plural].includes(unit)) return unit
  return (quantityMax ?? quantity) > 1 ? forms.plural : forms.singular
}

/** Returns the quantity with its unit: "300 g", "大さじ1½", "2個". */
export function formatAmount(amount: Amount): string {
  const quantityText = formatQuantity(amount)
  if (LEADING_UNIT.test(amount.unit)) return `${amount.unit}${quantityText}`
  if (JAPANESE_CHARACTER.test(amount.unit)) return `${quantityText}${amount.unit}`
  return `${quantityText} ${inflectUnit(amount)}`.trim()
}

/** Returns one line of text, in the word order of the ingredient's language. */
export function formatIngredientLine(ingredient: Omit<Ingredient, "section">): string {
  const { name, note, unit } = ingredient
  const amountText = formatAmount(ingredient)
  const isJapanese = JAPANESE_CHARACTER.test(name + unit)
  const line = (isJapanese ? `${name} ${amountText}` : `${amountText} ${name}`).trim()
  if (note === "") return line
  return isJapanese ? `${line}（${note}）` : `${line}, ${note}`
}
