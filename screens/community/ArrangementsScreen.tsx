import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { CardSegment } from "@/components/Card"
import { Cover } from "@/components/Cover"
import { EmptyState } from "@/components/EmptyState"
import { NextPageStatus } from "@/components/groups/NextPageStatus"
import { QueryFallback } from "@/components/groups/QueryFallback"
import { ListRow } from "@/components/ListRow"
import { Screen } from "@/components/Screen"
import { ScreenList } from "@/components/ScreenList"
import { SkeletonRows } from "@/components/Skeleton"
import { StackHeader } from "@/components/StackHeader"
import { OfflineBadge } from "@/components/sync/OfflineBadge"
import { Text } from "@/components/Text"
import { useAuthorName } from "@/hooks/community/useAuthorName"
import { usePullToRefresh } from "@/hooks/usePullToRefresh"
import { useArrangements } from "@/hooks/queries/useArrangements"
import { useRecord } from "@/hooks/useRecords"
import type { StackScreenProps } from "@/navigation/routes"
import { spacing } from "@/theme/metrics"

export function ArrangementsScreen({
  navigation,
  route,
}: StackScreenProps<"Arrangements">): ReactElement {
  const { t } = useTranslation()
  const { recipeId } = route.params
  const original = useRecord("recipes", recipeId)
  const getAuthorName = useAuthorName()
  const query = useArrangements(recipeId)
  const { data, refetch, hasNextPage, fetchNextPage } = query
  const refreshProps = usePullToRefresh(refetch)
  const items = data?.items ?? []
  const title = data
    ? t("community.arrangements.title", { count: data.totalCount })
    : t("community.arrangements.titleWithoutCount")

  function renderEmptyState(): ReactElement {
    if (data) {
      return (
        <EmptyState
          illustration="together"
          title={t("community.arrangements.emptyTitle")}
          message={t("community.arrangements.emptyMessage")}
        />
      )
    }
    return <QueryFallback query={query} skeleton={<SkeletonRows rowCount={3} />} />
  }

  return (
    <Screen layout="fixed" header={<StackHeader title={title} actions={<OfflineBadge />} />}>
      <ScreenList
        {...refreshProps}
        data={items}
        keyExtractor={(arrangement) => arrangement.id}
        ListHeaderComponent={
          original && items.length > 0 ? (
            <Text color="secondaryText" style={styles.intro}>
              {t("community.arrangements.intro", { title: original.title })}
            </Text>
          ) : null
        }
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={<NextPageStatus query={query} />}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            <ListRow
              title={item.title}
              subtitle={t("community.byAuthor", { name: getAuthorName(item) })}
              leading={<Cover title={item.title} photoUrl={item.photoUrl ?? undefined} size={64} />}
              hasChevron
              onPress={() =>
                navigation.navigate("ArrangementComparison", { recipeId, arrangementId: item.id })
              }
            />
          </CardSegment>
        )}
        onEndReached={() => {
          if (hasNextPage) void fetchNextPage({ cancelRefetch: false })
        }}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  intro: { marginBottom: spacing.md },
})
