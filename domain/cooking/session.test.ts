import {
  addRecipe,
  clampStepIndex,
  EMPTY_SESSION,
  removeRecipe,
  replaceRecipe,
  updateRecipe,
} from "./session"

const createRecipe = (recipeId, servings = 2) => ({ recipeId, title: recipeId, servings })
const createSession = (...ids) => ids.map((id) => createRecipe(id)).reduce(addRecipe, EMPTY_SESSION)
const listIds = (session) => session.recipes.map((recipe) => recipe.recipeId)

test("an added recipe becomes the visible one", () => {
  expect(createSession("curry", "rice").activeIndex).toBe(1)
})

test("a session holds at most three recipes", () => {
  expect(listIds(createSession("curry", "rice", "salad", "soup"))).toEqual([
    "curry",
    "rice",
    "salad",
  ])
})

test("starting an open recipe again keeps its step and takes the new servings", () => {
  const session = updateRecipe(createSession("curry", "rice"), "curry", { stepIndex: 3 })

  const result = addRecipe(session, createRecipe("curry", 6))

  expect(result.recipes[result.activeIndex]).toMatchObject({ stepIndex: 3, servings: 6 })
})

test("a replacement takes the tab of the recipe that it replaces", () => {
  const result = replaceRecipe(
    createSession("curry", "rice", "salad"),
    "rice",
    createRecipe("soup"),
  )

  expect([listIds(result), result.activeIndex]).toEqual([["curry", "soup", "salad"], 1])
})

test("removing another recipe keeps the visible one", () => {
  const result = removeRecipe(createSession("curry", "rice", "salad"), "curry")

  expect(result.recipes[result.activeIndex].recipeId).toBe("salad")
})

test.each([
  [-1, 4, 0],
  [9, 4, 4],
  [2, 0, 1],
])("step index %d of %d steps is clamped to %d", (stepIndex, stepCount, expected) => {
  expect(clampStepIndex(stepIndex, stepCount)).toBe(expected)
})
