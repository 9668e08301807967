export type Language = "en" | "ja"

/** Returns the first supported language of `languageCodes`, or English. */
export function selectLanguage(languageCodes: readonly (string | null)[]): Language {
  return languageCodes.find((code) => code === "en" || code === "ja") ?? "en"
}
