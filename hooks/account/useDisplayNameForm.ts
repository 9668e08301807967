import { yupResolver } from "@hookform/resolvers/yup"
import { type Control, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { useServices } from "@/hooks/useServices"
import { getErrorMessage } from "@/services/api/getErrorMessage"
import type { Account } from "@/stores/accountStore"
import { createDisplayNameSchema } from "@/validators/account"

export interface DisplayNameForm {
  control: Control<{ displayName: string }>
  isSaving: boolean
  submit(): void
}

interface Options {
  initialName: string
  /** Needed only before sign-in has finished. */
  token?: string
  onSaved(account: Account): void
}

export function useDisplayNameForm({ initialName, token, onSaved }: Options): DisplayNameForm {
  const { t } = useTranslation()
  const { account } = useServices()
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { displayName: initialName },
    resolver: yupResolver(createDisplayNameSchema(t)),
  })

  const submit = handleSubmit(async ({ displayName }) => {
    try {
      onSaved(await account.saveDisplayName(displayName, token))
    } catch (error) {
      setError("displayName", { message: getErrorMessage(error, t) })
    }
  })

  return { control, isSaving: formState.isSubmitting, submit: () => void submit() }
}
