import { useTranslation } from "react-i18next"

import { useRecords } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { showToast } from "@/stores/toast"

export function useFavorite(recipeId: string): { isFavorite: boolean; toggleFavorite: () => void } {
  const { t } = useTranslation()
  const { records, device } = useServices()
  const favorite = useRecords("favorites").find((record) => record.recipeId === recipeId)

  function toggleFavorite(): void {
    device.haptics.play("selection")
    if (favorite) return records.remove("favorites", [favorite.id])
    records.create("favorites", { recipeId })
    showToast({ message: t("community.favorite.added") })
  }
  return { isFavorite: favorite !== undefined, toggleFavorite }
}
