import { yupResolver } from "@hookform/resolvers/yup"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { Button } from "@/components/Button"
import { FormTextField } from "@/components/FormTextField"
import { useRequestDish } from "@/hooks/queries/useDishRequests"
import { useIsOffline } from "@/hooks/useIsOffline"
import { getErrorMessage } from "@/services/api/getErrorMessage"
import { spacing } from "@/theme/metrics"
import { createDishRequestSchema } from "@/validators/groups"

export function RequestField({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const request = useRequestDish(groupId)
  const { control, handleSubmit, reset, setError } = useForm({
    defaultValues: { dishName: "" },
    resolver: yupResolver(createDishRequestSchema(t)),
  })
  const submit = handleSubmit(({ dishName }) =>
    request.mutate(dishName, {
      onSuccess: () => reset(),
      onError: (error) => setError("dishName", { message: getErrorMessage(error, t) }),
    }),
  )
  return (
    <FormTextField
      control={control}
      name="dishName"
      label={t("groups.requests.field")}
      isLabelHidden
      placeholder={t("groups.requests.placeholder")}
      hint={isOffline ? t("groups.requests.offline") : undefined}
      enterKeyHint="send"
      onSubmitEditing={() => void submit()}
      trailing={
        <Button
          variant="text"
          size="small"
          label={t("groups.requests.submit")}
          isDisabled={isOffline || request.isPending}
          style={styles.button}
          onPress={() => void submit()}
        />
      }
    />
  )
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.md } })
