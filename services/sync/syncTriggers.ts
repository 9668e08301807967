import type { ServiceDevice, Services } from "@/services/createServices"

/** Socket events are lost while the server's Redis is down, so the device also polls. */
const POLL_INTERVAL_MS = 60_000
const PROBE_INTERVAL_MS = 5000

export function refreshServerData(services: Services<ServiceDevice>): void {
  services.storageQueue.startWriting()
  void services.sync.run()
  void services.queryClient.invalidateQueries()
  // A failure here is also a failure of the sync above, which reports it.
  if (services.account.store.getState().token) services.account.refresh().catch(() => {})
}

/** Ties syncing to the session, the network and the socket. Returns the function that ends it. */
export function startSyncTriggers(services: Services<ServiceDevice>): () => void {
  const { account, api, connection, device, realtime, sync } = services

  function applyToken(token: string | null): void {
    sync.cancel()
    if (token === null) return realtime.disconnect()
    realtime.connect(token)
    refreshServerData(services)
  }

  function applyLinkState(isConnected: boolean): void {
    // A request that began on the previous link may hang until its timeout.
    if (connection.store.getState().isOffline && isConnected) sync.cancel()
    connection.setOffline(!isConnected)
  }

  // Only a response ends the offline state, and a guest sends no other request. The Connection
  // records the outcome.
  function probeServer(): void {
    if (connection.store.getState().isOffline) api.GET("/health").catch(() => {})
  }

  const unsubscribeFunctions = [
    account.store.subscribe(({ token }, previous) => {
      if (token !== previous.token) applyToken(token)
    }),
    connection.store.subscribe(({ isOffline }) => {
      if (!isOffline) refreshServerData(services)
    }),
    device.network.subscribe(applyLinkState),
    realtime.subscribe("sync:changed", () => void sync.run()),
    realtime.subscribe("connect", () => refreshServerData(services)),
    // The outcome tells whether the device is offline or the session was revoked.
    realtime.subscribe("disconnect", () => void sync.run()),
  ]
  const timers = [
    setInterval(() => void sync.run(), POLL_INTERVAL_MS),
    setInterval(probeServer, PROBE_INTERVAL_MS),
  ]
  sync.setEnabled(true)
  applyToken(account.store.getState().token)

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
    timers.forEach((timer) => clearInterval(timer))
    realtime.disconnect()
    sync.setEnabled(false)
  }
}
