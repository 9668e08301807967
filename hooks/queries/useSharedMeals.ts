import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query"

import type { MealEvent } from "@/domain/records/types"
import { useServices } from "@/hooks/useServices"
import { getData } from "@/services/api/createApi"
import type { SharedMeal } from "@/services/groups/types"

import { groupKeys, useGroups } from "./useGroups"

export const sharedMealKeys = {
  feed: (groupId: string) => [...groupKeys.allGroupData, groupId, "feed"] as const,
  /** The prefix of the lists that span groups. */
  lists: ["sharedMeals"] as const,
  recent: ["sharedMeals", "recent"] as const,
  event: (eventId: string) => ["sharedMeals", "event", eventId] as const,
}

const NO_MEALS: SharedMeal[] = []

function flattenPages({ pages }: InfiniteData<{ items: SharedMeal[] }>): SharedMeal[] {
  return pages.flatMap((page) => page.items)
}

export function useFeedQuery(groupId: string): UseInfiniteQueryResult<SharedMeal[]> {
  const { api } = useServices()
  return useInfiniteQuery({
    queryKey: sharedMealKeys.feed(groupId),
    queryFn: ({ pageParam, signal }) =>
      getData(
        api.GET("/groups/{group_id}/feed", {
          params: { path: { group_id: groupId }, query: { cursor: pageParam } },
          signal,
        }),
      ),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  })
}

/** Other members' newest meals across the user's groups, newest first, each once. */
export function useRecentSharedMeals(): SharedMeal[] {
  const { api } = useServices()
  const hasGroups = useGroups().length > 0
  const { data } = useQuery({
    queryKey: sharedMealKeys.recent,
    queryFn: ({ signal }) => getData(api.GET("/feed/recent", { signal })),
    enabled: hasGroups,
  })
  return (hasGroups && data) || NO_MEALS
}

/** The meals that other members have linked to `event` and shared with one of its groups. */
export function useSharedEventMeals(event: Pick<MealEvent, "id" | "groupIds">): SharedMeal[] {
  const { api } = useServices()
  const isShared = event.groupIds.length > 0
  const { data } = useQuery({
    queryKey: sharedMealKeys.event(event.id),
    queryFn: ({ signal }) =>
      getData(
        api.GET("/events/{event_id}/meals", { params: { path: { event_id: event.id } }, signal }),
      ),
    enabled: isShared,
  })
  return (isShared && data) || NO_MEALS
}
