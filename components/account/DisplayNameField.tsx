import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { FormTextField } from "@/components/FormTextField"
import type { DisplayNameForm } from "@/hooks/account/useDisplayNameForm"

export function DisplayNameField({ form }: { form: DisplayNameForm }): ReactElement {
  const { t } = useTranslation()
  return (
    <FormTextField
      control={form.control}
      name="displayName"
      label={t("account.displayName.label")}
      placeholder={t("account.displayName.placeholder")}
      autoComplete="nickname"
      autoCapitalize="words"
      autoFocus
      enterKeyHint="done"
      onSubmitEditing={form.submit}
    />
  )
}
