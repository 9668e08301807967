import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query"

import type { Recipe } from "@/domain/records/types"
import { useAccount } from "@/hooks/useAccount"
import { useServices } from "@/hooks/useServices"
import { getData } from "@/services/api/createApi"

import type { ListedRecipe } from "./useCommunityRecipes"

export const ARRANGEMENTS_KEY = ["recipes", "arrangements"]

export function useArrangements(
  recipeId: string,
  isEnabled = true,
): UseInfiniteQueryResult<{ items: ListedRecipe[]; totalCount: number }> {
  const { api } = useServices()
  return useInfiniteQuery({
    queryKey: [...ARRANGEMENTS_KEY, recipeId],
    queryFn: ({ pageParam: offset, signal }) => {
      const params = { path: { recipe_id: recipeId }, query: { offset } }
      return getData(api.GET("/recipes/{recipe_id}/arrangements", { params, signal }))
    },
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: ({ pages }) => ({
      items: pages.flatMap((page) => page.items),
      totalCount: pages[0]?.totalCount ?? 0,
    }),
    enabled: isEnabled,
  })
}

/** Returns 0 unless the user is the recipe's author. */
export function useArrangementCount(recipe: Recipe): number {
  const isAuthor = useAccount()?.id === recipe.ownerId
  return useArrangements(recipe.id, isAuthor).data?.totalCount ?? 0
}
