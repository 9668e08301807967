import type { Collection } from "@/domain/records/types"

import { BACKUP_COLLECTIONS, type Journal, listMedia } from "./backupFormat"
import type { MediaField, PlannedRecord } from "./importPlan"

export interface ContentCount {
  kind: Collection | "photos"
  count: number
}

export function countJournalContents(journal: Journal): ContentCount[] {
  const media = [...journal.recipes, ...journal.meal_records, ...journal.events].flatMap(listMedia)
  return listCounts((collection) => journal[collection].length, media)
}

export function countPlannedContents(records: PlannedRecord[]): ContentCount[] {
  return listCounts(
    (collection) => records.filter((record) => record.collection === collection).length,
    records.flatMap((record) => record.media),
  )
}

/** Leaves out the kinds that have no item. */
function listCounts(
  countRecords: (collection: Collection) => number,
  media: { field: MediaField }[],
): ContentCount[] {
  const counts: ContentCount[] = [
    ...BACKUP_COLLECTIONS.map((kind) => ({ kind, count: countRecords(kind) })),
    { kind: "photos", count: media.filter(({ field }) => field !== "audioUrls").length },
  ]
  return counts.filter(({ count }) => count > 0)
}
