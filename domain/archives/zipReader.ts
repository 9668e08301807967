/**
 * Reads a ZIP through its central directory (PKWARE APPNOTE, section 4.3). fflate's readers either
 * need the whole archive in memory or cannot seek, and the limits must be checked before expanding.
 */
import { ZipPassThrough } from "fflate"

import { LIMITS } from "@/domain/limits"

import { decompress } from "./decompress"
import { ArchiveError, EntryError } from "./errors"

export interface RandomAccessFile {
  name: string
  size: number
  /** Returns fewer than `length` bytes only at the end of the file. */
  read: (offset: number, length: number) => Promise<Uint8Array>
}

export interface ArchiveEntry {
  path: string
  /** Rejects with an `EntryError` when this entry alone cannot be read. */
  read: () => Promise<Uint8Array>
}

interface EntryHeader {
  path: string
  isEncrypted: boolean
  method: number
  checksum: number
  expandedSize: number
  compressedSize: number
  offset: number
}

const END_RECORD = { signature: 0x06054b50, size: 22 }
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 }
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 }
const CENTRAL_HEADER = { signature: 0x02014b50, size: 46 }
const LOCAL_HEADER = { signature: 0x04034b50, size: 30 }
const MAX_COMMENT_BYTES = 0xffff
const ZIP64_PLACEHOLDER = 0xffffffff
const ZIP64_EXTRA_FIELD_ID = 1
const METHOD_STORED = 0

export async function listZipEntries(file: RandomAccessFile): Promise<ArchiveEntry[]> {
  const headers = await readHeaders(file)
  const expandedSize = headers.reduce((total, header) => total + header.expandedSize, 0)
  if (expandedSize > LIMITS.archiveBytes) {
    throw new ArchiveError("tooLarge", `expandedSize=${expandedSize} exceeds the archive limit`)
  }
  return headers.map((header) => ({ path: header.path, read: () => readEntry(file, header) }))
}

async function readHeaders(file: RandomAccessFile): Promise<EntryHeader[]> {
  try {
    const { entryCount, size, offset } = await locateDirectory(file)
    if (entryCount > LIMITS.archiveEntryCount || size > LIMITS.archiveEntryBytes) {
      throw new ArchiveError("tooManyEntries", `entryCount=${entryCount} exceeds the archive limit`)
    }
    return parseDirectory(await readView(file, offset, size), entryCount)
  } catch (error) {
    // A DataView throws RangeError for an offset or length that points outside the data.
    if (error instanceof RangeError) throw new ArchiveError("corrupt", error.message)
    throw error
  }
}

async function locateDirectory(
  file: RandomAccessFile,
): Promise<{ entryCount: number; size: number; offset: number }> {
  const tailSize = Math.min(file.size, ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_BYTES)
  const tail = await readView(file, file.size - tailSize, tailSize)
  let end = tail.byteLength - END_RECORD.size
  while (tail.getUint32(end, true) !== END_RECORD.signature) end -= 1

  const locator = end - ZIP64_LOCATOR.size
  if (locator < 0 || tail.getUint32(locator, true) !== ZIP64_LOCATOR.signature) {
    return {
      entryCount: tail.getUint16(end + 10, true),
      size: tail.getUint32(end + 12, true),
      offset: tail.getUint32(end + 16, true),
    }
  }
  const record = await readView(file, getUint64(tail, locator + 8), ZIP64_END_RECORD.size)
  checkSignature(record, 0, ZIP64_END_RECORD.signature)
  return {
    entryCount: getUint64(record, 32),
    size: getUint64(record, 40),
    offset: getUint64(record, 48),
  }
}

