import type { TFunction } from "i18next"

import { isJsonObject } from "@/domain/json"
import { en } from "@/i18n/en"

/**
 * Translates the `code` of an ApiError or a SyncError through `<namespace>.errors.<code>`, in
 * whichever namespace has it. An unknown code shows the server's message.
 */
export function getErrorMessage(error: unknown, t: TFunction): string {
  const { code, message } = isJsonObject(error) ? error : ({} as Record<string, unknown>)
  if (typeof code !== "string" || typeof message !== "string") {
    return t("account.errors.unexpected")
  }
  const keys = Object.keys(en).map((namespace) => `${namespace}.errors.${code}`)
  // The message goes in as a value, because a default text would be interpolated.
  return t(keys, { defaultValue: "{{message}}", message })
}
