import type { TFunction } from "i18next"
import { boolean, mixed, number, object, type ObjectSchema, string } from "yup"

import { LIMITS } from "@/domain/limits"
import type { PlanEntryType, RecordFields } from "@/domain/records/types"
import { countCodePoints } from "@/domain/text/codePoints"

/** The recipe and the text are both kept, so that switching the type loses neither. */
export interface PlanEntryForm {
  type: PlanEntryType
  date: string
  groupId: string | null
  recipeId: string | null
  recipeTitle: string
  servings: number
  text: string
  sharesRecipe: boolean
}

export function createPlanEntrySchema(t: TFunction): ObjectSchema<PlanEntryForm> {
  return object({
    type: mixed<PlanEntryType>().required(),
    date: string().required(),
    groupId: string().nullable().defined(),
    recipeId: string()
      .nullable()
      .defined()
      .test(
        "recipe",
        t("plan.editor.recipeRequired"),
        (id, { parent }) => parent.type !== "recipe" || id !== null,
      ),
    recipeTitle: string().defined(),
    servings: number().required(),
    text: string()
      .trim()
      .defined()
      .test(
        "text",
        t("plan.editor.textRequired"),
        (text, { parent }) => text !== "" || parent.type === "recipe" || parent.type === "eatOut",
      )
      .test(
        "length",
        t("common.tooLong", { max: LIMITS.titleLength }),
        (text, { parent }) =>
          parent.type === "recipe" || countCodePoints(text) <= LIMITS.titleLength,
      ),
    sharesRecipe: boolean().required(),
  })
}

export function toEntryFields(form: PlanEntryForm): RecordFields<"plan_entries"> {
  const { type, date, groupId, recipeId, servings } = form
  return type === "recipe"
    ? { type, date, groupId, recipeId, servings, text: form.recipeTitle }
    : { type, date, groupId, recipeId: null, servings: null, text: form.text }
}