function parseDirectory(directory: DataView, entryCount: number): EntryHeader[] {
  // macOS writes UTF-8 names without setting the UTF-8 flag, so the flag is ignored.
  const decoder = new TextDecoder()
  const headers: EntryHeader[] = []
  let start = 0
  while (headers.length < entryCount) {
    checkSignature(directory, start, CENTRAL_HEADER.signature)
    const nameStart = start + CENTRAL_HEADER.size
    const extraStart = nameStart + directory.getUint16(start + 28, true)
    const extraEnd = extraStart + directory.getUint16(start + 30, true)
    if (extraEnd > directory.byteLength) {
      throw new ArchiveError("corrupt", `Header at offset=${start} ends past the directory`)
    }
    const name = new Uint8Array(
      directory.buffer,
      directory.byteOffset + nameStart,
      extraStart - nameStart,
    )
    const zip64Values = readZip64Values(directory, extraStart, extraEnd)
    // The ZIP64 field holds the overflowing values in the order in which they are read here.
    const readSize = (fieldOffset: number): number => {
      const value = directory.getUint32(start + fieldOffset, true)
      return value === ZIP64_PLACEHOLDER ? (zip64Values.shift() ?? value) : value
    }
    headers.push({
      path: decoder.decode(name).replaceAll("\\", "/"),
      isEncrypted: (directory.getUint16(start + 8, true) & 1) === 1,
      method: directory.getUint16(start + 10, true),
      checksum: directory.getInt32(start + 16, true),
      expandedSize: readSize(24),
      compressedSize: readSize(20),
      offset: readSize(42),
    })
    start = extraEnd + directory.getUint16(start + 32, true)
  }
  return headers
}

function readZip64Values(directory: DataView, extraStart: number, extraEnd: number): number[] {
  let start = extraStart
  while (start + 4 <= extraEnd) {
    const size = directory.getUint16(start + 2, true)
    if (directory.getUint16(start, true) === ZIP64_EXTRA_FIELD_ID) {
      const length = Math.min(3, Math.floor(size / 8))
      return Array.from({ length }, (_, index) => getUint64(directory, start + 4 + index * 8))
    }
    start += 4 + size
  }
  return []
}

async function readEntry(file: RandomAccessFile, header: EntryHeader): Promise<Uint8Array> {
  const { path, offset, compressedSize, expandedSize } = header
  if (header.isEncrypted) throw new EntryError("encrypted", `Entry ${path} is encrypted`)
  if (Math.max(compressedSize, expandedSize) > LIMITS.archiveEntryBytes) {
    throw new EntryError("entryTooLarge", `Entry ${path} has expandedSize=${expandedSize}`)
  }
  if (offset + LOCAL_HEADER.size + compressedSize > file.size) {
    throw new EntryError("corruptEntry", `Entry ${path} ends past file size=${file.size}`)
  }

  const local = await readView(file, offset, LOCAL_HEADER.size)
  const dataOffset =
    offset + LOCAL_HEADER.size + local.getUint16(26, true) + local.getUint16(28, true)
  const data = await file.read(dataOffset, compressedSize)
  const bytes = header.method === METHOD_STORED ? data : decompress(data, "deflate", expandedSize)
  if (computeChecksum(bytes) !== header.checksum) {
    throw new EntryError("corruptEntry", `Entry ${path} fails its CRC-32 check`)
  }
  return bytes
}

/** fflate exposes its CRC-32 only through its entry writers. */
function computeChecksum(bytes: Uint8Array): number {
  const writer = new ZipPassThrough("")
  writer.ondata = () => undefined
  writer.push(bytes, true)
  return writer.crc
}

async function readView(file: RandomAccessFile, offset: number, size: number): Promise<DataView> {
  if (offset + size > file.size) {
    throw new ArchiveError("corrupt", `offset=${offset} points past file size=${file.size}`)
  }
  const bytes = await file.read(offset, size)
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
}

function checkSignature(view: DataView, offset: number, signature: number): void {
  if (view.getUint32(offset, true) !== signature) {
    throw new ArchiveError("corrupt", `Expected signature=${signature} at offset=${offset}`)
  }
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32
}
