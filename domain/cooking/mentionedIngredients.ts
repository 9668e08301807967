import { JAPANESE_CHARACTER } from "@/domain/ingredients/parseIngredientLine"
import type { Ingredient } from "@/domain/records/types"
import { normalizeSearchText } from "@/domain/text/normalize"
import { toStem } from "@/domain/text/stem"

/** Words of a name that do not identify the ingredient. */
const GENERIC_WORDS = new Set(
  (
    "and or of for the with large medium small fresh dried dry frozen ground whole hot cold warm " +
    "boiling chopped sliced diced minced crushed grated melted softened cooked roasted toasted " +
    "baking cooking all purpose plain extra light dark red green white black brown sweet fine " +
    "slice piece leaf sauce powder paste mix mixture"
  )
    .split(" ")
    .map(toStem),
)
/** Kanji that end a name and stand for it in a step: サラダ油 is called 油. */
const JAPANESE_HEAD_NOUN = /(?<!醤|しょう)油$|[卵肉]$/

/**
 * Returns the ingredients that `step` names, in recipe order. A full name claims its words first,
 * so "sesame oil" does not also select "olive oil".
 */
export function findMentionedIngredients(
  step: string,
  ingredients: readonly Ingredient[],
): Ingredient[] {
  const keys = ingredients.map((ingredient) => toMatchKey(stripAnnotations(ingredient.name)))
  const fullyNamedKeys = new Set<string>()
  let remainingText = toMatchKey(step)
  for (const key of [...keys].sort((a, b) => b.length - a.length)) {
    const searchText = toSearchText(key)
    if (key.trim() === "" || !remainingText.includes(searchText)) continue
    fullyNamedKeys.add(key)
    remainingText = remainingText.replaceAll(searchText, " | ")
  }
  return ingredients.filter((ingredient, index) => {
    const key = keys[index] ?? ""
    return (
      fullyNamedKeys.has(key) ||
      listShortNames(key).some((name) => remainingText.includes(name)) ||
      [ingredient.section, ingredient.note].some((mark) => isMarkMentioned(step, mark))
    )
  })
}

function stripAnnotations(name: string): string {
  return name.split(/[(（,、]/)[0] ?? ""
}

/** Returns word stems between single spaces, with a space at each end. */
function toMatchKey(text: string): string {
  const words = normalizeSearchText(text).match(/[\p{L}\p{N}]+/gu) ?? []
  return ` ${words.map(toStem).join(" ")} `
}

/** Japanese has no spaces, so its names match anywhere. */
function toSearchText(key: string): string {
  return JAPANESE_CHARACTER.test(key) ? key.trim() : key
}

function listShortNames(key: string): string[] {
  const name = key.trim()
  if (!JAPANESE_CHARACTER.test(name)) {
    return name
      .split(" ")
      .filter((word) => word.length > 2 && !GENERIC_WORDS.has(word))
      .map((word) => ` ${word} `)
  }
  // 鶏もも肉 and 豚バラ薄切り are both called by their animal: 鶏肉, 豚肉.
  const animal = /^[鶏豚牛]/.exec(name)?.[0]
  if (animal && !/[卵乳]|がら/.test(name)) {
    return name.includes("ひき肉") ? [`${animal}肉`, "ひき肉"] : [`${animal}肉`]
  }
  return name.match(JAPANESE_HEAD_NOUN) ?? []
}

/** Japanese recipes group seasonings under a letter or a symbol, and a step says "Aを加える". */
function isMarkMentioned(step: string, mark: string): boolean {
  const symbol = /^[★☆●○◎◆◇■□]/.exec(mark)?.[0]
  if (symbol) return step.includes(symbol)
  const letter = /^[^\p{L}]*([A-Z])[^\p{L}]*$/u.exec(mark.normalize("NFKC"))?.[1]
  return (
    Boolean(letter) &&
    new RegExp(`\\b${letter}(?:[)\\]】>]|[をのとも])`).test(step.normalize("NFKC"))
  )
}
