import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { useGroups } from "@/hooks/queries/useGroups"

import { IconCaption } from "./IconCaption"

/** Names the groups that a record is shared with. It is empty for a user without groups. */
export function AudienceCaption({ groupIds }: { groupIds: string[] }): ReactElement | null {
  const { t } = useTranslation()
  const groups = useGroups()
  if (groups.length === 0) return null
  const names = groups.filter(({ id }) => groupIds.includes(id)).map(({ name }) => name)
  if (names.length === 0)
    return <IconCaption icon="lock-closed-outline" text={t("meals.detail.private")} />
  return (
    <IconCaption
      icon="people-outline"
      text={t("meals.detail.sharedWith", { names: names.join(", ") })}
    />
  )
}
