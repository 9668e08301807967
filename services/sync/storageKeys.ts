/** Increment when a stored value changes shape, and convert older values in `loadStorage`. */
export const STORAGE_FORMAT_VERSION = 1

export const FORMAT_VERSION_KEY = "formatVersion"
export const ACCOUNT_KEY = "account"
export const CURSOR_KEY = "cursor"
export const RECORD_KEY_PREFIX = "record/"
export const MEDIA_KEY_PREFIX = "media/"
/** Holds a value that could not be parsed, so that it can still be recovered from a backup. */
export const CORRUPT_KEY_PREFIX = "corrupt/"

export function getRecordKey(collection: string, recordId: string): string {
  return `${RECORD_KEY_PREFIX}${collection}/${recordId}`
}

export function parseRecordKey(key: string): { collection: string; recordId: string } {
  const [, collection = "", recordId = ""] = key.split("/")
  return { collection, recordId }
}
