import AsyncStorage from "@react-native-async-storage/async-storage"

/** Durable key-value storage. A call with several keys is not atomic. */
export interface RecordStorage {
  getAllKeys(): Promise<readonly string[]>
  getMany(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>
  setMany(entries: [key: string, value: string][]): Promise<void>
  removeMany(keys: string[]): Promise<void>
}

export const expoRecordStorage: RecordStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getMany: (keys) => AsyncStorage.multiGet(keys),
  setMany: (entries) => AsyncStorage.multiSet(entries),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
}
