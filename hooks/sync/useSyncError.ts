import { useStore } from "zustand"

import type { SyncError } from "@/domain/sync/localRecord"
import { useServices } from "@/hooks/useServices"

/** Why the server rejected the record's change, or null. */
export function useSyncError(collection: string, recordId: string): SyncError | null {
  const { records } = useServices()
  return useStore(records.store, () => records.getSyncError(collection, recordId))
}
