import type { JsonObject } from "@/domain/sync/json"

export interface PushedChange {
  changeId: string
  collection: string
  recordId: string
  changedFields: JsonObject
  baseFields: JsonObject
}

export type PushResult =
  | { changeId: string; status: "applied"; record: JsonObject | null }
  | { changeId: string; status: "rejected"; code: string; message: string }
