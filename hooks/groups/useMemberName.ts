import { useMemo } from "react"
import { useTranslation } from "react-i18next"

import { useGroups } from "@/hooks/queries/useGroups"

/** Returns a function that names a member of any of the user's groups, or a former member. */
export function useMemberName(): (userId: string | null) => string {
  const { t } = useTranslation()
  const groups = useGroups()
  return useMemo(() => {
    const members = groups.flatMap((group) => group.members)
    const namesById = new Map<string | null, string>(
      members.map((member) => [member.id, member.displayName]),
    )
    return (userId) => namesById.get(userId) ?? t("groups.members.former")
  }, [groups, t])
}
