import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { Card } from "@/components/Card"
import { Notice } from "@/components/Notice"
import { ProgressBar } from "@/components/ProgressBar"
import { Text } from "@/components/Text"
import { useMigration } from "@/hooks/account/useMigration"
import type { Session } from "@/services/account/AccountService"
import { getErrorMessage } from "@/services/api/getErrorMessage"

import { SignInStepScreen } from "./SignInStepScreen"

interface MigrationStepProps {
  session: Session
  onComplete(): void
}

export function MigrationStep({ session, onComplete }: MigrationStepProps): ReactElement {
  const { t } = useTranslation()
  const { progress, error, retry } = useMigration(session, onComplete)
  const { completedCount, totalCount } = progress
  const textPrefix = error ? "migrationFailed" : "migration"
  const progressText =
    totalCount > 0
      ? t("account.signIn.migrationProgress", { completedCount, totalCount })
      : t("account.sync.syncing")

  return (
    <SignInStepScreen
      illustration={error ? "spill" : "box"}
      heading={t(`account.signIn.${textPrefix}Heading`)}
      message={t(`account.signIn.${textPrefix}Message`)}
      footer={error && <Button label={t("common.retry")} icon="refresh" onPress={retry} />}
    >
      <Card isPadded>
        <ProgressBar label={progressText} fraction={completedCount / Math.max(totalCount, 1)} />
        <Text variant="label" color="secondaryText" isCentered>
          {progressText}
        </Text>
      </Card>
      {error && <Notice tone="error" message={getErrorMessage(error, t)} />}
    </SignInStepScreen>
  )
}
