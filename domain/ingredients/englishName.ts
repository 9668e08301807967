import {
  ADJECTIVE,
  ADVERB,
  CLAUSE_START,
  LETTERS,
  PREPARATION,
  REMARK_START,
  SIZE,
  WORD_END,
} from "./englishWords"
import type { SplitText } from "./parentheses"
import { NUMBER } from "./quantity"

const ACTION = `(?:(?:${ADVERB}[ -]){0,2}${PREPARATION}|(?:(?:freshly|coarsely|finely|fresh)[ -]){1,2}ground(?! (?:beef|pork|lamb|turkey|chicken)))${WORD_END}`
const ACTIONS = `${ACTION}(?:(?:,? and|,? or|,)? ${ACTION}){0,5}`

const DESCRIPTOR = new RegExp(
  `(?<=^| )(?:${ACTIONS}|${SIZE}(?: (?:or|to) ${SIZE})?${WORD_END}),?(?: |$)`,
  "gi",
)
const ONLY_MODIFIERS = new RegExp(
  `^(?:(?:${ACTION}|${SIZE}|${ADJECTIVE}|and|or|very)(?: |$))+$`,
  "i",
)
const REMARK = new RegExp(
  `[.;:] | [-–—] | (?=${REMARK_START}${WORD_END}|(?:or|and|\\+) (?:about )?${NUMBER}(?!%)|${ACTION} (?:in|into|to|with|on|until|and|then|fine|thin|lengthwise)${WORD_END})`,
  "i",
)
const REMARK_CLAUSE = new RegExp(
  `^(?:${CLAUSE_START}|${ACTION}|${REMARK_START}|[${LETTERS}]+ly)${WORD_END}|${NUMBER}|(?:ed|only|off|fine|thin)(?: and|$)`,
  "i",
)
const ALTERNATIVE = /(?:^| )(?:or|and|and\/or) /i
/** Foods that are sold under a name that includes their preparation. */
const PRODUCT_NAME =
  /^(?:minced (?:beef|pork|lamb|chicken|turkey|meat|veal)|(?:diced|chopped) tomatoes (?:in|with|and their)|crushed (?:tomato|red pepper|pineapple|chil)|(?:flaked|slivered) (?:almond|coconut|sea salt|salt)|toasted sesame oil|cracked wheat|shredded (?:coconut|wheat)|sliced bread|(?:medium|small|large) (?:grain|curd|dry))/i

/** Counts the leading clauses that form the name: "corn, peanut or olive oil" has two. */
function countNameClauses(clauses: string[]): number {
  let count = 1
  while (count < clauses.length && ONLY_MODIFIERS.test(clauses[count - 1] ?? "")) count += 1
  if (ALTERNATIVE.test(clauses[count - 1] ?? "")) return count
  for (const [offset, clause] of clauses.slice(count).entries()) {
    const isLastItem = offset > 0 && /^(?:and|or|and\/or) /i.test(clause)
    const item = isLastItem ? clause.replace(ALTERNATIVE, "") : clause
    if (REMARK_CLAUSE.test(item) || ONLY_MODIFIERS.test(item)) break
    if (isLastItem || / or /i.test(clause)) return count + offset + 1
    if (clause.split(" ").length > 2) break
  }
  return count
}

function extractDescriptors(phrase: string): SplitText {
  const notes: string[] = []
  const text = phrase.replace(DESCRIPTOR, (descriptor: string, index: number) => {
    // In "fresh or cooked noodles" and "cooked or canned beans" the word is one of two choices.
    const isChoice =
      / or (?:other )?$/.test(phrase.slice(0, index)) ||
      /^(?:or|and) /.test(phrase.slice(index + descriptor.length))
    if (isChoice || PRODUCT_NAME.test(phrase.slice(index))) return descriptor
    notes.push(descriptor.trim().replace(/,$/, ""))
    return ""
  })
  return text.trim() === "" ? { text: phrase, notes: [] } : { text: text.trim(), notes }
}

/**
 * Separates an ingredient's name from its size, preparation and remarks.
 * With `isPackaged`, the preparation is part of the product: "1 can chopped tomatoes".
 */
export function splitEnglishName(description: string, isPackaged: boolean): SplitText {
  const clauses = description.split(/,(?!\d) ?/).filter(Boolean)
  const nameClauseCount = countNameClauses(clauses)
  const phrase = clauses.slice(0, nameClauseCount).join(", ")
  const remark = REMARK.exec(phrase)
  const hasRemark = remark !== null && !ONLY_MODIFIERS.test(phrase.slice(0, remark.index))
  const name = hasRemark ? phrase.slice(0, remark.index).replace(/,$/, "") : phrase
  const { text, notes } = isPackaged ? { text: name, notes: [] } : extractDescriptors(name)
  const remarks = hasRemark ? [phrase.slice(remark.index + remark[0].length)] : []
  return { text, notes: [...notes, ...remarks, ...clauses.slice(nameClauseCount)] }
}
