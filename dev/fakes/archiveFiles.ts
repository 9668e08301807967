import { strFromU8, strToU8 } from "fflate"

import { concatenateBytes } from "@/domain/archives/decompress"
import type { RandomAccessFile } from "@/domain/archives/zipReader"
import type { ArchiveFiles } from "@/services/device/archiveFiles"

export interface FakeArchiveFiles extends ArchiveFiles {
  /** While true, every write fails. */
  isDiskFull: boolean
}

export function encodeDataUri(bytes: Uint8Array): string {
  return `data:application/octet-stream;base64,${btoa(strFromU8(bytes, true))}`
}

export function createMemoryFile(name: string, bytes: Uint8Array): RandomAccessFile {
  return {
    name,
    size: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
  }
}

/** Each file is a data URI, which the other fakes and the browser can read as well. */
export function createFakeArchiveFiles(): FakeArchiveFiles {
  const files: FakeArchiveFiles = {
    isDiskFull: false,
    async openReader(uri) {
      const bytes = strToU8(atob(uri.slice(uri.indexOf(",") + 1)), true)
      return { ...createMemoryFile("", bytes), close: () => undefined }
    },
    createTemporaryFile(name) {
      const chunks: Uint8Array[] = []
      return {
        async append(bytes) {
          if (files.isDiskFull) throw new Error(`Cannot write ${name}: no space left on device`)
          chunks.push(bytes)
        },
        close: () => encodeDataUri(concatenateBytes(chunks)),
      }
    },
    deleteFile: () => undefined,
    deleteTemporaryFiles: () => undefined,
  }
  return files
}
