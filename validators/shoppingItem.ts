import type { TFunction } from "i18next"
import { object, type ObjectSchema, string } from "yup"

import { parseQuantity } from "@/domain/ingredients/quantity"
import { LIMITS } from "@/domain/limits"

import { createTextSchema } from "./text"

export interface ShoppingItemForm {
  name: string
  quantity: string
  unit: string
  note: string
}

function isValidQuantity(text: string): boolean {
  const range = parseQuantity(text)
  return range !== null && range.quantity !== 0
}

export function createShoppingItemSchema(t: TFunction): ObjectSchema<ShoppingItemForm> {
  return object({
    name: createTextSchema(LIMITS.ingredientNameLength, t).required(
      t("shopping.validation.nameRequired"),
    ),
    quantity: string()
      .defined()
      .test("quantity", t("shopping.validation.quantityInvalid"), isValidQuantity),
    unit: createTextSchema(LIMITS.unitLength, t),
    note: createTextSchema(LIMITS.ingredientNoteLength, t),
  })
}
