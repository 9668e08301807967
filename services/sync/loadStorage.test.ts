import { createJournal } from "@/dev/bench/journal"
import { settle, startHeadlessApp, startSignedInApp } from "@/tests/startHeadlessApp"

import formatVersion1 from "./fixtures/storageFormat1.json"
import { getRecordKey } from "./storageKeys"

test("a save writes one key", async () => {
  const { records, storage } = await startHeadlessApp()
  await records.flush()
  storage.writtenKeys.length = 0
  const { id } = records.create("recipes", { title: "Stew" })
  await records.flush()
  expect(storage.writtenKeys).toEqual([getRecordKey("recipes", id)])
})

test("an edit made during a write is stored after it", async () => {
  const { records, storage, restart } = await startHeadlessApp()
  const { id } = records.create("recipes", { title: "Stew" })
  storage.beforeWrite = () => records.update("recipes", id, { title: "Beef stew" })
  await records.flush()
  expect((await restart()).records.get("recipes", id)?.title).toBe("Beef stew")
})

test("2,000 recipes and 10,000 meals load after a restart, from values far below 2 MB", async () => {
  const { records, storage, restart } = await startHeadlessApp()
  const { recipes, meals } = createJournal()
  records.createMany("recipes", recipes)
  records.createMany("meal_records", meals)
  await records.flush()

  const restarted = await restart()

  expect(restarted.records.list("recipes")).toHaveLength(2000)
  expect(restarted.records.list("meal_records")).toHaveLength(10_000)
  expect([...storage.values.values()].every((text) => text.length < 20_000)).toBe(true)
})

describe("a full disk", () => {
  test("is reported while the record stays usable", async () => {
    const { records, storage, storageQueue } = await startHeadlessApp()
    storage.isFull = true
    const { id } = records.create("recipes", { title: "Stew" })
    await settle()
    expect(storageQueue.store.getState().hasFailed).toBe(true)
    expect(records.get("recipes", id)?.title).toBe("Stew")
  })

  test("loses nothing once there is space again", async () => {
    const { records, server, storage, storageQueue } = await startSignedInApp()
    storage.isFull = true
    const { id } = records.create("recipes", { title: "Stew" })
    await settle(10_000)
    storage.isFull = false
    await settle(3000)
    expect(storageQueue.store.getState().hasFailed).toBe(false)
    expect(server.sync.getRecord(id)?.title).toBe("Stew")
  })

  test("does not block sign-out", async () => {
    const { account, records, storage } = await startSignedInApp()
    storage.isFull = true
    records.create("recipes", { title: "Stew" })
    await settle()
    await account.signOut()
    expect([...storage.values.keys()]).toEqual(["formatVersion"])
  })
})

describe("a corrupt value", () => {
  async function startWithTwoSyncedRecipes() {
    const app = await startSignedInApp()
    const [stew] = app.records.createMany("recipes", [{ title: "Stew" }, { title: "Soup" }])
    await settle()
    return { ...app, stewKey: getRecordKey("recipes", stew!.id) }
  }

  test.each([
    '{"serverRecord":{"ti',
    "null",
    '{"serverRecord":null,"sentChange":{},"unsentChange":null,"syncError":null}',
    '{"serverRecord":{"title":5},"sentChange":null,"unsentChange":null,"syncError":null}',
  ])("%s leaves the other records readable", async (text) => {
    const { storage, server, restart, stewKey } = await startWithTwoSyncedRecipes()
    storage.values.set(stewKey, text)
    server.setConnected(false)
    expect((await restart()).records.list("recipes")).toMatchObject([{ title: "Soup" }])
  })

  test("is kept aside, and its record is pulled again", async () => {
    const { storage, restart, stewKey } = await startWithTwoSyncedRecipes()
    storage.values.set(stewKey, "{")
    const { records } = await restart()
    await settle()
    expect(records.list("recipes")).toHaveLength(2)
    expect(storage.values.get(`corrupt/${stewKey}`)).toBe('"{"')
  })

  test("that fails the native read leaves the other records readable", async () => {
    const { storage, server, restart, stewKey } = await startWithTwoSyncedRecipes()
    const { getMany } = storage
    storage.getMany = (keys) =>
      keys.includes(stewKey) ? Promise.reject(new Error("Row too big")) : getMany(keys)
    server.setConnected(false)
    expect((await restart()).records.list("recipes")).toMatchObject([{ title: "Soup" }])
  })

  test.each(["cursor", "account", "formatVersion", "media/x"])(
    "under %s does not stop the app",
    async (key) => {
      const { storage, restart } = await startWithTwoSyncedRecipes()
      storage.values.set(key, "\u0001{")
      expect((await restart()).records.list("recipes")).toHaveLength(2)
    },
  )
})

test("storage that cannot be read at all fails the start and keeps the session", async () => {
  const { device, storage, restart } = await startSignedInApp()
  storage.getMany = () => Promise.reject(new Error("disk I/O error"))
  await expect(restart()).rejects.toThrow("None of the 2 stored values is readable")
  expect(device.secretStorage.values.size).toBe(1)
})

test("storage of a newer format is refused and left untouched", async () => {
  const values = new Map([["formatVersion", "2"]])
  await expect(startHeadlessApp(values)).rejects.toThrow("formatVersion 2 is newer")
  await settle()
  expect([...values]).toEqual([["formatVersion", "2"]])
})

// Phones in use hold this format. When it changes, convert it on load: never edit the fixture.
describe("storage of format 1", () => {
  const openFixture = () =>
    startHeadlessApp(
      new Map(Object.entries(formatVersion1).map(([key, value]) => [key, JSON.stringify(value)])),
    )

  test("opens with its account", async () => {
    const { account } = await openFixture()
    expect(account.store.getState().account?.email).toBe("hana@example.com")
  })

  test("shows every collection, with queued changes applied", async () => {
    const { records } = await openFixture()
    expect(records.store.getState().lists).toMatchObject({
      recipes: [{ title: "豚の生姜焼き", tags: ["quick", "弁当"], note: "Less sugar" }],
      meal_records: [{ title: "Ramen", kind: "out" }],
      events: [{ title: "Christmas", yearly: true }],
      plan_entries: [{ text: "Leftovers" }],
      shopping_items: [{ name: "onion", checked: true }],
      favorites: [{ recipeId: "00000000-0000-4000-8000-000000000001" }],
    })
  })

  test("keeps its failed record and its pending upload", async () => {
    const { media, records } = await openFixture()
    expect(records.store.getState().failedKeys).toHaveLength(1)
    expect(media.listUnsynced()).toHaveLength(1)
  })
})
