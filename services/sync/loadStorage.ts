import type { RecordStorage } from "@/services/device/recordStorage"

import { FORMAT_VERSION_KEY, STORAGE_FORMAT_VERSION } from "./storageKeys"
import type { StorageQueue } from "./StorageQueue"

/** Stored text by key. The value is null when the key exists but cannot be read. */
export type StoredValues = ReadonlyMap<string, string | null>

// Android fails a whole read when one row is unreadable, so bisect to isolate that row.
async function readEntries(
  storage: RecordStorage,
  keys: readonly string[],
): Promise<readonly (readonly [string, string | null])[]> {
  try {
    return await storage.getMany(keys)
  } catch {
    if (keys.length <= 1) return keys.map((key) => [key, null])
    const middleIndex = Math.floor(keys.length / 2)
    return [
      ...(await readEntries(storage, keys.slice(0, middleIndex))),
      ...(await readEntries(storage, keys.slice(middleIndex))),
    ]
  }
}

/**
 * Reads every stored value. Rejects, changing nothing, when a newer release wrote them or when
 * storage as a whole fails, since opening with an empty journal would look like data loss.
 */
export async function loadStorage(
  storage: RecordStorage,
  queue: StorageQueue,
): Promise<StoredValues> {
  const values = new Map(await readEntries(storage, await storage.getAllKeys()))
  if (values.size > 1 && [...values.values()].every((text) => text === null)) {
    throw new Error(`None of the ${values.size} stored values is readable`)
  }
  const formatVersion = Number(values.get(FORMAT_VERSION_KEY))
  if (formatVersion > STORAGE_FORMAT_VERSION) {
    throw new Error(
      `Storage formatVersion ${formatVersion} is newer than supported ${STORAGE_FORMAT_VERSION}`,
    )
  }
  if (formatVersion !== STORAGE_FORMAT_VERSION) {
    queue.set(FORMAT_VERSION_KEY, STORAGE_FORMAT_VERSION)
  }
  return values
}
