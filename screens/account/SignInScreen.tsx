import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { CodeStep } from "@/components/account/CodeStep"
import { DisplayNameStep } from "@/components/account/DisplayNameStep"
import { EmailStep } from "@/components/account/EmailStep"
import { GoogleSignInButton } from "@/components/account/GoogleSignInButton"
import { MigrationStep } from "@/components/account/MigrationStep"
import { SwitchAccountStep } from "@/components/account/SwitchAccountStep"
import { useSignInFlow } from "@/hooks/account/useSignInFlow"
import type { StackScreenProps } from "@/navigation/routes"
import { showToast } from "@/stores/toast"

export function SignInScreen({ navigation }: StackScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation()
  const { step, showEmailStep, showCodeStep, acceptSession, continueSession } = useSignInFlow()

  function finishSignIn(name: string): void {
    navigation.goBack()
    showToast({ message: t("account.signIn.done", { name }) })
  }

  switch (step.name) {
    case "email":
      return (
        <EmailStep initialEmail={step.email} onCodeSent={showCodeStep}>
          <GoogleSignInButton onSession={acceptSession} />
        </EmailStep>
      )
    case "code":
      return (
        <CodeStep
          sentCode={step.sentCode}
          onVerified={acceptSession}
          onChangeEmail={() => showEmailStep(step.sentCode.email)}
        />
      )
    case "switchAccount":
      return (
        <SwitchAccountStep
          email={step.session.account.email}
          onConfirm={() => continueSession(step.session)}
          onCancel={showEmailStep}
        />
      )
    case "displayName":
      return <DisplayNameStep token={step.session.token} onSaved={continueSession} />
    case "migration":
      return (
        <MigrationStep
          session={step.session}
          onComplete={() => finishSignIn(step.session.account.displayName)}
        />
      )
  }
}
