import { gzipSync, strToU8, zipSync } from "fflate"

export const PHOTO_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3])
export const PHOTO_BASE64 = Buffer.from(PHOTO_BYTES).toString("base64")

/** Zips bytes and strings as they are, and any other value as JSON. */
export function createZip(entries: Record<string, unknown>) {
  return zipSync(
    Object.fromEntries(Object.entries(entries).map(([path, value]) => [path, toBytes(value)])),
  )
}

export function createPaprikaArchive(
  recipes: object[],
  otherEntries: Record<string, unknown> = {},
) {
  const entries = recipes.map((recipe, index) => [
    `${index}.paprikarecipe`,
    gzipSync(toBytes(recipe)),
  ])
  return createZip({ ...Object.fromEntries(entries), ...otherEntries })
}

export function toBytes(value: unknown) {
  if (value instanceof Uint8Array) return value
  return strToU8(typeof value === "string" ? value : JSON.stringify(value))
}
