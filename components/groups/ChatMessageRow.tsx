import { format } from "date-fns/format"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Avatar } from "@/components/Avatar"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import type { ChatRow } from "@/domain/groups/chatRows"
import { useSafetyMenuItems } from "@/hooks/groups/useSafetyMenuItems"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useDevice } from "@/hooks/useDevice"
import { useMenu } from "@/hooks/useMenu"
import type { ChatMessage } from "@/services/groups/types"
import { showToast } from "@/stores/toast"
import { createStyles } from "@/theme/createStyles"
import { MIN_TOUCH_SIZE, spacing } from "@/theme/metrics"

const AVATAR_SIZE = 32

export function ChatMessageRow({ row }: { row: ChatRow<ChatMessage> }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { clipboard } = useDevice()
  const { formatDay } = useDateFormat()
  const openMenu = useMenu()
  const listSafetyItems = useSafetyMenuItems()
  const { message, isOwn, dateHeading, isFirstUnread, showsAuthor } = row
  const { authorName, text } = message
  const name = isOwn ? t("groups.members.you") : authorName
  const time = format(new Date(message.createdAt), "H:mm")

  async function copyText(): Promise<void> {
    await clipboard.writeText(text)
    showToast({ message: t("groups.chat.copied") })
  }

  function openOptions(): void {
    const safetyItems = listSafetyItems(
      { targetType: "message", targetId: message.id },
      { id: message.userId, displayName: authorName },
    )
    const copyItem = { label: t("groups.chat.copy"), onSelect: () => void copyText() }
    openMenu({ items: isOwn ? [copyItem] : [copyItem, ...safetyItems] })
  }

  return (
    <View style={showsAuthor ? styles.firstOfAuthor : styles.continuation}>
      {dateHeading && (
        <Text variant="smallLabel" color="secondaryText" isCentered style={styles.date}>
          {formatDay(dateHeading)}
        </Text>
      )}
      {isFirstUnread && (
        <View style={styles.unread}>
          <View style={styles.unreadLine} />
          <Text variant="smallLabel" color="accent">
            {t("groups.chat.newMessages")}
          </Text>
          <View style={styles.unreadLine} />
        </View>
      )}
      {!isOwn && showsAuthor && (
        <Text variant="smallLabel" color="secondaryText" numberOfLines={1} style={styles.author}>
          {authorName}
        </Text>
      )}
      <View style={styles.row}>
        <View style={styles.avatar}>
          {!isOwn && showsAuthor && <Avatar name={authorName} size={AVATAR_SIZE} />}
        </View>
        <View style={[styles.bubbleRow, isOwn && styles.ownBubbleRow]}>
          <Touchable
            label={t("groups.chat.messageLabel", { name, time, text })}
            onPress={openOptions}
            onLongPress={openOptions}
            style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}
          >
            <Text color={isOwn ? "onAccent" : "text"}>{text}</Text>
          </Touchable>
          <Text variant="caption" aria-hidden maxFontSizeMultiplier={1.3} style={styles.time}>
            {time}
          </Text>
        </View>
      </View>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  firstOfAuthor: { paddingTop: spacing.md },
  continuation: { paddingTop: spacing.xs },
  date: { paddingBottom: spacing.md },
  unread: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginBottom: spacing.sm },
  unreadLine: { flex: 1, height: 1, backgroundColor: colors.decoration },
  author: { marginLeft: AVATAR_SIZE + spacing.md, marginBottom: spacing.xs },
  row: { flexDirection: "row", gap: spacing.sm },
  avatar: { width: AVATAR_SIZE },
  bubbleRow: { flex: 1, flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  ownBubbleRow: { flexDirection: "row-reverse" },
  bubble: {
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: 18,
  },
  otherBubble: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.soft,
    borderTopLeftRadius: 6,
  },
  ownBubble: { backgroundColor: colors.accent, borderTopRightRadius: 6 },
  time: { flexShrink: 0, fontSize: 11 },
}))
