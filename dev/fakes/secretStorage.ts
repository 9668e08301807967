import type { SecretStorage } from "@/services/device/secretStorage"

export interface FakeSecretStorage extends SecretStorage {
  values: Map<string, string>
}

export function createFakeSecretStorage(values = new Map<string, string>()): FakeSecretStorage {
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  }
}
