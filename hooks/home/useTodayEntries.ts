import { useMemo } from "react"

import { listTodayEntries } from "@/domain/home/home"
import type { PlanEntry } from "@/domain/records/types"
import { useRecords } from "@/hooks/useRecords"
import { useToday } from "@/hooks/useToday"

export function useTodayEntries(): PlanEntry[] {
  const entries = useRecords("plan_entries")
  const meals = useRecords("meal_records")
  const today = useToday()
  return useMemo(() => listTodayEntries(entries, meals, today), [entries, meals, today])
}
