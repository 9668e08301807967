import { createErrorResponse } from "@/dev/fakes/network"
import { buildRecord } from "@/tests/buildRecord"
import { settle, startHeadlessApp, startSignedInApp } from "@/tests/startHeadlessApp"

const PULL = "POST /sync/pull"
const STEW = { ...buildRecord("recipes", { title: "Stew", ownerId: "ken" }) }

describe("pull", () => {
  test("follows the cursor through every page", async () => {
    const { server, sync, listRequests } = await startSignedInApp()
    server.setHandler(PULL, ({ body }) => {
      const cursor = Number(body.cursor) + 1000
      return { entries: [], cursor, hasMore: cursor < 3000 }
    })
    await sync.run()
    expect(listRequests(PULL).map(({ body }) => body.cursor)).toEqual([0, 1000, 2000])
  })

  test("does not store the cursor before the page's records", async () => {
    const { server, storage } = await startSignedInApp()
    storage.beforeWrite = (key) => {
      if (key !== "cursor") throw new Error("disk I/O error")
    }
    server.sync.setRecord("recipes", STEW.id, STEW)
    await settle(10_000)
    expect(storage.values.has("cursor")).toBe(false)
  })

  test("stores unknown fields and collections verbatim", async () => {
    const { server, readStoredRecord } = await startSignedInApp()
    server.sync.setRecord("recipes", STEW.id, { ...STEW, rating: 5 })
    server.sync.setRecord("pantry_items", "rice", { grams: 500 })
    await settle()
    expect(readStoredRecord("recipes", STEW.id)?.serverRecord).toEqual({ ...STEW, rating: 5 })
    expect(readStoredRecord("pantry_items", "rice")?.serverRecord).toEqual({ grams: 500 })
  })

  test("deletes the stored record on a removal", async () => {
    const { server, readStoredRecord } = await startSignedInApp()
    server.sync.setRecord("recipes", STEW.id, STEW)
    await settle()
    server.sync.setRecord("recipes", STEW.id, null)
    await settle()
    expect(readStoredRecord("recipes", STEW.id)).toBeNull()
  })

  test("keeps a change through a removal, and hides the incomplete record", async () => {
    const { records, server, readStoredRecord } = await startSignedInApp()
    server.sync.setRecord("recipes", STEW.id, STEW)
    await settle()
    server.sync.rejection = { code: "record_not_writable", message: "" }
    records.update("recipes", STEW.id, { note: "Hot" })
    server.sync.setRecord("recipes", STEW.id, null)
    await settle()
    expect(readStoredRecord("recipes", STEW.id)).toMatchObject({
      serverRecord: null,
      unsentChange: { changedFields: { note: "Hot" } },
    })
    expect(records.list("recipes")).toEqual([])
  })

  test("does not undo checks that were made while its response was on the way", async () => {
    const { records, server, sync } = await startSignedInApp()
    const { id } = records.create("shopping_items", { name: "onion" })
    await settle()
    const entry = { collection: "shopping_items", recordId: id, record: server.sync.getRecord(id) }
    server.setHandler("POST /sync/push", () => new Promise(() => {}))
    server.setHandlerOnce(PULL, () => {
      records.update("shopping_items", id, { checked: true })
      return { entries: [entry], cursor: 1, hasMore: false }
    })
    void sync.run()
    await settle()
    expect(records.get("shopping_items", id)?.checked).toBe(true)
  })
})

describe("the device syncs", () => {
  type App = Awaited<ReturnType<typeof startSignedInApp>>

  test.each<[string, (app: App) => unknown]>([
    ["on start", (app) => app.restart()],
    ["on foreground", (app) => app.refresh()],
    ["on sync:changed", (app) => app.server.emitServerEvent("sync:changed")],
    ["when the socket connects", (app) => app.server.emitServerEvent("connect")],
    ["every minute, in case events are lost", () => settle(60_000)],
  ])("%s", async (_, trigger) => {
    const app = await startSignedInApp()
    await trigger(app)
    await settle()
    expect(app.listRequests(PULL)).not.toEqual([])
  })

  test("as soon as airplane mode ends", async () => {
    const { records, server } = await startSignedInApp()
    server.setConnected(false)
    const { id } = records.create("recipes", { title: "Stew" })
    await settle(600_000)
    server.setConnected(true)
    await settle()
    expect(server.sync.getRecord(id)).not.toBeNull()
  })
})

describe("the online state", () => {
  test("is offline when requests hang although the link is up", async () => {
    const { connection, server, sync } = await startSignedInApp()
    server.setHandler(PULL, () => new Promise(() => {}))
    void sync.run()
    await settle(10_000)
    expect(connection.store.getState().isOffline).toBe(true)
  })

  test("stays online when the server answers with an error", async () => {
    const { connection, server, sync } = await startSignedInApp()
    server.setHandler(PULL, () => createErrorResponse(502, "extraction_failed"))
    await sync.run()
    expect(connection.store.getState().isOffline).toBe(false)
  })

  test("recovers for a guest, who has nothing to sync", async () => {
    const { api, connection, server } = await startHeadlessApp()
    server.setHandlerOnce("GET /health", () => new Response("Bad gateway", { status: 502 }))
    await expect(api.GET("/health")).rejects.toMatchObject({ code: "server_error" })
    expect(connection.store.getState().isOffline).toBe(true)
    await settle(5000)
    expect(connection.store.getState().isOffline).toBe(false)
  })

  test("ignores a request that its caller cancelled", async () => {
    const { api, connection, server } = await startHeadlessApp()
    const controller = new AbortController()
    server.setHandler("GET /health", () => new Promise(() => controller.abort()))
    const call = api.GET("/health", { signal: controller.signal })
    await expect(call).rejects.toMatchObject({ code: "cancelled" })
    expect(connection.store.getState().isOffline).toBe(false)
  })
})
