import { type RouteProp, useRoute } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import type { NewRecordFields } from "@/domain/records/defaults"
import { useOpenPlan } from "@/hooks/plan/useOpenPlan"
import { useServices } from "@/hooks/useServices"
import type { TabRoutes } from "@/navigation/routes"
import { showToast } from "@/stores/toast"

type NewItem = NewRecordFields<"shopping_items">

/** Returns a function that adds items in bulk, and confirms it with Undo and a way to the list. */
export function useAddItems(): (
  items: NewItem[],
  groupId: string | null,
  warning?: string,
) => void {
  const { t } = useTranslation()
  const { records, device } = useServices()
  const openPlan = useOpenPlan()
  const { params } = useRoute<RouteProp<TabRoutes, "Plan">>()
  const isListShown = params?.section === "shopping"

  return function addItems(items, groupId, warning) {
    const itemIds = records
      .createMany(
        "shopping_items",
        items.map((item) => ({ ...item, groupId })),
      )
      .map(({ id }) => id)
    device.haptics.play("success")
    const undo = {
      label: t("common.undo"),
      onPress: () => records.remove("shopping_items", itemIds),
    }
    const viewList = {
      label: t("shopping.viewList"),
      onPress: () => openPlan(groupId, { section: "shopping" }),
    }
    showToast({
      message: [t("shopping.added", { count: items.length }), warning].filter(Boolean).join("\n"),
      actions: isListShown ? [undo] : [undo, viewList],
    })
  }
}
