import { isEqualJson, type JsonObject } from "@/domain/json"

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
  const changedFields = { ...earlier.changedFields, ...later.changedFields }
  const baseFields = { ...earlier.baseFields }
  for (const name of Object.keys(later.changedFields)) {
    if (!(name in earlier.changedFields)) {
      if (name in later.baseFields) baseFields[name] = later.baseFields[name]
    } else if (MERGED_LIST_FIELDS.has(name)) {
      const { base, changed } = mergeListEdits(getListEdit(earlier, name), getListEdit(later, name))
      baseFields[name] = base
      changedFields[name] = changed
    }
  }
  return { changedFields, baseFields, changedAt: later.changedAt }
}

interface ListEdit {
  base: unknown[]
  changed: unknown[]
}

function getListEdit(change: Change, name: string): ListEdit {
  return { base: toList(change.baseFields[name]), changed: toList(change.changedFields[name]) }
}

// A pull between two edits can bring items that the earliest base lacks. Against that base,
// keeping such an item would count as an addition, and removing it as nothing.
function mergeListEdits(earlier: ListEdit, later: ListEdit): ListEdit {
  const listAdditions = ({ base, changed }: ListEdit) => subtractList(changed, base)
  const listRemovals = ({ base, changed }: ListEdit) => subtractList(base, changed)
  const additions = [
    ...subtractList(listAdditions(earlier), listRemovals(later)),
    ...listAdditions(later),
  ]
  const removals = [
    ...subtractList(listRemovals(earlier), listAdditions(later)),
    ...listRemovals(later),
  ]
  const changed = [...new Set([...subtractList(later.changed, removals), ...additions])]
  return { changed, base: [...new Set([...subtractList(changed, additions), ...removals])] }
}
