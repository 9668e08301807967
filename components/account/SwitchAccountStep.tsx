import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { Notice } from "@/components/Notice"
import { useSyncSummary } from "@/hooks/sync/useSyncSummary"
import { useAccount } from "@/hooks/useAccount"

import { SignInStepScreen } from "./SignInStepScreen"

interface SwitchAccountStepProps {
  email: string
  onConfirm(): void
  onCancel(currentEmail: string): void
}

/** Asks before signing in as somebody else removes the data of the expired session. */
export function SwitchAccountStep({
  email,
  onConfirm,
  onCancel,
}: SwitchAccountStepProps): ReactElement {
  const { t } = useTranslation()
  const currentEmail = useAccount()?.email ?? ""
  const { unsyncedCount } = useSyncSummary()

  return (
    <SignInStepScreen
      illustration="box"
      heading={t("account.signIn.switchHeading")}
      message={t("account.signIn.switchMessage", { currentEmail, email })}
      footer={
        <>
          <Button label={t("account.signIn.switchConfirm")} variant="danger" onPress={onConfirm} />
          <Button
            label={t("account.signIn.changeEmail")}
            variant="secondary"
            onPress={() => onCancel(currentEmail)}
          />
        </>
      }
    >
      {unsyncedCount > 0 && (
        <Notice tone="error" message={t("account.unsyncedWarning", { count: unsyncedCount })} />
      )}
    </SignInStepScreen>
  )
}
