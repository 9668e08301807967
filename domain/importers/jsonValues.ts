import { isJsonObject, type JsonObject } from "@/domain/json"

// PostgreSQL cannot store NUL, and the other control characters are invisible in the editor.
const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]|\ufeff/gu
const LINE_BREAKS = /\r\n?|[\u2028\u2029]/g
const HORIZONTAL_SPACES = /[\t \u00a0]+/g

/** Returns a string or number as trimmed text, and any other value as an empty string. */
export function readText(value: unknown): string {
  if (typeof value === "number") return String(value)
  if (typeof value !== "string") return ""
  return value
    .replace(LINE_BREAKS, "\n")
    .replace(CONTROL_CHARACTERS, "")
    .replace(HORIZONTAL_SPACES, " ")
    .trim()
}

export function readSingleLine(value: unknown): string {
  return readText(value).replace(/\s+/g, " ")
}

/** Exporters write a list of one item as the bare item, and an empty list as null. */
export function readList(value: unknown): unknown[] {
  if (Array.isArray(value)) return value
  return value === null || value === undefined ? [] : [value]
}

export function readObjects(value: unknown): JsonObject[] {
  return readList(value).filter(isJsonObject)
}

/** Returns the non-empty lines of a string, or of each string in a list. */
export function readLines(value: unknown): string[] {
  return readList(value)
    .flatMap((item) => readText(item).split("\n"))
    .map((line) => line.trim())
    .filter(Boolean)
}

/** Reads a name that is written either as a string or as `{ name }`. */
export function readName(value: unknown): string {
  return readSingleLine(isJsonObject(value) ? value.name : value)
}

export function readNames(value: unknown): string[] {
  return readList(value).map(readName).filter(Boolean)
}

export function readPositiveNumber(value: unknown): number | null {
  const number = Number(readText(value))
  return Number.isFinite(number) && number > 0 ? number : null
}
