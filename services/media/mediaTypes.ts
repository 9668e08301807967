import type { SyncError } from "@/domain/sync/localRecord"

export const MEDIA_URL_PREFIX = "/media/"

export type MediaKind = "photo" | "audio"
export type MediaSize = "thumbnail" | "full"

/** A file that was added on this device. */
export interface LocalFile {
  fileName: string
  kind: MediaKind
  /** ISO timestamp. */
  addedAt: string
  /** `unverified`: uploaded once, but the server may since have been restored from a backup. */
  status: "pending" | "uploaded" | "unverified"
  syncError: SyncError | null
}

const MIME_TYPES: Record<MediaKind, Record<string, string>> = {
  photo: { jpg: "image/jpeg", jpeg: "image/jpeg", png: "image/png", webp: "image/webp" },
  audio: { wav: "audio/wav", m4a: "audio/mp4", caf: "audio/x-caf", mp3: "audio/mpeg" },
}

const DEFAULT_EXTENSIONS: Record<MediaKind, string> = { photo: "jpg", audio: "wav" }

/** The audio player on iOS chooses its decoder by extension, so a stored file keeps one. */
export function getMediaType(
  kind: MediaKind,
  sourceName: string,
): { extension: string; mimeType: string } {
  const sourceExtension = sourceName.slice(sourceName.lastIndexOf(".") + 1).toLowerCase()
  const extension = sourceExtension in MIME_TYPES[kind] ? sourceExtension : DEFAULT_EXTENSIONS[kind]
  return { extension, mimeType: MIME_TYPES[kind][extension]! }
}
