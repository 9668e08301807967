import { readLeadingAmount, readTrailingAmount } from "./englishAmount"
import { splitEnglishName } from "./englishName"
import { extractParentheses } from "./parentheses"
import type { Amount } from "./quantity"
import { findUnit } from "./units"

export interface ParsedLine {
  name: string
  amount: Amount
  notes: string[]
}

/** A unit that follows the name, as in "2 garlic cloves". */
const NAME_WITH_UNIT =
  /^(.*garlic) (cloves?|bulbs?|heads?)$|^(.*celery) (ribs?|sticks?)$|^(.+) (sprigs?|stalks?|bulbs?|slices?|rashers?|spears?|wedges?)$/i

function parseDescription(description: string, amount: Amount): ParsedLine {
  const isPackaged = findUnit(amount.unit)?.kind === "container"
  const { text, notes } = splitEnglishName(description, isPackaged)
  const match = amount.unit === "" ? NAME_WITH_UNIT.exec(text) : null
  const [name = text, unit = amount.unit] = match?.slice(1).filter(Boolean) ?? []
  return { name, amount: { ...amount, unit }, notes }
}

/** Parses a line in English, or in any other language that separates words with spaces. */
export function parseEnglishLine(line: string): ParsedLine {
  const { text, notes: parenthesized } = extractParentheses(line.replace(/\(e?s\)/g, ""))
  const leading = readLeadingAmount(text)
  const trailing = leading.amount.quantity === null ? readTrailingAmount(leading.rest) : null
  if (trailing && leading.amount.unit === "") {
    const { name, amount, notes } = parseDescription(trailing.name, trailing.amount)
    const remark = trailing.rest.replace(/^, ?/, "")
    return {
      name,
      amount,
      notes: [...leading.notes, ...notes, ...trailing.notes, remark, ...parenthesized],
    }
  }
  const { name, amount, notes } = parseDescription(leading.rest, leading.amount)
  return { name, amount, notes: [...leading.notes, ...notes, ...parenthesized] }
}
