import type { TFunction } from "i18next"
import { object, type ObjectSchema, string } from "yup"

import { isPlausibleEmail, normalizeEmail } from "@/domain/account/signInInput"
import { LIMITS } from "@/domain/limits"
import { countCodePoints } from "@/domain/text/codePoints"

export function createEmailSchema(t: TFunction): ObjectSchema<{ email: string }> {
  return object({
    email: string()
      .defined()
      .transform(normalizeEmail)
      .test("email", t("account.errors.invalid_email"), isPlausibleEmail),
  })
}

export function createDisplayNameSchema(t: TFunction): ObjectSchema<{ displayName: string }> {
  const max = LIMITS.displayNameLength
  return object({
    displayName: string()
      .trim()
      .required(t("account.displayName.required"))
      .test("length", t("common.tooLong", { max }), (name) => countCodePoints(name) <= max),
  })
}
