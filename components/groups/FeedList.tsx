import { useMemo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { EmptyState } from "@/components/EmptyState"
import { Notice } from "@/components/Notice"
import { ScreenList } from "@/components/ScreenList"
import { Section } from "@/components/Section"
import { Skeleton, SkeletonBlock } from "@/components/Skeleton"
import { listFeedRows } from "@/domain/groups/feedRows"
import { useFeedQuery } from "@/hooks/queries/useSharedMeals"
import { usePullToRefresh } from "@/hooks/usePullToRefresh"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { useToday } from "@/hooks/useToday"
import type { Group } from "@/services/groups/types"
import { spacing } from "@/theme/metrics"

import { FeedMealCard } from "./FeedMealCard"
import { NextPageStatus } from "./NextPageStatus"
import { QueryFallback } from "./QueryFallback"

export function FeedList({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const today = useToday()
  const query = useFeedQuery(group.id)
  const refreshProps = usePullToRefresh(query.refetch)
  const rows = useMemo(() => listFeedRows(query.data ?? [], today), [query.data, today])

  const inviteNotice = (
    <View style={styles.row}>
      <Notice
        tone="rose"
        icon="person-add-outline"
        message={t("groups.group.aloneMessage")}
        actions={[
          {
            label: t("groups.invite.title"),
            onPress: () => navigation.navigate("GroupInvite", { groupId: group.id }),
          },
        ]}
      />
    </View>
  )
  const emptyState = (
    <EmptyState
      illustration="plate"
      title={t("groups.feed.emptyTitle")}
      message={t("groups.feed.emptyMessage")}
      action={{
        label: t("groups.feed.logMeal"),
        icon: "camera-outline",
        onPress: () =>
          navigation.navigate("MealEditor", { initialFields: { groupIds: [group.id] } }),
      }}
    />
  )

  return (
    <ScreenList
      {...refreshProps}
      data={rows}
      keyExtractor={(row) => (row.type === "meal" ? row.meal.id : row.period)}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.type === "meal" ? (
            <FeedMealCard meal={row.meal} />
          ) : (
            <Section level="minor" title={t(`groups.feed.${row.period}`)} />
          )}
        </View>
      )}
      ListHeaderComponent={group.members.length === 1 ? inviteNotice : null}
      ListEmptyComponent={
        query.data ? emptyState : <QueryFallback query={query} skeleton={<FeedSkeleton />} />
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
    />
  )
}

function FeedSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="25%" height={14} />
      <SkeletonBlock height={280} />
      <SkeletonBlock height={76} />
      <SkeletonBlock height={76} />
    </Skeleton>
  )
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.md } })
