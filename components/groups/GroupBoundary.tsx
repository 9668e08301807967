import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/EmptyState"
import { Screen } from "@/components/Screen"
import { SkeletonRows } from "@/components/Skeleton"
import { StackHeader } from "@/components/StackHeader"
import { useGroups, useGroupsQuery } from "@/hooks/queries/useGroups"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import type { Group } from "@/services/groups/types"

import { QueryFallback } from "./QueryFallback"

interface GroupBoundaryProps {
  groupId: string
  children(group: Group): ReactElement
}

/** Renders a group's screen while the user is a member, and says so when they no longer are. */
export function GroupBoundary({ groupId, children }: GroupBoundaryProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const query = useGroupsQuery()
  const group = useGroups().find(({ id }) => id === groupId)
  if (group) return children(group)
  return (
    <Screen header={<StackHeader title={t("groups.title")} />}>
      {query.data ? (
        <EmptyState
          illustration="together"
          title={t("groups.group.goneTitle")}
          message={t("groups.group.goneMessage")}
          action={{
            label: t("groups.group.goneAction"),
            onPress: () => navigation.popTo("Tabs", { screen: "Groups" }),
          }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonRows />} />
      )}
    </Screen>
  )
}
