import { v5 as createNameBasedUuid } from "uuid"

import type { JsonObject } from "@/domain/json"
import { RECORD_DEFAULTS, type NewRecordFields } from "@/domain/records/defaults"
import type { Collection, RecordFields, RecordsByCollection } from "@/domain/records/types"
import { createChange } from "@/domain/sync/changes"
import { addEdit, getCurrentFields, type SyncError } from "@/domain/sync/localRecord"
import { sanitizeFields } from "@/domain/sync/sanitizeFields"
import { COLLECTIONS, toRecord } from "@/domain/sync/collections"
import type { Ids } from "@/services/device/ids"
import type { AccountStore } from "@/stores/accountStore"

import type { LocalDatabase, RecordUpdate } from "./LocalDatabase"
import { getRecordKey, parseRecordKey } from "./storageKeys"
import type { StorageQueue } from "./StorageQueue"

/** `id` and `createdAt` are generated unless given, as they are when a backup is restored. */
export type NewRecord<C extends Collection> = NewRecordFields<C> & {
  id?: string
  createdAt?: string
}

export interface RecordEdit<C extends Collection> {
  id: string
  changedFields: Partial<RecordFields<C>>
  /** The values that the editor opened with. Defaults to the record's current values. */
  baseFields?: Partial<RecordFields<C>>
}

interface Dependencies {
  database: LocalDatabase
  queue: StorageQueue
  accountStore: AccountStore
  ids: Ids
  onWrite(): void
}

/** Reads and writes the user's records. Every write takes effect synchronously, offline too. */
export class Records {
  constructor(private readonly dependencies: Dependencies) {}

  get store(): LocalDatabase["store"] {
    return this.dependencies.database.store
  }

  get<C extends Collection>(collection: C, id: string): RecordsByCollection[C] | undefined {
    return this.dependencies.database.getVisible(collection, id)
  }

  /** Returns the records that are not deleted, in no particular order. */
  list<C extends Collection>(collection: C): readonly RecordsByCollection[C][] {
    return this.store.getState().lists[collection]
  }

  /** Returns the deleted records whose content the server has not yet purged. It scans them all. */
  listDeleted<C extends Collection>(collection: C): RecordsByCollection[C][] {
    const { database } = this.dependencies
    const prefix = getRecordKey(collection, "")
    return database.listKeys().flatMap((key) => {
      if (!key.startsWith(prefix)) return []
      const fields = getCurrentFields(database.get(key))
      return (
        (fields.deleted === true && toRecord(collection, key.slice(prefix.length), fields)) || []
      )
    })
  }

  create<C extends Collection>(collection: C, fields: NewRecord<C>): RecordsByCollection[C] {
    return this.createMany(collection, [fields])[0]!
  }

  createMany<C extends Collection>(
    collection: C,
    newRecords: readonly NewRecord<C>[],
  ): RecordsByCollection[C][] {
    const now = Date.now()
    const edits = newRecords.map(({ id, ...fields }, index) => ({
      id: id ?? this.createRecordId(collection, fields),
      changedFields: {
        ...RECORD_DEFAULTS[collection],
        // One millisecond apart, so that sorting by createdAt keeps the order of `newRecords`.
        createdAt: new Date(now - newRecords.length + index + 1).toISOString(),
        ...sanitizeFields(fields),
        deleted: false,
      },
    }))
    const changedAt = new Date(now).toISOString()
    this.applyUpdates(
      edits.map(({ id, changedFields }) => [
        getRecordKey(collection, id),
        (record) => addEdit(record, { changedFields, baseFields: {}, changedAt }),
      ]),
    )
    return edits.map(({ id }) => this.get(collection, id)!)
  }

  /** Fields that equal `baseFields` are not written, so a form may pass all of its values. */
  update<C extends Collection>(
    collection: C,
    id: string,
    changedFields: Partial<RecordFields<C>>,
    baseFields?: Partial<RecordFields<C>>,
  ): void {
    this.updateMany(collection, [{ id, changedFields, baseFields }])
  }

  updateMany<C extends Collection>(collection: C, edits: readonly RecordEdit<C>[]): void {
    this.applyUpdates(
      edits.map(({ id, changedFields, baseFields }) =>
        createEditUpdate(getRecordKey(collection, id), changedFields, baseFields),
      ),
    )
  }

  remove(collection: Collection, ids: readonly string[]): void {
    this.setDeleted(collection, ids, true)
  }

  restore(collection: Collection, ids: readonly string[]): void {
    this.setDeleted(collection, ids, false)
  }

  /** Resolves when every write so far is in storage. While storage is full, it waits. */
  flush(): Promise<void> {
    return this.dependencies.queue.flush()
  }

  isOwn(
    record: { id: string; ownerId: string | null; groupId?: string | null },
    accountId = this.dependencies.accountStore.getState().account?.id,
  ): boolean {
    if (record.groupId) return false
    if (record.ownerId !== null) return record.ownerId === accountId
    // Official recipes and former members' recipes have no owner either, but are not stored here.
    return COLLECTIONS.some((collection) => this.get(collection, record.id))
  }

  getSyncError(collection: string, id: string): SyncError | null {
    return this.dependencies.database.get(getRecordKey(collection, id)).syncError
  }

  /** Returns the record of a key in `failedKeys`, which may be deleted or incomplete. */
  getFailedRecord(key: string): { collection: string; recordId: string; fields: JsonObject } {
    return { ...parseRecordKey(key), fields: getCurrentFields(this.dependencies.database.get(key)) }
  }

  retryChange(collection: string, id: string): void {
    this.applyUpdates([
      [getRecordKey(collection, id), (record) => ({ ...record, syncError: null })],
    ])
  }

  /** Drops a rejected change. A record that the server never accepted disappears. */
  discardChange(collection: string, id: string): void {
    if (!this.getSyncError(collection, id)) return
    this.dependencies.database.update([
      [
        getRecordKey(collection, id),
        (record) => ({ ...record, unsentChange: null, syncError: null }),
      ],
    ])
  }

  private setDeleted(collection: Collection, ids: readonly string[], deleted: boolean): void {
    this.applyUpdates(ids.map((id) => createEditUpdate(getRecordKey(collection, id), { deleted })))
  }

  private applyUpdates(updates: RecordUpdate[]): void {
    this.dependencies.database.update(updates)
    this.dependencies.onWrite()
  }

  private createRecordId(collection: Collection, fields: JsonObject): string {
    if (collection !== "favorites") return this.dependencies.ids.createUuid()
    const { account } = this.dependencies.accountStore.getState()
    if (!account) throw new Error("Cannot create a favorite: account is null")
    return createNameBasedUuid(String(fields.recipeId), account.id)
  }
}

function createEditUpdate(
  key: string,
  changedFields: JsonObject,
  baseFields: JsonObject = {},
): RecordUpdate {
  return [
    key,
    (record) => {
      const currentFields = getCurrentFields(record)
      // The record was never stored here, or access to it has ended.
      if (!("createdAt" in currentFields)) return record
      const change = createChange(
        { ...currentFields, ...sanitizeFields(baseFields) },
        sanitizeFields(changedFields),
        new Date().toISOString(),
      )
      return change ? addEdit(record, change) : record
    },
  ]
}
