/** Counts as the server does: an emoji is one code point but two UTF-16 units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join("")
}
