import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { FavoriteButton } from "@/components/community/FavoriteButton"
import { IconButton } from "@/components/IconButton"
import type { Recipe } from "@/domain/records/types"
import { useRecipeSafetyMenuItems } from "@/hooks/community/useRecipeSafetyMenuItems"
import { useRecipeExport } from "@/hooks/recipes/useRecipeExport"
import { useMenu } from "@/hooks/useMenu"
import { useRemoveWithUndo } from "@/hooks/useRemoveWithUndo"
import { useRootNavigation } from "@/hooks/useRootNavigation"

interface RecipeBarActionsProps {
  recipe: Recipe
  servings: number
  isOwn: boolean
}

export function RecipeBarActions({ recipe, servings, isOwn }: RecipeBarActionsProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const safetyMenuItems = useRecipeSafetyMenuItems(recipe)
  const openMenu = useMenu()
  const removeWithUndo = useRemoveWithUndo()
  const { printRecipe, sharePdf, shareText } = useRecipeExport(recipe, servings)

  function deleteRecipe(): void {
    navigation.goBack()
    removeWithUndo("recipes", [recipe.id], t("recipes.detail.deleted"))
  }

  function openRecipeMenu(): void {
    openMenu({
      items: [
        { label: t("recipes.detail.shareText"), onSelect: shareText },
        { label: t("recipes.detail.sharePdf"), onSelect: sharePdf },
        { label: t("recipes.detail.print"), onSelect: printRecipe },
        isOwn && { label: t("common.delete"), isDestructive: true, onSelect: deleteRecipe },
        ...safetyMenuItems,
      ],
    })
  }

  return (
    <>
      <FavoriteButton recipe={recipe} />
      <IconButton
        variant="circle"
        icon="ellipsis-horizontal"
        label={t("common.more")}
        onPress={openRecipeMenu}
      />
    </>
  )
}
