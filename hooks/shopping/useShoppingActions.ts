import { useTranslation } from "react-i18next"

import { formatShoppingList } from "@/domain/shopping/items"
import type { ShoppingSection } from "@/domain/shopping/rows"
import { useDevice } from "@/hooks/useDevice"
import { useRemoveWithUndo } from "@/hooks/useRemoveWithUndo"

export interface ShoppingActions {
  getTitle(section: ShoppingSection): string
  clearChecked(): void
  /** Also takes the recipe's share out of rows that several recipes feed. */
  removeRecipe(recipe: { id: string; title: string }): void
  shareList(): void
}

export function useShoppingActions(sections: ShoppingSection[]): ShoppingActions {
  const { t } = useTranslation()
  const { sharing } = useDevice()
  const removeWithUndo = useRemoveWithUndo()
  const rows = sections.flatMap((section) => section.rows)

  function getTitle({ kind, recipe }: ShoppingSection): string {
    return kind === "recipe" ? (recipe?.title ?? "") : t(`shopping.sections.${kind}`)
  }

  return {
    getTitle,
    clearChecked() {
      const checkedRows = rows.filter((row) => row.checked)
      const itemIds = checkedRows.flatMap((row) => row.items.map(({ id }) => id))
      removeWithUndo(
        "shopping_items",
        itemIds,
        t("shopping.cleared", { count: checkedRows.length }),
      )
    },
    removeRecipe(recipe) {
      const items = rows
        .flatMap((row) => row.items)
        .filter((item) => item.recipeId === recipe.id && !item.checked)
      removeWithUndo(
        "shopping_items",
        items.map(({ id }) => id),
        t("shopping.removed", { name: recipe.title }),
      )
    },
    shareList: () => void sharing.shareText(formatShoppingList(sections, getTitle)),
  }
}
