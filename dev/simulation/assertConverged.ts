import assert from "node:assert/strict"

import type { JsonObject } from "@/domain/json"
import { COLLECTIONS } from "@/domain/sync/collections"
import { parseLocalRecord } from "@/domain/sync/localRecord"
import { parseRecordKey, RECORD_KEY_PREFIX } from "@/services/sync/storageKeys"

import type { CheckedServer } from "./CheckedServer"
import { getList, MERGED_LISTS } from "./ReferenceModel"
import type { SimulatedDevice } from "./SimulatedDevice"

/** Returns the fields of `record` that `expected` has, with merged lists in a fixed order. */
function selectFields(record: JsonObject, expected: JsonObject): JsonObject {
  return Object.fromEntries(
    Object.keys(expected).map((name) => [
      name,
      MERGED_LISTS.includes(name) ? [...getList(record, name)].sort() : record[name],
    ]),
  )
}

/** Checks that an idle device shows and stores exactly what the model lets its user read. */
export async function assertConverged(
  { services, ledger, keysLeftBySignOut }: SimulatedDevice,
  server: CheckedServer,
): Promise<void> {
  const { model } = server
  const { account, token } = services.account.store.getState()
  const userId = account!.id
  assert.equal(services.records.store.getState().unsyncedCount, 0, "Queue of changes not drained")
  assert.deepEqual(keysLeftBySignOut, [], "Record without access: sign-out left stored keys")
  assert.deepEqual(services.media.listUnsynced(), [], "Queue of uploads not drained")

  const shownRecords = COLLECTIONS.flatMap((collection) =>
    services.records.list(collection).map((record): JsonObject => ({ ...record })),
  )
  const expectedRecords = [...model.records].filter(
    ([, record]) => model.canRead(userId, record) && !record.fields.deleted,
  )
  assert.deepEqual(
    shownRecords.flatMap(({ id, isDraft }) => (isDraft ? [] : id)).sort(),
    expectedRecords.map(([id]) => id).sort(),
    "Not converged: the device shows other records than the model",
  )
  for (const [id, { fields }] of expectedRecords) {
    const shownRecord = shownRecords.find((record) => record.id === id)!
    const [actual, expected] = [selectFields(shownRecord, fields), selectFields(fields, fields)]
    assert.deepEqual(actual, expected, `Not converged: ${JSON.stringify({ actual, expected })}`)
    for (const url of getList(fields, "photoUrls").filter((url) =>
      ledger.photoUrls.includes(url),
    )) {
      assert.ok(await server.hasMedia(url, token!), `Lost photo: ${url}`)
    }
  }
  assert.deepEqual(
    shownRecords.flatMap(({ isDraft, steps }) => (isDraft ? String(steps) : [])).sort(),
    model.conflictCopies
      .flatMap(({ owner, steps }) => (owner === userId ? String(steps) : []))
      .sort(),
    "Not converged: the device has other conflict copies than the model",
  )

  for (const [key, text] of services.device.recordStorage.values) {
    if (!key.startsWith(RECORD_KEY_PREFIX)) continue
    const record = model.records.get(parseRecordKey(key).recordId)
    const isAllowed = record
      ? model.canRead(userId, record)
      : parseLocalRecord(text)?.serverRecord?.ownerId === userId
    assert.ok(isAllowed, `Record without access: ${key} is still stored`)
  }
}
