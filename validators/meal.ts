import type { TFunction } from "i18next"
import { array, boolean, object, string, type ObjectSchema } from "yup"

import { LIMITS } from "@/domain/limits"
import type { MealFormValues } from "@/domain/meals/mealForm"

import { createTextSchema } from "./text"

export function createMealSchema(t: TFunction): ObjectSchema<MealFormValues> {
  return object({
    kind: string().oneOf(["home", "out"]).required(),
    title: createTextSchema(LIMITS.titleLength, t).test(
      "content",
      t("meals.editor.titleRequired"),
      (title, { parent }) => {
        const { kind, photoUrls, restaurantName } = parent as MealFormValues
        return title !== "" || photoUrls.length > 0 || (kind === "out" && restaurantName !== "")
      },
    ),
    recipeId: string().nullable().defined(),
    photoUrls: array(string().required()).required(),
    date: string().required(),
    note: createTextSchema(LIMITS.noteLength, t),
    restaurantName: string()
      .defined()
      .when("kind", { is: "out", then: () => createTextSchema(LIMITS.titleLength, t) }),
    wantRevisit: boolean().required(),
    eventId: string().nullable().defined(),
    groupIds: array(string().required()).required(),
  })
}
