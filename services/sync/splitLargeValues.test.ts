import { LIMITS } from "@/domain/limits"
import { settle, startHeadlessApp } from "@/tests/startHeadlessApp"

const createSteps = (character: string) =>
  Array<string>(LIMITS.stepCount).fill(character.repeat(LIMITS.stepLength))

async function startWithLargeRecipe() {
  const app = await startHeadlessApp()
  const { id } = app.records.create("recipes", { title: "Stew", steps: createSteps("🍙") })
  await app.records.flush()
  return { ...app, id }
}

test("a recipe at the limits is stored as well-formed text of at most 1.2 MB a key", async () => {
  const { storage } = await startWithLargeRecipe()
  for (const value of storage.values.values()) {
    expect(Buffer.byteLength(value)).toBeLessThanOrEqual(1_200_000)
    expect(value.isWellFormed()).toBe(true)
  }
})

test("it loads after a restart", async () => {
  const { restart, id } = await startWithLargeRecipe()
  expect((await restart()).records.get("recipes", id)?.steps).toEqual(createSteps("🍙"))
})

test("a crash between the new parts and their index keeps the former value", async () => {
  const { records, storage, restart, id } = await startWithLargeRecipe()
  storage.beforeWrite = (key) => {
    if (key.endsWith(id)) throw new Error("The process ended")
  }
  records.update("recipes", id, { steps: createSteps("🍜") })
  await settle()
  expect((await restart()).records.get("recipes", id)?.steps).toEqual(createSteps("🍙"))
})

test("its parts are deleted when it shrinks", async () => {
  const { storage, restart, id } = await startWithLargeRecipe()
  const { records } = await restart()
  records.update("recipes", id, { steps: [] })
  await records.flush()
  expect([...storage.values.keys()]).toEqual(["formatVersion", `record/recipes/${id}`])
})

test("sign-out deletes its parts", async () => {
  const { account, storage } = await startWithLargeRecipe()
  await account.signOut()
  expect([...storage.values.keys()]).toEqual(["formatVersion"])
})
