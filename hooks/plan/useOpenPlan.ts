import { navigationRef } from "@/navigation/navigationRef"
import type { TabRoutes } from "@/navigation/routes"

import { usePlanScope } from "./usePlanScope"

/** Returns a function that shows a plan or list. A toast may call it after its screen has closed. */
export function useOpenPlan(): (groupId: string | null, params: TabRoutes["Plan"]) => void {
  const { selectGroup } = usePlanScope()
  return function openPlan(groupId, params) {
    selectGroup(groupId)
    navigationRef.navigate("Tabs", { screen: "Plan", params }, { pop: true })
  }
}
