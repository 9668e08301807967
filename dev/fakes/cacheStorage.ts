import type { CacheStorage } from "@/services/device/cacheStorage"

export function createFakeCacheStorage(): CacheStorage {
  const values = new Map<string, string>()
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
  }
}
