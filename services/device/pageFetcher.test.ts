import { File } from "expo-file-system"

import { expoPageFetcher } from "./pageFetcher"

jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
}))

const PHOTO_URL = "https://example.com/soup.jpg"

/** Like the library, the download reports its progress and rejects once its signal has aborted. */
function mockDownload(bytesWritten: number) {
  jest.mocked(File.downloadFileAsync).mockImplementation(async (_url, _file, options) => {
    options?.onProgress?.({ bytesWritten, totalBytes: -1 })
    options?.signal?.throwIfAborted()
    return { uri: "file:///cache/page-photo" } as File
  })
}

test("a photo is downloaded to the cache directory", async () => {
  mockDownload(1000)

  await expect(
    expoPageFetcher.downloadPhoto(PHOTO_URL, new AbortController().signal),
  ).resolves.toBe("file:///cache/page-photo")
})

test("a photo over 15 MB is aborted", async () => {
  mockDownload(16 * 1024 * 1024)

  await expect(
    expoPageFetcher.downloadPhoto(PHOTO_URL, new AbortController().signal),
  ).rejects.toMatchObject({ name: "AbortError" })
})
