import type { TFunction } from "i18next"
import { object, type ObjectSchema, string, type StringSchema } from "yup"

import { isCompleteInviteCode, normalizeInviteCode } from "@/domain/groups/inviteCode"
import { LIMITS } from "@/domain/limits"
import { sanitizeText } from "@/domain/sync/sanitizeFields"
import { countCodePoints } from "@/domain/text/codePoints"

const SPACES_AND_CONTROLS = /[\s\p{Cc}]+/gu

// Pasted text can hold tabs and line breaks, which the server refuses in a name.
function createNameSchema(
  t: TFunction,
  max: number,
  requiredMessage: string,
): StringSchema<string> {
  return string()
    .transform((name: string) => sanitizeText(name).replace(SPACES_AND_CONTROLS, " ").trim())
    .required(requiredMessage)
    .test("length", t("common.tooLong", { max }), (name) => countCodePoints(name) <= max)
}

export function createGroupSchema(t: TFunction): ObjectSchema<{ name: string }> {
  return object({
    name: createNameSchema(t, LIMITS.groupNameLength, t("groups.form.nameRequired")),
  })
}

export function createDishRequestSchema(t: TFunction): ObjectSchema<{ dishName: string }> {
  return object({
    dishName: createNameSchema(t, LIMITS.titleLength, t("groups.requests.nameRequired")),
  })
}

export function createInviteCodeSchema(t: TFunction): ObjectSchema<{ code: string }> {
  return object({
    code: string()
      .defined()
      .transform(normalizeInviteCode)
      .test("complete", t("groups.join.incomplete"), isCompleteInviteCode),
  })
}
