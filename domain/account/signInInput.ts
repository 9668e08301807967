export const SIGN_IN_CODE_LENGTH = 6

/** Accepts the full-width characters that a Japanese keyboard types. */
export function normalizeEmail(text: string): string {
  return text.normalize("NFKC").trim().toLowerCase()
}

/** Catches typing mistakes only. The server decides which addresses are valid. */
export function isPlausibleEmail(email: string): boolean {
  const [localPart, domain = "", ...extraParts] = email.split("@")
  const labels = domain.split(".")
  return (
    !!localPart &&
    extraParts.length === 0 &&
    labels.length > 1 &&
    !labels.includes("") &&
    !/\s/.test(email)
  )
}

/** Returns the digits of a typed or pasted code, such as "123 456" or "１２３４５６". */
export function extractSignInCode(text: string): string {
  return text.normalize("NFKC").replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH)
}
