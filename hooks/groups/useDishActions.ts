import { useTranslation } from "react-i18next"

import { useRequestDish, useWithdrawRequest } from "@/hooks/queries/useDishRequests"
import { useMenu } from "@/hooks/useMenu"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { getErrorMessage } from "@/services/api/getErrorMessage"
import { showToast } from "@/stores/toast"

import { useMemberName } from "./useMemberName"
import type { DishWithRecipe } from "./useRequestedDishes"
import { useSafetyMenuItems } from "./useSafetyMenuItems"

interface DishActions {
  isToggling: boolean
  /** Withdraws the user's request, or adds one ("Me too"). */
  toggleRequest(): void
  addToPlan(): void
  openOptions(): void
}

export function useDishActions(groupId: string, dish: DishWithRecipe): DishActions {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const openMenu = useMenu()
  const getMemberName = useMemberName()
  const listSafetyItems = useSafetyMenuItems()
  const request = useRequestDish(groupId)
  const withdrawal = useWithdrawRequest(groupId)
  const { dishName, ownRequestId, otherUserIds, recipe } = dish

  function toggleRequest(): void {
    const onError = (error: Error): void => showToast({ message: getErrorMessage(error, t) })
    if (ownRequestId === null) request.mutate(dishName, { onError })
    else withdrawal.mutate(ownRequestId, { onError })
  }

  function addToPlan(): void {
    navigation.navigate("PlanEntryEditor", {
      initialFields: recipe
        ? { groupId, type: "recipe", recipeId: recipe.id, text: recipe.title }
        : { groupId, type: "text", text: dishName },
    })
  }

  function openOptions(): void {
    const [authorId] = otherUserIds
    const safetyItems =
      ownRequestId === null && authorId
        ? listSafetyItems(
            { targetType: "user", targetId: authorId },
            { id: authorId, displayName: getMemberName(authorId) },
          )
        : []
    openMenu({
      title: dishName,
      items: [
        { label: t("groups.requests.addToPlan"), onSelect: addToPlan },
        recipe !== undefined && {
          label: t("groups.feed.openRecipe"),
          onSelect: () => navigation.navigate("RecipeDetail", { recipeId: recipe.id }),
        },
        ...safetyItems,
      ],
    })
  }

  const isToggling = request.isPending || withdrawal.isPending
  return { isToggling, toggleRequest, addToPlan, openOptions }
}
