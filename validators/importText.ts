import type { TFunction } from "i18next"

import { LIMITS } from "@/domain/limits"
import { countCodePoints } from "@/domain/text/codePoints"

/** Returns the message for pasted text or a transcript that is over the limit. */
export function getImportLengthError(text: string, t: TFunction): string | undefined {
  const max = LIMITS.importTextLength
  // The UTF-16 length is an upper bound, and spares counting on each keystroke.
  const length = text.length <= max ? text.length : countCodePoints(text)
  return length > max ? t("imports.tooLong", { length, max }) : undefined
}
