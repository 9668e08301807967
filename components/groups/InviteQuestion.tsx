import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { Notice } from "@/components/Notice"
import { SkeletonRows } from "@/components/Skeleton"
import { useAcceptInvite, useInvitePreview } from "@/hooks/queries/useGroups"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { ApiError } from "@/services/api/ApiError"
import { getErrorMessage } from "@/services/api/getErrorMessage"

import { QueryFallback } from "./QueryFallback"

interface InviteQuestionProps {
  code: string
  onEditCode(): void
}

/** Shows the group that `code` opens, and asks before joining it. */
export function InviteQuestion({ code, onEditCode }: InviteQuestionProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const query = useInvitePreview(code)
  const acceptance = useAcceptInvite()

  if (query.error instanceof ApiError && query.error.code === "invite_not_found") {
    return (
      <EmptyState
        illustration="search"
        title={t("groups.join.notFound")}
        message={getErrorMessage(query.error, t)}
        action={{ label: t("groups.join.otherCode"), onPress: onEditCode }}
      />
    )
  }
  if (!query.data) return <QueryFallback query={query} skeleton={<SkeletonRows rowCount={2} />} />

  const { name, ownerName, memberCount, joinedGroupId } = query.data
  if (joinedGroupId !== null) {
    return (
      <EmptyState
        illustration="together"
        title={t("groups.join.alreadyMember", { name })}
        action={{
          label: t("groups.join.open"),
          onPress: () => navigation.replace("Group", { groupId: joinedGroupId }),
        }}
      />
    )
  }

  function joinGroup(): void {
    acceptance.mutate(code, {
      onSuccess: (group) => navigation.replace("GroupSharing", { groupId: group.id }),
    })
  }

  const summary = [
    t("groups.join.startedBy", { name: ownerName }),
    t("groups.list.memberCount", { count: memberCount }),
  ]
  return (
    <EmptyState
      illustration="together"
      title={t("groups.join.question", { name })}
      message={summary.join(" · ")}
    >
      <Notice icon="lock-closed-outline" message={t("groups.join.privacy")} />
      {acceptance.error && <Notice tone="error" message={getErrorMessage(acceptance.error, t)} />}
      <Button
        label={t("groups.join.confirm")}
        isLoading={acceptance.isPending}
        onPress={joinGroup}
      />
      <Button variant="text" label={t("groups.join.decline")} onPress={navigation.goBack} />
    </EmptyState>
  )
}
