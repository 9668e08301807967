import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Avatar } from "@/components/Avatar"
import { Badge } from "@/components/Badge"
import { IconButton } from "@/components/IconButton"
import { ListRow } from "@/components/ListRow"
import { toCalendarDate } from "@/domain/dates/calendarDate"
import { useMembershipActions } from "@/hooks/groups/useMembershipActions"
import { useSafetyMenuItems } from "@/hooks/groups/useSafetyMenuItems"
import { useBlockedUserIds } from "@/hooks/queries/useBlockedUsers"
import { useAccount } from "@/hooks/useAccount"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useMenu } from "@/hooks/useMenu"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import type { Group, GroupMember } from "@/services/groups/types"

export function MemberRow({ group, member }: { group: Group; member: GroupMember }): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const { formatDate } = useDateFormat()
  const openMenu = useMenu()
  const listSafetyItems = useSafetyMenuItems()
  const { isOwner, confirmRemoval } = useMembershipActions(group)
  const isSelf = useAccount()?.id === member.id
  const isBlocked = useBlockedUserIds().has(member.id)
  const name = member.displayName
  const date = formatDate(toCalendarDate(new Date(member.joinedAt)), "full")

  function openOptions(): void {
    const [reportItem, blockItem] = listSafetyItems(
      { targetType: "user", targetId: member.id },
      member,
    )
    const unblockItem = {
      label: t("groups.safety.manageBlocks"),
      onSelect: () => navigation.navigate("BlockedUsers"),
    }
    openMenu({
      title: name,
      items: [
        reportItem,
        isBlocked ? unblockItem : blockItem,
        isOwner && {
          label: t("groups.members.remove"),
          isDestructive: true,
          onSelect: () => confirmRemoval(member),
        },
      ],
    })
  }

  return (
    <ListRow
      title={isSelf ? t("groups.members.nameAndYou", { name }) : name}
      subtitle={isBlocked ? t("groups.members.blocked") : t("groups.members.joined", { date })}
      leading={<Avatar name={name} size={40} />}
      trailing={
        member.id === group.ownerId && <Badge tone="gold" label={t("groups.members.owner")} />
      }
      action={
        !isSelf && (
          <IconButton
            icon="ellipsis-horizontal"
            color="secondaryText"
            label={t("groups.members.options", { name })}
            onPress={openOptions}
          />
        )
      }
    />
  )
}
