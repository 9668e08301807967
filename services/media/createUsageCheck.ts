import { MEDIA_FIELDS } from "@/domain/sync/changes"
import { getCurrentFields } from "@/domain/sync/localRecord"
import type { CacheStorage } from "@/services/device/cacheStorage"
import type { LocalDatabase } from "@/services/sync/LocalDatabase"

function listRecordUrls(database: LocalDatabase): Set<unknown> {
  const urls = new Set<unknown>()
  for (const key of database.listKeys()) {
    const fields = getCurrentFields(database.get(key))
    for (const name of MEDIA_FIELDS) {
      const list = fields[name]
      if (Array.isArray(list)) list.forEach((url) => urls.add(url))
    }
  }
  return urls
}

/**
 * Returns a predicate that says whether a media URL is in use: by a record, deleted ones included
 * since they can be restored, or by unsaved input, such as the recipe editor's autosave.
 */
export function createUsageCheck(
  database: LocalDatabase,
  cacheStorage: CacheStorage,
): (url: string) => boolean {
  let recordUrls: Set<unknown> | undefined
  return function isInUse(url) {
    recordUrls ??= listRecordUrls(database)
    return (
      recordUrls.has(url) ||
      cacheStorage.getAllKeys().some((key) => cacheStorage.getItem(key)?.includes(url))
    )
  }
}
