import { createMMKV } from "react-native-mmkv"

/** Synchronous storage for the query cache, preferences and drafts. */
export interface CacheStorage {
  getItem(key: string): string | null
  setItem(key: string, value: string): void
  removeItem(key: string): void
  getAllKeys(): string[]
}

export function createMmkvCacheStorage(): CacheStorage {
  const mmkv = createMMKV()
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => void mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
  }
}
