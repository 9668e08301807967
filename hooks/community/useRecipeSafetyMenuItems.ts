import { useTranslation } from "react-i18next"

import type { Recipe } from "@/domain/records/types"
import { useIsOwnRecord } from "@/hooks/useAccount"
import type { MenuItem } from "@/hooks/useMenu"
import { useRootNavigation } from "@/hooks/useRootNavigation"

import { useConfirmBlock } from "./useConfirmBlock"

/** Report and Block, for the menu of somebody else's recipe. Empty for the user's own. */
export function useRecipeSafetyMenuItems(
  recipe: Recipe & { authorName?: string | null },
): (MenuItem | false)[] {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const confirmBlock = useConfirmBlock()
  const isOwn = useIsOwnRecord()
  const { id, ownerId, authorName } = recipe
  if (isOwn(recipe)) return []
  return [
    {
      label: t("community.report.titles.recipe"),
      onSelect: () => navigation.navigate("Report", { targetType: "recipe", targetId: id }),
    },
    ownerId !== null && {
      label: t("community.block.action"),
      isDestructive: true,
      onSelect: () => confirmBlock({ id: ownerId, displayName: authorName }, navigation.goBack),
    },
  ]
}
