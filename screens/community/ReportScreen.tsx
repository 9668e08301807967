import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { RowCard } from "@/components/Card"
import { CheckRow } from "@/components/CheckRow"
import { EmptyState } from "@/components/EmptyState"
import { Field } from "@/components/Field"
import { Notice } from "@/components/Notice"
import { Screen } from "@/components/Screen"
import { StackHeader } from "@/components/StackHeader"
import { TextField } from "@/components/TextField"
import { useConfirmBlock } from "@/hooks/community/useConfirmBlock"
import { useReportForm } from "@/hooks/community/useReportForm"
import type { StackScreenProps } from "@/navigation/routes"

const REASONS = ["spam", "abuse", "dangerous", "copyright", "other"] as const

export function ReportScreen({ navigation, route }: StackScreenProps<"Report">): ReactElement {
  const { t } = useTranslation()
  const form = useReportForm(route.params)
  const confirmBlock = useConfirmBlock()
  const header = (
    <StackHeader exit="close" title={t(`community.report.titles.${route.params.targetType}`)} />
  )

  if (form.receipt) {
    const { authorId } = form.receipt
    const footer = (
      <>
        <Button label={t("common.done")} onPress={navigation.goBack} />
        {authorId !== null && (
          <Button
            variant="secondary"
            icon="ban-outline"
            label={t("community.block.action")}
            onPress={() => confirmBlock({ id: authorId }, navigation.goBack)}
          />
        )}
      </>
    )
    return (
      <Screen header={header} footer={footer}>
        <EmptyState
          illustration="envelope"
          title={t("community.report.sentTitle")}
          message={t("community.report.sentMessage")}
        />
      </Screen>
    )
  }

  const footer = (
    <>
      {form.errors.request && <Notice tone="error" message={form.errors.request} />}
      <Button
        label={t("community.report.send")}
        isLoading={form.isSending}
        onPress={form.sendReport}
      />
    </>
  )
  return (
    <Screen header={header} footer={footer}>
      <Field label={t("community.report.question")} error={form.errors.reason}>
        <RowCard>
          {REASONS.map((reason) => (
            <CheckRow
              key={reason}
              role="radio"
              title={t(`community.report.reasons.${reason}`)}
              isChecked={form.reason === reason}
              onChange={() => form.setReason(reason)}
            />
          ))}
        </RowCard>
      </Field>
      <TextField
        multiline
        label={t("community.report.comment")}
        hint={t("community.report.confidential")}
        value={form.comment}
        error={form.errors.comment}
        onChangeText={form.setComment}
      />
    </Screen>
  )
}
