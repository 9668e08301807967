import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Card } from "@/components/Card"
import type { IconName } from "@/components/Icon"
import { IconButton } from "@/components/IconButton"
import { IconTile } from "@/components/IconTile"
import { ListRow } from "@/components/ListRow"
import { Notice } from "@/components/Notice"
import { Section } from "@/components/Section"
import type { SyncStatus } from "@/domain/account/syncStatus"
import { isCollection } from "@/domain/sync/collections"
import { useSyncSummary } from "@/hooks/sync/useSyncSummary"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { useServices } from "@/hooks/useServices"
import { getErrorMessage } from "@/services/api/getErrorMessage"
import type { Tone } from "@/theme/colors"

import { SyncErrorNotice } from "./SyncErrorNotice"

/** Further failed records appear as these are retried or discarded. */
const MAX_SHOWN_FAILURE_COUNT = 10

const STATUS_TILES: Record<SyncStatus, { icon: IconName; tone: Tone }> = {
  synced: { icon: "cloud-done-outline", tone: "sage" },
  syncing: { icon: "sync-outline", tone: "indigo" },
  offline: { icon: "cloud-offline-outline", tone: "neutral" },
  unavailable: { icon: "cloud-offline-outline", tone: "gold" },
  expired: { icon: "key-outline", tone: "gold" },
  failed: { icon: "alert-circle-outline", tone: "error" },
}

export function SyncStatusSection(): ReactElement {
  const { t } = useTranslation()
  const { media, sync } = useServices()
  const navigation = useRootNavigation()
  const { status, pendingCount, failedCount, failedKeys, mediaErrors } = useSyncSummary()
  const action =
    status === "expired"
      ? {
          icon: "log-in-outline" as const,
          label: t("common.signIn"),
          onPress: () => navigation.navigate("SignIn"),
        }
      : {
          icon: "refresh" as const,
          label: t("account.sync.syncNow"),
          onPress: () => void sync.run(),
        }

  function retryUploads(): void {
    media.clearSyncErrors()
    void sync.uploadMedia()
  }

  return (
    <Section title={t("account.sync.title")} level="minor">
      <Card>
        <ListRow
          leading={<IconTile {...STATUS_TILES[status]} size={40} />}
          title={t(`account.sync.${status}`, { count: failedCount })}
          subtitle={pendingCount > 0 ? t("account.sync.pending", { count: pendingCount }) : ""}
          action={<IconButton {...action} />}
        />
      </Card>
      {failedKeys.slice(0, MAX_SHOWN_FAILURE_COUNT).map((key) => (
        <FailedRecordNotice key={key} recordKey={key} />
      ))}
      {mediaErrors.length > 0 && (
        <Notice
          tone="error"
          title={t("account.sync.failedMedia", { count: mediaErrors.length })}
          message={getErrorMessage(mediaErrors[0], t)}
          actions={[{ label: t("common.retry"), onPress: retryUploads }]}
        />
      )}
    </Section>
  )
}

function FailedRecordNotice({ recordKey }: { recordKey: string }): ReactElement | null {
  const { t } = useTranslation()
  const { collection, recordId, fields } = useServices().records.getFailedRecord(recordKey)
  if (!isCollection(collection)) return null
  const name = fields.title ?? fields.name ?? fields.text
  const title = [t(`account.sync.collections.${collection}`), name].filter(Boolean).join(" · ")
  return <SyncErrorNotice collection={collection} recordId={recordId} title={title} />
}
