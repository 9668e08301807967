import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { ButtonRow } from "@/components/ButtonRow"
import { EmptyState } from "@/components/EmptyState"
import { Notice } from "@/components/Notice"
import { Screen } from "@/components/Screen"
import type { ImportQuota } from "@/domain/imports/quota"
import { ApiError } from "@/services/api/ApiError"
import { getErrorMessage } from "@/services/api/getErrorMessage"

import { QuotaCard } from "./QuotaCard"

interface PhotoImportFailureProps {
  header: ReactElement
  quota: ImportQuota | null
  error: unknown
  onRetry(): void
  onAdjust(): void
  onSave(): void
}

export function PhotoImportFailure({
  header,
  quota,
  error,
  onRetry,
  onAdjust,
  onSave,
}: PhotoImportFailureProps): ReactElement {
  const { t } = useTranslation()
  const isUnreachable = error instanceof ApiError && error.code === "network_error"
  // The same photos would be refused again.
  const isRefused = error instanceof ApiError && error.isRefusal

  const footer = (
    <>
      <Button
        variant={isRefused ? "primary" : "secondary"}
        icon="image-outline"
        label={t("imports.photo.saveAnyway")}
        onPress={onSave}
      />
      <ButtonRow>
        <Button variant="secondary" label={t("imports.photo.backToPhotos")} onPress={onAdjust} />
        {!isRefused && <Button icon="refresh" label={t("common.retry")} onPress={onRetry} />}
      </ButtonRow>
    </>
  )
  return (
    <Screen header={header} footer={footer}>
      <EmptyState
        illustration={isUnreachable ? "cloud" : "spill"}
        title={t("imports.photo.failedTitle")}
      >
        <Notice
          tone="error"
          message={isUnreachable ? t("imports.offline") : getErrorMessage(error, t)}
        />
        {quota && <QuotaCard quota={quota} />}
      </EmptyState>
    </Screen>
  )
}
