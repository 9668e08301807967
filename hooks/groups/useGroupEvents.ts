import type { QueryClient, QueryKey } from "@tanstack/react-query"
import { useEffect, useRef } from "react"

import { dishRequestKeys } from "@/hooks/queries/useDishRequests"
import { groupKeys, useGroupsQuery } from "@/hooks/queries/useGroups"
import { receiveMessage } from "@/hooks/queries/useMessages"
import { sharedMealKeys } from "@/hooks/queries/useSharedMeals"
import { useServices } from "@/hooks/useServices"
import type { ChatMessage, SharedMeal } from "@/services/groups/types"
import type { Realtime } from "@/services/realtime/Realtime"
import { retainChatDrafts } from "@/stores/chatDrafts"

/** Socket events are lost while the server's Redis is down. */
const POLL_INTERVAL_MS = 60_000

const STALE_KEYS_BY_EVENT: Record<string, (groupId: string) => QueryKey[]> = {
  "group:update": (groupId) => [
    groupKeys.list,
    dishRequestKeys.list(groupId),
    sharedMealKeys.lists,
  ],
  "feed:update": (groupId) => [sharedMealKeys.feed(groupId), sharedMealKeys.lists],
  "request:new": (groupId) => [dishRequestKeys.list(groupId)],
  "request:withdrawn": (groupId) => [dishRequestKeys.list(groupId)],
  "chat:message": () => [groupKeys.list],
}

/** Keeps the cached group data current. The app mounts it once. */
export function useGroupEvents(): void {
  const { device, queryClient, realtime } = useServices()
  const groups = useGroupsQuery(POLL_INTERVAL_MS).data
  const previousGroupIds = useRef<string[]>([])

  useEffect(() => subscribeToGroupEvents(realtime, queryClient), [realtime, queryClient])

  useEffect(() => {
    const groupIds = groups?.map(({ id }) => id)
    if (!groupIds) return
    dropDataOfOtherGroups(queryClient, groupIds)
    // The photo cache cannot be cleared per group.
    const hasLostGroup = previousGroupIds.current.some((id) => !groupIds.includes(id))
    if (hasLostGroup) void device.mediaFiles.clearDownloads()
    previousGroupIds.current = groupIds
  }, [device, groups, queryClient])
}

function subscribeToGroupEvents(realtime: Realtime, queryClient: QueryClient): () => void {
  const unsubscribeFunctions = [
    realtime.subscribe<ChatMessage>("chat:message", (message) =>
      receiveMessage(queryClient, message),
    ),
    ...Object.entries(STALE_KEYS_BY_EVENT).map(([event, getStaleKeys]) =>
      realtime.subscribe<{ groupId: string }>(event, ({ groupId }) =>
        getStaleKeys(groupId).forEach((queryKey) => void refetchQueries(queryClient, queryKey)),
      ),
    ),
  ]
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
}

// Invalidation alone would let a query's first fetch finish with a response older than the event.
async function refetchQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey })
  await queryClient.invalidateQueries({ queryKey })
}

function dropDataOfOtherGroups(queryClient: QueryClient, groupIds: string[]): void {
  queryClient.removeQueries({
    queryKey: groupKeys.allGroupData,
    predicate: ({ queryKey }) => !groupIds.includes(queryKey[1] as string),
  })
  const isRetained = (meal: SharedMeal): boolean => groupIds.includes(meal.groupId)
  // Returning undefined leaves a list, and its age, as it is.
  queryClient.setQueriesData<SharedMeal[]>({ queryKey: sharedMealKeys.lists }, (meals) =>
    meals?.every(isRetained) ? undefined : meals?.filter(isRetained),
  )
  retainChatDrafts(groupIds)
}
