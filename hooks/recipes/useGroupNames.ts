import { useTranslation } from "react-i18next"

import { useGroups } from "@/hooks/queries/useGroups"

/** Returns the names of the user's groups among `groupIds`, as one phrase. */
export function useGroupNames(groupIds: string[]): string {
  const { t } = useTranslation()
  return useGroups()
    .filter(({ id }) => groupIds.includes(id))
    .map(({ name }) => name)
    .join(t("common.listSeparator"))
}
