import type { TFunction } from "i18next"
import { array, boolean, number, object, type ObjectSchema, string } from "yup"

import { parseQuantity } from "@/domain/ingredients/quantity"
import { LIMITS } from "@/domain/limits"
import {
  type IngredientRowValues,
  parseIngredientRows,
  type RecipeFormValues,
} from "@/domain/recipes/recipeFormValues"
import { deduplicateTags } from "@/domain/recipes/tags"
import { countCodePoints } from "@/domain/text/codePoints"

import { createTextSchema } from "./text"

function isQuantityInRange(text: string): boolean {
  const { quantity = null, quantityMax = null } = parseQuantity(text) ?? {}
  return quantity === null || (quantity > 0 && (quantityMax ?? quantity) <= LIMITS.quantity)
}

function createIngredientRowSchema(t: TFunction): ObjectSchema<IngredientRowValues> {
  return object({
    isHeading: boolean().defined(),
    isDoubtful: boolean().defined(),
    name: string()
      .defined()
      .when("isHeading", ([isHeading], schema) =>
        schema.concat(
          createTextSchema(isHeading ? LIMITS.sectionLength : LIMITS.ingredientNameLength, t),
        ),
      )
      .test("required", t("recipes.editor.invalid.name"), (name, { parent }) => {
        const { quantityText, unit, note } = parent as IngredientRowValues
        return name.trim() !== "" || (quantityText + unit + note).trim() === ""
      }),
    quantityText: string()
      .defined()
      .test("format", t("recipes.editor.invalid.quantity"), (text) => parseQuantity(text) !== null)
      .test(
        "range",
        t("recipes.editor.invalid.quantityRange", { max: LIMITS.quantity }),
        isQuantityInRange,
      ),
    unit: createTextSchema(LIMITS.unitLength, t),
    note: createTextSchema(LIMITS.ingredientNoteLength, t),
  })
}

/** A limit on a whole list is reported on the field that adds to that list. */
export function createRecipeFormSchema(t: TFunction): ObjectSchema<RecipeFormValues> {
  const rowSchema = createIngredientRowSchema(t)
  return object({
    title: createTextSchema(LIMITS.titleLength, t).test(
      "required",
      t("recipes.editor.invalid.title"),
      (title) => title.trim() !== "",
    ),
    baseServings: number().defined().min(1).max(LIMITS.servings),
    ingredientRows: array(rowSchema).defined(),
    pendingIngredient: string()
      .defined()
      .test("length", t("common.tooLong", { max: LIMITS.ingredientNameLength }), (text) =>
        parseIngredientRows(text).every((row) => rowSchema.isValidSync(row)),
      )
      .test(
        "count",
        t("recipes.editor.invalid.ingredientCount", { max: LIMITS.ingredientCount }),
        (text, { parent }) => {
          const rows = [
            ...(parent as RecipeFormValues).ingredientRows,
            ...parseIngredientRows(text),
          ]
          return (
            rows.filter(({ isHeading, name }) => !isHeading && name.trim() !== "").length <=
            LIMITS.ingredientCount
          )
        },
      ),
    stepRows: array(
      object({ text: createTextSchema(LIMITS.stepLength, t), isDoubtful: boolean().defined() }),
    )
      .defined()
      .test(
        "count",
        t("recipes.editor.invalid.stepCount", { max: LIMITS.stepCount }),
        (rows) => rows.filter(({ text }) => text.trim() !== "").length <= LIMITS.stepCount,
      ),
    note: createTextSchema(LIMITS.noteLength, t),
    tags: array(string().defined()).defined(),
    pendingTag: string()
      .defined()
      .test(
        "length",
        t("recipes.editor.invalid.tagLength", { max: LIMITS.tagLength }),
        (text, { parent }) =>
          deduplicateTags([...(parent as RecipeFormValues).tags, text]).every(
            (tag) => countCodePoints(tag) <= LIMITS.tagLength,
          ),
      )
      .test(
        "count",
        t("recipes.editor.invalid.tagCount", { max: LIMITS.tagCount }),
        (text, { parent }) =>
          deduplicateTags([...(parent as RecipeFormValues).tags, text]).length <= LIMITS.tagCount,
      ),
    photoUrls: array(string().defined()).defined(),
    visibility: string()
      .oneOf(["private", "group", "community"] as const)
      .defined(),
    groupIds: array(string().defined())
      .defined()
      .when("visibility", {
        is: "group",
        then: (schema) => schema.min(1, t("recipes.editor.invalid.groups")),
      }),
  })
}
