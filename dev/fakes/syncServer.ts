import type { JsonObject } from "@/domain/json"
import { applyChange } from "@/domain/sync/changes"
import type { PushedChange } from "@/services/sync/protocol"
import type { Account } from "@/stores/accountStore"

import type { FakeNetwork, FakeRequest } from "./network"

export interface FakeSyncServer {
  /** Writes a record as another device or member would, and notifies the app. Null removes it. */
  setRecord(collection: string, recordId: string, record: JsonObject | null): void
  getRecord(recordId: string): JsonObject | null
  /** While set, every pushed change is rejected with this error. */
  rejection: { code: string; message: string } | null
}

/** Serves the sync and media routes of one account, for tests that need no real server. */
export function attachFakeSyncServer(network: FakeNetwork, account: Account): FakeSyncServer {
  const entries: { collection: string; recordId: string; record: JsonObject | null }[] = []
  const server: FakeSyncServer = {
    rejection: null,
    getRecord: (id) => entries.filter(({ recordId }) => recordId === id).at(-1)?.record ?? null,
    setRecord(collection, recordId, record) {
      entries.push({ collection, recordId, record })
      network.emitServerEvent("sync:changed")
    },
  }

  function applyPushedChange({ changeId, collection, recordId, ...change }: PushedChange) {
    if (server.rejection) return { changeId, status: "rejected" as const, ...server.rejection }
    const { groupId } = change.changedFields
    const updatedAt = new Date().toISOString()
    const currentRecord = server.getRecord(recordId) ?? {
      id: recordId,
      ownerId: groupId ? null : account.id,
      ...(groupId !== undefined && { addedBy: account.id }),
    }
    const record = { ...applyChange(currentRecord, { ...change, changedAt: updatedAt }), updatedAt }
    entries.push({ collection, recordId, record })
    return { changeId, status: "applied" as const, record }
  }

  function handlePush({ body }: FakeRequest): { results: object[] } {
    return { results: (body.changes as PushedChange[]).map(applyPushedChange) }
  }

  network.setHandler("POST /sync/push", handlePush)
  network.setHandler("POST /sync/migrate", handlePush)
  network.setHandler("POST /sync/pull", ({ body }) => ({
    entries: entries.slice(Number(body.cursor)),
    cursor: entries.length,
    hasMore: false,
  }))
  network.setHandler("PUT /media/{id}", ({ route }) => ({ url: route.slice("PUT ".length) }))
  network.setHandler("GET /health", () => ({}))
  return server
}
