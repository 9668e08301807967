const KATAKANA = /[\u30a1-\u30f6]/g
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60
const NON_ASCII = /[^\x00-\x7f]/
const ACCENTED_LATIN_LETTER = /[\u00c0-\u024f\u1e00-\u1eff]/g
const COMBINING_ACCENT = /[\u0300-\u036f]/g

/** Returns the key under which two names count as the same. */
export function normalizeName(name: string): string {
  const folded = NON_ASCII.test(name) ? foldKatakana(name.normalize("NFKC")) : name
  return folded.trim().replace(/\s+/g, " ").toLowerCase()
}

/** Like `normalizeName`, without accents on Latin letters. Kana keep their voicing marks. */
export function normalizeSearchText(text: string): string {
  return normalizeName(text).replace(ACCENTED_LATIN_LETTER, (letter) =>
    letter.normalize("NFD").replace(COMBINING_ACCENT, ""),
  )
}

function foldKatakana(text: string): string {
  return text.replace(KATAKANA, (character) =>
    String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
  )
}
