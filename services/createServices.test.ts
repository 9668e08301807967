import { settle, startSignedInApp } from "@/tests/startHeadlessApp"

test("a write is stored and pushed after stop and start", async () => {
  const { records, server, start, stop, readStoredRecord } = await startSignedInApp()
  stop()
  await start()
  const { id } = records.create("recipes", { title: "Stew" })
  await settle()
  expect(readStoredRecord("recipes", id)?.serverRecord).toEqual(server.sync.getRecord(id))
})

test("start after stop keeps a write that was not yet stored", async () => {
  const { records, start, stop } = await startSignedInApp()
  const { id } = records.create("recipes", { title: "Stew" })
  await settle()
  stop()
  records.update("recipes", id, { title: "Beef stew" })
  await start()
  expect(records.get("recipes", id)?.title).toBe("Beef stew")
})

test("stop during start leaves nothing running", async () => {
  const { server, start, stop } = await startSignedInApp()
  stop()
  const starting = start()
  stop()
  await starting
  await settle(120_000)
  expect(server.requests).toEqual([])
})
