import assert from "node:assert/strict"

import type { JsonObject } from "@/domain/json"
import type { PushedChange } from "@/services/sync/protocol"

import { getList, MERGED_LISTS } from "./ReferenceModel"

interface Write {
  value: string
  isStored: boolean
}

/**
 * Returns what an edit writes, as JSON text by target. A target is a field of a record, or one
 * item of a merged list, whose value says whether the item is added.
 */
export function listWrites(
  recordId: string,
  changedFields: JsonObject,
  baseFields: JsonObject,
): [target: string, value: string][] {
  return Object.entries(changedFields).flatMap(([name, value]): [string, string][] => {
    if (!MERGED_LISTS.includes(name)) return [[`${recordId} ${name}`, JSON.stringify(value)]]
    const [base, changed] = [getList(baseFields, name), getList(changedFields, name)]
    return [...base, ...changed]
      .filter((item) => base.includes(item) !== changed.includes(item))
      .map((item) => [`${recordId} ${name} ${item}`, String(changed.includes(item))])
  })
}

/** Compares what the user did on one device, between sign-outs, with what the server applied. */
export class WriteLedger {
  /** Photos that were added on the device. */
  readonly photoUrls: string[] = []
  private readonly userWrites = new Map<string, Write[]>()
  private readonly lastAppliedValues = new Map<string, string>()

  /** Returns the function to call when the app reports that the edit is stored. */
  addEdit(recordId: string, changedFields: JsonObject, baseFields: JsonObject): () => void {
    const writes = listWrites(recordId, changedFields, baseFields).map(([target, value]) => {
      const write = { value, isStored: false }
      this.userWrites.set(target, [...(this.userWrites.get(target) ?? []), write])
      return write
    })
    return () => writes.forEach((write) => (write.isStored = true))
  }

  addAppliedChange({ recordId, changedFields, baseFields }: PushedChange): void {
    for (const [target, value] of listWrites(recordId, changedFields, baseFields)) {
      this.lastAppliedValues.set(target, value)
    }
  }

  /** The user was shown that these writes failed, and discarded them. */
  discardRecord(recordId: string): void {
    for (const target of this.userWrites.keys()) {
      if (target.startsWith(recordId)) this.userWrites.delete(target)
    }
  }

  /** A crash may lose a write that was not yet stored, and nothing may lose one that was. */
  assertNoLostWrite(failedRecordIds: string[]): void {
    for (const [target, writes] of this.userWrites) {
      const lastStoredIndex = writes.findLastIndex(({ isStored }) => isStored)
      if (lastStoredIndex === -1 || failedRecordIds.some((id) => target.startsWith(id))) continue
      const expectedValues = writes.slice(lastStoredIndex).map(({ value }) => value)
      const appliedValue = this.lastAppliedValues.get(target)
      assert.ok(
        appliedValue !== undefined && expectedValues.includes(appliedValue),
        `Lost write: ${target} was set to ${expectedValues[0]}, last applied ${appliedValue}`,
      )
    }
  }
}
