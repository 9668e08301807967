import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/EmptyState"
import { Screen } from "@/components/Screen"
import { StackHeader } from "@/components/StackHeader"

/** Replaces a detail screen whose record was deleted while it was open. */
export function MissingRecordScreen(props: { title: string; message: string }): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen header={<StackHeader title={t("common.tabs.Meals")} />}>
      <EmptyState illustration="plate" {...props} />
    </Screen>
  )
}
