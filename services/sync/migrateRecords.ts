import { getData } from "@/services/api/createApi"

import { splitIntoBatches } from "./batches"
import type { PushedChange, PushResult } from "./protocol"
import { pushChanges, type SyncDependencies } from "./pushChanges"
import { throwIfAborted } from "./RetryingTask"
import { parseRecordKey } from "./storageKeys"

const TIMEOUT_MS = 120_000

export interface MigrationProgress {
  completedCount: number
  totalCount: number
}

interface MigrationOptions {
  token: string
  accountId: string
  importCount: { month: string; count: number } | null
  signal: AbortSignal
  onProgress(progress: MigrationProgress): void
}

/** Uploads the device's records under the signed-in user. Repeating it changes nothing. */
export async function migrateRecords(
  dependencies: SyncDependencies,
  { token, accountId, importCount, signal, onProgress }: MigrationOptions,
): Promise<void> {
  const { api, database } = dependencies
  const isOwnKey = (key: string): boolean => database.get(key).serverRecord?.ownerId === accountId
  const ownRecords = database
    .listKeys()
    .filter(isOwnKey)
    .map((key) => ({
      collection: parseRecordKey(key).collection,
      record: database.get(key).serverRecord!,
    }))
  const { unsyncedCount, failedKeys } = database.store.getState()
  const totalCount = ownRecords.length + unsyncedCount - failedKeys.length
  let completedCount = 0

  async function sendPage(
    records: typeof ownRecords,
    changes: PushedChange[],
  ): Promise<PushResult[]> {
    const body = { records, changes, importCount }
    const call = api.POST("/sync/migrate", { body, token, signal, timeoutMs: TIMEOUT_MS })
    const { results } = await getData(call)
    throwIfAborted(signal)
    completedCount = Math.min(completedCount + records.length + changes.length, totalCount)
    onProgress({ completedCount, totalCount })
    return results
  }

  onProgress({ completedCount, totalCount })
  if (totalCount === 0) await sendPage([], [])
  // Records go first: a change to a record that a restored server lacks would be incomplete.
  for (const records of splitIntoBatches(ownRecords)) await sendPage(records, [])
  await pushChanges(dependencies, signal, (changes) => sendPage([], changes))

  // The pull that follows restores the records of others that the user may still read.
  database.update(
    database
      .listKeys()
      .filter((key) => !isOwnKey(key) && database.get(key).serverRecord)
      .map((key) => [key, (record) => ({ ...record, serverRecord: null })]),
  )
}
