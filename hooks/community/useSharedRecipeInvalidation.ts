import { useEffect, useMemo, useRef } from "react"

import { ARRANGEMENTS_KEY } from "@/hooks/queries/useArrangements"
import { COMMUNITY_KEY } from "@/hooks/queries/useCommunityRecipes"
import { useRecords } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"

/** Refetches the server's recipe lists after a shared recipe is published, edited or withdrawn. */
export function useSharedRecipeInvalidation(): void {
  const { queryClient, sync } = useServices()
  const recipes = useRecords("recipes")
  const signature = useMemo(
    () =>
      recipes
        .filter(({ visibility }) => visibility !== "private")
        .map(({ id, updatedAt }) => id + updatedAt)
        .join(),
    [recipes],
  )
  const previousSignature = useRef(signature)

  useEffect(() => {
    if (signature === previousSignature.current) return
    previousSignature.current = signature
    // The lists change only once the edit has been pushed.
    void sync.run().then(() => {
      for (const queryKey of [COMMUNITY_KEY, ARRANGEMENTS_KEY])
        void queryClient.invalidateQueries({ queryKey })
    })
  }, [queryClient, sync, signature])
}
