import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/Notice"
import { useGroups } from "@/hooks/queries/useGroups"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { useDefaultGroupStore } from "@/stores/defaultGroup"

/** The default group is stored on the device, so a member is asked again after signing in. */
export function SharingReminder(): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const isChosen = useDefaultGroupStore((state) => state.isChosen)
  const [group] = useGroups()
  if (isChosen || !group) return null

  return (
    <Notice
      tone="indigo"
      icon="people-outline"
      message={t("groups.sharing.reminder")}
      actions={[
        {
          label: t("groups.sharing.choose"),
          onPress: () => navigation.navigate("GroupSharing", { groupId: group.id }),
        },
      ]}
    />
  )
}
