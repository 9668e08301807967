import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { RefreshControl, StyleSheet, View } from "react-native"

import { EmptyState } from "@/components/EmptyState"
import { GroupCard } from "@/components/groups/GroupCard"
import { GuestIntroduction } from "@/components/groups/GuestIntroduction"
import { QueryFallback } from "@/components/groups/QueryFallback"
import { OptionCard } from "@/components/OptionCard"
import { Screen } from "@/components/Screen"
import { Section } from "@/components/Section"
import { SkeletonRows } from "@/components/Skeleton"
import { TabHeader } from "@/components/TabHeader"
import { useGroupsQuery } from "@/hooks/queries/useGroups"
import { useAccount } from "@/hooks/useAccount"
import { usePullToRefresh } from "@/hooks/usePullToRefresh"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { spacing } from "@/theme/metrics"

export function GroupsScreen(): ReactElement {
  const { t } = useTranslation()
  const isGuest = useAccount() === null
  const refreshProps = usePullToRefresh(useGroupsQuery().refetch)
  return (
    <Screen
      header={<TabHeader title={t("groups.title")} />}
      refreshControl={isGuest ? undefined : <RefreshControl {...refreshProps} />}
    >
      {isGuest ? <GuestIntroduction /> : <GroupList />}
    </Screen>
  )
}

function GroupList(): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const query = useGroupsQuery()
  if (!query.data) return <QueryFallback query={query} skeleton={<SkeletonRows rowCount={2} />} />

  const options = (
    <View style={styles.cards}>
      <OptionCard
        icon="add"
        title={t("groups.list.create")}
        subtitle={t("groups.list.createCaption")}
        onPress={() => navigation.navigate("CreateGroup")}
      />
      <OptionCard
        icon="key-outline"
        title={t("groups.list.join")}
        subtitle={t("groups.list.joinCaption")}
        onPress={() => navigation.navigate("JoinGroup")}
      />
    </View>
  )
  if (query.data.length === 0) {
    return (
      <EmptyState
        illustration="together"
        title={t("groups.list.emptyTitle")}
        message={t("groups.list.emptyMessage")}
      >
        {options}
      </EmptyState>
    )
  }
  return (
    <>
      <View style={styles.cards}>
        {query.data.map((group) => (
          <GroupCard key={group.id} group={group} />
        ))}
      </View>
      <Section level="minor" title={t("groups.list.addAnother")}>
        {options}
      </Section>
    </>
  )
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } })
