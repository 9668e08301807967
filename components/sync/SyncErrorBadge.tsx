import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Badge } from "@/components/Badge"
import type { Collection } from "@/domain/records/types"
import { useSyncError } from "@/hooks/sync/useSyncError"

interface SyncErrorBadgeProps {
  collection: Collection
  recordId: string
}

/** Marks a list row whose change the server rejected. Renders nothing otherwise. */
export function SyncErrorBadge({ collection, recordId }: SyncErrorBadgeProps): ReactElement | null {
  const { t } = useTranslation()
  const syncError = useSyncError(collection, recordId)
  return (
    syncError && <Badge label={t("account.sync.failedTitle")} tone="error" icon="alert-circle" />
  )
}
