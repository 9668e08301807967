import type { TFunction } from "i18next"
import { array, boolean, object, string, type ObjectSchema } from "yup"

import { LIMITS } from "@/domain/limits"
import type { RecordFields } from "@/domain/records/types"

import { createTextSchema } from "./text"

/** `mealIds` is stored as the `eventId` of each meal. */
export type EventFormValues = RecordFields<"events"> & { mealIds: string[] }

export function createEventSchema(t: TFunction): ObjectSchema<EventFormValues> {
  return object({
    title: createTextSchema(LIMITS.titleLength, t).required(t("events.editor.titleRequired")),
    date: string().required(),
    yearly: boolean().required(),
    scenePhotoUrls: array(string().required()).required(),
    note: createTextSchema(LIMITS.noteLength, t),
    groupIds: array(string().required()).required(),
    mealIds: array(string().required()).required(),
  })
}
