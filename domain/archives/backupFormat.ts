/** The layout of a backup. docs/features/backup.md describes it for other programs. */
import type { Collection, RecordsByCollection } from "@/domain/records/types"

import type { MediaField } from "./importPlan"

export const BACKUP_FORMAT = "okawari-backup"
export const BACKUP_VERSION = 1
export const MANIFEST_PATH = "okawari-backup.json"

/** A record comes after those that it can refer to. */
export const BACKUP_COLLECTIONS = [
  "recipes",
  "events",
  "meal_records",
  "plan_entries",
  "shopping_items",
  "favorites",
] as const satisfies Collection[]

export type Journal = { [C in Collection]: readonly RecordsByCollection[C][] }

export type MediaUrls = Partial<Record<MediaField, string[]>>

export function getMediaPath(url: string, field: MediaField): string {
  const id = url.slice(url.lastIndexOf("/") + 1)
  return `media/${id}.${field === "audioUrls" ? "wav" : "jpg"}`
}

export function listMedia(record: MediaUrls): { field: MediaField; url: string }[] {
  return (["photoUrls", "scenePhotoUrls", "audioUrls"] as const).flatMap((field) =>
    (record[field] ?? []).map((url) => ({ field, url })),
  )
}
