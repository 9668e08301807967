import { addNetworkStateListener } from "expo-network"

import { openSocket, type Socket, type SocketOptions } from "@/services/realtime/openSocket"

export interface Network {
  fetch(request: Request, signal: AbortSignal): Promise<Response>
  openSocket(options: SocketOptions): Socket
  /** Reports link changes. A connected link does not imply that the server is reachable. */
  subscribe(listener: (isConnected: boolean) => void): () => void
}

export const expoNetwork: Network = {
  fetch: (request, signal) => fetch(request, { signal }),
  openSocket,
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected === true))
    return () => subscription.remove()
  },
}
