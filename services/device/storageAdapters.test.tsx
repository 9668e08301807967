import { File, Paths, UploadType } from "expo-file-system"
import { Image } from "expo-image"
import { addNetworkStateListener } from "expo-network"
import * as SecureStore from "expo-secure-store"

import { expoMediaFiles } from "./mediaFiles"
import { expoNetwork } from "./network"
import { expoRecordStorage } from "./recordStorage"
import { expoSecretStorage } from "./secretStorage"

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)
jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: false }),
}))
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}))
jest.mock("expo-image", () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}))

test("record storage reads what was set and not removed", async () => {
  await expoRecordStorage.setMany([
    ["a", "1"],
    ["b", "2"],
  ])
  await expoRecordStorage.removeMany(["a"])
  expect(await expoRecordStorage.getMany(await expoRecordStorage.getAllKeys())).toEqual([
    ["b", "2"],
  ])
})

test("record storage returns every key of a read that spans several chunks", async () => {
  const keys = Array.from({ length: 600 }, (_, index) => `record/${index}`)
  expect((await expoRecordStorage.getMany(keys)).map(([key]) => key)).toEqual(keys)
})

test("a secret is kept out of backups to other phones", async () => {
  await expoSecretStorage.setItem("sessionToken", "secret")
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("sessionToken", "secret", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  })
})

test("the network reports a link without validated internet access as connected", () => {
  const listener = jest.fn()
  expoNetwork.subscribe(listener)
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!
  emitState({ isConnected: true, isInternetReachable: false })
  emitState({ isConnected: false })
  expect(listener.mock.calls).toEqual([[true], [false]])
})

test("the network reports airplane mode at the start", async () => {
  const isConnected = await new Promise((resolve) => expoNetwork.subscribe(resolve))
  expect(isConnected).toBe(false)
})

describe("media files", () => {
  const bytes = new Uint8Array([255, 216, 255])

  beforeEach(() => expoMediaFiles.open())

  test("a file is copied into the document directory", async () => {
    const source = new File(Paths.cache, "capture.jpg")
    await source.write(bytes)
    await expoMediaFiles.copy(source.uri, "a.jpg")
    expect(expoMediaFiles.getUri("a.jpg")).toBe(`${Paths.document.uri}media/a.jpg`)
    expect(await expoMediaFiles.read("a.jpg")).toEqual(bytes)
  })

  test("an upload is a multipart PUT", async () => {
    const response = { status: 413, body: "{}", headers: {} }
    const upload = jest.spyOn(File.prototype, "upload").mockResolvedValue(response)
    const options = { headers: {}, mimeType: "image/jpeg", signal: new AbortController().signal }
    await expoMediaFiles.upload("a.jpg", { url: "https://api.okawari.test/media/a", ...options })
    expect(upload).toHaveBeenCalledWith("https://api.okawari.test/media/a", {
      ...options,
      httpMethod: "PUT",
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
    })
  })

  test("removing a file twice is no error", async () => {
    await expoMediaFiles.write("b.jpg", bytes)
    await expoMediaFiles.remove("b.jpg")
    await expoMediaFiles.remove("b.jpg")
    expect(expoMediaFiles.exists("b.jpg")).toBe(false)
  })

  test("removeAll deletes every file", async () => {
    await expoMediaFiles.write("c.jpg", bytes)
    await expoMediaFiles.removeAll()
    expect(expoMediaFiles.exists("c.jpg")).toBe(false)
  })

  test("clearDownloads empties the image cache on disk", async () => {
    await expoMediaFiles.clearDownloads()
    expect(Image.clearDiskCache).toHaveBeenCalled()
  })
})
