import type { RecordStorage } from "@/services/device/recordStorage"

export interface FakeRecordStorage extends RecordStorage {
  values: Map<string, string>
  /** Every key that was set or removed, in order. */
  writtenKeys: string[]
  /** While true, setting a key fails. Removing one still works. */
  isFull: boolean
  /** Runs before each key is set or removed. Throwing leaves the rest of the batch unwritten. */
  beforeWrite(key: string): void
}

export function createFakeRecordStorage(values = new Map<string, string>()): FakeRecordStorage {
  const storage: FakeRecordStorage = {
    values,
    writtenKeys: [],
    isFull: false,
    beforeWrite: () => {},
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async setMany(entries) {
      if (storage.isFull) throw new Error("database or disk is full (code 13 SQLITE_FULL)")
      for (const [key, value] of entries) {
        storage.beforeWrite(key)
        values.set(key, value)
        storage.writtenKeys.push(key)
      }
    },
    async removeMany(keys) {
      for (const key of keys) {
        storage.beforeWrite(key)
        values.delete(key)
        storage.writtenKeys.push(key)
      }
    },
  }
  return storage
}
