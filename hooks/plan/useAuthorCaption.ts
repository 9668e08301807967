import { useTranslation } from "react-i18next"

import type { GroupOwnable } from "@/domain/records/types"
import { useGroups } from "@/hooks/queries/useGroups"
import { useAccount } from "@/hooks/useAccount"

/** Returns "Added by Ken" when other members added some of `records`, which share one owner. */
export function useAuthorCaption(records: readonly GroupOwnable[]): string | undefined {
  const { t } = useTranslation()
  const accountId = useAccount()?.id
  const group = useGroups().find(({ id }) => id === records[0]?.groupId)
  const names = group?.members
    .filter(({ id }) => id !== accountId && records.some((record) => record.addedBy === id))
    .map((member) => member.displayName)
  return names?.length
    ? t("plan.addedBy", { name: names.join(t("common.listSeparator")) })
    : undefined
}
