import type { JsonObject } from "@/domain/json"
import { MEDIA_FIELDS } from "@/domain/sync/changes"

const listedUrlsByList = new WeakMap<object, Set<string>>()

/** Returns the media URLs that `records`, all of one collection, list. */
export function getListedUrls(records: readonly object[]): Set<string> {
  const cachedUrls = listedUrlsByList.get(records)
  if (cachedUrls) return cachedUrls
  const urls = new Set<string>()
  const fields = MEDIA_FIELDS.filter((name) => name in (records[0] ?? {}))
  for (const name of fields) {
    for (const record of records) {
      for (const url of (record as JsonObject)[name] as string[]) urls.add(url)
    }
  }
  listedUrlsByList.set(records, urls)
  return urls
}
