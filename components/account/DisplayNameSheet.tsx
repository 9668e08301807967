import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { Sheet } from "@/components/Sheet"
import { Text } from "@/components/Text"
import { useDisplayNameForm } from "@/hooks/account/useDisplayNameForm"
import { showToast } from "@/stores/toast"

import { DisplayNameField } from "./DisplayNameField"

interface DisplayNameSheetProps {
  initialName: string
  onClose(): void
}

export function DisplayNameSheet({ initialName, onClose }: DisplayNameSheetProps): ReactElement {
  const { t } = useTranslation()
  const form = useDisplayNameForm({
    initialName,
    onSaved() {
      onClose()
      showToast({ message: t("account.displayName.saved") })
    },
  })

  return (
    <Sheet
      title={t("account.settings.editName")}
      footer={<Button label={t("common.save")} isLoading={form.isSaving} onPress={form.submit} />}
      onClose={onClose}
    >
      <DisplayNameField form={form} />
      <Text variant="caption">{t("account.signIn.nameMessage")}</Text>
    </Sheet>
  )
}
