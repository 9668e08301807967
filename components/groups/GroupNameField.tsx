import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { FormTextField } from "@/components/FormTextField"
import type { GroupNameForm } from "@/hooks/groups/useGroupNameForm"

export function GroupNameField({
  form,
  hint,
}: {
  form: GroupNameForm
  hint?: string
}): ReactElement {
  const { t } = useTranslation()
  return (
    <FormTextField
      control={form.control}
      name="name"
      label={t("groups.form.name")}
      placeholder={t("groups.form.placeholder")}
      hint={hint}
      autoFocus
      enterKeyHint="done"
      onSubmitEditing={form.submit}
    />
  )
}
