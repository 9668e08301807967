import { useEffect, useRef, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, ScrollView, StyleSheet, View } from "react-native"

import { EmptyState } from "@/components/EmptyState"
import { Skeleton, SkeletonBlock } from "@/components/Skeleton"
import { useChat } from "@/hooks/groups/useChat"
import type { Group } from "@/services/groups/types"
import { PAGE_MARGIN, spacing } from "@/theme/metrics"

import { ChatMessageRow } from "./ChatMessageRow"
import { NextPageStatus } from "./NextPageStatus"
import { QueryFallback } from "./QueryFallback"

// A reader of older messages stays where they are; one near the end follows new messages.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 }

export function ChatList({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation()
  const { query, rows } = useChat(group)
  const listRef = useRef<FlatList>(null)
  const newestOwnMessageId = rows[0]?.isOwn ? rows[0].message.id : null

  useEffect(() => {
    if (newestOwnMessageId) listRef.current?.scrollToOffset({ offset: 0 })
  }, [newestOwnMessageId])

  if (rows.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {query.data ? (
          <EmptyState
            illustration="chat"
            title={t("groups.chat.emptyTitle")}
            message={t("groups.chat.emptyMessage")}
          />
        ) : (
          <QueryFallback query={query} skeleton={<ChatSkeleton />} />
        )}
      </ScrollView>
    )
  }

  // An inverted list keeps the newest message above the composer when the keyboard opens.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={rows}
      keyExtractor={(row) => row.message.id}
      renderItem={({ item }) => <ChatMessageRow row={item} />}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      contentContainerStyle={styles.content}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
    />
  )
}

function ChatSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="60%" height={44} />
      <View style={styles.trailing}>
        <SkeletonBlock width="45%" height={44} />
      </View>
      <SkeletonBlock width="70%" height={68} />
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN, paddingVertical: spacing.md },
  trailing: { alignItems: "flex-end" },
})
