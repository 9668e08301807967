import { clear, createStore, del, entries, set } from "idb-keyval"

import type { MediaFiles } from "@/services/device/mediaFiles"

export function createIndexedDbMediaFiles(): MediaFiles {
  const store = createStore("okawari-media", "files")
  const files = new Map<string, { blob: Blob; uri: string }>()

  function indexFile(fileName: string, blob: Blob): void {
    files.set(fileName, { blob, uri: URL.createObjectURL(blob) })
  }

  async function storeFile(fileName: string, blob: Blob): Promise<void> {
    await set(fileName, blob, store)
    indexFile(fileName, blob)
  }

  async function readBlob(fileUri: string): Promise<Blob> {
    return (await fetch(fileUri)).blob()
  }

  return {
    async open() {
      for (const [fileName, blob] of await entries<string, Blob>(store)) indexFile(fileName, blob)
    },
    copy: async (sourceUri, fileName) => storeFile(fileName, await readBlob(sourceUri)),
    write: (fileName, bytes) => storeFile(fileName, new Blob([new Uint8Array(bytes)])),
    read: async (fileName) => new Uint8Array(await files.get(fileName)!.blob.arrayBuffer()),
    readBlob,
    exists: (fileName) => files.has(fileName),
    getUri: (fileName) => files.get(fileName)?.uri ?? "",
    async upload(fileName, { url, headers, mimeType, signal }) {
      const body = new FormData()
      body.append("file", new Blob([files.get(fileName)!.blob], { type: mimeType }), fileName)
      const response = await fetch(url, { method: "PUT", headers, body, signal })
      return { status: response.status, body: await response.text() }
    },
    async remove(fileName) {
      files.delete(fileName)
      await del(fileName, store)
    },
    clearDownloads: async () => {},
    async removeAll() {
      files.clear()
      await clear(store)
    },
  }
}
