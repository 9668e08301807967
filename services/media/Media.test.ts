import { createErrorResponse } from "@/dev/fakes/network"
import { signIn, TEST_API_URL } from "@/tests/createTestServices"
import { settle, startSignedInApp } from "@/tests/startHeadlessApp"

const UPLOAD = "PUT /media/{id}"

async function startWithPhoto() {
  const app = await startSignedInApp()
  const url = await app.media.add("file:///cache/IMG_1.JPG", "photo")
  async function saveMeal() {
    const meal = app.records.create("meal_records", { date: "2027-01-10", photoUrls: [url] })
    await settle()
    return meal
  }
  return { ...app, url, saveMeal, countUploads: () => app.listRequests(`PUT ${url}`).length }
}

test("a photo is addressed by id and shown from the device, after a restart too", async () => {
  const { url, saveMeal, restart } = await startWithPhoto()
  await saveMeal()
  const { media } = await restart()
  expect(url).toMatch(/^\/media\/[0-9a-f-]{36}$/)
  expect(media.getSource(url)).toEqual({ uri: `file://${url}.jpg` })
})

test("audio keeps its extension", async () => {
  const { media } = await startSignedInApp()
  const url = await media.addBytes(new Uint8Array([1]), "audio", "recording.caf")
  expect(media.getSource(url).uri).toMatch(/\.caf$/)
})

test("a photo is uploaded once", async () => {
  const { saveMeal, countUploads } = await startWithPhoto()
  await saveMeal()
  await settle(120_000)
  expect(countUploads()).toBe(1)
})

test("a photo that no record lists is not uploaded", async () => {
  const { countUploads } = await startWithPhoto()
  await settle(120_000)
  expect(countUploads()).toBe(0)
})

test("a record does not wait for its photo", async () => {
  const { server, saveMeal } = await startWithPhoto()
  server.setHandler(UPLOAD, () => new Promise(() => {}))
  expect(server.sync.getRecord((await saveMeal()).id)).not.toBeNull()
})

test("a failed upload is retried", async () => {
  const { media, server, saveMeal } = await startWithPhoto()
  server.setHandlerOnce(UPLOAD, () => createErrorResponse(503, "service_unavailable"))
  await saveMeal()
  await settle(1000)
  expect(media.listUnsynced()).toEqual([])
})

test("a refused upload is reported and waits for Retry", async () => {
  const { media, server, sync, saveMeal } = await startWithPhoto()
  server.setHandlerOnce(UPLOAD, () => createErrorResponse(413, "media_quota_exceeded"))
  await saveMeal()
  await settle(120_000)
  expect(media.listUnsynced()).toMatchObject([{ syncError: { code: "media_quota_exceeded" } }])
  media.clearSyncErrors()
  await sync.uploadMedia()
  expect(media.listUnsynced()).toEqual([])
})

test("a file that has vanished is reported instead of retried forever", async () => {
  const { device, media, saveMeal } = await startWithPhoto()
  device.mediaFiles.files.clear()
  await saveMeal()
  expect(media.listUnsynced()).toMatchObject([{ syncError: { code: "media_file_missing" } }])
})

test.each([
  ["uploads a photo that a restored server lacks", 404, 2],
  ["does not upload a photo that the server has", 200, 1],
])("a new sign-in %s", async (_, status, expectedUploadCount) => {
  const { services, server, saveMeal, countUploads } = await startWithPhoto()
  await saveMeal()
  server.setHandler("GET /media/{id}", () => new Response("", { status }))
  await signIn(services)
  await settle()
  expect(countUploads()).toBe(expectedUploadCount)
})

test("another device's photo is read from the server with the token", async () => {
  const { account, media } = await startSignedInApp()
  expect(media.getSource("/media/abc", "thumbnail")).toEqual({
    uri: `${TEST_API_URL}/media/abc?size=thumbnail`,
    headers: { Authorization: `Bearer ${account.store.getState().token}` },
  })
})

test("a URL in a record cannot send the token elsewhere", async () => {
  const { media } = await startSignedInApp()
  expect(new URL(media.getSource("https://other.test/a").uri).origin).toBe(TEST_API_URL)
})

test("the bytes of another device's photo are downloaded", async () => {
  const { media, server } = await startSignedInApp()
  server.setHandler("GET /media/{id}", () => new Response(new Uint8Array([255, 216])))
  expect([...(await media.readBytes("/media/abc"))]).toEqual([255, 216])
})

describe("a file at a start 31 days later", () => {
  async function countFilesAfterRestart(
    app: Awaited<ReturnType<typeof startWithPhoto>>,
    days = 31,
  ) {
    await settle()
    jest.setSystemTime(Date.now() + days * 86_400_000)
    await app.restart()
    await settle()
    return app.device.mediaFiles.files.size
  }

  test("is deleted when nothing uses it", async () => {
    expect(await countFilesAfterRestart(await startWithPhoto())).toBe(0)
  })

  test("was still there after 29 days", async () => {
    expect(await countFilesAfterRestart(await startWithPhoto(), 29)).toBe(1)
  })

  test("stays for a deleted record", async () => {
    const app = await startWithPhoto()
    app.records.remove("meal_records", [(await app.saveMeal()).id])
    expect(await countFilesAfterRestart(app)).toBe(1)
  })

  test("stays for an editor's autosave", async () => {
    const app = await startWithPhoto()
    app.device.cacheStorage.setItem("autosave", JSON.stringify({ photoUrls: [app.url] }))
    expect(await countFilesAfterRestart(app)).toBe(1)
  })
})
