import { useTranslation } from "react-i18next"

import type { ImportQuota } from "@/domain/imports/quota"
import { useDateFormat } from "@/hooks/useDateFormat"

/** "3 left this month", or the reset date at 0. Null while the count is unknown. */
export function useQuotaText(quota: ImportQuota | null): string | null {
  const { t } = useTranslation()
  const { formatDate } = useDateFormat()
  if (!quota) return null
  if (quota.remainingCount > 0) return t("imports.quota.remaining", { count: quota.remainingCount })
  return t("imports.quota.exhausted", { date: formatDate(quota.resetDate, "monthDay") })
}
