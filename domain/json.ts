export type JsonObject = Record<string, unknown>

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value)
}

/** Returns the object that `text` encodes, or null for invalid JSON and for any other value. */
export function parseJsonObject(text: string | null): JsonObject | null {
  try {
    const value: unknown = JSON.parse(text ?? "null")
    return isJsonObject(value) ? value : null
  } catch {
    return null
  }
}

export function isEqualJson(first: unknown, second: unknown): boolean {
  if (first === second) return true
  if (Array.isArray(first) && Array.isArray(second)) {
    return (
      first.length === second.length &&
      first.every((item, index) => isEqualJson(item, second[index]))
    )
  }
  if (!isJsonObject(first) || !isJsonObject(second)) return false
  const keys = Object.keys(first)
  return (
    keys.length === Object.keys(second).length &&
    keys.every((key) => isEqualJson(first[key], second[key]))
  )
}
