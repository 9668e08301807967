import { countCodePoints, truncateCodePoints } from "./codePoints"
import { getInitial } from "./initial"
import { selectLanguage } from "./language"
import { normalizeName, normalizeSearchText } from "./normalize"

test.each([
  ["case and outer spaces", "Lemon ", "lemon"],
  ["character width", " ｇｙｏｚａ", "Gyoza"],
  ["repeated spaces", "olive　 oil", "olive oil"],
  ["katakana and hiragana", "ﾀﾏﾈｷﾞ", "たまねぎ"],
])("names that differ only in %s are the same", (_difference, first, second) => {
  expect(normalizeName(first)).toBe(normalizeName(second))
})

test("search ignores accents on Latin letters", () => {
  expect(normalizeSearchText("Crème caramel")).toBe("creme caramel")
})

test("search keeps the voicing marks of kana", () => {
  expect(normalizeSearchText("バンバンジー")).not.toContain(normalizeSearchText("パン"))
})

test("an emoji counts as one code point", () => {
  expect(countCodePoints("a🍙")).toBe(2)
})

test("truncation does not split an emoji", () => {
  expect(truncateCodePoints("🍙🍙🍙", 2)).toBe("🍙🍙")
})

test.each([
  ["“gyoza”", "G"],
  ["【簡単】肉じゃが", "簡"],
  ["🍙", ""],
])("the initial of %s is %j", (text, expected) => {
  expect(getInitial(text)).toBe(expected)
})

test.each([
  [["fr", "ja", "en"], "ja"],
  [["de", null], "en"],
])("the system languages %j select %s", (languageCodes, expected) => {
  expect(selectLanguage(languageCodes)).toBe(expected)
})
