import { Gunzip, Inflate } from "fflate"

import { EntryError } from "./errors"

// Deflate expands by at most 1,032 times, so one chunk overshoots `maxBytes` by at most 17 MB.
const CHUNK_BYTES = 16 * 1024

/** Expands `bytes` chunk by chunk, and stops as soon as the output exceeds `maxBytes`. */
export function decompress(
  bytes: Uint8Array,
  format: "deflate" | "gzip",
  maxBytes: number,
): Uint8Array {
  const chunks: Uint8Array[] = []
  let byteCount = 0
  const stream = format === "gzip" ? new Gunzip() : new Inflate()
  stream.ondata = (chunk) => {
    chunks.push(chunk)
    byteCount += chunk.length
  }

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES
    try {
      stream.push(bytes.subarray(offset, end), end >= bytes.length)
    } catch (error) {
      throw new EntryError("corruptEntry", `Invalid ${format} data: ${String(error)}`)
    }
    if (byteCount > maxBytes) {
      throw new EntryError("entryTooLarge", `Expanded size exceeds maxBytes=${maxBytes}`)
    }
  }
  return concatenateBytes(chunks)
}

export function concatenateBytes(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0))
  let offset = 0
  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }
  return bytes
}
