import { parseIngredientLine } from "@/domain/ingredients/parseIngredientLine"

export function predict({ text }: { text: string }): object {
  return parseIngredientLine(text)
}
