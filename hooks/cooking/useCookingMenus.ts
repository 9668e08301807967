import { useTranslation } from "react-i18next"

import type { CookingSession } from "@/domain/cooking/session"
import { useTodayEntries } from "@/hooks/home/useTodayEntries"
import { useRecipesById } from "@/hooks/plan/useRecipesById"
import { useMenu } from "@/hooks/useMenu"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { endSession } from "@/stores/cooking"

import { useCloseRecipe } from "./useCloseRecipe"

interface MenuOptions {
  session: CookingSession
  onAddRecipe(recipeId: string, servings?: number): void
  onOpenSheet(sheet: "recipes" | "timer"): void
}

export function useCookingMenus({ session, onAddRecipe, onOpenSheet }: MenuOptions): {
  openAddMenu(): void
  openMoreMenu(): void
} {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const openMenu = useMenu()
  const closeRecipe = useCloseRecipe()
  const todayEntries = useTodayEntries()
  const recipesById = useRecipesById()
  const activeRecipe = session.recipes[session.activeIndex]

  function openAddMenu(): void {
    const plannedItems = todayEntries.flatMap((entry) => {
      const recipe = recipesById.get(entry.recipeId ?? "")
      if (!recipe || session.recipes.some(({ recipeId }) => recipeId === recipe.id)) return []
      return {
        label: recipe.title,
        onSelect: () => onAddRecipe(recipe.id, entry.servings ?? undefined),
      }
    })
    if (plannedItems.length === 0) return onOpenSheet("recipes")
    openMenu({
      title: t("cooking.add.fromPlan"),
      items: [
        ...plannedItems,
        { label: t("cooking.add.fromRecipes"), onSelect: () => onOpenSheet("recipes") },
      ],
    })
  }

  function confirmEnd(): void {
    const stopCooking = (): void => {
      endSession()
      navigation.goBack()
    }
    openMenu({
      title: t("cooking.menu.endTitle"),
      message: t("cooking.menu.endMessage"),
      items: [{ label: t("cooking.menu.endSession"), isDestructive: true, onSelect: stopCooking }],
    })
  }

  function openMoreMenu(): void {
    openMenu({
      items: [
        { label: t("cooking.menu.addRecipe"), onSelect: openAddMenu },
        { label: t("cooking.menu.addTimer"), onSelect: () => onOpenSheet("timer") },
        !!activeRecipe && {
          label: t("cooking.menu.closeRecipe", { title: activeRecipe.title }),
          onSelect: () => closeRecipe(activeRecipe.recipeId),
        },
        { label: t("cooking.menu.endSession"), isDestructive: true, onSelect: confirmEnd },
      ],
    })
  }

  return { openAddMenu, openMoreMenu }
}
