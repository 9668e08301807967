import type { JsonObject } from "@/domain/json"
import { RECORD_DEFAULTS } from "@/domain/records/defaults"
import type { Collection, RecordsByCollection } from "@/domain/records/types"

export const COLLECTIONS = Object.keys(RECORD_DEFAULTS) as Collection[]

/** Values of the fields that the server sets, until it has set them. */
const SERVER_FIELD_DEFAULTS: Record<Collection, JsonObject> = {
  recipes: { ownerId: null, isOfficial: false },
  meal_records: { ownerId: null },
  events: { ownerId: null },
  plan_entries: { ownerId: null, addedBy: null },
  shopping_items: { ownerId: null, addedBy: null },
  favorites: { ownerId: null },
}

const REQUIRED_TEXT_FIELDS: Record<Collection, string[]> = {
  recipes: ["createdAt", "title", "note"],
  meal_records: ["createdAt", "date", "title", "note"],
  events: ["createdAt", "date", "title", "note"],
  plan_entries: ["createdAt", "date", "type", "text"],
  shopping_items: ["createdAt", "name", "unit"],
  favorites: ["createdAt", "recipeId"],
}

const LIST_FIELDS = Object.fromEntries(
  COLLECTIONS.map((collection) => [
    collection,
    Object.entries(RECORD_DEFAULTS[collection])
      .filter(([, defaultValue]) => Array.isArray(defaultValue))
      .map(([name]) => name),
  ]),
) as Record<Collection, string[]>

/** A newer server may sync collections that this release does not know. */
export function isCollection(name: string): name is Collection {
  return name in SERVER_FIELD_DEFAULTS
}

/**
 * Returns `fields` as a record with defaults filled, or null when they are incomplete, as they are
 * when access to the record ended while a change to it was queued.
 */
export function toRecord<C extends Collection>(
  collection: C,
  id: string,
  fields: JsonObject,
): RecordsByCollection[C] | null {
  const record: JsonObject = {
    ...RECORD_DEFAULTS[collection],
    ...SERVER_FIELD_DEFAULTS[collection],
    ...fields,
    id,
  }
  const isComplete =
    REQUIRED_TEXT_FIELDS[collection].every((name) => typeof record[name] === "string") &&
    LIST_FIELDS[collection].every((name) => Array.isArray(record[name]))
  return isComplete ? (record as unknown as RecordsByCollection[C]) : null
}
