import { buildRecord } from "@/tests/buildRecord"

import { createEditorSession, getAutosaveKey, getEditorMode, isPublishing } from "./editorSession"

const PUBLISHED_RECIPE = buildRecord("recipes", { title: "Stew", visibility: "community" })
const ARRANGEMENT_INPUT = {
  initialFields: { sourceRecipeId: "original", visibility: "community" },
} as const

test("a blank recipe, an arrangement and an edit have separate autosaves", () => {
  const keys = [{}, ARRANGEMENT_INPUT, { recipeId: "original" }].map(getAutosaveKey)

  expect(new Set(keys).size).toBe(3)
})

test("the opened fields leave out the record's identity", () => {
  const { openedFields } = createEditorSession({ recipeId: PUBLISHED_RECIPE.id }, PUBLISHED_RECIPE)

  expect(openedFields).not.toHaveProperty("id")
})

test("saving a new arrangement for the community publishes it", () => {
  expect(isPublishing(createEditorSession(ARRANGEMENT_INPUT, undefined), "community")).toBe(true)
})

test("saving a published recipe again is not publishing", () => {
  const session = createEditorSession({ recipeId: PUBLISHED_RECIPE.id }, PUBLISHED_RECIPE)

  expect(isPublishing(session, "community")).toBe(false)
})

test("a copy of another recipe opens as an arrangement", () => {
  expect(getEditorMode(createEditorSession(ARRANGEMENT_INPUT, undefined))).toBe("arrangement")
})
