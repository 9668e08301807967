import { readList, readSingleLine } from "@/domain/importers/jsonValues"
import { isJsonObject } from "@/domain/json"
import type { Collection } from "@/domain/records/types"

import { type Archive, MAX_RETAINED_CHARACTER_COUNT, readJsonEntry } from "./archiveEntries"
import {
  BACKUP_COLLECTIONS,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  getMediaPath,
  type Journal,
  listMedia,
  MANIFEST_PATH,
} from "./backupFormat"
import { type BackupRecord, parseBackupRecord } from "./backupRecords"
import { ArchiveError, EntryError, type SkippedItem } from "./errors"
import type { ImportPlan, PlannedRecord } from "./importPlan"
import type { ProgressCallback } from "./scanRecipes"
import type { ArchiveEntry } from "./zipReader"

const REFERENCE_FIELDS = ["id", "recipeId", "sourceRecipeId", "eventId", "planEntryId"]

interface RestoreOptions {
  journal: Journal
  isSignedIn: boolean
  createId: () => string
  onProgress?: ProgressCallback
}

interface BackupItem {
  collection: Collection
  record: BackupRecord
}

export function isBackup({ entries, isZip }: Archive): boolean {
  return isZip && entries.some(({ path }) => path.endsWith(MANIFEST_PATH))
}

/** Gives every restored record a new id, because the old one may belong to another account. */
export async function planRestore(archive: Archive, options: RestoreOptions): Promise<ImportPlan> {
  const entriesByPath = indexEntries(archive.entries)
  const source = await readManifest(entriesByPath.get(MANIFEST_PATH))
  const { items, skipped } = await readItems(entriesByPath, options.onProgress)

  const findExistingId = createExistingIdLookup(options.journal)
  const newIdsByOldId = new Map<unknown, string>()
  const newItems: BackupItem[] = []
  for (const item of items) {
    const { collection, record } = item
    const existingId = newIdsByOldId.get(record.id) ?? findExistingId(item)
    newIdsByOldId.set(record.id, existingId ?? options.createId())
    const isGuestFavorite = collection === "favorites" && !options.isSignedIn
    if (existingId) skipped.push({ name: getRecordName(record), reason: "duplicate" })
    else if (isGuestFavorite) skipped.push({ name: "", reason: "needsSignIn" })
    else newItems.push(item)
  }

  const records = newItems.map((item) => planRecord(item, newIdsByOldId, entriesByPath))
  return { source, records, skipped }
}

/** Keys each entry by its path from the manifest, since zipping a backup again adds a directory. */
function indexEntries(entries: ArchiveEntry[]): Map<string, ArchiveEntry> {
  const manifestPath = entries.find(({ path }) => path.endsWith(MANIFEST_PATH))?.path ?? ""
  const root = manifestPath.slice(0, -MANIFEST_PATH.length)
  const rootEntries = entries.filter(({ path }) => path.startsWith(root))
  return new Map(rootEntries.map((entry) => [entry.path.slice(root.length), entry]))
}

async function readManifest(entry: ArchiveEntry | undefined): Promise<ImportPlan["source"]> {
  const manifest = entry && (await readJsonEntry(entry)).json
  if (!isJsonObject(manifest) || manifest.format !== BACKUP_FORMAT) {
    throw new ArchiveError("corrupt", `${MANIFEST_PATH} lacks format="${BACKUP_FORMAT}"`)
  }
  if (manifest.version !== BACKUP_VERSION) {
    throw new ArchiveError("newerBackup", `Unsupported backup version=${String(manifest.version)}`)
  }
  return manifest.hasAccount === true ? "accountBackup" : "guestBackup"
}

async function readItems(
  entriesByPath: Map<string, ArchiveEntry>,
  onProgress?: ProgressCallback,
): Promise<{ items: BackupItem[]; skipped: SkippedItem[] }> {
  const pages = BACKUP_COLLECTIONS.flatMap((collection) =>
    Array.from(entriesByPath)
      .filter(([path]) => path.startsWith(`records/${collection}/`))
      .map(([, entry]) => ({ collection, entry })),
  )
  const items: BackupItem[] = []
  const skipped: SkippedItem[] = []
  let totalByteCount = 0
  for (const [index, { collection, entry }] of pages.entries()) {
    try {
      const { json, byteCount } = await readJsonEntry(entry)
      totalByteCount += byteCount
      for (const value of readList(json)) {
        const record = parseBackupRecord(collection, value)
        if (record) items.push({ collection, record })
        else skipped.push({ name: getRecordName(value) || entry.path, reason: "invalidRecord" })
      }
    } catch (error) {
      if (!(error instanceof EntryError)) throw error
      skipped.push({ name: entry.path, reason: error.reason })
    }
    if (totalByteCount > MAX_RETAINED_CHARACTER_COUNT) {
      throw new ArchiveError("tooLarge", `Records expand to totalByteCount=${totalByteCount}`)
    }
    await onProgress?.(index + 1, pages.length)
  }
  return { items, skipped }
}

/** An earlier restore changed a record's id, but kept its creation time and its name. */
function createExistingIdLookup(journal: Journal): (item: BackupItem) => string | undefined {
  const getKey = (collection: Collection, record: { createdAt: string }): string =>
    `${collection} ${Date.parse(record.createdAt)} ${getRecordName(record)}`
  const idsByKey = new Map<string, string>()
  for (const collection of BACKUP_COLLECTIONS) {
    for (const record of journal[collection]) {
      idsByKey.set(record.id, record.id).set(getKey(collection, record), record.id)
    }
  }
  return ({ collection, record }) =>
    idsByKey.get(record.id) ?? idsByKey.get(getKey(collection, record))
}

function planRecord(
  { collection, record }: BackupItem,
  newIdsByOldId: Map<unknown, string>,
  entriesByPath: Map<string, ArchiveEntry>,
): PlannedRecord {
  const fields: Record<string, unknown> = { ...record }
  for (const field of REFERENCE_FIELDS.filter((name) => name in record)) {
    fields[field] = newIdsByOldId.get(record[field]) ?? record[field]
  }
  // The store derives a favorite's id from the account and the recipe.
  if (collection === "favorites") delete fields.id

  const media = listMedia(record).map(({ field, url }) => {
    const path = getMediaPath(url, field)
    const rejectAsMissing = (): Promise<never> =>
      Promise.reject(new EntryError("corruptEntry", `Entry ${path} is missing`))
    return { field, read: entriesByPath.get(path)?.read ?? rejectAsMissing }
  })
  return {
    collection,
    name: getRecordName(record),
    fields: fields as PlannedRecord["fields"],
    media,
  }
}

function getRecordName(record: unknown): string {
  if (!isJsonObject(record)) return ""
  return readSingleLine(record.title || record.name || record.text || record.date)
}
