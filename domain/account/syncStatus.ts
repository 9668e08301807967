export type SyncStatus = "expired" | "offline" | "unavailable" | "syncing" | "failed" | "synced"

export interface SyncFacts {
  isSessionExpired: boolean
  isOffline: boolean
  /** The latest attempt got an error from the server. */
  hasError: boolean
  isRunning: boolean
  /** Records and files that are queued, without the rejected ones. */
  pendingCount: number
  failedCount: number
}

/** Returns the status that most needs the user's attention. */
export function getSyncStatus(facts: SyncFacts): SyncStatus {
  if (facts.isSessionExpired) return "expired"
  if (facts.isOffline) return "offline"
  if (facts.hasError) return "unavailable"
  if (facts.isRunning || facts.pendingCount > 0) return "syncing"
  return facts.failedCount > 0 ? "failed" : "synced"
}
