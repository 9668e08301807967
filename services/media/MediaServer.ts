import type { SyncError } from "@/domain/sync/localRecord"
import { ApiError } from "@/services/api/ApiError"
import type { Connection } from "@/services/api/Connection"
import type { MediaFiles } from "@/services/device/mediaFiles"
import type { Network } from "@/services/device/network"

import {
  getMediaType,
  MEDIA_URL_PREFIX,
  type LocalFile,
  type MediaKind,
  type MediaSize,
} from "./mediaTypes"

const TRANSFER_TIMEOUT_MS = 300_000

interface Dependencies {
  apiUrl: string
  connection: Connection
  mediaFiles: MediaFiles
  network: Network
}

/** The media routes. They carry files, which the JSON client does not. */
export class MediaServer {
  constructor(private readonly dependencies: Dependencies) {}

  /** Resolves with the server's refusal, or null. Rejects when the upload should be retried. */
  async uploadFile(
    url: string,
    { fileName, kind, status }: LocalFile,
    signal: AbortSignal,
  ): Promise<SyncError | null> {
    const { apiUrl, connection, mediaFiles } = this.dependencies
    if (status === "unverified" && (await this.hasFile(url, kind, signal))) return null
    if (!mediaFiles.exists(fileName)) {
      return { code: "media_file_missing", message: `File ${fileName} does not exist` }
    }
    const target = {
      url: `${apiUrl}${url}?kind=${kind}`,
      mimeType: getMediaType(kind, fileName).mimeType,
    }
    try {
      await connection.request(
        (context) => mediaFiles.upload(fileName, { ...context, ...target }),
        { signal, timeoutMs: TRANSFER_TIMEOUT_MS },
      )
      return null
    } catch (error) {
      if (!(error instanceof ApiError && error.isRefusal)) throw error
      return { code: error.code, message: error.message }
    }
  }

  private async hasFile(url: string, kind: MediaKind, signal: AbortSignal): Promise<boolean> {
    try {
      await this.download(url, kind === "photo" ? "thumbnail" : "full", signal)
      return true
    } catch (error) {
      if (error instanceof ApiError && error.isRefusal) return false
      throw error
    }
  }

  async download(url: string, size: MediaSize, signal?: AbortSignal): Promise<Uint8Array> {
    const { connection, network } = this.dependencies
    const { bytes } = await connection.request(
      async (context) => {
        const request = new Request(this.getUri(url, size), { headers: context.headers })
        const response = await network.fetch(request, context.signal)
        const body = response.ok ? "" : await response.text()
        const buffer = response.ok ? await response.arrayBuffer() : new ArrayBuffer(0)
        return { status: response.status, body, bytes: new Uint8Array(buffer) }
      },
      { signal, timeoutMs: TRANSFER_TIMEOUT_MS },
    )
    return bytes
  }

  // Built from the id alone, so that no record can direct the token to another host.
  getUri(url: string, size: MediaSize): string {
    const id = encodeURIComponent(url.slice(MEDIA_URL_PREFIX.length))
    return `${this.dependencies.apiUrl}${MEDIA_URL_PREFIX}${id}?size=${size}`
  }
}
