/** Copies of the favourited and planned recipes that sync does not carry, for offline use. */
import { useQuery, type UseQueryOptions } from "@tanstack/react-query"
import { useEffect, useMemo } from "react"

import { listRecipeIdsToStore } from "@/domain/community/storedRecipes"
import { useAccount } from "@/hooks/useAccount"
import { useRecords } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { getData } from "@/services/api/createApi"
import type { Services } from "@/services/createServices"

import { type ServerRecipe, serverRecipeKeys, toServerRecipe } from "./useServerRecipe"

const STORED_RECIPES_KEY = ["recipes", "stored"]
const LOOKUP_SIZE = 100
const NO_RECIPES: ServerRecipe[] = []

function createQueryOptions({ api, records }: Services): UseQueryOptions<ServerRecipe[]> {
  return {
    queryKey: STORED_RECIPES_KEY,
    // The server omits a recipe that is no longer visible, which drops its copy.
    queryFn: async ({ signal }) => {
      const references = [...records.list("favorites"), ...records.list("plan_entries")]
      const recipeIds = listRecipeIdsToStore(references, records.list("recipes"))
      const recipes: ServerRecipe[] = []
      for (let start = 0; start < recipeIds.length; start += LOOKUP_SIZE) {
        const body = { ids: recipeIds.slice(start, start + LOOKUP_SIZE) }
        const page = await getData(api.POST("/recipes/lookup", { body, signal }))
        recipes.push(...page.map(toServerRecipe))
      }
      // The user's own recipe comes back while its deletion is waiting to be pushed.
      return recipes.filter((recipe) => !records.isOwn(recipe))
    },
  }
}

export function useStoredRecipes(): ServerRecipe[] {
  const { data = NO_RECIPES } = useQuery({ ...createQueryOptions(useServices()), enabled: false })
  return useAccount() ? data : NO_RECIPES
}

/** Keeps the copies in step with the favourites and the plan. Mounted once, for the whole app. */
export function useStoredRecipeRefresh(): void {
  const services = useServices()
  const accountId = useAccount()?.id
  const favorites = useRecords("favorites")
  const planEntries = useRecords("plan_entries")
  const recipes = useRecords("recipes")
  // A string, so that the effect runs only when the set of ids changes.
  const joinedIds = useMemo(
    () => listRecipeIdsToStore([...favorites, ...planEntries], recipes).join(),
    [favorites, planEntries, recipes],
  )
  useQuery({ ...createQueryOptions(services), enabled: !!accountId, notifyOnChangeProps: [] })

  useEffect(() => {
    if (!accountId) return
    const { queryClient } = services
    // A recipe that is on screen is stored at once, so that favouriting it works offline too.
    queryClient.setQueryData<ServerRecipe[]>(STORED_RECIPES_KEY, (stored = []) => {
      const storedById = new Map(stored.map((recipe) => [recipe.id, recipe]))
      const findViewed = (id: string): ServerRecipe | undefined =>
        queryClient.getQueryData(serverRecipeKeys.detail(id))
      return joinedIds.split(",").flatMap((id) => storedById.get(id) ?? findViewed(id) ?? [])
    })
    void queryClient.invalidateQueries({ queryKey: STORED_RECIPES_KEY })
    // A new favourite may be a planned recipe that was unreadable, which changes no id.
  }, [services, accountId, joinedIds, favorites])
}
