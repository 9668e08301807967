import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { EmptyState } from "@/components/EmptyState"
import { ScreenList } from "@/components/ScreenList"
import { SkeletonRows } from "@/components/Skeleton"
import { Text } from "@/components/Text"
import { REQUEST_LIFETIME_DAYS } from "@/domain/groups/requestedDishes"
import { useRequestedDishes } from "@/hooks/groups/useRequestedDishes"
import { useDishRequestsQuery } from "@/hooks/queries/useDishRequests"
import { usePullToRefresh } from "@/hooks/usePullToRefresh"
import { PAGE_MARGIN, spacing } from "@/theme/metrics"

import { QueryFallback } from "./QueryFallback"
import { RequestedDishCard } from "./RequestedDishCard"
import { RequestField } from "./RequestField"

export function RequestList({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation()
  const query = useDishRequestsQuery(groupId)
  const refreshProps = usePullToRefresh(query.refetch)
  const dishes = useRequestedDishes(query.data)

  const emptyState = (
    <EmptyState
      illustration="pot"
      title={t("groups.requests.emptyTitle")}
      message={t("groups.requests.emptyMessage")}
    />
  )
  const lifetimeNote = (
    <Text variant="caption" isCentered>
      {t("groups.requests.lifetime", { dayCount: REQUEST_LIFETIME_DAYS })}
    </Text>
  )

  return (
    <>
      <View style={styles.field}>
        <RequestField groupId={groupId} />
      </View>
      <ScreenList
        {...refreshProps}
        data={dishes}
        keyExtractor={(dish) => dish.normalizedName}
        renderItem={({ item: dish }) => (
          <View style={styles.row}>
            <RequestedDishCard key={dish.normalizedName} groupId={groupId} dish={dish} />
          </View>
        )}
        ListEmptyComponent={
          query.data ? emptyState : <QueryFallback query={query} skeleton={<SkeletonRows />} />
        }
        ListFooterComponent={dishes.length > 0 ? lifetimeNote : null}
      />
    </>
  )
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  row: { paddingBottom: spacing.md },
})
