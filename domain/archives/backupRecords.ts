/** Validates a backup's records, so that a guest never stores one that the server would reject. */
import { isValid } from "date-fns/isValid"
import { parseISO } from "date-fns/parseISO"

import { isJsonObject } from "@/domain/json"
import { LIMITS } from "@/domain/limits"
import { RECORD_DEFAULTS } from "@/domain/records/defaults"
import type { Collection } from "@/domain/records/types"
import { countCodePoints } from "@/domain/text/codePoints"

import type { MediaUrls } from "./backupFormat"

export interface BackupRecord extends MediaUrls {
  id: string
  createdAt: string
  [field: string]: unknown
}

// Plain predicates, because yup needs seconds for a large journal on an engine without a JIT.
type Check = (value: unknown) => boolean
type Checks = Record<string, Check>

const UUID = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/

const matches =
  (pattern: RegExp): Check =>
  (value) =>
    typeof value === "string" && pattern.test(value)
const isText =
  (maxLength: number): Check =>
  (value) =>
    typeof value === "string" && (value.length <= maxLength || countCodePoints(value) <= maxLength)
const isListOf =
  (check: Check, maxCount: number): Check =>
  (value) =>
    Array.isArray(value) && value.length <= maxCount && value.every(check)
const isOneOf =
  (...options: unknown[]): Check =>
  (value) =>
    options.includes(value)
const isNullOr =
  (check: Check): Check =>
  (value) =>
    value === null || check(value)
const isAllOf =
  (...checks: Check[]): Check =>
  (value) =>
    checks.every((check) => check(value))
const hasFields =
  (checks: Checks): Check =>
  (value) =>
    isJsonObject(value) && Object.entries(checks).every(([key, check]) => check(value[key]))

const isBoolean = isOneOf(true, false)
const isReference = isNullOr(matches(UUID))
const isRealDate: Check = (value) => isValid(parseISO(String(value)))
const isDate = isAllOf(matches(/^[1-9]\d{3}-\d\d-\d\d$/), isRealDate)
const isTimestamp = isAllOf(matches(/^(?:19|[2-8]\d)\d\d-.+T.+(?:Z|[+-]\d\d:\d\d)$/), isRealDate)
const isTitle = isText(LIMITS.titleLength)
const isRequiredTitle = isAllOf(isTitle, matches(/\S/))
const isNote = isText(LIMITS.noteLength)
const isPhotoList = isListOf(isText(LIMITS.urlLength), LIMITS.photoCount)
const isServings: Check = (value) =>
  Number.isInteger(value) && Number(value) >= 1 && Number(value) <= LIMITS.servings
const isQuantity = isNullOr(
  (value) => typeof value === "number" && value >= 0 && value <= LIMITS.quantity,
)

const ITEM_CHECKS: Checks = {
  name: isText(LIMITS.ingredientNameLength),
  quantity: isQuantity,
  quantityMax: isQuantity,
  unit: isText(LIMITS.unitLength),
  note: isText(LIMITS.ingredientNoteLength),
}
const isIngredient = hasFields({ ...ITEM_CHECKS, section: isText(LIMITS.sectionLength) })

const FIELD_CHECKS: Record<Collection, Checks> = {
  recipes: {
    title: isRequiredTitle,
    baseServings: isServings,
    ingredients: isListOf(isIngredient, LIMITS.ingredientCount),
    steps: isListOf(isText(LIMITS.stepLength), LIMITS.stepCount),
    note: isNote,
    tags: isListOf(isText(LIMITS.tagLength), LIMITS.tagCount),
    photoUrls: isPhotoList,
    audioUrls: isListOf(isText(LIMITS.urlLength), LIMITS.audioCount),
    sourceRecipeId: isReference,
    sourceUrl: isNullOr(isAllOf(isText(LIMITS.urlLength), matches(/^https?:\/\/\S+$/i))),
    origin: isOneOf("manual", "photo", "voice", "meal", "text", "link", "archive"),
    isDraft: isBoolean,
  },
  events: {
    title: isRequiredTitle,
    date: isDate,
    yearly: isBoolean,
    scenePhotoUrls: isPhotoList,
    note: isNote,
  },
  meal_records: {
    date: isDate,
    kind: isOneOf("home", "out"),
    recipeId: isReference,
    title: isTitle,
    photoUrls: isPhotoList,
    note: isNote,
    restaurantName: isNullOr(isTitle),
    wantRevisit: isBoolean,
    eventId: isReference,
  },
  plan_entries: {
    date: isDate,
    type: isOneOf("recipe", "text", "eatOut", "special"),
    recipeId: isReference,
    text: isNote,
    servings: isNullOr(isServings),
  },
  shopping_items: {
    ...ITEM_CHECKS,
    recipeId: isReference,
    recipeTitle: isTitle,
    planEntryId: isReference,
    checked: isBoolean,
  },
  favorites: { recipeId: matches(UUID) },
}

/** Returns the known fields of `json`, with defaults for missing ones, or null if one is invalid. */
export function parseBackupRecord(collection: Collection, json: unknown): BackupRecord | null {
  if (!isJsonObject(json)) return null
  const checks = { id: matches(UUID), createdAt: isTimestamp, ...FIELD_CHECKS[collection] }
  const defaults: Record<string, unknown> = RECORD_DEFAULTS[collection]
  const record = Object.fromEntries(
    Object.keys(checks).map((key) => [key, json[key] ?? defaults[key]]),
  )
  return hasFields(checks)(record) ? (record as BackupRecord) : null
}
