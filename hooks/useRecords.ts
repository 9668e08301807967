import { useStore } from "zustand"

import type { Collection, RecordsByCollection } from "@/domain/records/types"

import { useServices } from "./useServices"

/** The records that are not deleted, other members' included. Unchanged ones keep their identity. */
export function useRecords<C extends Collection>(collection: C): readonly RecordsByCollection[C][] {
  const { records } = useServices()
  return useStore(records.store, () => records.list(collection))
}

export function useRecord<C extends Collection>(
  collection: C,
  id: string | null | undefined,
): RecordsByCollection[C] | undefined {
  const { records } = useServices()
  return useStore(records.store, () => (id ? records.get(collection, id) : undefined))
}
