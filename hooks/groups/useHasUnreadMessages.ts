import { useGroups } from "@/hooks/queries/useGroups"

export function useHasUnreadMessages(): boolean {
  return useGroups().some((group) => group.unreadMessageCount > 0)
}
