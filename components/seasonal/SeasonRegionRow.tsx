import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ListRow"
import { useRegionMenu, useSeasonRegion } from "@/hooks/seasonal/useSeasonRegion"

export function SeasonRegionRow(): ReactElement {
  const { t } = useTranslation()
  const region = useSeasonRegion()
  const openRegionMenu = useRegionMenu()
  return (
    <ListRow
      icon="leaf-outline"
      title={t("seasonal.region")}
      value={t(`seasonal.regions.${region}`)}
      hasChevron
      onPress={openRegionMenu}
    />
  )
}
