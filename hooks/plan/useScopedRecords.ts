import { useMemo } from "react"

import type { RecordsByCollection } from "@/domain/records/types"
import { useRecords } from "@/hooks/useRecords"

/** Returns the records of the group `groupId`, or the user's own when it is null. */
export function useScopedRecords<C extends "plan_entries" | "shopping_items">(
  collection: C,
  groupId: string | null,
): RecordsByCollection[C][] {
  const records = useRecords(collection)
  return useMemo(() => records.filter((record) => record.groupId === groupId), [groupId, records])
}
