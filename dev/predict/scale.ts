import { formatQuantity } from "@/domain/ingredients/formatAmount"
import { parseIngredientLine } from "@/domain/ingredients/parseIngredientLine"
import { scaleIngredient } from "@/domain/ingredients/scaleIngredient"

export function predict(input: { text: string; baseServings: number; servings: number }): object {
  const ingredient = parseIngredientLine(input.text)
  return {
    quantityText: formatQuantity(scaleIngredient(ingredient, input.baseServings, input.servings)),
  }
}
