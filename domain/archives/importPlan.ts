import type { NewRecordFields } from "@/domain/records/defaults"
import type { Collection } from "@/domain/records/types"

import type { SkippedItem } from "./errors"

export type MediaField = "photoUrls" | "scenePhotoUrls" | "audioUrls"

export interface PlannedMedia {
  field: MediaField
  read: () => Promise<Uint8Array>
}

export interface PlannedRecord {
  collection: Collection
  /** What the preview and the result call the record. */
  name: string
  fields: { [C in Collection]: NewRecordFields<C> }[Collection] & {
    id?: string
    createdAt?: string
  }
  media: PlannedMedia[]
}

/** What importing a file would do. Creating a plan changes nothing. */
export interface ImportPlan {
  source: "otherApp" | "guestBackup" | "accountBackup"
  records: PlannedRecord[]
  skipped: SkippedItem[]
}
