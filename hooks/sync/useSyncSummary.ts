import { useStore } from "zustand"

import { getSyncStatus, type SyncStatus } from "@/domain/account/syncStatus"
import type { SyncError } from "@/domain/sync/localRecord"
import { useIsSessionExpired } from "@/hooks/useAccount"
import { useIsOffline } from "@/hooks/useIsOffline"
import { useServices } from "@/hooks/useServices"

interface SyncSummary {
  status: SyncStatus
  pendingCount: number
  failedCount: number
  /** Records and files that exist only on this device: pending and failed together. */
  unsyncedCount: number
  failedKeys: readonly string[]
  mediaErrors: SyncError[]
}

export function useSyncSummary(): SyncSummary {
  const { account, media, records, sync } = useServices()
  const { failedKeys, unsyncedCount: unsyncedRecordCount } = useStore(records.store)
  const { isRunning, error } = useStore(sync.store)
  const isChangingSession = useStore(account.store, (state) => state.isChangingSession)
  const isSessionExpired = useIsSessionExpired()
  const isOffline = useIsOffline()
  useStore(media.store)

  const unsyncedFiles = media.listUnsynced()
  const mediaErrors = unsyncedFiles.flatMap(({ syncError }) => syncError ?? [])
  const unsyncedCount = unsyncedRecordCount + unsyncedFiles.length
  const failedCount = failedKeys.length + mediaErrors.length
  const pendingCount = unsyncedCount - failedCount
  const status = getSyncStatus({
    isSessionExpired,
    isOffline,
    hasError: error !== null,
    isRunning: isRunning || isChangingSession,
    pendingCount,
    failedCount,
  })
  return { status, pendingCount, failedCount, unsyncedCount, failedKeys, mediaErrors }
}
