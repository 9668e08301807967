export const MAX_DICTATION_SECONDS = 600

/** Puts `addition` on a line of its own, since a line break tells the extractor about a pause. */
export function appendLine(text: string, addition: string): string {
  return [text.trimEnd(), addition.trim()].filter(Boolean).join("\n")
}
