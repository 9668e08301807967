import { useIsFocused } from "@react-navigation/native"
import { useEffect, useMemo, useState } from "react"

import { listChatRows, type ChatRow } from "@/domain/groups/chatRows"
import { groupKeys } from "@/hooks/queries/useGroups"
import { catchUpMessages, useMessagesQuery } from "@/hooks/queries/useMessages"
import { useAccount } from "@/hooks/useAccount"
import { useIsAppActive } from "@/hooks/useIsAppActive"
import { useIsOffline } from "@/hooks/useIsOffline"
import { useServices } from "@/hooks/useServices"
import { ApiError } from "@/services/api/ApiError"
import { joinGroupChat } from "@/services/groups/chatSocket"
import type { ChatMessage, Group } from "@/services/groups/types"

const CATCH_UP_INTERVAL_MS = 10_000

interface Chat {
  query: ReturnType<typeof useMessagesQuery>
  /** Newest first. */
  rows: ChatRow<ChatMessage>[]
}

export function useChat(group: Group): Chat {
  const accountId = useAccount()?.id ?? ""
  const query = useMessagesQuery(group.id)
  const isFocused = useIsFocused()
  const isVisible = useIsAppActive() && isFocused
  const pages = query.data?.pages
  // Fixed on opening, so that the divider stays after the messages are marked as read.
  const [firstUnreadSequence] = useState(
    group.unreadMessageCount > 0 ? group.lastReadSequence + 1 : null,
  )

  useCatchUp(group.id, isVisible && pages !== undefined)
  useReadMark(group, isVisible ? (pages?.[0]?.latestSequence ?? 0) : 0)

  const rows = useMemo(() => {
    const oldestFirst = (pages ?? []).flatMap((page) => page.items).reverse()
    return listChatRows(oldestFirst, accountId, firstUnreadSequence).reverse()
  }, [pages, accountId, firstUnreadSequence])
  return { query, rows }
}

/** While the server's Redis is down, events are lost although the socket stays connected. */
function useCatchUp(groupId: string, isEnabled: boolean): void {
  const { queryClient, realtime } = useServices()
  useEffect(() => {
    if (!isEnabled) return
    async function checkLatestSequence(): Promise<void> {
      try {
        const { latestSequence } = await joinGroupChat(realtime, groupId)
        catchUpMessages(queryClient, groupId, latestSequence)
      } catch (error) {
        // Any other failure is retried at the next interval.
        if (error instanceof ApiError && error.code === "group_not_found") {
          void queryClient.invalidateQueries({ queryKey: groupKeys.list })
        }
      }
    }
    void checkLatestSequence()
    const timer = setInterval(checkLatestSequence, CATCH_UP_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [groupId, isEnabled, queryClient, realtime])
}

function useReadMark({ id: groupId, lastReadSequence }: Group, sequence: number): void {
  const { api, queryClient } = useServices()
  const isOffline = useIsOffline()
  useEffect(() => {
    if (isOffline || sequence <= lastReadSequence) return
    const params = { path: { group_id: groupId } }
    api.PUT("/groups/{group_id}/read-mark", { params, body: { sequence } }).then(
      () => queryClient.invalidateQueries({ queryKey: groupKeys.list }),
      // The messages stay unread, and the next message or reconnection repeats the request.
      () => {},
    )
  }, [api, queryClient, groupId, isOffline, lastReadSequence, sequence])
}
