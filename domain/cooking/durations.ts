import { NUMBER_PATTERN, parseSpokenNumber } from "./numbers"

export interface Duration {
  /** UTF-16 offsets into the text; `end` is exclusive. */
  start: number
  end: number
  /** For a range, the lower bound: the moment to check the pan. */
  seconds: number
}

export interface StepSegment {
  text: string
  /** Set when the segment is a duration. */
  duration?: Duration
}

const MAX_DURATION_SECONDS = 72 * 3600
const SPACE = "\\s{0,2}"
const UNIT =
  "(?:(?:hours?|hrs?|h|minutes?|mins?|seconds?|secs?)(?![a-z])|時間|[分秒]間?" +
  // 3分の1 is a fraction; 8分目, 7分立て, 3分割 and 5分づき are proportions.
  "(?!の[\\d一二三]|目(?!安)|立て|割|づき))"
const RANGE_END = `${SPACE}(?:[-–—~〜～、]|to|or|から)${SPACE}${NUMBER_PATTERN}`
const HALF = " and a half"
const FILLER = "(?: (?:more|additional|extra|further))?"

/** One amount with its unit: "10–12 minutes", "an hour and a half", "1時間半". */
const TERM = new RegExp(
  `(\\bhalf an? |\\b(?:a )?half(?=[ -]h)|\\b(?:a )?quarter of an |\\ban? |${NUMBER_PATTERN})(${HALF})?(${RANGE_END})?` +
    `${FILLER}(?:${SPACE}|-)(${UNIT})(${HALF}|半(?!分))?`,
  "gi",
)
/** Minutes without a unit, as in "1 hour 15" and "1h30", but not "1 hour 20 cm from the heat". */
const BARE_MINUTES = /^ ?([0-5]\d)(?:m\b|(?=$|[.,;:!)](?!\d)| (?:until|then|or|and|at|in|on)\b))/i
const TERM_SEPARATOR = /^(?:,? and |,? ?)$/i
const RANGE_SEPARATOR = /^ ?(?:[-–—~〜～]|to|or|から) ?$/i

interface Term extends Duration {
  unitSeconds: number
}

export function findDurations(text: string): Duration[] {
  const foldedText = foldFullWidthDigits(text)
  const durations: Term[] = []
  let isRange = false
  for (const term of findTerms(foldedText)) {
    const previous = durations.at(-1)
    const separator = foldedText.slice(previous?.end, term.start)
    if (previous && term.unitSeconds < previous.unitSeconds && TERM_SEPARATOR.test(separator)) {
      if (!isRange) previous.seconds += term.seconds
      previous.end = term.end
      previous.unitSeconds = term.unitSeconds
    } else if (previous && term.seconds >= previous.seconds && RANGE_SEPARATOR.test(separator)) {
      isRange = true
      previous.end = term.end
      previous.unitSeconds = term.unitSeconds
    } else {
      isRange = false
      durations.push(term)
    }
  }
  return durations
    .filter(({ seconds }) => seconds >= 1 && seconds <= MAX_DURATION_SECONDS)
    .map(({ start, end, seconds }) => ({ start, end, seconds: Math.round(seconds) }))
}

/** Splits `step` into plain text and durations. The segments concatenate to `step`. */
export function splitStep(step: string): StepSegment[] {
  const segments: StepSegment[] = []
  let offset = 0
  for (const duration of findDurations(step)) {
    segments.push({ text: step.slice(offset, duration.start) })
    segments.push({ text: step.slice(duration.start, duration.end), duration })
    offset = duration.end
  }
  return [...segments, { text: step.slice(offset) }].filter(({ text }) => text !== "")
}

function findTerms(text: string): Term[] {
  return [...text.matchAll(TERM)].flatMap((match) => {
    const [source, amount = "", leadingHalf, rangeEnd, unit = "", trailingHalf] = match
    const start = match.index
    if (!isDuration(text, start, source)) return []
    const unitSeconds = getUnitSeconds(unit)
    const hasHalf = Boolean(leadingHalf || (trailingHalf && !rangeEnd))
    const seconds = (parseAmount(amount) + (hasHalf ? 0.5 : 0)) * unitSeconds
    const end = start + source.length
    const minutes = unitSeconds === 3600 ? BARE_MINUTES.exec(text.slice(end, end + 12)) : null
    if (!minutes) return [{ start, end, seconds, unitSeconds }]
    const totalSeconds = seconds + (rangeEnd ? 0 : Number(minutes[1]) * 60)
    return [{ start, end: end + minutes[0].length, seconds: totalSeconds, unitSeconds: 60 }]
  })
}

function isDuration(text: string, start: number, source: string): boolean {
  const isTailOfNumber = /[\d百/⁄]$|\d[.,]$/.test(text.slice(Math.max(0, start - 2), start))
  const isOrdinal = /^a second$/i.test(source)
  // 十分 also means "thoroughly", so it counts only in a command or before a word like ほど.
  const nextText = text.slice(start + source.length, start + source.length + 3)
  const isAdverb = source === "十分" && !/^(?:$|ほど|程|くらい|ぐらい|以上)/.test(nextText)
  return !isTailOfNumber && !isOrdinal && !isAdverb
}

function parseAmount(amount: string): number {
  if (/half/i.test(amount)) return 0.5
  if (/quarter/i.test(amount)) return 0.25
  return /^an? $/i.test(amount) ? 1 : parseSpokenNumber(amount)
}

function getUnitSeconds(unit: string): number {
  if (/^[h時]/i.test(unit)) return 3600
  return /^[m分]/i.test(unit) ? 60 : 1
}

// NFKC would change the text's length, and with it the offsets.
function foldFullWidthDigits(text: string): string {
  return text.replace(/[０-９．／－\u00a0]/g, (character) => character.normalize("NFKC"))
}
