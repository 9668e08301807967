import { sanitizeFields, sanitizeText } from "./sanitizeFields"

test.each([
  ["NUL", "a\0b", "ab"],
  ["a lone high surrogate", "a\uD83Cb", "a\uFFFDb"],
  ["a lone low surrogate", "\uDF59", "\uFFFD"],
  ["halves that NUL separates", "\uD83C\0\uDF59", "\uFFFD\uFFFD"],
  ["an emoji and Japanese", "🍙おにぎり", "🍙おにぎり"],
])("sanitizeText handles %s", (_, text, expected) => {
  expect(sanitizeText(text)).toBe(expected)
})

test("sanitizeFields reaches text inside lists of objects", () => {
  const fields = { ingredients: [{ name: "e\0gg", quantity: 1 }] }
  expect(sanitizeFields(fields)).toEqual({ ingredients: [{ name: "egg", quantity: 1 }] })
})

test("sanitizeFields omits undefined, so that a default stays in effect", () => {
  expect(Object.keys(sanitizeFields({ note: undefined, recipeId: null }))).toEqual(["recipeId"])
})
