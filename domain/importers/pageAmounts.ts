import type { Element } from "domhandler"

import { readVisibleText } from "./microdata"

const NUMERAL = /\p{N}/u
/** A row with more text than this beyond the ingredient's name is a step or a comment. */
const MAX_EXTRA_LENGTH = 40
/** Headings and advertisements can stand between two ingredient rows. */
const MAX_ROW_GAP = 4

function countNumberedLines(lines: string[]): number {
  return lines.filter((line) => NUMERAL.test(line)).length
}

function isRowOf(row: string, name: string): boolean {
  return row.length <= name.length + MAX_EXTRA_LENGTH && row.includes(name)
}

/** Returns the row of each name when all of them follow each other from `startIndex`. */
function matchRows(names: string[], rows: string[], startIndex: number): string[] {
  const matchedRows: string[] = []
  let index = startIndex
  for (const name of names) {
    const offset = rows.slice(index, index + MAX_ROW_GAP).findIndex((row) => isRowOf(row, name))
    const row = rows[index + offset]
    if (offset < 0 || row === undefined) return []
    matchedRows.push(row)
    index += offset + 1
  }
  return matchedRows
}

/**
 * Some sites list only the names in their structured data. This returns the page's visible rows
 * for those names, which have the amounts, or `lines` when it has amounts or no rows match.
 */
export function restoreAmounts(lines: string[], elements: Element[]): string[] {
  const [firstName] = lines
  const hasAmounts = (candidates: string[]): boolean =>
    countNumberedLines(candidates) * 3 > lines.length
  if (firstName === undefined || hasAmounts(lines)) return lines

  const rows = elements
    .filter(({ name }) => name === "li" || name === "tr")
    .map((element) => readVisibleText(element).replace(/\s+/g, " ").trim().replace(/ ?\*$/, ""))
  let bestRows = lines
  for (const [index, row] of rows.entries()) {
    const matchedRows = isRowOf(row, firstName) ? matchRows(lines, rows, index) : []
    if (countNumberedLines(matchedRows) > countNumberedLines(bestRows)) bestRows = matchedRows
  }
  return hasAmounts(bestRows) ? bestRows : lines
}
