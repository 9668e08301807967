import { yupResolver } from "@hookform/resolvers/yup"
import { type Control, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { getErrorMessage } from "@/services/api/getErrorMessage"
import { createGroupSchema } from "@/validators/groups"

export interface GroupNameForm {
  control: Control<{ name: string }>
  isSaving: boolean
  submit(): void
}

export function useGroupNameForm(
  initialName: string,
  saveName: (name: string) => Promise<void>,
): GroupNameForm {
  const { t } = useTranslation()
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { name: initialName },
    resolver: yupResolver(createGroupSchema(t)),
  })
  const submit = handleSubmit(({ name }) =>
    saveName(name).catch((error) => setError("name", { message: getErrorMessage(error, t) })),
  )
  const isSaving = formState.isSubmitting
  // The keyboard's return key stays enabled while the button is not.
  return { control, isSaving, submit: () => void (isSaving || submit()) }
}
