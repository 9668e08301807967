import { useTranslation } from "react-i18next"

import { useEndMembership } from "@/hooks/queries/useGroups"
import { useAccount } from "@/hooks/useAccount"
import { useMenu } from "@/hooks/useMenu"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { getErrorMessage } from "@/services/api/getErrorMessage"
import type { Group, GroupMember } from "@/services/groups/types"
import { showToast } from "@/stores/toast"

interface MembershipActions {
  isOwner: boolean
  confirmLeave(): void
  confirmRemoval(member: GroupMember): void
}

export function useMembershipActions(group: Group): MembershipActions {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const openMenu = useMenu()
  const accountId = useAccount()?.id ?? ""
  const { mutateAsync: endMembership } = useEndMembership(group.id)
  const isOwner = group.ownerId === accountId

  function showError(error: unknown): void {
    showToast({ message: getErrorMessage(error, t) })
  }

  function getLeaveMessage(): string {
    const successor = group.members.find(({ id }) => id !== accountId)
    if (!successor) return t("groups.members.leaveAsLastMessage")
    if (isOwner) return t("groups.members.leaveAsOwnerMessage", { name: successor.displayName })
    return t("groups.members.leaveMessage")
  }

  function leaveGroup(): void {
    endMembership(accountId).then(() => {
      navigation.popTo("Tabs", { screen: "Groups" })
      showToast({ message: t("groups.members.left", { name: group.name }) })
    }, showError)
  }

  function removeMember({ id, displayName: name }: GroupMember): void {
    endMembership(id).then(
      () => showToast({ message: t("groups.members.removed", { name }) }),
      showError,
    )
  }

  return {
    isOwner,
    confirmLeave: () =>
      openMenu({
        title: t("groups.members.leaveTitle", { name: group.name }),
        message: getLeaveMessage(),
        items: [{ label: t("groups.members.leave"), isDestructive: true, onSelect: leaveGroup }],
      }),
    confirmRemoval: (member) =>
      openMenu({
        title: t("groups.members.removeTitle", { name: member.displayName }),
        message: t("groups.members.removeMessage"),
        items: [
          {
            label: t("groups.members.remove"),
            isDestructive: true,
            onSelect: () => removeMember(member),
          },
        ],
      }),
  }
}
