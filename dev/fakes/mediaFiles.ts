import type { MediaFiles } from "@/services/device/mediaFiles"
import type { Network } from "@/services/device/network"

export interface FakeMediaFiles extends MediaFiles {
  files: Map<string, Uint8Array<ArrayBuffer>>
  /** While true, adding a file fails. */
  isFull: boolean
}

/** A `data:` URI yields its content. Any other URI yields its own text, as no file backs it. */
function readUri(uri: string): Uint8Array<ArrayBuffer> {
  const base64 = /^data:[^,]*;base64,(.*)$/.exec(uri)?.[1]
  const binaryText = base64 === undefined ? uri : atob(base64)
  return Uint8Array.from(binaryText, (character) => character.charCodeAt(0))
}

/** Uploads go through `network`, so that its handlers and faults apply to them. */
export function createFakeMediaFiles(network: Pick<Network, "fetch">): FakeMediaFiles {
  const files = new Map<string, Uint8Array<ArrayBuffer>>()
  const mediaFiles: FakeMediaFiles = {
    files,
    isFull: false,
    open: async () => {},
    copy: (sourceUri, fileName) => mediaFiles.write(fileName, readUri(sourceUri)),
    async write(fileName, bytes) {
      if (mediaFiles.isFull) throw new Error(`ENOSPC: no space left to write ${fileName}`)
      files.set(fileName, new Uint8Array(bytes))
    },
    async read(fileName) {
      const bytes = files.get(fileName)
      if (!bytes) throw new Error(`ENOENT: ${fileName} does not exist`)
      return bytes
    },
    readBlob: async (fileUri) => new Blob([readUri(fileUri)]),
    exists: (fileName) => files.has(fileName),
    getUri: (fileName) => `file:///media/${fileName}`,
    async upload(fileName, { url, headers, mimeType, signal }) {
      const body = new FormData()
      body.append("file", new Blob([files.get(fileName)!], { type: mimeType }), fileName)
      const request = new Request(url, { method: "PUT", headers, body })
      const response = await network.fetch(request, signal)
      return { status: response.status, body: await response.text() }
    },
    remove: async (fileName) => void files.delete(fileName),
    removeAll: async () => files.clear(),
    clearDownloads: async () => {},
  }
  return mediaFiles
}
