/** `northern` is the United States and Europe. */
export const SEASON_REGIONS = ["northern", "japan", "southern"] as const

export type SeasonRegion = (typeof SEASON_REGIONS)[number]

// prettier-ignore
const SOUTHERN_COUNTRY_CODES = new Set([
  "AR", "AU", "BO", "BR", "BW", "CL", "FK", "LS", "MG", "MU", "MW", "MZ", "NA", "NC", "NZ", "PE",
  "PY", "RE", "SZ", "UY", "ZA", "ZM", "ZW",
])

/** Returns the region for the device's ISO 3166 country code. */
export function getDefaultRegion(countryCode: string | null): SeasonRegion {
  if (countryCode === "JP") return "japan"
  return countryCode !== null && SOUTHERN_COUNTRY_CODES.has(countryCode) ? "southern" : "northern"
}
