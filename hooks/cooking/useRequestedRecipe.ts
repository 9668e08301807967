import { useEffect, useMemo } from "react"

import {
  addRecipe,
  hasCapacityFor,
  type CookingSession,
  type NewSessionRecipe,
  replaceRecipe,
} from "@/domain/cooking/session"
import { useVisibleRecipe } from "@/hooks/queries/useVisibleRecipe"
import type { StackScreenProps } from "@/navigation/routes"
import { updateSession } from "@/stores/cooking"

interface RequestedRecipe {
  /** Set while the session is full and the user must choose a recipe to replace. */
  waitingRecipe: NewSessionRecipe | undefined
  request(recipeId: string, servings?: number): void
  replace(recipeId: string): void
  cancel(): void
}

const NO_REQUEST = { recipeId: undefined, servings: undefined }

/** Moves the recipe in the route's parameters into the session. */
export function useRequestedRecipe(
  { navigation, route }: StackScreenProps<"Cooking">,
  session: CookingSession,
): RequestedRecipe {
  const { recipeId, servings } = route.params ?? NO_REQUEST
  const { recipe } = useVisibleRecipe(recipeId)
  const newRecipe = useMemo(
    () =>
      recipe && {
        recipeId: recipe.id,
        title: recipe.title,
        servings: servings ?? recipe.baseServings,
      },
    [recipe, servings],
  )
  const hasCapacity = newRecipe !== undefined && hasCapacityFor(session, newRecipe.recipeId)

  useEffect(() => {
    if (!hasCapacity) return
    updateSession((current) => addRecipe(current, newRecipe))
    navigation.setParams(NO_REQUEST)
  }, [hasCapacity, navigation, newRecipe])

  return {
    waitingRecipe: hasCapacity ? undefined : newRecipe,
    request: (id, count) => navigation.setParams({ recipeId: id, servings: count }),
    replace(replacedId) {
      if (newRecipe) updateSession((current) => replaceRecipe(current, replacedId, newRecipe))
    },
    cancel: () => navigation.setParams(NO_REQUEST),
  }
}
