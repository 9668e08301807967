import { useMemo } from "react"

import { listRequestedDishes, type RequestedDish } from "@/domain/groups/requestedDishes"
import type { Recipe } from "@/domain/records/types"
import { normalizeName } from "@/domain/text/normalize"
import { useAccount } from "@/hooks/useAccount"
import { useClockValue } from "@/hooks/useClockValue"
import { useRecords } from "@/hooks/useRecords"
import type { DishRequest } from "@/services/groups/types"

const HOUR_MS = 3_600_000

export interface DishWithRecipe extends RequestedDish {
  /** A recipe on this device that has the dish's name. */
  recipe: Recipe | undefined
}

export function useRequestedDishes(requests: DishRequest[] | undefined): DishWithRecipe[] {
  const accountId = useAccount()?.id ?? ""
  const recipes = useRecords("recipes")
  // Expires the cached requests of a device that stays offline.
  const currentHour = useClockValue((now) => Math.floor(now / HOUR_MS), 60_000)
  const recipesByName = useMemo(() => {
    const savedRecipes = recipes.filter((recipe) => !recipe.isDraft)
    return new Map(savedRecipes.map((recipe) => [normalizeName(recipe.title), recipe]))
  }, [recipes])
  return useMemo(
    () =>
      listRequestedDishes(requests ?? [], accountId, currentHour * HOUR_MS).map((dish) => ({
        ...dish,
        recipe: recipesByName.get(dish.normalizedName),
      })),
    [requests, accountId, currentHour, recipesByName],
  )
}
