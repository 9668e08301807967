import { createErrorResponse } from "@/dev/fakes/network"
import { LIMITS } from "@/domain/limits"
import { settle, startSignedInApp } from "@/tests/startHeadlessApp"

const PUSH = "POST /sync/push"
const REJECTION = { code: "record_not_writable", message: "Not a member" }
const neverRespond = () => new Promise(() => {})

test("a local write is pushed, and then the device pulls", async () => {
  const { records, server } = await startSignedInApp()
  records.create("recipes", { title: "Stew" })
  await settle()
  expect(server.requests.map(({ route }) => route)).toEqual([PUSH, "POST /sync/pull"])
})

test("an applied change leaves only the server's record", async () => {
  const { records, server, readStoredRecord } = await startSignedInApp()
  const { id } = records.create("recipes", { title: "Stew" })
  await settle()
  expect(readStoredRecord("recipes", id)).toEqual({
    serverRecord: server.sync.getRecord(id),
    sentChange: null,
    unsentChange: null,
    syncError: null,
  })
})

test("a change is not sent until it is stored", async () => {
  const { records, storage, listPushedChanges } = await startSignedInApp()
  storage.isFull = true
  records.create("recipes", { title: "Stew" })
  await settle(10_000)
  expect(listPushedChanges()).toEqual([])
})

test("a change whose response was lost is repeated unchanged after a restart", async () => {
  const { records, server, restart, listPushedChanges } = await startSignedInApp()
  server.setHandlerOnce(PUSH, neverRespond)
  const { id } = records.create("recipes", { title: "Stew" })
  await settle()
  records.update("recipes", id, { title: "Beef stew" })
  await records.flush()

  await restart()
  await settle()

  const [first, repeat, edit] = listPushedChanges()
  expect(repeat).toEqual(first)
  expect(edit?.changedFields).toEqual({ title: "Beef stew" })
})

test("edits made while a change is outstanding are shown on top of it", async () => {
  const { records, server } = await startSignedInApp()
  server.setHandler(PUSH, neverRespond)
  const { id } = records.create("recipes", { title: "Stew", note: "Hot" })
  await settle()
  records.update("recipes", id, { title: "Beef stew" })
  expect(records.get("recipes", id)).toMatchObject({ title: "Beef stew", note: "Hot" })
})

test("only one sync runs at a time", async () => {
  const { records, server, sync, listRequests } = await startSignedInApp()
  server.setHandler(PUSH, neverRespond)
  records.create("recipes", { title: "Stew" })
  await settle()
  void sync.run()
  await settle()
  expect(listRequests(PUSH)).toHaveLength(1)
})

test("a push holds at most 500 changes", async () => {
  const { records, listRequests } = await startSignedInApp()
  records.createMany("shopping_items", Array(501).fill({ name: "onion" }))
  await settle()
  expect(listRequests(PUSH).map(({ body }) => (body.changes as []).length)).toEqual([500, 1])
})

test("a push holds at most 10 MB", async () => {
  const { records, listRequests } = await startSignedInApp()
  const steps = Array(LIMITS.stepCount).fill("煮".repeat(LIMITS.stepLength))
  records.createMany("recipes", Array(10).fill({ title: "Stew", steps }))
  await settle()
  const sizes = listRequests(PUSH).map(({ body }) => Buffer.byteLength(JSON.stringify(body)))
  expect(sizes).toHaveLength(2)
  expect(Math.max(...sizes)).toBeLessThan(LIMITS.pushBytes)
})

test.each([408, 429, 500, 503])("status %i keeps the change and retries it", async (status) => {
  const { records, server } = await startSignedInApp()
  server.setHandlerOnce(PUSH, () => createErrorResponse(status, "failure"))
  const { id } = records.create("recipes", { title: "Stew" })
  await settle(1000)
  expect(server.sync.getRecord(id)).toMatchObject({ title: "Stew" })
})

test("retries back off", async () => {
  const { records, server, listRequests } = await startSignedInApp()
  server.setHandler(PUSH, () => createErrorResponse(503, "service_unavailable"))
  records.create("recipes", { title: "Stew" })
  await settle(15_000)
  expect(listRequests(PUSH).length).toBeGreaterThanOrEqual(5)
  expect(listRequests(PUSH).length).toBeLessThanOrEqual(6)
})

test("a response that arrives after the timeout is ignored", async () => {
  const { records, server } = await startSignedInApp()
  server.setHandlerOnce(PUSH, async ({ body }) => {
    await new Promise((resolve) => setTimeout(resolve, 30_000))
    const [{ changeId }] = body.changes as [{ changeId: string }]
    return { results: [{ changeId, status: "applied", record: null }] }
  })
  const { id } = records.create("recipes", { title: "Stew" })
  await settle(31_000)
  expect(records.get("recipes", id)?.title).toBe("Stew")
})

test("a response without the change's result keeps the change", async () => {
  const { records, server } = await startSignedInApp()
  server.setHandler(PUSH, () => ({ results: [] }))
  records.create("recipes", { title: "Stew" })
  await settle()
  expect(records.store.getState().unsyncedCount).toBe(1)
})

describe("a rejected change", () => {
  async function startWithRejectedEdit() {
    const app = await startSignedInApp()
    const { id } = app.records.create("recipes", { title: "Stew" })
    await settle()
    app.server.sync.rejection = REJECTION
    app.records.update("recipes", id, { title: "Beef stew" })
    await settle()
    app.server.sync.rejection = null
    return { ...app, id }
  }

  test("stays visible, with the server's message", async () => {
    const { records, id } = await startWithRejectedEdit()
    expect(records.get("recipes", id)?.title).toBe("Beef stew")
    expect(records.getSyncError("recipes", id)).toEqual(REJECTION)
  })

  test("is not pushed again by itself", async () => {
    const { sync, server, id } = await startWithRejectedEdit()
    await sync.run()
    expect(server.sync.getRecord(id)?.title).toBe("Stew")
  })

  test("is pushed under a new changeId on Retry", async () => {
    const { records, listPushedChanges, id } = await startWithRejectedEdit()
    records.retryChange("recipes", id)
    await settle()
    const [, rejected, retried] = listPushedChanges()
    expect(retried?.changedFields).toEqual(rejected?.changedFields)
    expect(retried?.changeId).not.toBe(rejected?.changeId)
  })

  test("is pushed together with the next edit", async () => {
    const { records, server, id } = await startWithRejectedEdit()
    records.update("recipes", id, { note: "Hot" })
    await settle()
    expect(server.sync.getRecord(id)).toMatchObject({ title: "Beef stew", note: "Hot" })
  })

  test("gives way to the server's record on Discard", async () => {
    const { records, id } = await startWithRejectedEdit()
    records.discardChange("recipes", id)
    expect(records.get("recipes", id)?.title).toBe("Stew")
  })

  test("merges under an edit made meanwhile, without an error", async () => {
    const { records, server } = await startSignedInApp()
    const { id } = records.create("recipes", { title: "Stew", note: "Hot" })
    server.setHandlerOnce(PUSH, ({ body }) => {
      records.update("recipes", id, { title: "Beef stew" })
      const [{ changeId }] = body.changes as [{ changeId: string }]
      return { results: [{ changeId, status: "rejected", ...REJECTION }] }
    })
    await settle()
    expect(server.sync.getRecord(id)).toMatchObject({ title: "Beef stew", note: "Hot" })
  })
})
