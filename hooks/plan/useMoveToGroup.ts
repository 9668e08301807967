import { useTranslation } from "react-i18next"

import { copyEntryFields, sortByCreation } from "@/domain/plan/entries"
import { copyItemFields } from "@/domain/shopping/items"
import { useMenu } from "@/hooks/useMenu"
import { useServices } from "@/hooks/useServices"
import { useToday } from "@/hooks/useToday"
import type { Group } from "@/services/groups/types"
import { showToast } from "@/stores/toast"

import { usePlanScope } from "./usePlanScope"
import { useRecipesById } from "./useRecipesById"
import { useRecipeSharing } from "./useRecipeSharing"
import { useScopedRecords } from "./useScopedRecords"

const listIds = (records: readonly { id: string }[]): string[] => records.map(({ id }) => id)

/** Moves the user's own list and upcoming plan. An owner never changes, so it copies and deletes. */
export function useMoveToGroup(): { canMove: boolean; confirmMove(group: Group): void } {
  const { t } = useTranslation()
  const { records } = useServices()
  const openMenu = useMenu()
  const today = useToday()
  const { selectGroup } = usePlanScope()
  const { canShare, share } = useRecipeSharing()
  const recipesById = useRecipesById()
  const entries = sortByCreation(
    useScopedRecords("plan_entries", null).filter(({ date }) => date >= today),
  )
  const items = sortByCreation(useScopedRecords("shopping_items", null))

  function moveRecords(group: Group): void {
    const newEntries = records.createMany(
      "plan_entries",
      entries.map((entry) => copyEntryFields(entry, group.id)),
    )
    const entryIds = new Map(entries.map(({ id }, index) => [id, newEntries[index]?.id ?? id]))
    records.createMany(
      "shopping_items",
      items.map((item) => copyItemFields(item, group.id, entryIds)),
    )
    records.remove("plan_entries", listIds(entries))
    records.remove("shopping_items", listIds(items))
    selectGroup(group.id)
    showToast({ message: t("plan.scope.moved", { group: group.name }) })
  }

  function confirmMove(group: Group): void {
    const hiddenRecipes = [...new Set(entries.map(({ recipeId }) => recipeId))]
      .flatMap((recipeId) => recipesById.get(recipeId ?? "") ?? [])
      .filter((recipe) => canShare(recipe, group.id))
    const moveAndShare = (): void => {
      hiddenRecipes.forEach((recipe) => share(recipe, group.id))
      moveRecords(group)
    }
    openMenu({
      title: t("plan.scope.moveTitle", { group: group.name }),
      message: t("plan.scope.moveMessage", { entryCount: entries.length, itemCount: items.length }),
      items: [
        { label: t("plan.scope.moveConfirm"), onSelect: () => moveRecords(group) },
        hiddenRecipes.length > 0 && { label: t("plan.scope.moveAndShare"), onSelect: moveAndShare },
      ],
    })
  }

  return { canMove: entries.length + items.length > 0, confirmMove }
}
