import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { Button } from "@/components/Button"
import { Card } from "@/components/Card"
import { EmptyState } from "@/components/EmptyState"
import { GroupBoundary } from "@/components/groups/GroupBoundary"
import { Notice } from "@/components/Notice"
import { Screen } from "@/components/Screen"
import { StackHeader } from "@/components/StackHeader"
import { OfflineBadge } from "@/components/sync/OfflineBadge"
import { Text } from "@/components/Text"
import { toCalendarDate } from "@/domain/dates/calendarDate"
import { formatInviteCode } from "@/domain/groups/inviteCode"
import { useInvite } from "@/hooks/groups/useInvite"
import { useMemberName } from "@/hooks/groups/useMemberName"
import { useAccount } from "@/hooks/useAccount"
import { useDateFormat } from "@/hooks/useDateFormat"
import type { StackScreenProps } from "@/navigation/routes"
import type { Group } from "@/services/groups/types"

export function GroupInviteScreen({ route }: StackScreenProps<"GroupInvite">): ReactElement {
  return (
    <GroupBoundary groupId={route.params.groupId}>
      {(group) => <GroupInvite group={group} />}
    </GroupBoundary>
  )
}

function GroupInvite({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useDateFormat()
  const invite = useInvite(group)
  const isOwner = useAccount()?.id === group.ownerId
  const ownerName = useMemberName()(group.ownerId)
  const date = formatDate(toCalendarDate(new Date(group.inviteExpiresAt)), "monthDay")
  const expiryMessage = isOwner ? undefined : t("groups.invite.askOwner", { name: ownerName })

  return (
    <Screen
      header={<StackHeader title={t("groups.invite.title")} actions={<OfflineBadge />} />}
      footer={
        !invite.isExpired && (
          <Button
            icon="share-outline"
            label={t("groups.invite.share")}
            onPress={invite.shareLink}
          />
        )
      }
    >
      <EmptyState
        illustration="envelope"
        title={invite.isExpired ? t("groups.invite.expired") : group.name}
        message={invite.isExpired ? expiryMessage : t("groups.invite.intro")}
      >
        {!invite.isExpired && (
          <Card isPadded>
            <Text variant="title" color="accent" isCentered selectable style={styles.code}>
              {formatInviteCode(group.inviteCode)}
            </Text>
            <Text variant="caption" isCentered>
              {t("groups.invite.validUntil", { date })}
            </Text>
            <Button
              variant="secondary"
              icon="copy-outline"
              label={t("groups.invite.copy")}
              onPress={invite.copyCode}
            />
          </Card>
        )}
        {invite.errorMessage && <Notice tone="error" message={invite.errorMessage} />}
        {isOwner && (
          <Button
            variant={invite.isExpired ? "primary" : "text"}
            icon="refresh"
            label={t("groups.invite.renew")}
            isLoading={invite.isRenewing}
            onPress={invite.renewCode}
          />
        )}
        {isOwner && !invite.isExpired && (
          <Text variant="caption" isCentered>
            {t("groups.invite.renewHint")}
          </Text>
        )}
      </EmptyState>
    </Screen>
  )
}

const styles = StyleSheet.create({ code: { letterSpacing: 3 } })
