import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { OptionCard } from "@/components/OptionCard"
import { PhotoCaptureView } from "@/components/photos/PhotoCaptureView"
import { Screen } from "@/components/Screen"
import type { ImportQuota } from "@/domain/imports/quota"
import { LIMITS } from "@/domain/limits"
import type { PhotoCapture } from "@/hooks/photos/usePhotoCapture"
import { useRootNavigation } from "@/hooks/useRootNavigation"

import { ImportNotice } from "./ImportNotice"
import { QuotaCard } from "./QuotaCard"

interface PhotoImportStartProps {
  header: ReactElement
  quota: ImportQuota | null
  capture: PhotoCapture
}

export function PhotoImportStart({ header, quota, capture }: PhotoImportStartProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const isExhausted = quota?.remainingCount === 0
  const isDisabled = isExhausted || capture.isBusy

  const footer = (
    <>
      <Button
        icon="camera-outline"
        label={t("photos.take")}
        isDisabled={isDisabled}
        onPress={capture.openCamera}
      />
      <Button
        variant="secondary"
        icon="images-outline"
        label={t("photos.choose")}
        isDisabled={isDisabled}
        isLoading={capture.isBusy}
        onPress={capture.openLibrary}
      />
    </>
  )
  return (
    <Screen header={header} footer={footer}>
      <PhotoCaptureView capture={capture} />
      <ImportNotice state={{ status: "idle" }} />
      <EmptyState
        illustration="camera"
        title={t("imports.photo.introTitle")}
        message={t("imports.photo.introMessage", { count: LIMITS.importPhotoCount })}
      >
        {quota && <QuotaCard quota={quota} />}
        {isExhausted && (
          <OptionCard
            icon="create-outline"
            title={t("imports.cards.manual")}
            subtitle={t("imports.photo.manualHint")}
            onPress={() => navigation.replace("RecipeEditor")}
          />
        )}
      </EmptyState>
    </Screen>
  )
}
