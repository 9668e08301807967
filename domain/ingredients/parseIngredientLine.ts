import { LIMITS } from "@/domain/limits"
import type { Ingredient } from "@/domain/records/types"

import { parseEnglishLine } from "./parseEnglishLine"
import { parseJapaneseLine } from "./parseJapaneseLine"
import { NO_AMOUNT, normalizeLineText } from "./quantity"

export const JAPANESE_CHARACTER = /[\u3040-\u30fa\u4e00-\u9fff]/

const LIST_MARKER = /^(?:[-–—*+] |-(?=[^\d .])|[•・·‣▪◦▢☐✓✔] ?|\[[ x]?\] ?|\d{1,2}[.)] (?=\S))+/
const HEADING =
  /^#{1,6} (.+?):?$|^([^:]+):$|^[【<〈《[]([^\]】>〉》]+)[\]】>〉》]$|^(for the [^\d,]+)$|^\*\*([^*\d]+?):?\*\*$/i
/** No ingredient holds more text than this, so a longer line is not parsed. */
const MAX_LINE_LENGTH = LIMITS.ingredientNameLength + LIMITS.ingredientNoteLength

/** Parses "2 tbsp olive oil" or "醤油 大さじ2". Words outside the name and the amount go into `note`. */
export function parseIngredientLine(text: string): Ingredient {
  const line = normalizeLineText(text).replace(LIST_MARKER, "")
  const unparsed = { name: line, ...NO_AMOUNT, note: "", section: "" }
  if (line.length > MAX_LINE_LENGTH) return unparsed

  const isJapanese =
    JAPANESE_CHARACTER.test(line.replace(/\([^()]*\)/g, "")) || /\([大小]さじ/.test(line)
  const { name, amount, notes } = isJapanese ? parseJapaneseLine(line) : parseEnglishLine(line)
  if (name === "" || amount.quantity === 0) return unparsed
  return {
    name,
    ...amount,
    note: notes.filter(Boolean).join(isJapanese ? "、" : ", "),
    section: "",
  }
}

/** Returns the title of a heading line such as "Sauce:" or "【タレ】", or null for any other line. */
export function parseSectionHeading(text: string): string | null {
  const line = normalizeLineText(text)
  if (line.length > LIMITS.sectionLength) return null
  return HEADING.exec(line)?.slice(1).find(Boolean)?.trim() ?? null
}

/** Parses a list. A heading names the section of the lines below it, and blank lines are skipped. */
export function parseIngredientLines(lines: readonly string[]): Ingredient[] {
  const filledLines = lines.filter((line) => normalizeLineText(line) !== "")
  const headings = filledLines.map(parseSectionHeading)
  const ingredients: Ingredient[] = []
  let section = ""
  for (const [index, line] of filledLines.entries()) {
    const heading = headings[index]
    // A heading with no line below it becomes a row, because a section exists only through its rows.
    if (heading && headings[index + 1] === null) section = heading
    else ingredients.push({ ...parseIngredientLine(heading ?? line), section })
  }
  return ingredients
}
