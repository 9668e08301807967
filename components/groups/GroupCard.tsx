import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Badge } from "@/components/Badge"
import { Card } from "@/components/Card"
import { Cover } from "@/components/Cover"
import { ListRow } from "@/components/ListRow"
import { useRecentSharedMeals } from "@/hooks/queries/useSharedMeals"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import type { Group } from "@/services/groups/types"

import { AvatarStack } from "./AvatarStack"

const MAX_SHOWN_UNREAD_COUNT = 99

export function GroupCard({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const { id: groupId, name, members, unreadMessageCount: count } = group
  const latestPhotoMeal = useRecentSharedMeals().find(
    (meal) => meal.groupId === groupId && meal.photoUrls.length > 0,
  )
  const hasUnread = count > 0
  const memberCount = t("groups.list.memberCount", { count: members.length })
  const labels = [name, memberCount, hasUnread && t("groups.list.unreadCount", { count })]
  const shownCount = count > MAX_SHOWN_UNREAD_COUNT ? `${MAX_SHOWN_UNREAD_COUNT}+` : `${count}`
  return (
    <Card>
      <ListRow
        title={name}
        subtitle={memberCount}
        accessibilityLabel={labels.filter(Boolean).join(", ")}
        leading={<Cover title={name} photoUrl={latestPhotoMeal?.photoUrls[0]} size={64} />}
        trailing={
          hasUnread ? (
            <Badge tone="rose" icon="chatbubble" label={shownCount} />
          ) : (
            <AvatarStack names={members.map((member) => member.displayName)} size={26} />
          )
        }
        hasChevron
        onPress={() =>
          navigation.navigate("Group", { groupId, section: hasUnread ? "chat" : "meals" })
        }
      />
    </Card>
  )
}
