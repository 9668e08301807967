import { getDocumentAsync } from "expo-document-picker"
import { File } from "expo-file-system"

import { expoArchiveFiles } from "./archiveFiles"
import { expoDocumentPicker } from "./documentPicker"

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))

// These run on the in-memory file system that expo-file-system ships for jest.
describe("archiveFiles", () => {
  async function writeFile(...chunks: number[][]) {
    const writer = expoArchiveFiles.createTemporaryFile("backup.zip")
    for (const chunk of chunks) await writer.append(new Uint8Array(chunk))
    return writer.close()
  }

  it("reads a range that spans two appended chunks", async () => {
    const reader = await expoArchiveFiles.openReader(await writeFile([1, 2], [3, 4]))

    expect([...(await reader.read(1, 2))]).toEqual([2, 3])
  })

  it("replaces an earlier file of the same name", async () => {
    await writeFile([1, 2, 3])

    expect((await expoArchiveFiles.openReader(await writeFile([4]))).size).toBe(1)
  })

  it.each(["deleteFile", "deleteTemporaryFiles"] as const)("%s deletes a file", async (method) => {
    const uri = await writeFile([1])

    expoArchiveFiles[method](uri)

    expect(new File(uri).exists).toBe(false)
  })
})

describe("documentPicker", () => {
  it("returns the picked file's copy", async () => {
    const asset = { uri: "file:///cache/1.zip", name: "export.zip", lastModified: 0 }
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] })

    expect(await expoDocumentPicker.pickDocument()).toEqual({ uri: asset.uri, name: asset.name })
  })

  it("returns null when the user cancels", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })

    expect(await expoDocumentPicker.pickDocument()).toBeNull()
  })
})
