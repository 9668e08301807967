import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query"

import { useServices } from "@/hooks/useServices"
import { getData } from "@/services/api/createApi"
import type { ChatMessage, MessagePage } from "@/services/groups/types"

import { groupKeys } from "./useGroups"

const messageKeys = {
  list: (groupId: string) => [...groupKeys.allGroupData, groupId, "messages"] as const,
}

type MessagePages = InfiniteData<MessagePage>

/** The first page holds the newest messages. */
export function useMessagesQuery(groupId: string): UseInfiniteQueryResult<MessagePages> {
  const { api } = useServices()
  return useInfiniteQuery({
    queryKey: messageKeys.list(groupId),
    queryFn: ({ pageParam, signal }) =>
      getData(
        api.GET("/groups/{group_id}/messages", {
          params: { path: { group_id: groupId }, query: { before: pageParam } },
          signal,
        }),
      ),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextBefore,
  })
}

/** Refetches the group's messages if the cache ends before `sequence`. */
export function catchUpMessages(queryClient: QueryClient, groupId: string, sequence: number): void {
  const queryKey = messageKeys.list(groupId)
  const cachedSequence = queryClient.getQueryData<MessagePages>(queryKey)?.pages[0]?.latestSequence
  if (sequence > (cachedSequence ?? 0)) void queryClient.invalidateQueries({ queryKey })
}

/** Appends `message` if it directly follows the cached ones. After a gap, it refetches them. */
export function receiveMessage(queryClient: QueryClient, message: ChatMessage): void {
  const queryKey = messageKeys.list(message.groupId)
  const data = queryClient.getQueryData<MessagePages>(queryKey)
  const [newestPage, ...olderPages] = data?.pages ?? []
  // A running fetch would overwrite the appended message with its older response.
  const isFetching = queryClient.isFetching({ queryKey }) > 0
  if (!data || isFetching || newestPage?.latestSequence !== message.sequence - 1) {
    return catchUpMessages(queryClient, message.groupId, message.sequence)
  }
  const items = [message, ...newestPage.items]
  queryClient.setQueryData<MessagePages>(queryKey, {
    ...data,
    pages: [{ ...newestPage, items, latestSequence: message.sequence }, ...olderPages],
  })
}
