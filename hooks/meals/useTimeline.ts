import { useMemo } from "react"

import { buildMealSearchIndex, searchMeals } from "@/domain/meals/mealSearch"
import { buildTimeline, numberCooks, type TimelineRow } from "@/domain/meals/timeline"

import { useSortedMeals } from "./useSortedMeals"

interface Timeline {
  rows: TimelineRow[]
  cookNumbers: Map<string, number>
  hasMeals: boolean
}

/** `query` is null while the search field is closed. Opening it builds the index. */
export function useTimeline(query: string | null): Timeline {
  const meals = useSortedMeals()
  const isSearchOpen = query !== null
  const index = useMemo(
    () => (isSearchOpen ? buildMealSearchIndex(meals) : []),
    [isSearchOpen, meals],
  )
  const rows = useMemo(
    () => buildTimeline(query ? searchMeals(index, query) : meals),
    [index, meals, query],
  )
  const cookNumbers = useMemo(() => numberCooks(meals), [meals])
  return { rows, cookNumbers, hasMeals: meals.length > 0 }
}
