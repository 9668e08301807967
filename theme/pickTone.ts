import type { Tone } from "./colors"

const DECORATIVE_TONES = ["rose", "sage", "indigo", "gold"] as const

/** Returns a tone that is the same for the same `text` on every device. */
export function pickTone(text: string): Tone {
  const checksum = Array.from(text).reduce((sum, character) => sum + character.charCodeAt(0), 0)
  return DECORATIVE_TONES[checksum % DECORATIVE_TONES.length] ?? "rose"
}
