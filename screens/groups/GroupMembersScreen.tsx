import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { RefreshControl } from "react-native"

import { RowCard } from "@/components/Card"
import { GroupBoundary } from "@/components/groups/GroupBoundary"
import { MemberRow } from "@/components/groups/MemberRow"
import { ListRow } from "@/components/ListRow"
import { Screen } from "@/components/Screen"
import { Section } from "@/components/Section"
import { StackHeader } from "@/components/StackHeader"
import { OfflineBadge } from "@/components/sync/OfflineBadge"
import { useMembershipActions } from "@/hooks/groups/useMembershipActions"
import { useGroupsQuery } from "@/hooks/queries/useGroups"
import { usePullToRefresh } from "@/hooks/usePullToRefresh"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import type { StackScreenProps } from "@/navigation/routes"
import type { Group } from "@/services/groups/types"

export function GroupMembersScreen({ route }: StackScreenProps<"GroupMembers">): ReactElement {
  return (
    <GroupBoundary groupId={route.params.groupId}>
      {(group) => <GroupMembers group={group} />}
    </GroupBoundary>
  )
}

function GroupMembers({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const { confirmLeave } = useMembershipActions(group)
  const refreshProps = usePullToRefresh(useGroupsQuery().refetch)
  const memberCount = t("groups.list.memberCount", { count: group.members.length })
  return (
    <Screen
      header={<StackHeader title={t("groups.members.title")} actions={<OfflineBadge />} />}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      <Section level="minor" title={`${group.name} · ${memberCount}`}>
        <RowCard>
          {group.members.map((member) => (
            <MemberRow key={member.id} group={group} member={member} />
          ))}
        </RowCard>
      </Section>
      <RowCard>
        <ListRow
          icon="person-add-outline"
          title={t("groups.invite.title")}
          hasChevron
          onPress={() => navigation.navigate("GroupInvite", { groupId: group.id })}
        />
        <ListRow
          icon="exit-outline"
          color="error"
          title={t("groups.members.leave")}
          onPress={confirmLeave}
        />
      </RowCard>
    </Screen>
  )
}
