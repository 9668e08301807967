import { isJsonObject, type JsonObject } from "@/domain/json"

// A valid surrogate pair matches the first alternative, so the second matches only lone halves.
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g

/** Removes NUL and replaces lone surrogates with U+FFFD. PostgreSQL stores neither. */
export function sanitizeText(text: string): string {
  return text
    .replace(SURROGATES, (match) => (match.length === 2 ? match : "\uFFFD"))
    .replaceAll("\0", "")
}

function sanitizeValue(value: unknown): unknown {
  if (typeof value === "string") return sanitizeText(value)
  if (Array.isArray(value)) return value.map(sanitizeValue)
  return isJsonObject(value) ? sanitizeFields(value) : value
}

/** Returns a deep copy of `fields` with every string sanitized and `undefined` values omitted. */
export function sanitizeFields(fields: JsonObject): JsonObject {
  const sanitizedFields: JsonObject = {}
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) sanitizedFields[name] = sanitizeValue(value)
  }
  return sanitizedFields
}
