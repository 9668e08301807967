import { createErrorResponse } from "@/dev/fakes/network"
import { useGuestImportCount } from "@/stores/guestImportCount"
import { buildRecord } from "@/tests/buildRecord"
import { signIn, TEST_ACCOUNT } from "@/tests/createTestServices"
import { settle, startHeadlessApp, startSignedInApp } from "@/tests/startHeadlessApp"

const MIGRATE = "POST /sync/migrate"
const SESSION = { token: "token", account: TEST_ACCOUNT }
const KEN = { id: "33333333-3333-4333-8333-333333333333", email: "ken@x.test", displayName: "Ken" }
const KENS_RECIPE = { ...buildRecord("recipes", { title: "Curry", ownerId: KEN.id }) }

/** The device holds a synced recipe of its own, one of Ken's, and an unpushed one. */
async function startWithExpiredSession() {
  const app = await startSignedInApp()
  const syncedRecipe = app.records.create("recipes", { title: "Stew" })
  app.server.sync.setRecord("recipes", KENS_RECIPE.id, KENS_RECIPE)
  await settle()
  app.server.setHandlerOnce("POST /sync/push", () => createErrorResponse(401, "unauthenticated"))
  const queuedRecipe = app.records.create("recipes", { title: "Soup" })
  await settle()
  app.server.requests.length = 0
  return { ...app, syncedRecipe, queuedRecipe }
}

describe("sign-in", () => {
  test("uploads a guest's journal in pages and reports the progress", async () => {
    const { account, records } = await startHeadlessApp()
    records.createMany("shopping_items", Array(600).fill({ name: "onion" }))
    const completedCounts: number[] = []
    await account.signIn(SESSION, ({ completedCount }) => completedCounts.push(completedCount))
    expect(completedCounts).toEqual([0, 500, 600])
  })

  test("sends the guest's photo import count", async () => {
    const { account, listRequests } = await startHeadlessApp()
    useGuestImportCount.setState({ importsMonth: "2027-01", importsUsedThisMonth: 3 })
    await account.signIn(SESSION)
    expect(listRequests(MIGRATE)[0]?.body.importCount).toEqual({ month: "2027-01", count: 3 })
  })

  test("keeps the records and stores no token when the migration fails", async () => {
    const { account, device, records, server } = await startHeadlessApp()
    records.create("recipes", { title: "Stew" })
    server.setHandler(MIGRATE, () => createErrorResponse(503, "service_unavailable"))
    await expect(account.signIn(SESSION)).rejects.toMatchObject({ status: 503 })
    expect(records.list("recipes")).toHaveLength(1)
    expect(device.secretStorage.values.size).toBe(0)
  })

  test("repeats the same changes on retry", async () => {
    const { account, records, server, listPushedChanges } = await startHeadlessApp()
    records.create("recipes", { title: "Stew" })
    server.setHandlerOnce(MIGRATE, () => Promise.reject(new Error("Connection reset")))
    await expect(account.signIn(SESSION)).rejects.toMatchObject({ code: "network_error" })
    await account.signIn(SESSION)
    const [first, repeat] = listPushedChanges()
    expect(repeat).toEqual(first)
  })

  test("stores the account and deletes the cursor before it migrates", async () => {
    const { account, server, storage } = await startWithExpiredSession()
    let storedKeys: string[] = []
    server.setHandlerOnce(MIGRATE, () => {
      storedKeys = [...storage.values.keys()]
      return { results: [] }
    })
    await account.signIn(SESSION)
    expect(storedKeys).toContain("account")
    expect(storedKeys).not.toContain("cursor")
  })

  test("leaves the user a guest until the account is stored", async () => {
    const { account, storage } = await startHeadlessApp()
    storage.isFull = true
    void account.signIn(SESSION)
    await settle()
    expect(account.store.getState().account).toBeNull()
  })

  test("offers the server only the user's own records", async () => {
    const { account, listRequests, syncedRecipe } = await startWithExpiredSession()
    await account.signIn(SESSION)
    expect(listRequests(MIGRATE)[0]?.body.records).toMatchObject([
      { collection: "recipes", record: { id: syncedRecipe.id } },
    ])
  })

  test("clears the records that the user does not own", async () => {
    const { account, records, server } = await startWithExpiredSession()
    server.setHandler("POST /sync/pull", () => ({ entries: [], cursor: 0, hasMore: false }))
    await account.signIn(SESSION)
    expect(records.list("recipes").map(({ title }) => title)).toEqual(["Stew", "Soup"])
  })

  test("with another address sends nothing of the former account", async () => {
    const { account, listRequests } = await startWithExpiredSession()
    await account.signIn({ token: "ken", account: KEN })
    expect(listRequests(MIGRATE)).toMatchObject([{ body: { records: [], changes: [] } }])
  })

  test("with the same address and a new account id creates the records again", async () => {
    const { account, listPushedChanges } = await startWithExpiredSession()
    await account.signIn({
      token: "new",
      account: { ...TEST_ACCOUNT, id: KEN.id.replace("3", "4") },
    })
    const titles = listPushedChanges().map(({ changedFields }) => changedFields.title)
    expect(titles.sort()).toEqual(["Soup", "Stew"])
  })

  test("holds other requests until it has the token", async () => {
    const { account, api, listRequests } = await startHeadlessApp()
    await Promise.all([account.signIn(SESSION), api.GET("/groups")])
    expect(listRequests("GET /groups")[0]?.headers.get("Authorization")).toBe("Bearer token")
  })

  test("is cancelled by a sign-out", async () => {
    const { account, server } = await startHeadlessApp()
    server.setHandler(MIGRATE, () => new Promise(() => {}))
    const result = account.signIn(SESSION).catch(() => "cancelled")
    await settle()
    await account.signOut()
    expect(await result).toBe("cancelled")
    expect(account.store.getState()).toMatchObject({ account: null, token: null })
  })
})

