import { LIMITS } from "@/domain/limits"
import { DEFAULT_SERVINGS } from "@/domain/records/defaults"

import { createRecipeFieldsFromDraft } from "./createRecipeFieldsFromDraft"
import type { RecipeDraft } from "./draft"

function createFields(draft: Partial<RecipeDraft>) {
  return createRecipeFieldsFromDraft({
    title: "Soup",
    servings: 4,
    ingredients: [],
    steps: [],
    note: "",
    ...draft,
  })
}

test.each([0, null, -1, NaN])("%s servings become the default", (servings) => {
  expect(createFields({ servings }).baseServings).toBe(DEFAULT_SERVINGS)
})

test("servings over the limit become the limit", () => {
  expect(createFields({ servings: 96 }).baseServings).toBe(LIMITS.servings)
})

test("a title over the limit is kept whole in the note", () => {
  const title = "🍲".repeat(101)

  expect(createFields({ title })).toMatchObject({ title: "🍲".repeat(100), note: title })
})

test("ingredients past the limit move to the note", () => {
  const fields = createFields({ ingredients: [...Array(200).fill("1 egg"), "2 leeks"] })

  expect([fields.ingredients.length, fields.note]).toEqual([200, "2 leeks"])
})

test("a tag over the limit moves to the note", () => {
  const longTag = "x".repeat(51)

  expect(createFields({ tags: ["soup", longTag] })).toMatchObject({ tags: ["soup"], note: longTag })
})

test("steps past the limit join the last step", () => {
  const { steps } = createFields({
    steps: Array.from({ length: 102 }, (_, index) => `Do ${index}`),
  })

  expect(steps.slice(99)).toEqual(["Do 99\nDo 100\nDo 101"])
})

test("a note over the limit continues after the last step", () => {
  const fields = createFields({ steps: ["Boil"], note: `${"a".repeat(4000)}end` })

  expect(fields.steps).toEqual(["Boil", "end"])
})

test("a source that is not a web address is not kept as a link", () => {
  expect(createFields({ sourceUrl: "javascript:alert(1)" }).sourceUrl).toBeNull()
})
