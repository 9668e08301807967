import type { RecordStorage } from "@/services/device/recordStorage"

/** At three bytes per UTF-16 unit, a part stays below the 2 MB that Android can read in one row. */
const MAX_PART_LENGTH = 400_000
const PART_SEPARATOR = "#"
/** Starts the value that lists the keys of the parts. No JSON text starts like this. */
const INDEX_PREFIX = "parts:"

function splitText(text: string): string[] {
  const parts: string[] = []
  for (let start = 0; start < text.length;) {
    let end = start + MAX_PART_LENGTH
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    if (/[\uDC00-\uDFFF]/.test(text.charAt(end))) end -= 1
    parts.push(text.slice(start, end))
    start = end
  }
  return parts
}

/**
 * Stores a very large value, such as a recipe at every limit, in parts. New parts are written
 * before the key points to them, so a crash leaves either the old value or the new one.
 */
export function splitLargeValues(storage: RecordStorage, createId: () => string): RecordStorage {
  const storedPartKeys = new Set<string>()

  async function joinParts(value: string | null): Promise<string | null> {
    if (!value?.startsWith(INDEX_PREFIX)) return value
    const parts = await storage.getMany(value.slice(INDEX_PREFIX.length).split(" "))
    return parts.map(([, part]) => part).join("")
  }

  function listPartKeys(keys: string[]): string[] {
    return [...storedPartKeys].filter((partKey) => keys.includes(partKey.split(PART_SEPARATOR)[0]!))
  }

  async function removeParts(partKeys: string[]): Promise<void> {
    if (partKeys.length > 0) await storage.removeMany(partKeys)
    partKeys.forEach((partKey) => storedPartKeys.delete(partKey))
  }

  return {
    async getAllKeys() {
      const keys = await storage.getAllKeys()
      keys.filter((key) => key.includes(PART_SEPARATOR)).forEach((key) => storedPartKeys.add(key))
      return keys.filter((key) => !storedPartKeys.has(key))
    },
    async getMany(keys) {
      const entries = await storage.getMany(keys)
      if (storedPartKeys.size === 0) return entries
      return Promise.all(
        entries.map(async ([key, value]) => [key, await joinParts(value)] as const),
      )
    },
    async setMany(entries) {
      const formerPartKeys = listPartKeys(entries.map(([key]) => key))
      const parts: [string, string][] = []
      const smallEntries = entries.map(([key, value]): [string, string] => {
        if (value.length <= MAX_PART_LENGTH) return [key, value]
        const partKeys = splitText(value).map((part) => {
          const partKey = key + PART_SEPARATOR + createId()
          parts.push([partKey, part])
          storedPartKeys.add(partKey)
          return partKey
        })
        return [key, INDEX_PREFIX + partKeys.join(" ")]
      })
      if (parts.length > 0) await storage.setMany(parts)
      await storage.setMany(smallEntries)
      await removeParts(formerPartKeys)
    },
    async removeMany(keys) {
      await storage.removeMany(keys)
      await removeParts(listPartKeys(keys))
    },
  }
}
