import { APPROXIMATION, LETTERS, UNIT_MODIFIER, WORD_END } from "./englishWords"
import {
  type Amount,
  createRange,
  NO_AMOUNT,
  NUMBER,
  parseNumber,
  RANGE_SEPARATOR,
} from "./quantity"
import { CONTAINER_UNIT, ENGLISH_UNIT, findUnit, isMeasureUnit, MEASURE_UNIT } from "./units"

export interface LeadingAmount {
  amount: Amount
  notes: string[]
  /** The text after the amount. */
  rest: string
  /** Whether the amount names a can, a jar or other packaging. */
  isPackaged: boolean
}

// prettier-ignore
const NUMBER_WORDS = ["one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten", "eleven", "twelve"]
const NUMBER_WORD = `(?:${NUMBER_WORDS.join("|")})${WORD_END}`
const CARDINAL = `(?:${NUMBER}|${NUMBER_WORD})`
const RANGE = `${NUMBER}(?:-?${RANGE_SEPARATOR}${NUMBER})?`
const LENGTH_UNIT = String.raw`(?:(?:inch(?:es)?|in|cm|mm)(?![${LETTERS}])\.?|["”″])`
const MEASURE = `${RANGE}[ -]?${MEASURE_UNIT}`
const DIMENSION = `${RANGE}(?:[ -]?${LENGTH_UNIT})?(?:[ -]?(?:x|×|by)[ -]?${NUMBER})?[ -]?${LENGTH_UNIT}(?:[ -](?:thick|long|wide))?`

function createPattern(source: string): RegExp {
  return new RegExp(`^(?:${source}) ?`, "i")
}

const PART_OF = createPattern(
  String.raw`(?:[a-z]+,? ){0,4}(?:juice|zest|rind|peel|seeds|leaves|kernels|whites?|yolks?|flesh|pulp) (?:of|from)(?= (?:${CARDINAL}|half|an? |about ))`,
)
const QUALIFIER = createPattern(`(?:an? )?${APPROXIMATION} |[~≈]`)
const HALF = createPattern("(?:a |one[ -])?half(?: of)?(?: an?)? (?!(?:and|&) half)")
const ARTICLE = createPattern("an? (?!few|little|couple|bit|lot|la )")
const VAGUE_COUNT = createPattern("(?:a )?(?:few|couple(?: of)?|little|bit of) |several |some ")
const FIRST_NUMBER = createPattern(
  String.raw`${CARDINAL}(?! ?%|[.,/]?\d|-(?:spice|grain|bean|minute|up)|(?:st|nd|rd|th)\b)`,
)
// Old typewriters have no key for 1, so cards use a capital I.
const TYPEWRITTEN_ONE = new RegExp(`^I(?= ${ENGLISH_UNIT})`, "i")
const AND_A_HALF = createPattern("and a half")
const SECOND_NUMBER = createPattern(`(?:[-–—−~〜]|to |or ) ?(${CARDINAL})`)
const DOZEN = createPattern(`dozen${WORD_END}`)
const TIMES = createPattern(String.raw`[x×](?![${LETTERS}])`)
const ITEM_SIZE = createPattern(
  `(?:${MEASURE}|${DIMENSION})(?: ?/ ?(?:${MEASURE}|${DIMENSION})(?: ${MEASURE})?)*`,
)
const UNIT = createPattern(`-?((?:${UNIT_MODIFIER},? ){0,3})(${ENGLISH_UNIT})`)
const EQUIVALENT = createPattern(
  `(?:/|or |(?=${MEASURE})) ?(${MEASURE}(?: ?${MEASURE})?(?:${RANGE_SEPARATOR}${MEASURE}(?: ${MEASURE})?)?|${DIMENSION})|/ ?(${RANGE})`,
)
const ADJUSTMENT = createPattern(
  `,? ?((?:plus|minus|less|and|\\+) ?${CARDINAL} ?${MEASURE_UNIT}),?`,
)
const PACKAGING = createPattern(`(?:${CONTAINER_UNIT}|piece|block|bar)(?= (?!roast))`)
const OF = createPattern("of(?: an?| the)? ")

/** Consumes a line from the left, one pattern at a time. */
class Scanner {
  readonly notes: string[] = []

  constructor(public rest: string) {}

  read(pattern: RegExp): RegExpExecArray | null {
    const match = pattern.exec(this.rest)
    if (match) this.rest = this.rest.slice(match[0].length)
    return match
  }

  /** Moves a match, or its first non-empty group, into `notes`. */
  readNote(pattern: RegExp): boolean {
    const match = this.read(pattern)
    if (match) this.notes.push((match.slice(1).find(Boolean) ?? match[0]).trim())
    return match !== null
  }
}

