import AsyncStorage from "@react-native-async-storage/async-storage"

/** Durable key-value storage. A call with several keys is not atomic. */
export interface RecordStorage {
  getAllKeys(): Promise<readonly string[]>
  getMany(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>
  setMany(entries: [key: string, value: string][]): Promise<void>
  removeMany(keys: string[]): Promise<void>
}

// multiGet removes duplicate keys in quadratic time, and merges the calls of one tick. A large
// journal is therefore read in chunks, one after the other.
const READ_CHUNK_SIZE = 250

export const expoRecordStorage: RecordStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    const entries = []
    for (let index = 0; index < keys.length; index += READ_CHUNK_SIZE) {
      entries.push(...(await AsyncStorage.multiGet(keys.slice(index, index + READ_CHUNK_SIZE))))
    }
    return entries
  },
  setMany: (entries) => AsyncStorage.multiSet(entries),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
}
