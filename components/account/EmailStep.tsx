import { yupResolver } from "@hookform/resolvers/yup"
import type { ReactElement, ReactNode } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { FormTextField } from "@/components/FormTextField"
import { type SentCode, useRequestCode } from "@/hooks/account/useSignInCode"
import { useIsSessionExpired } from "@/hooks/useAccount"
import { getErrorMessage } from "@/services/api/getErrorMessage"
import { createEmailSchema } from "@/validators/account"

import { SignInStepScreen } from "./SignInStepScreen"

interface EmailStepProps {
  initialEmail: string
  /** Other ways to sign in. */
  children?: ReactNode
  onCodeSent(sentCode: SentCode): void
}

export function EmailStep({ initialEmail, children, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation()
  const textPrefix = useIsSessionExpired() ? "expired" : "email"
  const requestCode = useRequestCode()
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: initialEmail },
    resolver: yupResolver(createEmailSchema(t)),
  })

  const submit = handleSubmit(({ email }) =>
    requestCode.mutate(email, {
      onSuccess: onCodeSent,
      onError: (error) => setError("email", { message: getErrorMessage(error, t) }),
    }),
  )

  return (
    <SignInStepScreen
      illustration="bowl"
      heading={t(`account.signIn.${textPrefix}Heading`)}
      message={t(`account.signIn.${textPrefix}Message`)}
      footer={
        <Button
          label={t("account.signIn.sendCode")}
          isLoading={requestCode.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <FormTextField
        control={control}
        name="email"
        label={t("account.signIn.email")}
        placeholder={t("account.signIn.emailPlaceholder")}
        hint={t("account.signIn.emailHint")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      {children}
    </SignInStepScreen>
  )
}
