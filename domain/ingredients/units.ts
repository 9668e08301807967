import { normalizeName } from "@/domain/text/normalize"

import { LETTERS } from "./englishWords"

/** `metric` and `imperial` measure weight or volume. `imperial` includes spoons and cups. */
type UnitKind = "metric" | "imperial" | "container" | "count" | "approximate"

export interface Unit {
  key: string
  kind: UnitKind
  singular: string
  plural: string
}

// Each entry is "singular/plural" followed by abbreviations. A regular plural is left out.
// prettier-ignore
const ENGLISH_UNITS: Record<UnitKind, string[]> = {
  metric: [
    "gram,g,gm,gms,gr,grs,gramme,grammes", "kilogram,kg,kgs,kilo,kilos", "milligram,mg",
    "millilitre,ml,mls,cc,milliliter,milliliters", "litre,l,ltr,liter,liters",
    "centilitre,cl", "decilitre,dl",
  ],
  imperial: [
    "tablespoon,tbsp,tbsps,tbs,tb,tbl,tbls,tblsp,tablespoonful,tablespoonfuls",
    "teaspoon,tsp,tsps,ts,teaspoonful,teaspoonfuls", "dessertspoon,dsp,dstspn", "cup,c,cupful",
    "fluid ounce,fl oz,floz,fl ounce,fl ounces,fluid oz", "ounce,oz,ozs", "pound,lb,lbs",
    "pint,pt,pts", "quart,qt,qts", "gallon,gal",
  ],
  container: [
    "can", "tin", "jar", "bottle", "package,pkg,pkgs", "packet,pkt", "pack", "box/boxes", "bag",
    "carton", "container", "tub", "pot", "tube", "envelope", "sachet", "pouch/pouches", "punnet",
    "basket", "canister",
  ],
  count: [
    "piece,pc,pcs", "clove", "slice", "stick", "sprig", "stalk", "head", "bulb", "ear", "rib",
    "bunch/bunches", "loaf/loaves", "leaf/leaves", "sheet", "strip", "rasher", "square", "cube",
    "spear", "stem", "wedge", "block", "bar", "ball", "scoop", "shot", "jigger", "glass/glasses",
    "mug", "part", "link", "chunk", "bundle", "slab", "rack", "batch/batches", "recipe", "portion",
    "serving", "ladle", "spoonful", "inch/inches", "centimetre,cm", "length", "roll", "each/each",
  ],
  approximate: [
    "pinch/pinches", "dash/dashes", "handful", "splash/splashes", "drop", "knob", "shake",
    "drizzle", "squeeze", "sprinkle", "dollop", "glug",
  ],
}

/** Japanese spellings by key. A Japanese cup is 200 ml, so it keeps a key of its own. */
// prettier-ignore
const JAPANESE_ALIASES: Record<string, string[]> = {
  tablespoon: ["大さじ", "大匙", "おおさじ", "大サジ", "大"],
  teaspoon: ["小さじ", "小匙", "こさじ", "小サジ", "小"],
  gram: ["グラム"], kilogram: ["キロ", "キログラム"], millilitre: ["ミリリットル"], litre: ["リットル"],
  個: ["コ", "ケ", "ヶ", "つ"], かけ: ["片", "欠け", "欠片", "かけら"], 切れ: ["切", "きれ"],
  束: ["把", "わ"], パック: ["p"],
}

function createEnglishUnits(): Map<string, Unit> {
  const units = new Map<string, Unit>()
  for (const [kind, entries] of Object.entries(ENGLISH_UNITS) as [UnitKind, string[]][]) {
    for (const entry of entries) {
      const [forms = "", ...abbreviations] = entry.split(",")
      const [singular = "", plural = `${singular}s`] = forms.split("/")
      const unit = { key: singular, kind, singular, plural }
      for (const spelling of [singular, plural, ...abbreviations]) units.set(spelling, unit)
    }
  }
  return units
}

const UNITS_BY_SPELLING = createEnglishUnits()
const JAPANESE_KEYS = new Map(
  Object.entries(JAPANESE_ALIASES).flatMap(([key, spellings]) =>
    [key, ...spellings].map((spelling) => [normalizeName(spelling), key] as const),
  ),
)

function createSpellingPattern(kinds: UnitKind[]): string {
  const spellings = [...UNITS_BY_SPELLING]
    .filter(([, unit]) => kinds.includes(unit.kind))
    .map(([spelling]) => spelling.replace(" ", String.raw`\.? ?`))
    .sort((first, second) => second.length - first.length)
  return spellings.join("|")
}

const UNIT_END = String.raw`(?:\(e?s\))?(?![${LETTERS}'’]|-[${LETTERS}])\.?`

/** Regular expression source for an English unit of weight or volume. */
export const MEASURE_UNIT = `(?:(?:${createSpellingPattern(["metric", "imperial"])}|t)${UNIT_END})`
export const CONTAINER_UNIT = `(?:${createSpellingPattern(["container"])})`
/** Regular expression source for any English unit. */
export const ENGLISH_UNIT = `(?:${MEASURE_UNIT}|(?:${createSpellingPattern(["container", "count", "approximate"])})${UNIT_END})`

/** Returns the key under which two spellings are the same unit: `g` and `grams` give `gram`. */
export function normalizeUnit(unit: string): string {
  const spelling = unit.replace(/\./g, " ").trim()
  // By convention, only letter case separates these two.
  if (spelling === "T") return "tablespoon"
  if (spelling === "t") return "teaspoon"
  const name = normalizeName(spelling)
  return UNITS_BY_SPELLING.get(name)?.key ?? JAPANESE_KEYS.get(name) ?? name
}

export function findUnit(unit: string): Unit | undefined {
  return UNITS_BY_SPELLING.get(normalizeUnit(unit))
}

/** Whether `unit` is a weight or a volume, as opposed to a number of items. */
export function isMeasureUnit(unit: string): boolean {
  const kind = findUnit(unit)?.kind
  return kind === "metric" || kind === "imperial" || unit === "カップ" || unit === "合"
}

/** Spoons, cups and counts are shown with fractions, and metric units with decimals. */
export function usesFractions(unit: string): boolean {
  return findUnit(unit)?.kind !== "metric"
}
