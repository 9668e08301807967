import type { Ingredient } from "@/domain/records/types"

export type QuantityRange = Pick<Ingredient, "quantity" | "quantityMax">
export type Amount = Pick<Ingredient, "quantity" | "quantityMax" | "unit">

export const NO_AMOUNT: Amount = { quantity: null, quantityMax: null, unit: "" }

const GLYPH = "[¼-¾⅐-⅞]"
const FRACTION = String.raw`[1-9]\d? ?/ ?[1-9]\d?(?![\d.])`
const GROUPED_INTEGER = String.raw`[1-9]\d{0,2}(?:,\d{3}){1,2}(?!\d)`
const WHOLE_SEPARATOR = "(?: and | & | ?[と・+] ?|[ -])"

/** Regular expression source for one number: `2`, `1.5`, `1,5`, `1,000`, `3/4`, `1 1/2` or `1½`. */
export const NUMBER = `(?:${[
  String.raw`\d{1,3}${WHOLE_SEPARATOR}(?:${FRACTION}|${GLYPH})`,
  String.raw`\d{0,3}${GLYPH}`,
  FRACTION,
  String.raw`${GROUPED_INTEGER}(?:\.\d{1,6})?`,
  String.raw`\d{1,9}(?:[.,]\d{1,6})?(?!\d)`,
  String.raw`\.\d{1,6}`,
].join("|")})`

export const RANGE_SEPARATOR = "(?: ?[-–—−~〜] ?|-? to | or |から)"

const QUANTITY_TEXT = new RegExp(`^(${NUMBER})(?:${RANGE_SEPARATOR}(${NUMBER}))?$`, "i")
const FRACTION_GLYPH = new RegExp(GLYPH)
const DIGIT_GROUPS = new RegExp(`^${GROUPED_INTEGER}`)
const WIDTH_VARIANTS = /[\u2113\u3380-\u33ff\uff01-\uff9f]+/g
const INVISIBLE_CHARACTERS = /[\u0000-\u0008\u00ad\u200b\u2060\ufeff]/g

/** Folds full-width forms and white space. NFKC on the whole text would turn `1½` into `11⁄2`. */
export function normalizeLineText(text: string): string {
  return text
    .replace(WIDTH_VARIANTS, (characters) => characters.normalize("NFKC"))
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/[⁄∕]/g, "/")
    .replace(/\s+/g, " ")
    .trim()
}

/** Returns the value of `text`, which must match `NUMBER`. */
export function parseNumber(text: string): number {
  const expanded = text.replace(
    FRACTION_GLYPH,
    (glyph) => ` ${glyph.normalize("NFKC").replace("⁄", "/")}`,
  )
  const fraction = /^(?:(\d+)[^\d/]+)? ?(\d+) ?\/ ?(\d+)$/.exec(expanded)
  if (fraction) return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3])
  const hasDigitGroups = DIGIT_GROUPS.test(text)
  return Number(hasDigitGroups ? text.replaceAll(",", "") : text.replace(",", "."))
}

export function createRange(first: number, second: number | null): QuantityRange {
  if (second === null || second === first) return { quantity: first, quantityMax: null }
  return { quantity: Math.min(first, second), quantityMax: Math.max(first, second) }
}

/** Reads a quantity field. Returns null when `text` is neither empty, a number nor a range. */
export function parseQuantity(text: string): QuantityRange | null {
  const normalized = normalizeLineText(text)
  if (normalized === "") return { quantity: null, quantityMax: null }
  const [, first, second] = QUANTITY_TEXT.exec(normalized) ?? []
  if (first === undefined) return null
  return createRange(parseNumber(first), second === undefined ? null : parseNumber(second))
}
