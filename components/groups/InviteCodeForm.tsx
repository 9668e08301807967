import { yupResolver } from "@hookform/resolvers/yup"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { FormTextField } from "@/components/FormTextField"
import { Screen } from "@/components/Screen"
import { StackHeader } from "@/components/StackHeader"
import { createInviteCodeSchema } from "@/validators/groups"

import { FormIllustration } from "./FormIllustration"

interface InviteCodeFormProps {
  initialCode: string
  onSubmit(code: string): void
}

export function InviteCodeForm({ initialCode, onSubmit }: InviteCodeFormProps): ReactElement {
  const { t } = useTranslation()
  const { control, handleSubmit } = useForm({
    defaultValues: { code: initialCode },
    resolver: yupResolver(createInviteCodeSchema(t)),
  })
  const submit = handleSubmit(({ code }) => onSubmit(code))
  return (
    <Screen
      header={<StackHeader title={t("groups.join.title")} exit="close" />}
      footer={<Button label={t("groups.join.find")} onPress={() => void submit()} />}
    >
      <FormIllustration name="envelope" />
      <FormTextField
        control={control}
        name="code"
        label={t("groups.join.code")}
        placeholder="ABCD 2345"
        hint={t("groups.join.hint")}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
    </Screen>
  )
}
