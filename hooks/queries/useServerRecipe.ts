import { useQuery, type UseQueryResult } from "@tanstack/react-query"

import type { Recipe } from "@/domain/records/types"
import { useAccount } from "@/hooks/useAccount"
import { useServices } from "@/hooks/useServices"
import { getData } from "@/services/api/createApi"
import type { components } from "@/services/api/generated/schema"

/** A recipe as the server shows it to any viewer. `authorName` is null when it has no owner. */
export type ServerRecipe = Recipe & { authorName: string | null }

/** Browsing must not grow the stored cache, so these queries stay in memory, and not for long. */
export const TRANSIENT_QUERY_OPTIONS = { meta: { persist: false }, gcTime: 30 * 60_000 }

export const serverRecipeKeys = {
  detail: (recipeId: string | null | undefined) => ["recipes", "detail", recipeId] as const,
}

export function toServerRecipe(response: components["schemas"]["VisibleRecipe"]): ServerRecipe {
  return { ...response, audioUrls: [], groupIds: [], deleted: false }
}

export function useServerRecipe(recipeId: string | null | undefined): UseQueryResult<ServerRecipe> {
  const { api } = useServices()
  const account = useAccount()
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: serverRecipeKeys.detail(recipeId),
    queryFn: async ({ signal }) => {
      const params = { path: { recipe_id: recipeId ?? "" } }
      return toServerRecipe(await getData(api.GET("/recipes/{recipe_id}", { params, signal })))
    },
    enabled: account !== null && !!recipeId,
  })
}
