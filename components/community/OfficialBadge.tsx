import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Badge } from "@/components/Badge"

export function OfficialBadge(): ReactElement {
  const { t } = useTranslation()
  return <Badge label={t("community.official")} tone="gold" icon="ribbon" />
}
