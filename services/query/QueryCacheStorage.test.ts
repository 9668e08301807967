import { ApiError } from "@/services/api/ApiError"
import { settle, startSignedInApp } from "@/tests/startHeadlessApp"

const YEAR_MS = 365 * 86_400_000
const queryKey = ["groups"]

async function startWithCachedGroups() {
  const app = await startSignedInApp()
  app.queryClient.setQueryData(queryKey, ["Family"])
  await settle(1000)
  async function readAfterRestart(key = queryKey) {
    await settle(1000)
    return (await app.restart()).queryClient.getQueryData(key)
  }
  return { ...app, readAfterRestart }
}

test("a query is still there a year later", async () => {
  const { readAfterRestart } = await startWithCachedGroups()
  jest.setSystemTime(Date.now() + YEAR_MS)
  expect(await readAfterRestart()).toEqual(["Family"])
})

test("only the first page of a paged query is stored", async () => {
  const { queryClient, readAfterRestart } = await startWithCachedGroups()
  queryClient.setQueryData(["feed"], { pages: ["new", "old"], pageParams: [null, 1] })
  expect(await readAfterRestart(["feed"])).toEqual({ pages: ["new"], pageParams: [null] })
})

test("a search is not stored", async () => {
  const { queryClient, readAfterRestart } = await startWithCachedGroups()
  await queryClient.prefetchQuery({
    queryKey: ["search"],
    queryFn: () => 1,
    meta: { persist: false },
  })
  expect(await readAfterRestart(["search"])).toBeUndefined()
})

test.each([
  ["stays after a refetch without a connection", new ApiError("network_error", ""), ["Family"]],
  ["is dropped when the server refuses a refetch", new ApiError("not_found", "", 404), undefined],
])("stored data %s", async (_, error, expected) => {
  const { queryClient, readAfterRestart } = await startWithCachedGroups()
  await queryClient.prefetchQuery({ queryKey, queryFn: () => Promise.reject(error) })
  expect(await readAfterRestart()).toEqual(expected)
})

test("another account's cache is not restored", async () => {
  const { storage, readAfterRestart } = await startWithCachedGroups()
  storage.values.set("account", JSON.stringify({ id: "ken", email: "k@x.test", displayName: "K" }))
  expect(await readAfterRestart()).toBeUndefined()
})

test.each([
  ["cut short", (text: string) => text.slice(0, 40)],
  ["of the wrong shape", (text: string) => text.replace('"state":{', '"state":1,"x":{')],
])("a cache that is %s is discarded", async (_, corruptText) => {
  const { device, readAfterRestart } = await startWithCachedGroups()
  device.cacheStorage.setItem("queryCache", corruptText(device.cacheStorage.getItem("queryCache")!))
  expect(await readAfterRestart()).toBeUndefined()
})
