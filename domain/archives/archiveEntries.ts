import { LIMITS } from "@/domain/limits"

import { decompress } from "./decompress"
import { ArchiveError, EntryError } from "./errors"
import { type ArchiveEntry, listZipEntries, type RandomAccessFile } from "./zipReader"

export interface Archive {
  name: string
  entries: ArchiveEntry[]
  isZip: boolean
}

/** Text stays in memory from the preview until it is saved. 50,000 usual recipes have less. */
export const MAX_RETAINED_CHARACTER_COUNT = 150_000_000

const ZIP_MAGIC = [0x50, 0x4b]
const GZIP_MAGIC = [0x1f, 0x8b]
const SYSTEM_ENTRY = /(?:^|\/)(?:__MACOSX\/|\._|\.DS_Store$)|\/$/

/** Lists the files of a ZIP. Any other file is treated as an archive of that one entry. */
export async function openArchive(file: RandomAccessFile): Promise<Archive> {
  if (file.size === 0) throw new ArchiveError("empty", `File ${file.name} has size=0`)
  const isZip = startsWith(await file.read(0, ZIP_MAGIC.length), ZIP_MAGIC)
  if (file.size > (isZip ? LIMITS.archiveBytes : LIMITS.archiveEntryBytes)) {
    throw new ArchiveError("tooLarge", `File ${file.name} has size=${file.size}`)
  }
  const entries = isZip
    ? (await listZipEntries(file)).filter((entry) => !SYSTEM_ENTRY.test(entry.path))
    : [{ path: file.name, read: () => file.read(0, file.size) }]
  return { name: file.name, entries, isZip }
}

/** Parses an entry of UTF-8 JSON, which Paprika compresses once more with gzip. */
export async function readJsonEntry(
  entry: ArchiveEntry,
): Promise<{ json: unknown; byteCount: number }> {
  const stored = await entry.read()
  const bytes = startsWith(stored, GZIP_MAGIC)
    ? decompress(stored, "gzip", LIMITS.archiveEntryBytes)
    : stored
  const text = decodeText(bytes, entry.path)
  try {
    return { json: JSON.parse(text), byteCount: bytes.length }
  } catch (error) {
    throw new EntryError("invalidJson", `Entry ${entry.path} is not JSON: ${String(error)}`)
  }
}

function decodeText(bytes: Uint8Array, path: string): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes)
  } catch {
    throw new EntryError("invalidEncoding", `Entry ${path} is not UTF-8`)
  }
}

function startsWith(bytes: Uint8Array, prefix: number[]): boolean {
  return prefix.every((byte, index) => bytes[index] === byte)
}
