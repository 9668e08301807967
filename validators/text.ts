import type { TFunction } from "i18next"
import { string, type StringSchema } from "yup"

import { countCodePoints } from "@/domain/text/codePoints"

/** Trimmed text of at most `max` code points, which is how the server counts. */
export function createTextSchema(max: number, t: TFunction): StringSchema<string> {
  return string()
    .trim()
    .defined()
    .test("length", t("common.tooLong", { max }), (text) => countCodePoints(text) <= max)
}
