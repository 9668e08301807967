import { strToU8, Zip, ZipDeflate, ZipPassThrough } from "fflate"

import { LIMITS } from "@/domain/limits"

import { concatenateBytes } from "./decompress"
import { ArchiveError } from "./errors"

export interface ZipWriter {
  addJson: (path: string, value: unknown) => Promise<void>
  /** Stores `bytes` as they are, for media that is compressed already. */
  addBytes: (path: string, bytes: Uint8Array) => Promise<void>
  finish: () => Promise<void>
}

/** Hands each entry to `append` before the next is read, and enforces the reader's limits. */
export function createZipWriter(append: (bytes: Uint8Array) => Promise<void>): ZipWriter {
  const pendingChunks: Uint8Array[] = []
  let entryCount = 0
  let byteCount = 0
  const zip = new Zip((error, chunk) => {
    if (error) throw error
    pendingChunks.push(chunk)
  })

  async function flush(): Promise<void> {
    const bytes = concatenateBytes(pendingChunks.splice(0))
    byteCount += bytes.length
    if (byteCount >= LIMITS.archiveBytes) {
      throw new ArchiveError("tooLarge", `byteCount=${byteCount} exceeds the archive limit`)
    }
    await append(bytes)
  }

  async function addEntry(entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array): Promise<void> {
    entryCount += 1
    if (entryCount > LIMITS.archiveEntryCount) {
      throw new ArchiveError("tooManyEntries", `entryCount=${entryCount} exceeds the archive limit`)
    }
    if (bytes.length > LIMITS.archiveEntryBytes) {
      throw new ArchiveError("tooLarge", `Entry ${entry.filename} has size=${bytes.length}`)
    }
    zip.add(entry)
    entry.push(bytes, true)
    await flush()
  }

  return {
    addJson: (path, value) => addEntry(new ZipDeflate(path), strToU8(JSON.stringify(value))),
    addBytes: (path, bytes) => addEntry(new ZipPassThrough(path), bytes),
    finish: () => {
      zip.end()
      return flush()
    },
  }
}
