import { normalizeSearchText } from "@/domain/text/normalize"

const COMPLETION_COUNT = 3

/** Returns a function that finds the items whose name contains its text, prefix matches first. */
export function createCompleter<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
): (text: string) => Item[] {
  const entries = items.map((item) => ({ item, name: normalizeSearchText(getName(item)) }))
  return (text) => {
    const query = normalizeSearchText(text)
    if (query === "") return []
    const matches = entries.filter(({ name }) => name.includes(query))
    return [
      ...matches.filter(({ name }) => name === query),
      ...matches.filter(({ name }) => name !== query && name.startsWith(query)),
      ...matches.filter(({ name }) => !name.startsWith(query)),
    ]
      .slice(0, COMPLETION_COUNT)
      .map(({ item }) => item)
  }
}
