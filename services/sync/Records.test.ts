import { v5 as createNameBasedUuid, version as getUuidVersion } from "uuid"

import { buildRecord } from "@/tests/buildRecord"
import { TEST_ACCOUNT } from "@/tests/createTestServices"
import { settle, startHeadlessApp, startSignedInApp } from "@/tests/startHeadlessApp"

const RECIPE_ID = "22222222-2222-4222-8222-222222222222"

test("a new record has a UUID v4 and the defaults", async () => {
  const { records } = await startHeadlessApp()
  const recipe = records.create("recipes", { title: "Stew" })
  expect(getUuidVersion(recipe.id)).toBe(4)
  expect(recipe).toMatchObject({ ownerId: null, visibility: "private", steps: [], deleted: false })
})

test("a favorite's id is the UUID v5 of the recipe id in the user's namespace", async () => {
  const { records } = await startSignedInApp()
  const favorite = records.create("favorites", { recipeId: RECIPE_ID })
  expect(favorite.id).toBe(createNameBasedUuid(RECIPE_ID, TEST_ACCOUNT.id))
})

test("a removed favorite can be created again", async () => {
  const { records } = await startSignedInApp()
  records.remove("favorites", [records.create("favorites", { recipeId: RECIPE_ID }).id])
  await settle()
  records.create("favorites", { recipeId: RECIPE_ID })
  await settle()
  expect(records.list("favorites")).toHaveLength(1)
})

test("records created together have ascending createdAt", async () => {
  const { records } = await startHeadlessApp()
  const [first, second] = records.createMany("shopping_items", [{ name: "a" }, { name: "b" }])
  expect(first!.createdAt < second!.createdAt).toBe(true)
})

test("a guest's changes are not pushed", async () => {
  const { records, server } = await startHeadlessApp()
  records.create("recipes", { title: "Stew" })
  await settle(120_000)
  expect(server.requests).toEqual([])
})

test("text that PostgreSQL would refuse is cleaned on write", async () => {
  const { records } = await startHeadlessApp()
  const { id } = records.create("recipes", { title: "St\0ew" })
  records.update("recipes", id, { steps: ["Fry\uD83C"] })
  expect(records.get("recipes", id)).toMatchObject({ title: "Stew", steps: ["Fry\uFFFD"] })
})

test("undo brings a deleted record back", async () => {
  const { records } = await startHeadlessApp()
  const { id } = records.create("recipes", { title: "Stew" })
  records.remove("recipes", [id])
  records.restore("recipes", [id])
  expect(records.get("recipes", id)?.title).toBe("Stew")
})

test("a deleted record is listed only among the deleted", async () => {
  const { records } = await startHeadlessApp()
  const [onion, leek] = records.createMany("shopping_items", [{ name: "onion" }, { name: "leek" }])
  records.remove("shopping_items", [onion!.id])
  expect(records.list("shopping_items")).toEqual([leek])
  expect(records.listDeleted("shopping_items")).toMatchObject([{ name: "onion" }])
})

test("an edit leaves the identity of other records and collections alone", async () => {
  const { records } = await startHeadlessApp()
  const [stew, soup] = records.createMany("recipes", [{ title: "Stew" }, { title: "Soup" }])
  const meals = records.list("meal_records")
  records.update("recipes", stew!.id, { title: "Beef stew" })
  expect(records.get("recipes", soup!.id)).toBe(soup)
  expect(records.list("meal_records")).toBe(meals)
})

test("a form's untouched field does not overwrite what was pulled while it was open", async () => {
  const { records, server } = await startSignedInApp()
  const { id } = records.create("recipes", { title: "Stew" })
  await settle()
  server.sync.setRecord("recipes", id, { ...server.sync.getRecord(id), title: "Beef stew" })
  await settle()
  records.update("recipes", id, { title: "Stew", note: "Hot" }, { title: "Stew", note: "" })
  expect(records.get("recipes", id)).toMatchObject({ title: "Beef stew", note: "Hot" })
})

test("an edit to an unknown id stores nothing", async () => {
  const { records } = await startHeadlessApp()
  records.update("recipes", RECIPE_ID, { title: "Stew" })
  expect(records.store.getState().unsyncedCount).toBe(0)
})

describe("isOwn", () => {
  test("is true for a record that was never pushed", async () => {
    const { records } = await startHeadlessApp()
    expect(records.isOwn(records.create("recipes", { title: "Stew" }))).toBe(true)
  })

  test("is false for a group's record", async () => {
    const { records } = await startSignedInApp()
    const item = records.create("shopping_items", { name: "onion", groupId: "group" })
    expect(records.isOwn(item)).toBe(false)
  })

  test.each([
    ["another member's", "ken"],
    ["a former member's", null],
  ])("is false for %s recipe", async (_, ownerId) => {
    const { records } = await startSignedInApp()
    expect(records.isOwn(buildRecord("recipes", { title: "Stew", ownerId }))).toBe(false)
  })
})
