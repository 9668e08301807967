import { type LeadingAmount, readLeadingAmount, readTrailingAmount } from "./englishAmount"
import { splitEnglishName } from "./englishName"
import { extractParentheses } from "./parentheses"
import type { Amount } from "./quantity"

export interface ParsedLine {
  name: string
  amount: Amount
  notes: string[]
}

/** A unit that follows the name, as in "2 garlic cloves". */
const NAME_WITH_UNIT =
  /^(.*garlic) (cloves?|bulbs?|heads?)$|^(.*celery) (ribs?|sticks?)$|^(.+) (sprigs?|stalks?|bulbs?|slices?|rashers?|spears?|wedges?)$/i

function parseDescription(
  description: string,
  { amount, notes, isPackaged }: LeadingAmount,
  remarks: string[],
): ParsedLine {
  const { text, notes: nameNotes } = splitEnglishName(description, isPackaged)
  const match = amount.unit === "" ? NAME_WITH_UNIT.exec(text) : null
  const [name = text, unit = amount.unit] = match?.slice(1).filter(Boolean) ?? []
  return { name, amount: { ...amount, unit }, notes: [...notes, ...nameNotes, ...remarks] }
}

/** Parses a line in English, or in any other language that separates words with spaces. */
export function parseEnglishLine(line: string): ParsedLine {
  const { text, notes: parenthesized } = extractParentheses(line.replace(/\(e?s\)/g, ""))
  const leading = readLeadingAmount(text)
  if (leading.rest !== text) return parseDescription(leading.rest, leading, parenthesized)

  const trailing = readTrailingAmount(text)
  if (trailing) {
    return parseDescription(trailing.name, trailing, [
      trailing.rest.replace(/^, ?/, ""),
      ...parenthesized,
    ])
  }

  // In "flour (200 g)" the only amount is in parentheses.
  const enclosed = readLeadingAmount(parenthesized[0] ?? "", true)
  const isAmount =
    enclosed.amount.quantity !== null && enclosed.rest === "" && enclosed.notes.length === 0
  return isAmount
    ? parseDescription(text, enclosed, parenthesized.slice(1))
    : parseDescription(text, leading, parenthesized)
}
