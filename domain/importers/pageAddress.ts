import { LIMITS } from "@/domain/limits"

const ADDRESS_IN_TEXT = /https?:\/\/[^\s<>"「」（）、。]+/i
const BARE_ADDRESS = /^[\p{L}\d-]+(?:\.[\p{L}\d-]+)+(?::\d+)?(?:[/?#]\S*)?$/u

/**
 * Returns the web address in typed or pasted `text`, or null. A share sheet often puts a title
 * before the address, and people leave out the scheme.
 */
export function parsePageAddress(text: string): string | null {
  const trimmed = text.trim()
  const address =
    ADDRESS_IN_TEXT.exec(trimmed)?.[0] ?? (BARE_ADDRESS.test(trimmed) ? `https://${trimmed}` : "")
  if (address.length > LIMITS.urlLength || !URL.canParse(address)) return null

  const url = new URL(address.replace(/[.,!]$/, ""))
  if (url.username !== "" || url.password !== "") return null
  // Phones refuse unencrypted requests, even to a site that would redirect them to HTTPS.
  if (url.port === "") url.protocol = "https:"
  return url.href
}

/** Returns the host to show for a source link, or null when `url` is not a web address. */
export function getSiteName(url: string): string | null {
  return /^https?:\/\//i.test(url) && URL.canParse(url)
    ? new URL(url).hostname.replace(/^www\./, "")
    : null
}
