const INVITE_CODE_LENGTH = 8

const CODE_IN_LINK = /\/join\/([a-z0-9]{8})(?![a-z0-9])/i
const SEPARATORS = /[\s\p{Pd}\p{Cf}ー]/gu

/** Reads a code as people type or paste it: in any case or width, spaced, or inside a link. */
export function normalizeInviteCode(text: string): string {
  const halfWidthText = text.normalize("NFKC")
  const code = CODE_IN_LINK.exec(halfWidthText)?.[1] ?? halfWidthText
  return code.replace(SEPARATORS, "").toUpperCase()
}

export function isCompleteInviteCode(text: string): boolean {
  return new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`).test(normalizeInviteCode(text))
}

/** Splits a code in two halves, which are easier to read aloud. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)} ${code.slice(INVITE_CODE_LENGTH / 2)}`
}

export function getInvitePath(code: string): string {
  return `join/${code}`
}

/** Returns null for a link that is not an invite. */
export function parseInviteLink(url: string): string | null {
  return CODE_IN_LINK.exec(url)?.[1]?.toUpperCase() ?? null
}
