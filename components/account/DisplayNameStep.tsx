import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { useDisplayNameForm } from "@/hooks/account/useDisplayNameForm"
import type { Session } from "@/services/account/AccountService"

import { DisplayNameField } from "./DisplayNameField"
import { SignInStepScreen } from "./SignInStepScreen"

interface DisplayNameStepProps {
  token: string
  onSaved(session: Session): void
}

export function DisplayNameStep({ token, onSaved }: DisplayNameStepProps): ReactElement {
  const { t } = useTranslation()
  const form = useDisplayNameForm({
    initialName: "",
    token,
    onSaved: (account) => onSaved({ token, account }),
  })

  return (
    <SignInStepScreen
      illustration="together"
      heading={t("account.signIn.nameHeading")}
      message={t("account.signIn.nameMessage")}
      footer={
        <Button label={t("common.continue")} isLoading={form.isSaving} onPress={form.submit} />
      }
    >
      <DisplayNameField form={form} />
    </SignInStepScreen>
  )
}
