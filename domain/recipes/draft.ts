/** What every importer produces. Ingredient lines stay text until the one line parser reads them. */
export interface RecipeDraft {
  title: string
  servings: number | null
  /** One line per ingredient. A line that ends with a colon is a section heading. */
  ingredients: string[]
  steps: string[]
  /** Imported text that fits no other field. */
  note: string
  tags?: string[]
  sourceUrl?: string
  /** Entries of `ingredients` and `steps` that text recognition read with low confidence. */
  doubtfulLines?: string[]
}