describe("an expired session", () => {
  test("keeps the account and the queued changes across a restart", async () => {
    const { restart } = await startWithExpiredSession()
    const { account, records } = await restart()
    expect(account.store.getState()).toMatchObject({ account: TEST_ACCOUNT, token: null })
    expect(records.store.getState().unsyncedCount).toBe(1)
  })

  test("has its queued changes pushed after sign-in", async () => {
    const { services, server, queuedRecipe } = await startWithExpiredSession()
    await signIn(services)
    expect(server.sync.getRecord(queuedRecipe.id)?.title).toBe("Soup")
  })

  test("does not end the next session with a late 401", async () => {
    const { account, api, server } = await startSignedInApp()
    server.setHandlerOnce("GET /health", () => createErrorResponse(401, "unauthenticated"))
    await expect(api.GET("/health", { token: "former" })).rejects.toMatchObject({ status: 401 })
    expect(account.store.getState().token).not.toBeNull()
  })
})

describe("sign-out", () => {
  test("deletes the cursor, then the records, then the account", async () => {
    const { account, records, storage } = await startSignedInApp()
    const { id } = records.create("recipes", { title: "Stew" })
    await settle()
    storage.writtenKeys.length = 0
    await account.signOut()
    expect(storage.writtenKeys).toEqual(["cursor", `record/recipes/${id}`, "account"])
  })

  test("leaves no photo, cached query or token, offline too", async () => {
    const { account, device, media, queryClient, server } = await startSignedInApp()
    await media.add("file:///photo.jpg", "photo")
    queryClient.setQueryData(["groups"], ["Family"])
    await settle(1000)
    server.setConnected(false)
    await account.signOut()
    await settle(1000)
    expect(device.mediaFiles.files.size).toBe(0)
    expect(device.cacheStorage.getAllKeys()).toEqual([])
    expect(device.secretStorage.values.size).toBe(0)
  })

  test("cancels a request that is made meanwhile", async () => {
    const { account, api } = await startSignedInApp()
    void account.signOut()
    await expect(api.GET("/groups")).rejects.toMatchObject({ code: "cancelled" })
  })

  test("revokes the session on the server", async () => {
    const { account, listRequests } = await startSignedInApp()
    const { token } = account.store.getState()
    await account.signOut()
    const [request] = listRequests("POST /auth/sign-out")
    expect(request?.headers.get("Authorization")).toBe(`Bearer ${token}`)
  })

  test("ignores the response of a pull that was in flight", async () => {
    const { account, records, server, sync } = await startSignedInApp()
    server.setHandlerOnce("POST /sync/pull", async () => {
      await account.signOut()
      const entry = { collection: "recipes", recordId: KENS_RECIPE.id, record: KENS_RECIPE }
      return { entries: [entry], cursor: 1, hasMore: false }
    })
    await sync.run()
    await settle()
    expect(records.list("recipes")).toEqual([])
  })
})

test("a failed account deletion keeps the device's data", async () => {
  const { account, records, server } = await startSignedInApp()
  records.create("recipes", { title: "Stew" })
  server.setConnected(false)
  await expect(account.deleteAccount(false)).rejects.toMatchObject({ code: "network_error" })
  expect(records.list("recipes")).toHaveLength(1)
})

test("a token that outlived an uninstall is deleted", async () => {
  const { device, storage, restart } = await startSignedInApp()
  storage.values.clear()
  await restart()
  expect(device.secretStorage.values.size).toBe(0)
})

test("a display name changed on another device arrives on foreground", async () => {
  const { account, server, refresh } = await startSignedInApp()
  server.setHandler("GET /account", () => ({ ...TEST_ACCOUNT, displayName: "はな" }))
  refresh()
  await settle()
  expect(account.store.getState().account?.displayName).toBe("はな")
})
