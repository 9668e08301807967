import { useLocales } from "expo-localization"
import { useTranslation } from "react-i18next"

import { getDefaultRegion, SEASON_REGIONS, type SeasonRegion } from "@/domain/seasonal/regions"
import { useMenu } from "@/hooks/useMenu"
import { useSeasonRegionStore } from "@/stores/seasonRegion"

export function useSeasonRegion(): SeasonRegion {
  const [{ regionCode }] = useLocales()
  return useSeasonRegionStore((state) => state.region) ?? getDefaultRegion(regionCode)
}

/** Returns a function that lets the user choose the region. */
export function useRegionMenu(): () => void {
  const { t } = useTranslation()
  const openMenu = useMenu()
  return () =>
    openMenu({
      title: t("seasonal.region"),
      items: SEASON_REGIONS.map((region) => ({
        label: t(`seasonal.regions.${region}`),
        onSelect: () => useSeasonRegionStore.setState({ region }),
      })),
    })
}
