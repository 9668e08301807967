import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { IconButton } from "@/components/IconButton"
import { SegmentedControl } from "@/components/SegmentedControl"
import { StackHeader } from "@/components/StackHeader"
import { OfflineBadge } from "@/components/sync/OfflineBadge"
import { Touchable } from "@/components/Touchable"
import { useMembershipActions } from "@/hooks/groups/useMembershipActions"
import { useIsOffline } from "@/hooks/useIsOffline"
import { useMenu } from "@/hooks/useMenu"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import type { GroupSection } from "@/navigation/routes/groups"
import type { Group } from "@/services/groups/types"
import { MIN_TOUCH_SIZE } from "@/theme/metrics"

import { AvatarStack } from "./AvatarStack"
import { RenameGroupSheet } from "./RenameGroupSheet"

interface GroupHeaderProps {
  group: Group
  section: GroupSection
  onSectionChange(section: GroupSection): void
}

export function GroupHeader({ group, section, onSectionChange }: GroupHeaderProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const openMenu = useMenu()
  const isOffline = useIsOffline()
  const { isOwner, confirmLeave } = useMembershipActions(group)
  const [isRenaming, setIsRenaming] = useState(false)
  const groupId = group.id
  const hasUnread = group.unreadMessageCount > 0 && section !== "chat"
  const openMembers = (): void => navigation.navigate("GroupMembers", { groupId })

  function openOptions(): void {
    openMenu({
      items: [
        {
          label: t("groups.invite.title"),
          onSelect: () => navigation.navigate("GroupInvite", { groupId }),
        },
        { label: t("groups.members.title"), onSelect: openMembers },
        isOwner && { label: t("groups.form.renameTitle"), onSelect: () => setIsRenaming(true) },
        { label: t("groups.members.leave"), isDestructive: true, onSelect: confirmLeave },
      ],
    })
  }

  const membersButton = (
    <Touchable
      label={t("groups.list.memberCount", { count: group.members.length })}
      onPress={openMembers}
      style={styles.members}
    >
      <AvatarStack
        names={group.members.map((member) => member.displayName)}
        size={28}
        outlineColor="background"
      />
    </Touchable>
  )

  return (
    <StackHeader
      title={group.name}
      actions={
        <>
          {isOffline ? <OfflineBadge /> : membersButton}
          <IconButton
            icon="ellipsis-horizontal"
            label={t("groups.group.options")}
            onPress={openOptions}
          />
        </>
      }
    >
      <SegmentedControl
        segments={[
          { value: "meals", label: t("groups.group.meals") },
          { value: "requests", label: t("groups.group.requests") },
          {
            value: "chat",
            label: t("groups.group.chat"),
            unreadLabel: hasUnread ? t("groups.group.chatWithUnread") : undefined,
          },
        ]}
        value={section}
        onChange={onSectionChange}
      />
      {isRenaming && <RenameGroupSheet group={group} onClose={() => setIsRenaming(false)} />}
    </StackHeader>
  )
}

const styles = StyleSheet.create({
  members: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
})
