import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { useGroups } from "@/hooks/queries/useGroups"
import { useGroupNames } from "@/hooks/recipes/useGroupNames"

import { IconCaption } from "./IconCaption"

/** Names the groups that a record is shared with. It is empty for a user without groups. */
export function AudienceCaption({ groupIds }: { groupIds: string[] }): ReactElement | null {
  const { t } = useTranslation()
  const hasGroups = useGroups().length > 0
  const names = useGroupNames(groupIds)
  if (!hasGroups) return null
  if (names === "")
    return <IconCaption icon="lock-closed-outline" text={t("meals.detail.private")} />
  return <IconCaption icon="people-outline" text={t("meals.detail.sharedWith", { names })} />
}