function parseCardinal(text: string): number {
  const wordIndex = NUMBER_WORDS.indexOf(text.trim().toLowerCase())
  return wordIndex >= 0 ? wordIndex + 1 : parseNumber(text.trim())
}

function readQuantity(scanner: Scanner): Omit<Amount, "unit"> | null {
  const isHalf = scanner.read(HALF) !== null
  const first = isHalf ? null : scanner.read(FIRST_NUMBER)
  if (!isHalf && !first) return null
  const minimum = first ? parseCardinal(first[0]) + (scanner.read(AND_A_HALF) ? 0.5 : 0) : 0.5
  const second = scanner.read(SECOND_NUMBER)?.[1]
  const factor = scanner.read(DOZEN) ? 12 : 1
  return createRange(minimum * factor, second ? parseCardinal(second) * factor : null)
}

function readUnit(scanner: Scanner, isAfterName: boolean, hasQuantity = true): string {
  const [text, modifiers, spelling] = UNIT.exec(scanner.rest) ?? []
  if (text === undefined || spelling === undefined) return ""
  const after = scanner.rest.slice(text.length)
  // In "4 cloves", "rib eye" and "cloves, whole" the word is the ingredient or a part of its name.
  const isName = /^(?:$|,|(?:eyes?|roast|steaks?|and|or) )/i.test(after)
  const isUnit = hasQuantity
    ? isAfterName || !isName || isMeasureUnit(spelling)
    : !isName && spelling.length > 2
  if (!isUnit) return ""
  scanner.rest = after
  if (modifiers) scanner.notes.push(modifiers.trim())
  return spelling.replace(/\.$/, "")
}

/** Reads the upper bound of "1 tbsp to 2 tbsp", where the unit is repeated. */
function readRepeatedUnitRange(scanner: Scanner, amount: Amount): Amount {
  const lookahead = new Scanner(scanner.rest)
  const second = lookahead.read(SECOND_NUMBER)?.[1]
  if (second === undefined || amount.quantity === null) return amount
  if (findUnit(readUnit(lookahead, true)) !== findUnit(amount.unit)) return amount
  scanner.rest = lookahead.rest
  return { ...createRange(amount.quantity, parseCardinal(second)), unit: amount.unit }
}

/** Reads the amount that `line` starts with. `line` has no parentheses. */
export function readLeadingAmount(line: string, isAfterName = false): LeadingAmount {
  const scanner = new Scanner(line.replace(TYPEWRITTEN_ONE, "1"))
  scanner.readNote(PART_OF)
  scanner.readNote(QUALIFIER)
  const isVague = scanner.readNote(VAGUE_COUNT)
  const range = readQuantity(scanner)
  const hasArticle = !range && scanner.read(ARTICLE) !== null
  const isDozen = hasArticle && scanner.read(DOZEN) !== null
  scanner.read(TIMES)
  if (range) scanner.read(OF)
  if (range || hasArticle) scanner.readNote(ITEM_SIZE)
  let amount: Amount = {
    ...NO_AMOUNT,
    ...range,
    unit: readUnit(scanner, isAfterName, range !== null),
  }

  if (hasArticle && findUnit(amount.unit)?.kind !== "approximate")
    amount.quantity = isDozen ? 12 : 1
  if (amount.quantity === null && amount.unit === "" && !isVague) {
    return { amount: NO_AMOUNT, notes: [], rest: line, isPackaged: false }
  }
  let isPackaged = false
  if (amount.unit !== "") {
    amount = readRepeatedUnitRange(scanner, amount)
    while (scanner.readNote(EQUIVALENT) || scanner.readNote(ADJUSTMENT));
    isPackaged = scanner.readNote(PACKAGING) || findUnit(amount.unit)?.kind === "container"
  }
  scanner.read(OF)
  return { amount, notes: scanner.notes, rest: scanner.rest, isPackaged }
}

const TRAILING_AMOUNT = new RegExp(
  `(?:[,:=] ?| [-–—] | [x×] ?)(?=(?:${APPROXIMATION} )?${NUMBER})| (?=${MEASURE}|${RANGE}(?: ?${ENGLISH_UNIT})?$)`,
  "i",
)

/** Reads a line whose name comes first: "Flour: 200 g", "eggs x2" or "sugar 2/3 cup, sifted". */
export function readTrailingAmount(line: string): (LeadingAmount & { name: string }) | null {
  const separator = TRAILING_AMOUNT.exec(line)
  if (!separator || separator.index === 0) return null
  const name = line.slice(0, separator.index)
  const leadingAmount = readLeadingAmount(line.slice(separator.index + separator[0].length), true)
  const isRemark = /,| (?:or|in|into|to|for|of|with|plus|yield|about)$/i.test(name)
  return leadingAmount.amount.quantity === null || isRemark ? null : { ...leadingAmount, name }
}
