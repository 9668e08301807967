import { RECORD_DEFAULTS, type NewRecordFields } from "@/domain/records/defaults"
import type { Collection, RecordsByCollection } from "@/domain/records/types"

let recordCount = 0

/** Returns a complete record for a test of a pure function. Each one is newer than the last. */
export function buildRecord<C extends Collection>(
  collection: C,
  fields: NewRecordFields<C> & Partial<RecordsByCollection[C]>,
) {
  recordCount += 1
  const createdAt = new Date(Date.UTC(2027, 0, 1) + recordCount).toISOString()
  return {
    id: `${collection}-${recordCount}`,
    ownerId: null,
    createdAt,
    updatedAt: createdAt,
    deleted: false,
    ...RECORD_DEFAULTS[collection],
    ...fields,
  } as unknown as RecordsByCollection[C]
}
