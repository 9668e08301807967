import type { Schema } from "yup"
import { create, type StoreApi, type UseBoundStore } from "zustand"

import type { CacheStorage } from "@/services/device/cacheStorage"

/** Sign-out resets the stores of scope "account" and keeps those of scope "device". */
type StoreScope = "account" | "device"

interface PersistedStoreOptions<State> {
  name: string
  scope: StoreScope
  initialState: State
  /** Validates the stored state. An invalid one is replaced by `initialState`. */
  schema: Pick<Schema, "isValidSync">
}

const KEY_PREFIX = "store"

let storage: CacheStorage | null = null
const reloadCallbacks: (() => void)[] = []

/** Creates a zustand store of plain data that is written to the device on every change. */
export function createPersistedStore<State extends object>({
  name,
  scope,
  initialState,
  schema,
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const key = `${KEY_PREFIX}/${scope}/${name}`

  function readState(): State {
    try {
      const state = { ...initialState, ...JSON.parse(storage?.getItem(key) ?? "{}") }
      return schema.isValidSync(state, { strict: true }) ? state : initialState
    } catch (error) {
      console.warn(`Stored value of ${key} is unreadable`, error)
      return initialState
    }
  }

  let isReloading = false
  const store = create<State>(readState)
  store.subscribe((state) => {
    if (isReloading) return
    try {
      storage?.setItem(key, JSON.stringify(state))
    } catch (error) {
      // The state stays in memory, and the next change writes all of it again.
      console.warn(`Writing ${key} failed`, error)
    }
  })
  reloadCallbacks.push(() => {
    isReloading = true
    store.setState(readState(), true)
    isReloading = false
  })
  return store
}

/** Loads every persisted store from `cacheStorage`, which also receives their later changes. */
export function hydratePersistedStores(cacheStorage: CacheStorage): void {
  storage = cacheStorage
  reloadCallbacks.forEach((reload) => reload())
}

export function clearAccountStores(): void {
  const accountKeys = storage
    ?.getAllKeys()
    .filter((key) => key.startsWith(`${KEY_PREFIX}/account/`))
  accountKeys?.forEach((key) => storage?.removeItem(key))
  reloadCallbacks.forEach((reload) => reload())
}
