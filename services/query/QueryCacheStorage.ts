import { createSyncStoragePersister } from "@tanstack/query-sync-storage-persister"
import type { DehydratedState, Query, QueryClient } from "@tanstack/react-query"
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  removeOldestQuery,
  type PersistedClient,
  type Persister,
} from "@tanstack/react-query-persist-client"

import { isJsonObject, parseJsonObject } from "@/domain/json"
import { ApiError } from "@/services/api/ApiError"
import type { Device } from "@/services/device/device"

const STORAGE_KEY = "queryCache"
/** Increment when the shape of a cached response changes. */
const CACHE_FORMAT_VERSION = 1

type StoredQuery = DehydratedState["queries"][number]

/** Keeps the signed-in account's queries on the device, without expiry, for offline reading. */
export class QueryCacheStorage {
  private readonly persister: Persister
  private unsubscribe: (() => void) | undefined

  constructor(
    private readonly queryClient: QueryClient,
    storage: Device["cacheStorage"],
  ) {
    this.persister = createSyncStoragePersister({
      storage,
      key: STORAGE_KEY,
      serialize: serializeCache,
      deserialize: parseCache,
      retry: removeOldestQuery,
    })
  }

  /** Restores the cache if `accountId` wrote it, and stores every later change. */
  async open(accountId: string): Promise<void> {
    this.unsubscribe?.()
    const options = {
      queryClient: this.queryClient,
      persister: this.persister,
      buster: `${CACHE_FORMAT_VERSION}:${accountId}`,
    }
    await persistQueryClientRestore({ ...options, maxAge: Infinity })
    this.unsubscribe = persistQueryClientSubscribe({
      ...options,
      dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
    })
  }

  async clear(): Promise<void> {
    this.unsubscribe?.()
    await this.persister.removeClient()
    this.queryClient.clear()
  }
}

// A query whose refetch failed keeps its data, unless the server said that access has ended.
function shouldDehydrateQuery({ state, meta }: Query): boolean {
  const isRefused = state.error instanceof ApiError && state.error.isRefusal
  return state.data !== undefined && meta?.persist !== false && !isRefused
}

function keepFirstPage(data: unknown): unknown {
  if (!isJsonObject(data) || !Array.isArray(data.pages) || !Array.isArray(data.pageParams)) {
    return data
  }
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
}

function serializeCache(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query): StoredQuery => ({
    ...query,
    promise: undefined,
    state: {
      ...query.state,
      data: keepFirstPage(query.state.data),
      status: "success",
      error: null,
      fetchFailureReason: null,
    },
  }))
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } })
}

function isStoredQuery(query: unknown): query is StoredQuery {
  return (
    isJsonObject(query) &&
    Array.isArray(query.queryKey) &&
    typeof query.queryHash === "string" &&
    isJsonObject(query.state)
  )
}

/** A corrupt cache gets an empty buster, which makes the persister discard it. */
function parseCache(text: string): PersistedClient {
  const client = parseJsonObject(text)
  const queries = isJsonObject(client?.clientState) ? client.clientState.queries : null
  return {
    timestamp: Date.now(),
    buster: typeof client?.buster === "string" ? client.buster : "",
    clientState: {
      mutations: [],
      queries: Array.isArray(queries) ? queries.filter(isStoredQuery) : [],
    },
  }
}
