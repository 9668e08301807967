import { isEqualJson } from "@/domain/json"
import { getData } from "@/services/api/createApi"

import { pushChanges, type SyncDependencies } from "./pushChanges"
import { throwIfAborted, type TaskContext } from "./RetryingTask"
import { getRecordKey } from "./storageKeys"

const FIRST_TIMEOUT_MS = 10_000
const MAX_TIMEOUT_MS = 120_000

/** Pushes every queued change, then pulls until the device is up to date. */
export async function syncRecords(
  dependencies: SyncDependencies,
  { signal, failureCount }: TaskContext,
): Promise<void> {
  // A hanging request is noticed quickly, and a large page on a weak signal gets through later.
  const timeoutMs = Math.min(FIRST_TIMEOUT_MS * 2 ** failureCount, MAX_TIMEOUT_MS)
  await pushChanges(dependencies, signal, async (changes) => {
    const call = dependencies.api.POST("/sync/push", { body: { changes }, signal, timeoutMs })
    return (await getData(call)).results
  })
  await pullRecords(dependencies, signal, timeoutMs)
}

async function pullRecords(
  { api, database, queue }: SyncDependencies,
  signal: AbortSignal,
  timeoutMs: number,
): Promise<void> {
  let hasMore = true
  while (hasMore) {
    const body = { cursor: database.getCursor() }
    const page = await getData(api.POST("/sync/pull", { body, signal, timeoutMs }))
    throwIfAborted(signal)
    database.update(
      page.entries.map(({ collection, recordId, record: serverRecord }) => [
        getRecordKey(collection, recordId),
        (record) =>
          isEqualJson(record.serverRecord, serverRecord) ? record : { ...record, serverRecord },
      ]),
    )
    // A cursor that is stored before its records would skip them after a crash.
    await queue.flush()
    throwIfAborted(signal)
    database.setCursor(page.cursor)
    hasMore = page.hasMore
  }
}
