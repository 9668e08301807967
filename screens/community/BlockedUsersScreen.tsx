import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { CardSegment } from "@/components/Card"
import { BlockedUserRow } from "@/components/community/BlockedUserRow"
import { EmptyState } from "@/components/EmptyState"
import { QueryFallback } from "@/components/groups/QueryFallback"
import { Screen } from "@/components/Screen"
import { ScreenList } from "@/components/ScreenList"
import { SkeletonRows } from "@/components/Skeleton"
import { StackHeader } from "@/components/StackHeader"
import { OfflineBadge } from "@/components/sync/OfflineBadge"
import { usePullToRefresh } from "@/hooks/usePullToRefresh"
import { useBlockedUsers } from "@/hooks/queries/useBlockedUsers"

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation()
  const query = useBlockedUsers()
  const { data: users, refetch } = query
  const refreshProps = usePullToRefresh(refetch)

  function renderEmptyState(): ReactElement {
    if (users) {
      return (
        <EmptyState
          illustration="together"
          title={t("community.block.emptyTitle")}
          message={t("community.block.emptyMessage")}
        />
      )
    }
    return <QueryFallback query={query} skeleton={<SkeletonRows rowCount={2} />} />
  }

  return (
    <Screen
      layout="fixed"
      header={<StackHeader title={t("community.block.title")} actions={<OfflineBadge />} />}
    >
      <ScreenList
        {...refreshProps}
        data={users}
        keyExtractor={(user) => user.id}
        ListEmptyComponent={renderEmptyState()}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={item === users?.at(-1)}>
            <BlockedUserRow user={item} />
          </CardSegment>
        )}
      />
    </Screen>
  )
}
