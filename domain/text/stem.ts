/** Returns a key that the singular and plural of a lower-case English noun share. */
export function toStem(word: string): string {
  if (word.length <= 3) return word
  return word
    .replace(/^leaves$/, "leaf")
    .replace(/(ies|y)$/, "i")
    .replace(/(o|ch|sh)es$/, "$1")
    .replace(/([^s])s$/, "$1")
}
