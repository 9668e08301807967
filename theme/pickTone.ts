import type { Tone } from "./colors"

const DECORATIVE_TONES: Tone[] = ["rose", "sage", "indigo", "gold"]

/** Returns one of `tones`, which is the same for the same `text` on every device. */
export function pickTone(text: string, tones = DECORATIVE_TONES): Tone {
  const checksum = Array.from(text).reduce((sum, character) => sum + character.charCodeAt(0), 0)
  return tones[checksum % tones.length] ?? "rose"
}
