import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query"

import { useServices } from "@/hooks/useServices"
import { getData } from "@/services/api/createApi"
import type { components } from "@/services/api/generated/schema"

import { TRANSIENT_QUERY_OPTIONS } from "./useServerRecipe"

export type ListedRecipe = components["schemas"]["ListedRecipe"]

export const COMMUNITY_KEY = ["community"]

export function useCommunityRecipes(
  query: string,
  official: boolean,
): UseInfiniteQueryResult<ListedRecipe[]> {
  const { api } = useServices()
  return useInfiniteQuery({
    ...(query !== "" && TRANSIENT_QUERY_OPTIONS),
    queryKey: [...COMMUNITY_KEY, query, official],
    queryFn: ({ pageParam: cursor, signal }) =>
      getData(
        api.GET("/community/recipes", { params: { query: { query, official, cursor } }, signal }),
      ),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  })
}
