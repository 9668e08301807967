import type { Network } from "@/services/device/network"
import { openSocket } from "@/services/realtime/openSocket"

/** Talks to the real server. The browser's offline mode stands in for airplane mode. */
export const browserNetwork: Network = {
  fetch: (request, signal) => fetch(request, { signal }),
  openSocket,
  subscribe(listener) {
    listener(navigator.onLine)
    const controller = new AbortController()
    for (const event of ["online", "offline"]) {
      window.addEventListener(event, () => listener(navigator.onLine), controller)
    }
    return () => controller.abort()
  },
}
