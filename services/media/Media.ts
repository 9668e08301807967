import { createStore } from "zustand/vanilla"

import { parseJsonObject } from "@/domain/json"
import type { SyncError } from "@/domain/sync/localRecord"
import type { Connection } from "@/services/api/Connection"
import type { Ids } from "@/services/device/ids"
import type { MediaFiles } from "@/services/device/mediaFiles"
import type { StoredValues } from "@/services/sync/loadStorage"
import type { LocalDatabase } from "@/services/sync/LocalDatabase"
import { throwIfAborted } from "@/services/sync/RetryingTask"
import { MEDIA_KEY_PREFIX } from "@/services/sync/storageKeys"
import type { StorageQueue } from "@/services/sync/StorageQueue"

import { getListedUrls } from "./getListedUrls"
import type { MediaServer } from "./MediaServer"
import {
  getMediaType,
  MEDIA_URL_PREFIX,
  type LocalFile,
  type MediaKind,
  type MediaSize,
} from "./mediaTypes"

const UNUSED_FILE_RETENTION_MS = 30 * 86_400_000

/** Accepted by expo-image and expo-audio. */
export interface MediaSource {
  uri: string
  headers?: Record<string, string>
}

interface Dependencies {
  connection: Connection
  database: LocalDatabase
  queue: StorageQueue
  mediaFiles: MediaFiles
  server: MediaServer
  ids: Ids
}

/** Photos and audio, addressed by the `/media/{id}` URLs that records hold. */
export class Media {
  /** `revision` changes whenever a file is uploaded, refused or removed. */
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
    const { connection, mediaFiles, server } = this.dependencies
    const file = this.files.get(url)
    if (file) return { uri: mediaFiles.getUri(file.fileName) }
    return { uri: server.getUri(url, size), headers: connection.getHeaders(token) }
  }

  /** Reads the local file, or downloads the server's copy. A download rejects with an ApiError. */
  readBytes(url: string): Promise<Uint8Array> {
    const file = this.files.get(url)
    const { mediaFiles, server } = this.dependencies
    return file ? mediaFiles.read(file.fileName) : server.download(url, "full")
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
      const refusal = await this.dependencies.server.uploadFile(url, file, signal)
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

  /** Deletes the files, older than 30 days, for which `isInUse` is false. */
  async removeUnusedFiles(isInUse: (url: string) => boolean): Promise<void> {
    for (const [url, { fileName, addedAt }] of this.files) {
      const isOld = Date.now() - Date.parse(addedAt) > UNUSED_FILE_RETENTION_MS
      if (!isOld || isInUse(url)) continue
      await this.dependencies.mediaFiles.remove(fileName)
      this.files.delete(url)
      this.dependencies.queue.remove(getStorageKey(url))
    }
  }

  /** Deletes every file and download. The caller removes the stored keys. */
  async clear(): Promise<void> {
    this.files.clear()
    this.publishRevision()
    await this.dependencies.mediaFiles.removeAll()
    await this.dependencies.mediaFiles.clearDownloads()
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
    const addedAt = new Date().toISOString()
    const file: LocalFile = { fileName, kind, addedAt, status: "pending", syncError: null }
    // Stored before any record can list the URL, so that no crash leaves a record without its file.
    await this.dependencies.queue.setImmediately(getStorageKey(url), file)
    this.files.set(url, file)
    return url
  }

  private setFile(url: string, file: LocalFile): void {
    this.files.set(url, file)
    this.dependencies.queue.set(getStorageKey(url), file)
    this.publishRevision()
  }

  private publishRevision(): void {
    this.store.setState(({ revision }) => ({ revision: revision + 1 }))
  }
}

function getStorageKey(url: string): string {
  return MEDIA_KEY_PREFIX + url.slice(MEDIA_URL_PREFIX.length)
}
