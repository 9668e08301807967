import type { QueryClient } from "@tanstack/react-query"

import { createAccountStore } from "@/stores/accountStore"
import { hydratePersistedStores } from "@/stores/createPersistedStore"

import { AccountService } from "./account/AccountService"
import { Connection } from "./api/Connection"
import { createApi, type Api } from "./api/createApi"
import type { Device } from "./device/device"
import { createUsageCheck } from "./media/createUsageCheck"
import { Media } from "./media/Media"
import { MediaServer } from "./media/MediaServer"
import { createQueryClient } from "./query/createQueryClient"
import { QueryCacheStorage } from "./query/QueryCacheStorage"
import { Realtime } from "./realtime/Realtime"
import { loadStorage } from "./sync/loadStorage"
import { LocalDatabase } from "./sync/LocalDatabase"
import { Records } from "./sync/Records"
import { splitLargeValues } from "./sync/splitLargeValues"
import { StorageQueue } from "./sync/StorageQueue"
import { Sync } from "./sync/Sync"
import { refreshServerData, startSyncTriggers } from "./sync/syncTriggers"

/** The capabilities that the services use. Benchmarks and the simulation supply only these. */
export type ServiceDevice = Pick<
  Device,
  "cacheStorage" | "ids" | "mediaFiles" | "network" | "recordStorage" | "secretStorage"
>

export interface Services<FullDevice extends ServiceDevice = Device> {
  device: FullDevice
  apiUrl: string
  account: AccountService
  api: Api
  connection: Connection
  media: Media
  queryClient: QueryClient
  realtime: Realtime
  records: Records
  storageQueue: StorageQueue
  sync: Sync
  /** Loads the device's data, and starts syncing without waiting for the network. */
  start(): Promise<void>
  /** Syncs, and refetches the queries in use. Call it when the app comes to the foreground. */
  refresh(): void
  /** Ends every request and timer. `start` resumes them, without loading the data again. */
  stop(): void
}

export function createServices<FullDevice extends ServiceDevice>({
  device,
  apiUrl,
}: {
  device: FullDevice
  apiUrl: string
}): Services<FullDevice> {
  const { ids, mediaFiles, network, secretStorage } = device
  const accountStore = createAccountStore()
  const recordStorage = splitLargeValues(device.recordStorage, ids.createUuid)
  const queue = new StorageQueue(recordStorage)
  const database = new LocalDatabase(queue)
  const connection = new Connection(accountStore, () => void account.expireSession())
  const api = createApi(apiUrl, network, connection)
  const queryClient = createQueryClient()
  const queryCache = new QueryCacheStorage(queryClient, device.cacheStorage)
  const server = new MediaServer({ apiUrl, connection, mediaFiles, network })
  const media = new Media({ connection, database, ids, mediaFiles, queue, server })
  const dependencies = { accountStore, api, database, ids, media, queue }
  const sync = new Sync(dependencies)
  const account: AccountService = new AccountService({
    ...dependencies,
    queryCache,
    recordStorage,
    secretStorage,
  })
  let isStarted = false
  let loading: Promise<void> | undefined
  let stopSyncTriggers: (() => void) | undefined

  async function loadLocalData(): Promise<void> {
    hydratePersistedStores(device.cacheStorage)
    const values = await loadStorage(recordStorage, queue)
    await mediaFiles.open()
    database.load(values)
    media.load(values)
    await account.load(values)
    // A file that cannot be deleted now is tried again at the next start.
    media.removeUnusedFiles(createUsageCheck(database, device.cacheStorage)).catch(() => {})
  }

  const services: Services<FullDevice> = {
    device,
    apiUrl,
    account,
    api,
    connection,
    media,
    queryClient,
    realtime: new Realtime(network, apiUrl),
    records: new Records({ ...dependencies, onWrite: () => void sync.run() }),
    storageQueue: queue,
    sync,
    async start() {
      isStarted = true
      queue.resume()
      loading ??= loadLocalData().catch((error: unknown) => {
        loading = undefined
        throw error
      })
      await loading
      if (isStarted) stopSyncTriggers ??= startSyncTriggers(services)
    },
    refresh: () => refreshServerData(services),
    stop() {
      isStarted = false
      stopSyncTriggers?.()
      stopSyncTriggers = undefined
      queue.pause()
    },
  }
  return services
}
