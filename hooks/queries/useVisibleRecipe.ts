import { useMemo } from "react"

import type { Recipe } from "@/domain/records/types"
import { useAccount } from "@/hooks/useAccount"
import { useRecord, useRecords } from "@/hooks/useRecords"
import { ApiError } from "@/services/api/ApiError"

import { useBlockedUserIds } from "./useBlockedUsers"
import { useServerRecipe } from "./useServerRecipe"
import { useStoredRecipes } from "./useStoredRecipes"

export type VisibleRecipe =
  | { status: "ready"; recipe: Recipe & { authorName?: string | null } }
  | { status: "loading" | "removed"; recipe?: undefined }
  | { status: "error"; recipe?: undefined; error: unknown; retry: () => void }

/** Any recipe that the user can see: the synced record, or else the server's copy. */
export function useVisibleRecipe(recipeId: string | null | undefined): VisibleRecipe {
  const account = useAccount()
  const record = useRecord("recipes", recipeId)
  const storedCopy = useStoredRecipes().find(({ id }) => id === recipeId)
  const { data, error, refetch } = useServerRecipe(record ? null : recipeId)

  if (record) return { status: "ready", recipe: record }
  const copy = data ?? storedCopy
  const isNotFound = error instanceof ApiError && error.status === 404
  // The server still has the user's own recipe while its deletion is waiting to be pushed.
  if (!account || !recipeId || isNotFound || copy?.ownerId === account.id) {
    return { status: "removed" }
  }
  if (copy) return { status: "ready", recipe: copy }
  return error ? { status: "error", error, retry: () => void refetch() } : { status: "loading" }
}

/** The recipes that open without a connection: synced ones, favourites and planned ones. */
export function useReadableRecipes(): readonly Recipe[] {
  const records = useRecords("recipes")
  const storedCopies = useStoredRecipes()
  const blockedUserIds = useBlockedUserIds()
  return useMemo(() => {
    if (storedCopies.length + blockedUserIds.size === 0) return records
    const recordIds = new Set(records.map(({ id }) => id))
    return [...records, ...storedCopies.filter(({ id }) => !recordIds.has(id))].filter(
      ({ ownerId }) => ownerId === null || !blockedUserIds.has(ownerId),
    )
  }, [records, storedCopies, blockedUserIds])
}
