import type { RecordFields } from "@/domain/records/types"

type MealFields = RecordFields<"meal_records">

/** The form keeps the fields of both kinds, so that switching between them loses nothing. */
export type MealFormValues = Omit<MealFields, "restaurantName"> & { restaurantName: string }

export function toMealFormValues(meal: MealFields): MealFormValues {
  return {
    kind: meal.kind,
    title: meal.title,
    recipeId: meal.recipeId,
    photoUrls: meal.photoUrls,
    date: meal.date,
    note: meal.note,
    restaurantName: meal.restaurantName ?? "",
    wantRevisit: meal.wantRevisit,
    eventId: meal.eventId,
    groupIds: meal.groupIds,
  }
}

/** Drops what does not apply to the chosen kind: a recipe when out, a restaurant when at home. */
export function toMealFields(values: MealFormValues): MealFields {
  if (values.kind === "home") return { ...values, restaurantName: null, wantRevisit: false }
  return { ...values, recipeId: null, restaurantName: values.restaurantName || null }
}
