import { useDefaultGroupId } from "@/hooks/groups/useDefaultGroupId"
import { useGroups } from "@/hooks/queries/useGroups"
import type { Group } from "@/services/groups/types"
import { usePlanPreferences } from "@/stores/plan"

interface PlanScope {
  /** Null for the user's own plan and list. */
  groupId: string | null
  group: Group | undefined
  selectGroup(groupId: string | null): void
}

/** Whose plan and shopping list the Plan tab shows, and new entries and items go to. */
export function usePlanScope(): PlanScope {
  const groups = useGroups()
  const defaultGroupId = useDefaultGroupId()
  const selection = usePlanPreferences((state) => state.selection)
  const selectedId =
    selection?.defaultGroupId === defaultGroupId ? selection.groupId : defaultGroupId
  const group = groups.find(({ id }) => id === selectedId)

  return {
    groupId: group?.id ?? null,
    group,
    selectGroup: (groupId) =>
      usePlanPreferences.setState({ selection: { groupId, defaultGroupId } }),
  }
}
