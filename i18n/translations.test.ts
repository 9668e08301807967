import { en } from "./en"
import { ja } from "./ja"

function listTexts(texts, prefix = "") {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  )
}

function listPlaceholders(text) {
  return [...new Set([...text.matchAll(/\{\{(\w+)/g)].map((match) => match[1]))].sort()
}

const englishTexts = new Map(listTexts(en).filter(([key]) => !/_(one|two|few)$/.test(key)))
const japaneseTexts = new Map(listTexts(ja))

test("every English text has a Japanese one", () => {
  expect([...englishTexts.keys()].filter((key) => !japaneseTexts.has(key))).toEqual([])
})

test("a Japanese text uses no placeholder that the English one lacks", () => {
  const mismatchedKeys = [...englishTexts].filter(([key, text]) => {
    const knownPlaceholders = [...listPlaceholders(text), "count"]
    return listPlaceholders(japaneseTexts.get(key) ?? "").some(
      (name) => !knownPlaceholders.includes(name),
    )
  })

  expect(mismatchedKeys).toEqual([])
})

test("no sentence is left in English", () => {
  const untranslatedTexts = [...japaneseTexts].filter(
    ([, text]) => /^[ -~]+$/.test(text) && /[a-z]{2} [a-z]{2}/.test(text),
  )

  expect(untranslatedTexts).toEqual([])
})
