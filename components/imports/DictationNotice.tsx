import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Notice, PermissionNotice } from "@/components/Notice"
import type { VoiceImport } from "@/hooks/imports/useVoiceImport"

/** Says why listening cannot start or has ended. Otherwise empty. */
export function DictationNotice({
  voiceImport: { access, failure },
}: {
  voiceImport: VoiceImport
}): ReactElement | null {
  const { t } = useTranslation()
  if (access.blocker === "denied" || failure === "permission") {
    return (
      <PermissionNotice icon="mic-off-outline" message={t("imports.voice.failures.permission")} />
    )
  }
  const reason = access.blocker ?? failure
  return reason && <Notice tone="error" message={t(`imports.voice.failures.${reason}`)} />
}
