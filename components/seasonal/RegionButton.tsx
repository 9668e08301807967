import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { useRegionMenu, useSeasonRegion } from "@/hooks/seasonal/useSeasonRegion"

export function RegionButton(): ReactElement {
  const { t } = useTranslation()
  const regionName = t(`seasonal.regions.${useSeasonRegion()}`)
  const openRegionMenu = useRegionMenu()
  return (
    <Button
      variant="text"
      size="small"
      trailingIcon="chevron-down"
      label={regionName}
      accessibilityLabel={t("seasonal.regionLabel", { region: regionName })}
      onPress={openRegionMenu}
    />
  )
}
