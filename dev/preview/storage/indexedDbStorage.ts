import { createStore, del, delMany, get, getMany, keys, set, setMany } from "idb-keyval"

import type { RecordStorage } from "@/services/device/recordStorage"
import type { SecretStorage } from "@/services/device/secretStorage"

export function createIndexedDbRecordStorage(): RecordStorage {
  const store = createStore("okawari-records", "values")
  return {
    getAllKeys: () => keys<string>(store),
    async getMany(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys], store)
      return requestedKeys.map((key, index) => [key, values[index] ?? null])
    },
    setMany: (entries) => setMany(entries, store),
    removeMany: (removedKeys) => delMany(removedKeys, store),
  }
}

export function createIndexedDbSecretStorage(): SecretStorage {
  const store = createStore("okawari-secrets", "values")
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
  }
}
