/** Returns the first letter or digit of `text` in upper case, or an empty string. */
export function getInitial(text: string): string {
  return /[\p{L}\p{N}]/u.exec(text.normalize("NFC"))?.[0].toUpperCase() ?? ""
}
