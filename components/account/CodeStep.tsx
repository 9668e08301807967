import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Button } from "@/components/Button"
import { Text } from "@/components/Text"
import { useCodeForm } from "@/hooks/account/useCodeForm"
import type { SentCode } from "@/hooks/account/useSignInCode"
import type { Session } from "@/services/account/AccountService"
import { spacing } from "@/theme/metrics"

import { CodeField } from "./CodeField"
import { SignInStepScreen } from "./SignInStepScreen"

interface CodeStepProps {
  sentCode: SentCode
  onVerified(session: Session): void
  onChangeEmail(): void
}

export function CodeStep({ sentCode, onVerified, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation()
  const form = useCodeForm(sentCode, onVerified)

  return (
    <SignInStepScreen
      illustration="envelope"
      heading={t("account.signIn.codeHeading")}
      message={t("account.signIn.codeMessage", { email: sentCode.email })}
      footer={
        <Button label={t("common.continue")} isLoading={form.isVerifying} onPress={form.submit} />
      }
    >
      <CodeField code={form.code} error={form.error} onChange={form.changeCode} />
      <View>
        {form.secondsUntilResend > 0 ? (
          <Text variant="label" color="secondaryText" isCentered style={styles.countdown}>
            {t("account.signIn.resendIn", { count: form.secondsUntilResend })}
          </Text>
        ) : (
          <Button
            label={t("account.signIn.resend")}
            variant="text"
            size="small"
            isLoading={form.isResending}
            onPress={form.resend}
          />
        )}
        <Button
          label={t("account.signIn.changeEmail")}
          variant="text"
          size="small"
          onPress={onChangeEmail}
        />
      </View>
    </SignInStepScreen>
  )
}

const styles = StyleSheet.create({ countdown: { paddingVertical: spacing.md } })
