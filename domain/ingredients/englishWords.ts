/** Word lists of the English line parser, as regular expression sources. */

function createAlternatives(words: string): string {
  const longestFirst = words
    .trim()
    .split(/\s+/)
    .sort((first, second) => second.length - first.length)
  return `(?:${longestFirst.join("|").replaceAll("_", "[ -]")})`
}

/** The Latin letters, for a character class. `\p{L}` is several times slower without a JIT. */
export const LETTERS = "a-zà-öø-ɏ"
export const WORD_END = String.raw`(?![${LETTERS}\d'’-])`

/** What the cook does to an ingredient. Words that name a product, such as "dried", are absent. */
export const PREPARATION = createAlternatives(`
  beaten boned broken bruised chilled chopped cleaned cooked cooled cored cracked crumbled crushed
  cubed cut defrosted deseeded de-seeded deveined diced drained flaked grated halved hulled husked
  juiced julienned mashed melted minced packed peeled picked pounded pressed pureed puréed
  quartered rinsed scalded scrubbed seeded separated shaved shelled shredded shucked sieved sifted
  skinned sliced slivered smashed snipped soaked softened squeezed steamed stemmed stoned strained
  thawed toasted torn trimmed uncooked unpeeled warmed washed whisked zested lukewarm
  hard_cooked hard_boiled soft_boiled thick_cut room_temperature
`)

export const ADVERB = createAlternatives(`
  barely coarsely evenly finely firmly freshly fully gently lightly loosely preferably roughly
  slightly thickly thinly tightly very well
`)

export const SIZE = createAlternatives(`
  (?:small|medium|large|average|thumb|bite)_sized? extra_large extra_small medium_large
  medium_small small_medium small_to_medium medium_to_large very_large very_small
  big large lg lge jumbo medium med small sm smallish largish tiny
`)

/** Words that can stand between a number and its unit. */
export const UNIT_MODIFIER = `(?:${SIZE}|${createAlternatives(`
  generous good heaped heaping level rounded scant packed thick thin fat full whole very
  (?:firmly|loosely|lightly|tightly|well)_packed
`)})`

export const APPROXIMATION = createAlternatives(`
  about approx\\.? approximately around roughly scant generous heaping heaped rounded good
  up_to at_least optional: plus
`)

/** Adjectives that a comma can separate from the rest of a name: "boneless, skinless thighs". */
export const ADJECTIVE = createAlternatives(`
  boneless skinless bone-in skin-on fresh frozen ripe firm soft raw cold warm hot dry dried sweet
  unsalted salted unsweetened lean plain whole organic natural thick thin young tender tart crisp
  red green yellow white black dark light good good_quality best_quality free_range unwaxed
  unbleached fat_free low_fat low_sodium reduced_sodium nonfat smooth creamy fine coarse
`)

/** The start of a remark that follows a name without a comma: "flour for dusting". */
export const REMARK_START = createAlternatives(`
  to_(?:taste|serve|garnish|decorate|finish|sprinkle|drizzle|dust|cover|coat|make|yield|top|season|glaze|grease|fry|brush)
  for(?!_a_) as_(?:needed|desired|required|necessary) if plus preferably such_as like at_room
  or_(?:to_taste|more|less|as) optional about approximately from_(?:about|\\d) see weighing
  cut_(?:in|into|up) divided room_temperature of_(?:your_)?choice of_any
`)

/** First words of a clause after a comma that is a remark and never another item of a list. */
export const CLAUSE_START = createAlternatives(`
  a about and any approx approximately as at available but cut depending divided each either for
  from halved if ideally in including left like more of on optional plus see split such the to torn
  use very well with without
`)
