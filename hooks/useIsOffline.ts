import { useStore } from "zustand"

import { useServices } from "./useServices"

/** True when the link is down, or the latest request got no response. */
export function useIsOffline(): boolean {
  return useStore(useServices().connection.store, (state) => state.isOffline)
}
