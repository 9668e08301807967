import { useEffect } from "react"

import { useAccount, useIsOwnRecord } from "@/hooks/useAccount"
import { useRecords } from "@/hooks/useRecords"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { usePlanPreferences } from "@/stores/plan"

export interface ChecklistTask {
  key: "meal" | "recipe" | "plan"
  isDone: boolean
  open(): void
}

interface Checklist {
  tasks: ChecklistTask[]
  isVisible: boolean
  /** Whether the journal and the groups' plans have nothing in them yet. */
  isFirstRun: boolean
}

export function hideChecklist(): void {
  usePlanPreferences.setState({ isChecklistHidden: true })
}

export function useChecklist(): Checklist {
  const navigation = useRootNavigation()
  const isOwnRecord = useIsOwnRecord()
  const accountId = useAccount()?.id
  const isHidden = usePlanPreferences((state) => state.isChecklistHidden)
  const planEntries = useRecords("plan_entries")
  const tasks: ChecklistTask[] = [
    {
      key: "meal",
      isDone: useRecords("meal_records").length > 0,
      open: () => navigation.navigate("MealEditor"),
    },
    {
      key: "recipe",
      isDone: useRecords("recipes").some((recipe) => isOwnRecord(recipe)),
      open: () => navigation.navigate("Tabs", { screen: "Recipes", params: { section: "mine" } }),
    },
    {
      key: "plan",
      isDone: planEntries.some(({ addedBy }) => addedBy === null || addedBy === accountId),
      open: () => navigation.navigate("PlanEntryEditor"),
    },
  ]
  const isComplete = tasks.every((task) => task.isDone)

  // Deleting a record later must not bring the checklist back.
  useEffect(() => {
    if (isComplete) hideChecklist()
  }, [isComplete])

  const isVisible = !isHidden && !isComplete
  const isEmpty = planEntries.length === 0 && !tasks.some((task) => task.isDone)
  return { tasks, isVisible, isFirstRun: isVisible && isEmpty }
}
