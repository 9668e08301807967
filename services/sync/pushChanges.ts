import { acceptSentChange, prepareSentChange, rejectSentChange } from "@/domain/sync/localRecord"
import type { Api } from "@/services/api/createApi"
import type { Ids } from "@/services/device/ids"

import { splitIntoBatches } from "./batches"
import type { LocalDatabase, RecordUpdate } from "./LocalDatabase"
import type { PushedChange, PushResult } from "./protocol"
import { throwIfAborted } from "./RetryingTask"
import { getRecordKey, parseRecordKey } from "./storageKeys"
import type { StorageQueue } from "./StorageQueue"

export interface SyncDependencies {
  api: Api
  database: LocalDatabase
  queue: StorageQueue
  ids: Ids
}

/** Sends every queued change through `sendBatch`, until only failed records are left. */
export async function pushChanges(
  { database, queue, ids }: SyncDependencies,
  signal: AbortSignal,
  sendBatch: (changes: PushedChange[]) => Promise<PushResult[]>,
): Promise<void> {
  let changes = prepareChanges(database, ids)
  while (changes.length > 0) {
    // A changeId that is sent before it is stored could be applied twice after a crash.
    await queue.flush()
    for (const batch of splitIntoBatches(changes)) {
      const results = await sendBatch(batch)
      throwIfAborted(signal)
      database.update(toResultUpdates(batch, results))
    }
    changes = prepareChanges(database, ids)
  }
}

function prepareChanges(database: LocalDatabase, ids: Ids): PushedChange[] {
  const keys = database.listUnsyncedKeys()
  database.update(keys.map((key) => [key, (record) => prepareSentChange(record, ids.createUuid)]))
  return keys.flatMap((key) => {
    const { sentChange } = database.get(key)
    if (!sentChange) return []
    const { changeId, changedFields, baseFields } = sentChange
    return { ...parseRecordKey(key), changeId, changedFields, baseFields }
  })
}

function toResultUpdates(batch: PushedChange[], results: PushResult[]): RecordUpdate[] {
  const resultsByChangeId = new Map(results.map((result) => [result.changeId, result]))
  return batch.map(({ changeId, collection, recordId }) => {
    const result = resultsByChangeId.get(changeId)
    if (!result) throw new Error(`The push response has no result for changeId=${changeId}`)
    return [
      getRecordKey(collection, recordId),
      (record) =>
        result.status === "applied"
          ? acceptSentChange(record, result.record)
          : rejectSentChange(record, { code: result.code, message: result.message }),
    ]
  })
}
