import { signIn } from "@/tests/createTestServices"
import { startHeadlessApp, startSignedInApp } from "@/tests/startHeadlessApp"

test("a subscription made before sign-in receives the session's events", async () => {
  const { realtime, server, services } = await startHeadlessApp()
  const listener = jest.fn()
  realtime.subscribe("feed:update", listener)
  await signIn(services)
  server.emitServerEvent("feed:update", { groupId: "family" })
  expect(listener).toHaveBeenCalledWith({ groupId: "family" })
})

test("no event arrives after sign-out", async () => {
  const { account, realtime, server } = await startSignedInApp()
  const listener = jest.fn()
  realtime.subscribe("feed:update", listener)
  await account.signOut()
  server.emitServerEvent("feed:update")
  expect(listener).not.toHaveBeenCalled()
})

test("emit resolves with the acknowledgement", async () => {
  const { realtime, server } = await startSignedInApp()
  server.setSocketHandler("chat:send", () => ({ ok: true }))
  expect(await realtime.emit("chat:send", {})).toEqual({ ok: true })
})

test("emit fails at once while disconnected, and sends nothing later", async () => {
  const { realtime, server } = await startSignedInApp()
  server.setConnected(false)
  await expect(realtime.emit("chat:send", {})).rejects.toMatchObject({ code: "network_error" })
  server.setConnected(true)
  expect(server.emittedEvents).toEqual([])
})

test("a missing acknowledgement is a timeout", async () => {
  const { realtime, server } = await startSignedInApp()
  server.setSocketHandler("chat:send", () => Promise.reject(new Error("operation has timed out")))
  await expect(realtime.emit("chat:send", {})).rejects.toMatchObject({ code: "timeout" })
})
