import { createMealFields, createSharingFields, findLoggedMeal, isHiddenFromGroup } from "./entries"

const entry = { date: "2027-03-10", type: "recipe", recipeId: "stew", text: "Stew" }
const meal = { date: "2027-03-10", kind: "home", recipeId: null, title: "", restaurantName: null }

test("a past entry is logged on its own date", () => {
  expect(createMealFields(entry, "2027-03-12")).toMatchObject({
    date: "2027-03-10",
    recipeId: "stew",
  })
})

test("a future entry is logged today", () => {
  expect(createMealFields(entry, "2027-03-08").date).toBe("2027-03-08")
})

test("an eating-out entry is logged with its restaurant", () => {
  const outEntry = { ...entry, type: "eatOut", recipeId: null, text: "Little Hanoi" }

  expect(createMealFields(outEntry, "2027-03-10")).toMatchObject({
    kind: "out",
    restaurantName: "Little Hanoi",
  })
})

test.each([
  [entry, { recipeId: "stew" }, true],
  [{ ...entry, date: "2027-03-12" }, { recipeId: "stew" }, true],
  [entry, { recipeId: "stew", date: "2027-03-09" }, false],
  [{ ...entry, type: "text", recipeId: null }, { title: "stew " }, true],
  [{ ...entry, type: "eatOut", recipeId: null, text: "" }, { kind: "out" }, true],
  [{ ...entry, type: "eatOut", recipeId: null, text: "" }, { kind: "home" }, false],
])("entry %j is logged by meal %j: %s", (planEntry, mealFields, isLogged) => {
  expect(findLoggedMeal(planEntry, [{ ...meal, ...mealFields }], "2027-03-10") !== undefined).toBe(
    isLogged,
  )
})

test.each([
  ["private", ["family"], true],
  ["group", ["friends"], true],
  ["group", ["family"], false],
  ["community", [], false],
])("a %s recipe with groups %j is hidden from the family: %s", (visibility, groupIds, isHidden) => {
  expect(isHiddenFromGroup({ visibility, groupIds, isDraft: false }, "family")).toBe(isHidden)
})

test("sharing a private recipe reaches only the chosen group", () => {
  expect(createSharingFields({ visibility: "private", groupIds: ["friends"] }, "family")).toEqual({
    visibility: "group",
    groupIds: ["family"],
  })
})
