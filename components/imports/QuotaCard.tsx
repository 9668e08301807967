import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Card } from "@/components/Card"
import { Text } from "@/components/Text"
import type { ImportQuota } from "@/domain/imports/quota"
import { LIMITS } from "@/domain/limits"
import { useDateFormat } from "@/hooks/useDateFormat"

import { QuotaBar } from "./QuotaBar"

export function QuotaCard({
  quota: { remainingCount, resetDate },
}: {
  quota: ImportQuota
}): ReactElement {
  const { t } = useTranslation()
  const date = useDateFormat().formatDate(resetDate, "monthDay")
  const limit = LIMITS.monthlyPhotoImportCount
  return (
    <Card isPadded>
      <Text variant="rowTitle">
        {t("imports.quota.remainingOf", { count: remainingCount, limit })}
      </Text>
      <QuotaBar remainingCount={remainingCount} />
      <Text variant="caption" color={remainingCount === 0 ? "text" : "secondaryText"}>
        {remainingCount === 0
          ? t("imports.quota.exhaustedMessage", { limit, date })
          : t("imports.quota.hint", { date })}
      </Text>
    </Card>
  )
}
