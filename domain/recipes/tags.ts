import { normalizeName } from "@/domain/text/normalize"

/** Trims each tag and its leading `#`, and keeps the first spelling of equal tags. */
export function deduplicateTags(tags: readonly string[]): string[] {
  const tagsByKey = new Map<string, string>()
  for (const text of tags) {
    const tag = text
      .trim()
      .replace(/^[#＃]+/, "")
      .trim()
    const key = normalizeName(tag)
    if (key !== "" && !tagsByKey.has(key)) tagsByKey.set(key, tag)
  }
  return [...tagsByKey.values()]
}
