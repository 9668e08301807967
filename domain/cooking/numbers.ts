import { NUMBER, parseNumber } from "@/domain/ingredients/quantity"

const ENGLISH_UNITS = [
  ...["one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten"],
  ...["eleven", "twelve", "thirteen", "fourteen", "fifteen", "sixteen", "seventeen"],
  ...["eighteen", "nineteen"],
]
const ENGLISH_TENS = ["twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety"]
const KANJI_DIGITS = "一二三四五六七八九"

const ENGLISH_NUMBER =
  `(?:(?:${ENGLISH_TENS.join("|")})(?:[ -](?:${ENGLISH_UNITS.slice(0, 9).join("|")}))?` +
  `|${ENGLISH_UNITS.join("|")})\\b`
const KANJI_NUMBER = `(?:[${KANJI_DIGITS}]?十[${KANJI_DIGITS}]?|[${KANJI_DIGITS}])`

/** Regular expression source, without capture groups, for the forms that `parseSpokenNumber` reads. */
export const NUMBER_PATTERN = `(?:${NUMBER}|\\b${ENGLISH_NUMBER}|${KANJI_NUMBER})`

/** `text` must match `NUMBER_PATTERN`. */
export function parseSpokenNumber(text: string): number {
  if (/^[a-z]/i.test(text)) return parseEnglishNumber(text.toLowerCase())
  return /^[\u4e00-\u9fff]/.test(text) ? parseKanjiNumber(text) : parseNumber(text)
}

function parseEnglishNumber(text: string): number {
  return text.split(/[ -]/).reduce((sum, word) => {
    const tensIndex = ENGLISH_TENS.indexOf(word)
    return sum + (tensIndex >= 0 ? (tensIndex + 2) * 10 : ENGLISH_UNITS.indexOf(word) + 1)
  }, 0)
}

function parseKanjiNumber(text: string): number {
  const parseDigit = (digit = "") => (digit ? KANJI_DIGITS.indexOf(digit) + 1 : 0)
  if (!text.includes("十")) return parseDigit(text)
  const [tens, units] = text.split("十")
  return (parseDigit(tens) || 1) * 10 + parseDigit(units)
}
