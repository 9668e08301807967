import type { TFunction } from "i18next"
import { object, type ObjectSchema, string } from "yup"

import { isPlausibleEmail, normalizeEmail } from "@/domain/account/signInInput"
import { LIMITS } from "@/domain/limits"

import { createTextSchema } from "./text"

export function createEmailSchema(t: TFunction): ObjectSchema<{ email: string }> {
  return object({
    email: string()
      .defined()
      .transform(normalizeEmail)
      .test("email", t("account.errors.invalid_email"), isPlausibleEmail),
  })
}

export function createDisplayNameSchema(t: TFunction): ObjectSchema<{ displayName: string }> {
  const nameSchema = createTextSchema(LIMITS.displayNameLength, t)
  return object({ displayName: nameSchema.required(t("account.displayName.required")) })
}
