import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Badge } from "@/components/Badge"
import { Card } from "@/components/Card"
import { Cover } from "@/components/Cover"
import { ListRow } from "@/components/ListRow"
import { Touchable } from "@/components/Touchable"
import { useRecentSharedMeals } from "@/hooks/queries/useSharedMeals"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import type { Group } from "@/services/groups/types"

import { AvatarStack } from "./AvatarStack"

const MAX_PHOTO_COUNT = 3
const PHOTO_HEIGHT = 132
const MAX_SHOWN_UNREAD_COUNT = 99

export function GroupCard({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const { id: groupId, name, members, unreadMessageCount: count } = group
  const photoMeals = useRecentSharedMeals()
    .filter((meal) => meal.groupId === groupId && meal.photoUrls.length > 0)
    .slice(0, MAX_PHOTO_COUNT)
  const hasUnread = count > 0
  const memberCount = t("groups.list.memberCount", { count: members.length })
  const labels = [name, memberCount, hasUnread && t("groups.list.unreadCount", { count })]
  const shownCount = count > MAX_SHOWN_UNREAD_COUNT ? `${MAX_SHOWN_UNREAD_COUNT}+` : `${count}`
  return (
    <Card>
      <Touchable
        label={labels.filter(Boolean).join(", ")}
        onPress={() =>
          navigation.navigate("Group", { groupId, section: hasUnread ? "chat" : "meals" })
        }
      >
        <View style={styles.photos}>
          {photoMeals.map(({ id, title, photoUrls }) => (
            <View key={id} style={styles.photo}>
              <Cover title={title} photoUrl={photoUrls[0]} size={PHOTO_HEIGHT} isFullWidth />
            </View>
          ))}
        </View>
        <ListRow
          title={name}
          subtitle={memberCount}
          leading={<AvatarStack names={members.map((member) => member.displayName)} size={36} />}
          trailing={hasUnread && <Badge tone="rose" icon="chatbubble" label={shownCount} />}
          hasChevron
        />
      </Touchable>
    </Card>
  )
}

const styles = StyleSheet.create({
  photos: { flexDirection: "row", gap: 2 },
  photo: { flex: 1 },
})
