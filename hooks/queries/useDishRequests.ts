import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"

import { useServices } from "@/hooks/useServices"
import { getData } from "@/services/api/createApi"
import type { DishRequest } from "@/services/groups/types"

import { groupKeys } from "./useGroups"

export const dishRequestKeys = {
  list: (groupId: string) => [...groupKeys.allGroupData, groupId, "requests"] as const,
}

export function useDishRequestsQuery(groupId: string): UseQueryResult<DishRequest[]> {
  const { api } = useServices()
  const params = { path: { group_id: groupId } }
  return useQuery({
    queryKey: dishRequestKeys.list(groupId),
    queryFn: ({ signal }) => getData(api.GET("/groups/{group_id}/requests", { params, signal })),
  })
}

export function useRequestDish(groupId: string): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useServices()
  const params = { path: { group_id: groupId } }
  return useMutation({
    mutationFn: (dishName: string) =>
      api.POST("/groups/{group_id}/requests", { params, body: { dishName } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: dishRequestKeys.list(groupId) }),
  })
}

export function useWithdrawRequest(groupId: string): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useServices()
  return useMutation({
    mutationFn: (requestId: string) =>
      api.DELETE("/groups/{group_id}/requests/{request_id}", {
        params: { path: { group_id: groupId, request_id: requestId } },
      }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: dishRequestKeys.list(groupId) }),
  })
}
