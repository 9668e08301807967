import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"

import { useAccount } from "@/hooks/useAccount"
import { useServices } from "@/hooks/useServices"
import { getData, type Api } from "@/services/api/createApi"
import type { Group, InvitePreview } from "@/services/groups/types"

export const groupKeys = {
  list: ["groups"] as const,
  /** The prefix of every key about one group. */
  allGroupData: ["group"] as const,
  invite: (code: string) => ["invite", code] as const,
}

const NO_GROUPS: Group[] = []
// Socket events invalidate the list, so a form that mounts need not fetch it again.
const STALE_TIME_MS = 30_000

export function useGroupsQuery(refetchInterval?: number): UseQueryResult<Group[]> {
  const { api } = useServices()
  return useQuery({
    queryKey: groupKeys.list,
    queryFn: ({ signal }) => getData(api.GET("/groups", { signal })),
    enabled: useAccount() !== null,
    staleTime: STALE_TIME_MS,
    refetchInterval,
  })
}

/** The user's groups as last fetched. Empty for a guest. */
export function useGroups(): Group[] {
  const isSignedIn = useAccount() !== null
  const { data } = useGroupsQuery()
  return (isSignedIn && data) || NO_GROUPS
}

export function useInvitePreview(code: string): UseQueryResult<InvitePreview> {
  const { api } = useServices()
  return useQuery({
    queryKey: groupKeys.invite(code),
    queryFn: ({ signal }) => getData(api.POST("/invites/preview", { body: { code }, signal })),
    gcTime: 0,
    meta: { persist: false },
  })
}

/** Shows a change at once. A response that was already on its way would undo it. */
async function updateCachedGroups(
  queryClient: QueryClient,
  update: (groups: Group[]) => Group[],
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: groupKeys.list })
  queryClient.setQueryData<Group[]>(groupKeys.list, (groups = []) => update(groups))
  void queryClient.invalidateQueries({ queryKey: groupKeys.list })
}

function useGroupMutation<Input>(
  sendRequest: (api: Api, input: Input) => Promise<{ data?: Group }>,
): UseMutationResult<Group, Error, Input> {
  const { api, queryClient } = useServices()
  return useMutation({
    mutationFn: (input: Input) => getData(sendRequest(api, input)),
    onSuccess: (savedGroup) =>
      updateCachedGroups(queryClient, (groups) =>
        groups.some(({ id }) => id === savedGroup.id)
          ? groups.map((group) => (group.id === savedGroup.id ? savedGroup : group))
          : [...groups, savedGroup],
      ),
  })
}

export function useCreateGroup(): UseMutationResult<Group, Error, string> {
  return useGroupMutation((api, name: string) => api.POST("/groups", { body: { name } }))
}

export function useAcceptInvite(): UseMutationResult<Group, Error, string> {
  return useGroupMutation((api, code: string) => api.POST("/invites/accept", { body: { code } }))
}

export function useRenameGroup(groupId: string): UseMutationResult<Group, Error, string> {
  const params = { path: { group_id: groupId } }
  return useGroupMutation((api, name: string) =>
    api.PATCH("/groups/{group_id}", { params, body: { name } }),
  )
}

export function useRenewInviteCode(groupId: string): UseMutationResult<Group, Error, void> {
  const params = { path: { group_id: groupId } }
  return useGroupMutation<void>((api) => api.POST("/groups/{group_id}/invite-code", { params }))
}

/** Takes the id of the member to remove, or the user's own id to leave. */
export function useEndMembership(groupId: string): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useServices()
  const accountId = useAccount()?.id
  return useMutation({
    mutationFn: (memberId: string) =>
      api.DELETE("/groups/{group_id}/members/{member_id}", {
        params: { path: { group_id: groupId, member_id: memberId } },
      }),
    onSuccess: (_, memberId) =>
      memberId === accountId
        ? updateCachedGroups(queryClient, (groups) => groups.filter(({ id }) => id !== groupId))
        : queryClient.invalidateQueries({ queryKey: groupKeys.list }),
  })
}
