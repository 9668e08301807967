import { isDeepStrictEqual } from "node:util"

import type { JsonObject } from "@/domain/json"
import type { PushedChange } from "@/services/sync/protocol"

export const MERGED_LISTS = ["tags", "groupIds", "photoUrls", "scenePhotoUrls", "audioUrls"]

export interface ModelRecord {
  collection: string
  /** A user id, or the id of the owning group. */
  owner: string
  fields: JsonObject
}

export function getList(fields: JsonObject, name: string): string[] {
  return (fields[name] ?? []) as string[]
}

/** What docs/sync.md says the server does. It shares no code with the app or the server. */
export class ReferenceModel {
  readonly records = new Map<string, ModelRecord>()
  /** Member ids by group id, longest-standing first. The first member owns the group. */
  readonly groups = new Map<string, string[]>()
  /** The server chooses the ids of these, so only their content is known. */
  readonly conflictCopies: { owner: string; steps: string[] }[] = []
  private readonly outcomes = new Map<string, boolean>()

  hasOutcome(changeId: string): boolean {
    return this.outcomes.has(changeId)
  }

  /** Returns whether the change is applied. A repeat gets the first outcome and has no effect. */
  push(userId: string, change: PushedChange): boolean {
    const outcome = this.outcomes.get(change.changeId) ?? this.applyChange(userId, change)
    this.outcomes.set(change.changeId, outcome)
    return outcome
  }

  addMember(groupId: string, userId: string): void {
    this.groups.set(groupId, [...(this.groups.get(groupId) ?? []), userId])
  }

  removeMember(groupId: string, userId: string): void {
    const memberIds = this.groups.get(groupId)!.filter((id) => id !== userId)
    if (memberIds.length > 0) this.groups.set(groupId, memberIds)
    else this.groups.delete(groupId)
    for (const record of this.records.values()) {
      if (record.owner === userId) this.dropForeignGroups(record)
    }
  }

  canRead(userId: string, record: ModelRecord): boolean {
    if (this.canWrite(userId, record.owner)) return true
    const { collection, fields } = record
    const isShareable =
      collection === "events" || (collection === "recipes" && fields.visibility !== "private")
    return (
      isShareable &&
      !fields.deleted &&
      getList(fields, "groupIds").some((groupId) => this.isMember(userId, groupId))
    )
  }

  private isMember(userId: string, groupId: string): boolean {
    return this.groups.get(groupId)?.includes(userId) ?? false
  }

  private canWrite(userId: string, owner: string): boolean {
    return owner === userId || this.isMember(userId, owner)
  }

  private applyChange(userId: string, change: PushedChange): boolean {
    const { collection, recordId, changedFields, baseFields } = change
    const current = this.records.get(recordId)
    const owner = current?.owner ?? (changedFields.groupId as string | null) ?? userId
    const isComplete = current !== undefined || "createdAt" in changedFields
    if (!isComplete || !this.canWrite(userId, owner)) return false

    const record = { collection, owner, fields: { ...current?.fields, ...changedFields } }
    if (current) {
      record.fields.createdAt = current.fields.createdAt
      for (const name of MERGED_LISTS.filter((list) => list in changedFields)) {
        const [base, changed] = [getList(baseFields, name), getList(changedFields, name)]
        const items = new Set(getList(current.fields, name))
        base.filter((item) => !changed.includes(item)).forEach((item) => items.delete(item))
        changed.filter((item) => !base.includes(item)).forEach((item) => items.add(item))
        record.fields[name] = [...items]
      }
      this.keepOverwrittenSteps(current, change)
    }
    this.dropForeignGroups(record)
    this.records.set(recordId, record)
    return true
  }

  private keepOverwrittenSteps({ owner, fields }: ModelRecord, change: PushedChange): void {
    const steps = getList(fields, "steps")
    const isSeen = [change.baseFields.steps, change.changedFields.steps].some((otherSteps) =>
      isDeepStrictEqual(steps, otherSteps),
    )
    if ("steps" in change.changedFields && steps.length > 0 && !isSeen) {
      this.conflictCopies.push({ owner, steps })
    }
  }

  private dropForeignGroups({ owner, fields }: ModelRecord): void {
    if (!("groupIds" in fields)) return
    fields.groupIds = getList(fields, "groupIds").filter((id) => this.isMember(owner, id))
  }
}
