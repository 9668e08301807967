import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Badge } from "@/components/Badge"
import type { SeasonStatus } from "@/domain/seasonal/seasons"

export function SeasonBadge({ status }: { status: SeasonStatus }): ReactElement {
  const { t } = useTranslation()
  const isAvailable = status === "inSeason" || status === "allYear"
  return (
    <Badge
      label={t(`seasonal.statuses.${status}`)}
      tone={isAvailable ? "sage" : "neutral"}
      icon={isAvailable ? "leaf" : undefined}
    />
  )
}
