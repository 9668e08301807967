import { useEffect, useMemo, useState } from "react"

import {
  buildShoppingSections,
  type ShoppingRow,
  type ShoppingSection,
} from "@/domain/shopping/rows"
import { useScopedRecords } from "@/hooks/plan/useScopedRecords"
import { useServices } from "@/hooks/useServices"

/** Rows move to or from the basket only after this long without a tap, never under a finger. */
const REGROUP_DELAY_MS = 1200
const NO_PINNED_STATES: ReadonlyMap<string, boolean> = new Map()

export function useShoppingSections(groupId: string | null): {
  sections: ShoppingSection[]
  setChecked(row: ShoppingRow, checked: boolean): void
} {
  const { records } = useServices()
  const items = useScopedRecords("shopping_items", groupId)
  const [pinnedStates, setPinnedStates] = useState(NO_PINNED_STATES)
  const sections = useMemo(() => buildShoppingSections(items, pinnedStates), [items, pinnedStates])

  useEffect(() => {
    if (pinnedStates.size === 0) return
    const timeout = setTimeout(() => setPinnedStates(NO_PINNED_STATES), REGROUP_DELAY_MS)
    return () => clearTimeout(timeout)
  }, [pinnedStates])

  function setChecked(row: ShoppingRow, checked: boolean): void {
    const previousStates = row.items.map((item) => [item.id, item.checked] as const)
    setPinnedStates((states) => new Map([...previousStates, ...states]))
    records.updateMany(
      "shopping_items",
      row.items.map(({ id }) => ({ id, changedFields: { checked } })),
    )
  }

  return { sections, setChecked }
}
