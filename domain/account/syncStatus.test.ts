import { getSyncStatus } from "./syncStatus"

const IDLE = {
  isSessionExpired: false,
  isOffline: false,
  hasError: false,
  isRunning: false,
  pendingCount: 0,
  failedCount: 0,
}

test.each([
  [{}, "synced"],
  [{ pendingCount: 1 }, "syncing"],
  [{ failedCount: 1 }, "failed"],
  [{ hasError: true, isRunning: true }, "unavailable"],
  [{ isOffline: true, hasError: true }, "offline"],
  [{ isSessionExpired: true, isOffline: true }, "expired"],
])("the status for %j is %s", (facts, expected) => {
  expect(getSyncStatus({ ...IDLE, ...facts })).toBe(expected)
})
