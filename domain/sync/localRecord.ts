import { isJsonObject, parseJsonObject, type JsonObject } from "@/domain/json"

import { applyChange, mergeChanges, type Change } from "./changes"

export interface SentChange extends Change {
  changeId: string
}

export interface SyncError {
  code: string
  message: string
}

/** Everything that the device knows about one record. It is stored under a single key. */
export interface LocalRecord {
  serverRecord: JsonObject | null
  sentChange: SentChange | null
  unsentChange: Change | null
  syncError: SyncError | null
}

export const EMPTY_LOCAL_RECORD: LocalRecord = {
  serverRecord: null,
  sentChange: null,
  unsentChange: null,
  syncError: null,
}

export function hasChanges(record: LocalRecord): boolean {
  return record.sentChange !== null || record.unsentChange !== null
}

/** Returns `serverRecord` with `sentChange` and then `unsentChange` applied. */
export function getCurrentFields(record: LocalRecord): JsonObject {
  let fields = record.serverRecord ?? {}
  for (const change of [record.sentChange, record.unsentChange]) {
    if (change) fields = { ...applyChange(fields, change), updatedAt: change.changedAt }
  }
  return fields
}

export function addEdit(record: LocalRecord, change: Change): LocalRecord {
  return { ...record, unsentChange: mergeChanges(record.unsentChange, change), syncError: null }
}

/** Freezes `unsentChange` as the `sentChange`, unless one is outstanding or the record failed. */
export function prepareSentChange(record: LocalRecord, createId: () => string): LocalRecord {
  if (record.sentChange || record.syncError || !record.unsentChange) return record
  return {
    ...record,
    sentChange: { ...record.unsentChange, changeId: createId() },
    unsentChange: null,
  }
}

export function acceptSentChange(
  record: LocalRecord,
  serverRecord: JsonObject | null,
): LocalRecord {
  return { ...record, serverRecord, sentChange: null }
}

/** A later edit may have fixed the cause, so the record fails only when there is none. */
export function rejectSentChange(record: LocalRecord, syncError: SyncError): LocalRecord {
  if (!record.sentChange) return record
  const { changedFields, baseFields, changedAt } = record.sentChange
  const rejectedChange = { changedFields, baseFields, changedAt }
  const failedRecord = { ...record, sentChange: null, unsentChange: rejectedChange, syncError }
  return record.unsentChange ? addEdit(failedRecord, record.unsentChange) : failedRecord
}

/** Turns a record into a complete create, for a server account that has never held it. */
export function convertToCreate(record: LocalRecord, changedAt: string): LocalRecord {
  const unsentChange = { changedFields: getCurrentFields(record), baseFields: {}, changedAt }
  return { ...EMPTY_LOCAL_RECORD, unsentChange }
}

function isChangeOrNull(value: unknown): boolean {
  if (!isJsonObject(value)) return value === null
  return isJsonObject(value.changedFields) && isJsonObject(value.baseFields)
}

/** Returns the stored record, or null when `text` is corrupt. */
export function parseLocalRecord(text: string | null): LocalRecord | null {
  const value = parseJsonObject(text)
  const isValid =
    value !== null &&
    (value.serverRecord === null || isJsonObject(value.serverRecord)) &&
    isChangeOrNull(value.sentChange) &&
    isChangeOrNull(value.unsentChange) &&
    (value.syncError === null || isJsonObject(value.syncError))
  return isValid ? (value as unknown as LocalRecord) : null
}
