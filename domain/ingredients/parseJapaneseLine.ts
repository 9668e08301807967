import { extractParentheses } from "./parentheses"
import type { ParsedLine } from "./parseEnglishLine"
import {
  type Amount,
  createRange,
  NO_AMOUNT,
  NUMBER,
  parseNumber,
  RANGE_SEPARATOR,
} from "./quantity"

const KANJI_DIGITS = "一二三四五六七八九"
const WORD_VALUES: Record<string, number> = { 半分: 0.5, 半: 0.5, ひと: 1, ふた: 2 }
const CARDINAL = `(?:\\d{1,2}分の\\d{1,2}|${NUMBER}|[${KANJI_DIGITS}]?十[${KANJI_DIGITS}]?|[${KANJI_DIGITS}]|半分?|ひと|ふた)`

const SPOON = "(?:大さじ|小さじ|大匙|小匙|おおさじ|こさじ|大サジ|小サジ|カップ)"
const COUNTER = `(?:${[
  "kg|mg|ml|cc|cm|mm|dl|g|l|p|tbsp|tsp|cups?",
  "キログラム|グラム|キロ|ミリリットル|リットル|センチ|カップ|パック|ブロック|シート|ピース",
  "つまみ|摘み|つかみ|掴み|にぎり|握り|かけら|かけ|欠片|欠け|切れ|きれ|振り|ふり|回し|まわし|たらし",
  "人前|人分|皿分|さく|個|コ|こ|ケ|ヶ|つ|本|枚|片|切|丁|束|把|わ|株|房|玉|袋|缶|箱|瓶|合|升|杯|膳",
  "尾|匹|羽|粒|滴|節|柵|腹|枝|茎|葉|斤|皿|食|包|串|塊|巻|連",
].join("|")})`
const SUFFIX = "(?:程度|程|ほど|くらい|ぐらい|位|前後|以上|弱|強|ずつ|づつ|~|〜)"
const HEAP = "(?:山盛り?|すりきり|すり切り)"
const QUALIFIER = `(?:各|約|およそ|計|合計|合わせて|正味|${HEAP}|(?<=[ :…])(?:大|中|小)(?:きめ|さめ|サイズ)?)`
const BOUNDARY = "(?=$|[ 、,。/+=→]|の|と|または|or)"

const SPOON_AMOUNT = `(?<unit>${SPOON}|(?<!さじ)[大小]) ?(?<heap>${HEAP})?(?<first>${CARDINAL})(?:杯?${RANGE_SEPARATOR}${SPOON}?(?<second>${CARDINAL}))?杯?`
const COUNTED_AMOUNT = `(?<first>${CARDINAL})(?:(?: ?${COUNTER})?${RANGE_SEPARATOR}(?<second>${CARDINAL}))? ?(?<unit>${COUNTER})`
const BARE_AMOUNT = `(?<first>${NUMBER}|半分)(?:${RANGE_SEPARATOR}(?<second>${NUMBER}))?(?<unit>(?<=\\d)[\\p{L}]{1,2}?(?<!切|用|等|倍))??`

function createAmountPattern(amount: string, boundary: string): RegExp {
  return new RegExp(
    `(?<qualifier>(?:${QUALIFIER} ?){0,2}?)(?<![\\d./])${amount}(?<half>半)?分?(?<suffix>${SUFFIX}{0,2})${boundary}`,
    "iu",
  )
}

const UNIT_PATTERNS = [SPOON_AMOUNT, COUNTED_AMOUNT].map((amount) =>
  createAmountPattern(amount, BOUNDARY),
)
const BARE_PATTERN = createAmountPattern(BARE_AMOUNT, "$")
const VAGUE_AMOUNT =
  /(?:各 ?)?(?:お?好みの?量|お?好みで?(?=$| |適|少)|お?好きな(?:だけ|量)|適量|適宜|適当|少々|少量|少し|たっぷり|ひたひた|かぶるくらい|必要量|数[枚本滴個粒]|多め|少なめ)(?=$|[ 、~〜]|適|少|ずつ|で)/
