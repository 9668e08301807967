import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network"

import { openSocket, type Socket, type SocketOptions } from "@/services/realtime/openSocket"

export interface Network {
  fetch(request: Request, signal: AbortSignal): Promise<Response>
  openSocket(options: SocketOptions): Socket
  /** Reports the state of the link, and its changes. A connected link does not imply that the server is reachable. */
  subscribe(listener: (isConnected: boolean) => void): () => void
}

export const expoNetwork: Network = {
  fetch: (request, signal) => fetch(request, { signal }),
  openSocket,
  subscribe(listener) {
    const reportState = (state: NetworkState): void => listener(state.isConnected === true)
    // Android emits no event for an app that starts in airplane mode.
    void getNetworkStateAsync().then(reportState)
    const subscription = addNetworkStateListener(reportState)
    return () => subscription.remove()
  },
}
