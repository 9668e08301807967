import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { PhotoImportFailure } from "@/components/imports/PhotoImportFailure"
import { PhotoImportPages } from "@/components/imports/PhotoImportPages"
import { PhotoImportProgress } from "@/components/imports/PhotoImportProgress"
import { PhotoImportStart } from "@/components/imports/PhotoImportStart"
import { StackHeader } from "@/components/StackHeader"
import { useImportPages } from "@/hooks/imports/useImportPages"
import { usePhotoImport } from "@/hooks/imports/usePhotoImport"
import { useImportQuota } from "@/hooks/queries/useImportQuota"

export function PhotoImportScreen(): ReactElement {
  const { t } = useTranslation()
  const quota = useImportQuota()
  const importPages = useImportPages()
  const { pages, selectedPage, capture } = importPages
  const { state, startImport, resetImport, saveWithoutImport } = usePhotoImport(pages)
  const header = <StackHeader exit="close" title={t("imports.cards.photo")} />

  if (!selectedPage) return <PhotoImportStart header={header} quota={quota} capture={capture} />
  if (state.status === "running")
    return <PhotoImportProgress header={header} pages={pages} onCancel={resetImport} />
  if (state.status === "failed") {
    return (
      <PhotoImportFailure
        header={header}
        quota={quota}
        error={state.error}
        onRetry={startImport}
        onAdjust={resetImport}
        onSave={saveWithoutImport}
      />
    )
  }
  return (
    <PhotoImportPages
      header={header}
      quota={quota}
      importPages={importPages}
      page={selectedPage}
      onStart={startImport}
    />
  )
}
