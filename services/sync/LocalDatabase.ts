import { replaceEqualDeep } from "@tanstack/react-query"
import { createStore } from "zustand/vanilla"

import type { Collection, RecordsByCollection } from "@/domain/records/types"
import {
  EMPTY_LOCAL_RECORD,
  getCurrentFields,
  hasChanges,
  parseLocalRecord,
  type LocalRecord,
} from "@/domain/sync/localRecord"
import { COLLECTIONS, isCollection, toRecord } from "@/domain/sync/collections"

import type { StoredValues } from "./loadStorage"
import { CORRUPT_KEY_PREFIX, CURSOR_KEY, parseRecordKey, RECORD_KEY_PREFIX } from "./storageKeys"
import type { StorageQueue } from "./StorageQueue"

type VisibleRecord = RecordsByCollection[Collection]
export type RecordUpdate = readonly [key: string, update: (record: LocalRecord) => LocalRecord]

interface DatabaseState {
  lists: { [C in Collection]: readonly RecordsByCollection[C][] }
  /** Records with a change that the server has not accepted, failed ones included. */
  unsyncedCount: number
  /** Keys of the records that have a `syncError`. */
  failedKeys: readonly string[]
}

function mapCollections<Value>(createValue: () => Value): Record<Collection, Value> {
  const entries = COLLECTIONS.map((collection) => [collection, createValue()])
  return Object.fromEntries(entries) as Record<Collection, Value>
}

/** The in-memory copy of every record. Each update is also queued for storage, in order. */
export class LocalDatabase {
  readonly store = createStore<DatabaseState>(() => ({
    lists: mapCollections(() => []),
    unsyncedCount: 0,
    failedKeys: [],
  }))
  private readonly records = new Map<string, LocalRecord>()
  private readonly visibleRecords = mapCollections(() => new Map<string, VisibleRecord>())
  private readonly unsyncedKeys = new Set<string>()
  private readonly failedKeys = new Set<string>()
  private readonly staleCollections = new Set<Collection>()
  private cursor = 0

  constructor(private readonly queue: StorageQueue) {}

  load(values: StoredValues): void {
    const storedCursor = Number(values.get(CURSOR_KEY))
    this.cursor = Number.isSafeInteger(storedCursor) && storedCursor > 0 ? storedCursor : 0
    const corruptKeys: string[] = []
    values.forEach((text, key) => {
      if (!key.startsWith(RECORD_KEY_PREFIX)) return
      const record = parseLocalRecord(text)
      if (record) this.indexRecord(key, record)
      else corruptKeys.push(key)
    })
    this.publishState()
    if (corruptKeys.length > 0) this.quarantineValues(corruptKeys, values)
  }

  get(key: string): LocalRecord {
    return this.records.get(key) ?? EMPTY_LOCAL_RECORD
  }

  getVisible<C extends Collection>(collection: C, id: string): RecordsByCollection[C] | undefined {
    return this.visibleRecords[collection].get(id) as RecordsByCollection[C] | undefined
  }

  listKeys(): string[] {
    return [...this.records.keys()]
  }

  listUnsyncedKeys(): string[] {
    return [...this.unsyncedKeys]
  }

  /** Applies `updates` in order and notifies subscribers once. */
  update(updates: readonly RecordUpdate[]): void {
    for (const [key, updateRecord] of updates) {
      const previousRecord = this.get(key)
      const record = updateRecord(previousRecord)
      if (record === previousRecord) continue
      this.indexRecord(key, record)
      this.queue.set(key, this.records.get(key))
    }
    this.publishState()
  }

  getCursor(): number {
    return this.cursor
  }

  setCursor(cursor: number): void {
    if (cursor === this.cursor) return
    this.cursor = cursor
    this.queue.set(CURSOR_KEY, cursor)
  }

  removeCursor(): void {
    this.cursor = 0
    this.queue.remove(CURSOR_KEY)
  }

  /** Empties the in-memory copy. The caller removes the stored keys. */
  clear(): void {
    this.listKeys().forEach((key) => this.indexRecord(key, EMPTY_LOCAL_RECORD))
    this.publishState()
  }

  // Without a cursor, the next pull fetches every record again, the unreadable ones included.
  private quarantineValues(keys: string[], values: StoredValues): void {
    this.removeCursor()
    for (const key of keys) {
      const text = values.get(key)
      if (text === null) continue
      this.queue.set(CORRUPT_KEY_PREFIX + key, text)
      this.queue.remove(key)
    }
  }

  private indexRecord(key: string, record: LocalRecord): void {
    const isUnsynced = hasChanges(record)
    if (isUnsynced || record.serverRecord) this.records.set(key, record)
    else this.records.delete(key)
    if (isUnsynced) this.unsyncedKeys.add(key)
    else this.unsyncedKeys.delete(key)
    if (record.syncError) this.failedKeys.add(key)
    else this.failedKeys.delete(key)

    const { collection, recordId } = parseRecordKey(key)
    if (isCollection(collection)) this.indexVisibleRecord(collection, recordId, record)
  }

  private indexVisibleRecord(collection: Collection, id: string, record: LocalRecord): void {
    const visibleRecords = this.visibleRecords[collection]
    const previous = visibleRecords.get(id)
    const fields = getCurrentFields(record)
    const current = fields.deleted ? undefined : (toRecord(collection, id, fields) ?? undefined)
    // Equal values keep their identity, so that screens and WeakMap caches skip them.
    const next = previous ? replaceEqualDeep(previous, current) : current
    if (next === previous) return
    if (next) visibleRecords.set(id, next)
    else visibleRecords.delete(id)
    this.staleCollections.add(collection)
  }

  private publishState(): void {
    const state = this.store.getState()
    const changedLists = [...this.staleCollections].map((collection) => [
      collection,
      Array.from(this.visibleRecords[collection].values()),
    ])
    this.staleCollections.clear()
    this.store.setState({
      lists: { ...state.lists, ...Object.fromEntries(changedLists) },
      unsyncedCount: this.unsyncedKeys.size,
      failedKeys: replaceEqualDeep(state.failedKeys, [...this.failedKeys]),
    })
  }
}
