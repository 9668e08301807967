import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Notice } from "@/components/Notice"
import type { Collection } from "@/domain/records/types"
import { useSyncError } from "@/hooks/sync/useSyncError"
import { useMenu } from "@/hooks/useMenu"
import { useServices } from "@/hooks/useServices"
import { getErrorMessage } from "@/services/api/getErrorMessage"
import { spacing } from "@/theme/metrics"

interface SyncErrorNoticeProps {
  collection: Collection
  recordId: string
  /** Names the record, where the screen does not. */
  title?: string
  /** Keeps a margin, for a notice inside a card. */
  isInset?: boolean
}

/** Says why the server rejected a record's change, with Retry and Discard. Otherwise empty. */
export function SyncErrorNotice({
  collection,
  recordId,
  title,
  isInset = false,
}: SyncErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation()
  const { records } = useServices()
  const openMenu = useMenu()
  const syncError = useSyncError(collection, recordId)
  if (!syncError) return null

  function confirmDiscard(): void {
    openMenu({
      title: t("account.sync.discardTitle"),
      message: t("account.sync.discardMessage"),
      items: [
        {
          label: t("account.sync.discard"),
          isDestructive: true,
          onSelect: () => records.discardChange(collection, recordId),
        },
      ],
    })
  }

  return (
    <View style={isInset && styles.inset}>
      <Notice
        tone="error"
        title={title ?? t("account.sync.failedTitle")}
        message={getErrorMessage(syncError, t)}
        actions={[
          { label: t("common.retry"), onPress: () => records.retryChange(collection, recordId) },
          { label: t("account.sync.discard"), onPress: confirmDiscard },
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.sm, marginBottom: spacing.sm },
})
