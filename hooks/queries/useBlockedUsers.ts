import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useMemo } from "react"

import { useAccount } from "@/hooks/useAccount"
import { useServices } from "@/hooks/useServices"
import { getData } from "@/services/api/createApi"
import type { components } from "@/services/api/generated/schema"

export type BlockedUser = components["schemas"]["BlockedUser"]

const BLOCKED_USERS_KEY = ["blockedUsers"]
/** Most screens read the list, and it changes only by the user's own action. */
const STALE_TIME_MS = 5 * 60_000

export function useBlockedUsers(): UseQueryResult<BlockedUser[]> {
  const { api } = useServices()
  return useQuery({
    queryKey: BLOCKED_USERS_KEY,
    queryFn: ({ signal }) => getData(api.GET("/blocks", { signal })),
    enabled: useAccount() !== null,
    staleTime: STALE_TIME_MS,
  })
}

export function useBlockedUserIds(): ReadonlySet<string> {
  const { data } = useBlockedUsers()
  return useMemo(() => new Set(data?.map(({ id }) => id)), [data])
}

export function useSetBlocked(): UseMutationResult<
  void,
  Error,
  { userId: string; isBlocked: boolean }
> {
  const { api, queryClient } = useServices()
  return useMutation({
    mutationFn: async ({ userId, isBlocked }) => {
      const options = { params: { path: { user_id: userId } } }
      await (isBlocked
        ? api.PUT("/blocks/{user_id}", options)
        : api.DELETE("/blocks/{user_id}", options))
    },
    // The server filters every list of shared content by the user's blocks.
    onSuccess: () => void queryClient.invalidateQueries(),
  })
}
