import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Badge } from "@/components/Badge"
import { useIsOffline } from "@/hooks/useIsOffline"

/** Renders nothing while online. */
export function OfflineBadge(): ReactElement | null {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  return isOffline ? <Badge label={t("account.offline")} icon="cloud-offline-outline" /> : null
}
