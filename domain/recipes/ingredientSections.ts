import type { Ingredient } from "@/domain/records/types"

export interface IngredientSection {
  title: string
  /** Each ingredient with its index in the whole list. */
  rows: { ingredient: Ingredient; index: number }[]
}

/** Groups consecutive ingredients that have the same section. */
export function groupIngredientsBySection(ingredients: readonly Ingredient[]): IngredientSection[] {
  const sections: IngredientSection[] = []
  for (const [index, ingredient] of ingredients.entries()) {
    const section = sections.at(-1)
    if (section?.title === ingredient.section) section.rows.push({ ingredient, index })
    else sections.push({ title: ingredient.section, rows: [{ ingredient, index }] })
  }
  return sections
}
