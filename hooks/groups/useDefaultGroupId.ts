import { useGroups } from "@/hooks/queries/useGroups"
import { useDefaultGroupStore } from "@/stores/defaultGroup"

/** The group that new records are shared with. Null when none is chosen or the user has left it. */
export function useDefaultGroupId(): string | null {
  const groupId = useDefaultGroupStore((state) => state.groupId)
  return useGroups().some(({ id }) => id === groupId) ? groupId : null
}
