import { isEqualJson, type JsonObject } from "./json"

export const MEDIA_FIELDS = ["photoUrls", "scenePhotoUrls", "audioUrls"]

/** Lists whose additions and removals merge. Every other field is replaced whole. */
const MERGED_LIST_FIELDS = new Set([...MEDIA_FIELDS, "tags", "groupIds"])

export interface Change {
  changedFields: JsonObject
  /** For each changed list, the value that the edit started from. */
  baseFields: JsonObject
  /** ISO timestamp, shown as `updatedAt` until the server sets its own. It is not sent. */
  changedAt: string
}

function toList(value: unknown): unknown[] {
  return Array.isArray(value) ? value : []
}

function subtractList(list: unknown[], excluded: unknown[]): unknown[] {
  return list.filter((item) => !excluded.includes(item))
}

/** Applies to `current` the additions and removals between `base` and `changed`. */
function mergeList(current: unknown[], base: unknown[], changed: unknown[]): unknown[] {
  return [
    ...subtractList(changed, subtractList(base, current)),
    ...subtractList(current, [...base, ...changed]),
  ]
}

/** Returns the fields that the server holds after it applies `change` to `fields`. */
export function applyChange(fields: JsonObject, change: Change): JsonObject {
  const result = { ...fields, ...change.changedFields }
  for (const name of MERGED_LIST_FIELDS) {
    if (!(name in change.changedFields && name in fields)) continue
    result[name] = mergeList(
      toList(fields[name]),
      toList(change.baseFields[name]),
      toList(change.changedFields[name]),
    )
  }
  return result
}

/** Returns the change from `originalFields` to `editedFields`, or null when nothing differs. */
export function createChange(
  originalFields: JsonObject,
  editedFields: JsonObject,
  changedAt: string,
): Change | null {
  const change: Change = { changedFields: {}, baseFields: {}, changedAt }
  for (const [name, value] of Object.entries(editedFields)) {
    const originalValue = originalFields[name]
    if (isEqualJson(originalValue, value)) continue
    change.changedFields[name] = value
    if (Array.isArray(originalValue)) change.baseFields[name] = originalValue
  }
  return Object.keys(change.changedFields).length > 0 ? change : null
}

/** Returns one change with the effect of `earlier` followed by `later`. */
export function mergeChanges(earlier: Change | null, later: Change): Change {
  if (!earlier) return later
  const baseFields = { ...earlier.baseFields }
  for (const [name, laterBase] of Object.entries(later.baseFields)) {
    if (!(name in earlier.changedFields)) {
      baseFields[name] = laterBase
    } else if (MERGED_LIST_FIELDS.has(name)) {
      baseFields[name] = mergeListBases(name, earlier, later)
    }
  }
  const changedFields = applyChange(earlier.changedFields, later)
  return { changedFields, baseFields, changedAt: later.changedAt }
}

// A pull between two edits can bring items that the earliest base lacks. The merged base holds
// them too; otherwise keeping one would count as an addition, and removing one as nothing.
function mergeListBases(name: string, earlier: Change, later: Change): unknown[] {
  const earlierBase = toList(earlier.baseFields[name])
  const laterBase = toList(later.baseFields[name])
  const laterList = toList(later.changedFields[name])
  const earlierAdditions = subtractList(toList(earlier.changedFields[name]), earlierBase)
  const additions = [
    ...subtractList(laterList, laterBase),
    ...subtractList(earlierAdditions, subtractList(laterBase, laterList)),
  ]
  return subtractList([...new Set([...earlierBase, ...laterBase])], additions)
}