/** A symbol or letter that the steps use to refer to a group of ingredients. */
const GROUP_MARK =
  /^(?:[*★☆●○◯〇◎◆◇■□▲△▼▽♥♡♪※#]+|[A-Ea-e](?=[ .:]|[^\p{ASCII}])[.:]?|あれば|お好みで|好みで) ?/u
const SEPARATORS = " :…‥・.、,=×→-–—"

function trimSeparators(text: string): string {
  let start = 0
  let end = text.length
  while (start < end && SEPARATORS.includes(text.charAt(start))) start += 1
  while (end > start && SEPARATORS.includes(text.charAt(end - 1))) end -= 1
  return text.slice(start, end)
}

function parseCardinal(text: string): number {
  const readDigit = (digit = ""): number => (digit ? KANJI_DIGITS.indexOf(digit) + 1 : 0)
  const [denominator, numerator] = text.split("分の")
  if (numerator !== undefined) return Number(numerator) / Math.max(Number(denominator), 1)
  const [tens, ones] = text.split("十")
  if (ones !== undefined) return (readDigit(tens) || 1) * 10 + readDigit(ones)
  return WORD_VALUES[text] ?? (readDigit(text) || parseNumber(text))
}

interface AmountMatch {
  amount: Amount
  before: string
  after: string
  notes: string[]
}

function findAmount(text: string): AmountMatch | null {
  const unitMatches = UNIT_PATTERNS.flatMap((pattern) => {
    const match = pattern.exec(text)
    return match ? [match] : []
  }).sort((first, second) => first.index - second.index)
  const match = unitMatches[0] ?? (VAGUE_AMOUNT.test(text) ? null : BARE_PATTERN.exec(text))
  if (!match?.groups) return null
  const {
    qualifier = "",
    heap = "",
    first = "",
    second,
    unit = "",
    half,
    suffix = "",
  } = match.groups
  const extra = half ? 0.5 : 0
  const range = second
    ? createRange(parseCardinal(first), parseCardinal(second) + extra)
    : createRange(parseCardinal(first) + extra, null)
  return {
    amount: { ...range, unit },
    before: text.slice(0, match.index),
    after: text.slice(match.index + match[0].length),
    notes: [qualifier.trim(), heap, suffix],
  }
}

/** Splits the text before an amount into the name and what follows its colon or leader dots. */
function splitName(text: string): [name: string, remark: string] {
  const trimmed = trimSeparators(text)
  const index = [trimmed.search(/[:…]/), trimmed.search(VAGUE_AMOUNT)]
    .filter((position) => position > 0)
    .reduce((first, second) => Math.min(first, second), trimmed.length)
  return [trimSeparators(trimmed.slice(0, index)), trimSeparators(trimmed.slice(index))]
}

export function parseJapaneseLine(line: string): ParsedLine {
  const { text: plainText, notes: parenthesized } = extractParentheses(line)
  const mark = GROUP_MARK.exec(plainText)?.[0] ?? ""
  const [text = "", ...footnotes] = plainText.slice(mark.length).split(/ ?※/)
  const match = findAmount(text)
  const remainder = trimSeparators(match?.after ?? "")
  const isAmountFirst = match !== null && trimSeparators(match.before) === ""
  const [name, remark] = splitName(
    isAmountFirst ? remainder.replace(/^の/, "") : (match?.before ?? text),
  )
  const notes = [mark.trim(), ...(match?.notes ?? []), remark, isAmountFirst ? "" : remainder]
  if (match || remark) {
    return {
      name,
      amount: match?.amount ?? NO_AMOUNT,
      notes: [...notes, ...parenthesized, ...footnotes],
    }
  }

  // In "卵 (3つ)" the only amount is in parentheses.
  const lastMatch = findAmount(parenthesized.at(-1) ?? "")
  const isAmount = lastMatch !== null && lastMatch.before === "" && lastMatch.after === ""
  const otherNotes = isAmount ? [...parenthesized.slice(0, -1), ...lastMatch.notes] : parenthesized
  return {
    name,
    amount: isAmount ? lastMatch.amount : NO_AMOUNT,
    notes: [...notes, ...otherNotes, ...footnotes],
  }
}
