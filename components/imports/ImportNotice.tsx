import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/Notice"
import type { ImportRequestState } from "@/hooks/imports/useImportRequest"
import { useIsOffline } from "@/hooks/useIsOffline"
import { getErrorMessage } from "@/services/api/getErrorMessage"

/** Says that the import needs a connection, or why its request failed. Otherwise empty. */
export function ImportNotice({ state }: { state: ImportRequestState }): ReactElement | null {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  if (state.status === "running") return null
  if (isOffline) {
    const tone = state.status === "failed" ? "error" : "neutral"
    return <Notice tone={tone} icon="cloud-offline-outline" message={t("imports.offline")} />
  }
  return state.status === "failed" ? (
    <Notice tone="error" message={getErrorMessage(state.error, t)} />
  ) : null
}
