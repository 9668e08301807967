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

interface TagCount {
  tag: string
  count: number
}

/** Returns the tags of `recipes`, the most used first. */
export function countTags(recipes: readonly { tags: string[] }[]): TagCount[] {
  const countsByKey = new Map<string, TagCount>()
  for (const tag of recipes.flatMap(({ tags }) => tags)) {
    const key = normalizeName(tag)
    const tagCount = countsByKey.get(key) ?? { tag, count: 0 }
    tagCount.count += 1
    countsByKey.set(key, tagCount)
  }
  return [...countsByKey.values()].sort((first, second) => second.count - first.count)
}

const MAX_SUGGESTION_COUNT = 8

/** Returns the first of `knownTags` that contain `typedText` and are not chosen yet. */
export function suggestTags(
  knownTags: string[],
  chosenTags: string[],
  typedText: string,
): string[] {
  const chosenKeys = new Set(chosenTags.map(normalizeName))
  const typedKey = normalizeName(typedText)
  return knownTags
    .filter((tag) => normalizeName(tag).includes(typedKey) && !chosenKeys.has(normalizeName(tag)))
    .slice(0, MAX_SUGGESTION_COUNT)
}
