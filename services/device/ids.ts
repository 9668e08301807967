import { randomUUID } from "expo-crypto"

export interface Ids {
  /** Returns a random UUID (version 4) in lowercase. */
  createUuid(): string
}

export const expoIds: Ids = { createUuid: () => randomUUID() }
