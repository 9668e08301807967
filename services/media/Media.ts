import { createStore } from "zustand/vanilla"

import { parseJsonObject } from "@/domain/sync/json"
import type { SyncError } from "@/domain/sync/localRecord"
import { ApiError } from "@/services/api/ApiError"
import type { Connection } from "@/services/api/Connection"
import type { Ids } from "@/services/device/ids"
import type { MediaFiles } from "@/services/device/mediaFiles"
import type { Network } from "@/services/device/network"
import type { StoredValues } from "@/services/sync/loadStorage"
import type { LocalDatabase } from "@/services/sync/LocalDatabase"
import { throwIfAborted } from "@/services/sync/RetryingTask"
import { MEDIA_KEY_PREFIX } from "@/services/sync/storageKeys"
import type { StorageQueue } from "@/services/sync/StorageQueue"

import { getListedUrls } from "./getListedUrls"
import { getMediaType, type MediaKind } from "./mediaTypes"

const MEDIA_URL_PREFIX = "/media/"
const TRANSFER_TIMEOUT_MS = 300_000

export type MediaSize = "thumbnail" | "full"

/** Accepted by expo-image and expo-audio. */
export interface MediaSource {
  uri: string
  headers?: Record<string, string>
}

/** A file that was added on this device. */
interface LocalFile {
  fileName: string
  kind: MediaKind
  /** `unverified`: uploaded once, but the server may since have been restored from a backup. */
  status: "pending" | "uploaded" | "unverified"
  syncError: SyncError | null
}

interface Dependencies {
  apiUrl: string
  connection: Connection
  database: LocalDatabase
  queue: StorageQueue
  mediaFiles: MediaFiles
  network: Network
  ids: Ids
}

/** Photos and audio, addressed by the `/media/{id}` URLs that records hold. */
export class Media {
  /** `revision` changes whenever a file is added, uploaded, refused or removed. */
  readonly store = createStore(() => ({ revision: 0 }))
  private readonly files = new Map<string, LocalFile>()

  constructor(private readonly dependencies: Dependencies) {}

  load(values: StoredValues): void {
    values.forEach((text, key) => {
      if (!key.startsWith(MEDIA_KEY_PREFIX)) return
      const url = MEDIA_URL_PREFIX + key.slice(MEDIA_KEY_PREFIX.length)
      const file = parseJsonObject(text)
      if (typeof file?.fileName === "string") this.files.set(url, file as unknown as LocalFile)
    })
  }

  /** Copies a file into the app's storage and returns its URL. Rejects when the disk is full. */
  add(fileUri: string, kind: MediaKind): Promise<string> {
    const { mediaFiles } = this.dependencies
    return this.addFile(kind, fileUri, (fileName) => mediaFiles.copy(fileUri, fileName))
  }

  /** Like `add`, for content in memory. Only the extension of `sourceName` is used. */
  addBytes(bytes: Uint8Array, kind: MediaKind, sourceName = ""): Promise<string> {
    const { mediaFiles } = this.dependencies
    return this.addFile(kind, sourceName, (fileName) => mediaFiles.write(fileName, bytes))
  }

  /** Returns the local file when this device added it, and the server's copy otherwise. */
  getSource(url: string, size: MediaSize = "full", token?: string | null): MediaSource {
    const { connection, mediaFiles } = this.dependencies
    const file = this.files.get(url)
    if (file) return { uri: mediaFiles.getUri(file.fileName) }
    return { uri: this.getServerUri(url, size), headers: connection.getHeaders(token) }
  }

  /** Reads the local file, or downloads the server's copy. A download rejects with an ApiError. */
  readBytes(url: string): Promise<Uint8Array> {
    const file = this.files.get(url)
    return file ? this.dependencies.mediaFiles.read(file.fileName) : this.download(url, "full")
  }

  /**
   * Returns the files that a record lists and the server lacks, refused ones included. A photo
   * from an abandoned form is listed by no record, and so never leaves the device.
   */
  listUnsynced(): { url: string; syncError: SyncError | null }[] {
    const candidates = [...this.files].filter(([, file]) => file.status !== "uploaded")
    if (candidates.length === 0) return []
    const { recipes, meal_records, events } = this.dependencies.database.store.getState().lists
    const urlSets = [recipes, meal_records, events].map(getListedUrls)
    return candidates
      .filter(([url]) => urlSets.some((urls) => urls.has(url)))
      .map(([url, { syncError }]) => ({ url, syncError }))
  }

  async uploadFiles(signal: AbortSignal): Promise<void> {
    for (const { url, syncError } of this.listUnsynced()) {
      if (syncError) continue
      const file = this.files.get(url)!
      const refusal = await this.uploadFile(url, file, signal)
      throwIfAborted(signal)
      this.setFile(url, { ...file, status: refusal ? "pending" : "uploaded", syncError: refusal })
    }
  }

  /** Queues the files that the server refused for another upload. */
  clearSyncErrors(): void {
    for (const [url, file] of this.files) {
      if (file.syncError) this.setFile(url, { ...file, syncError: null })
    }
  }

  markUploadsUnverified(): void {
    for (const [url, file] of this.files) {
      if (file.status === "uploaded") this.setFile(url, { ...file, status: "unverified" })
    }
  }

  /** Deletes every file. The caller removes the stored keys. */
  async clear(): Promise<void> {
    this.files.clear()
    this.publishRevision()
    await this.dependencies.mediaFiles.removeAll()
  }

  /** Resolves with the server's refusal, or null. Rejects when the upload should be retried. */
  private async uploadFile(
    url: string,
    { fileName, kind, status }: LocalFile,
    signal: AbortSignal,
  ): Promise<SyncError | null> {
    const { apiUrl, connection, mediaFiles } = this.dependencies
    if (status === "unverified" && (await this.existsOnServer(url, kind, signal))) return null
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

  private async existsOnServer(
    url: string,
    kind: MediaKind,
    signal: AbortSignal,
  ): Promise<boolean> {
    try {
      await this.download(url, kind === "photo" ? "thumbnail" : "full", signal)
      return true
    } catch (error) {
      if (error instanceof ApiError && error.isRefusal) return false
      throw error
    }
  }

  private async download(url: string, size: MediaSize, signal?: AbortSignal): Promise<Uint8Array> {
    const { connection, network } = this.dependencies
    const { bytes } = await connection.request(
      async (context) => {
        const request = new Request(this.getServerUri(url, size), { headers: context.headers })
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
  private getServerUri(url: string, size: MediaSize): string {
    const id = encodeURIComponent(url.slice(MEDIA_URL_PREFIX.length))
    return `${this.dependencies.apiUrl}${MEDIA_URL_PREFIX}${id}?size=${size}`
  }

  private async addFile(
    kind: MediaKind,
    sourceName: string,
    writeFile: (fileName: string) => Promise<void>,
  ): Promise<string> {
    const id = this.dependencies.ids.createUuid()
    const fileName = `${id}.${getMediaType(kind, sourceName).extension}`
    await writeFile(fileName)
    const url = MEDIA_URL_PREFIX + id
    this.setFile(url, { fileName, kind, status: "pending", syncError: null })
    return url
  }

  private setFile(url: string, file: LocalFile): void {
    this.files.set(url, file)
    this.dependencies.queue.set(MEDIA_KEY_PREFIX + url.slice(MEDIA_URL_PREFIX.length), file)
    this.publishRevision()
  }

  private publishRevision(): void {
    this.store.setState(({ revision }) => ({ revision: revision + 1 }))
  }
}
