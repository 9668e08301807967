import { useStore } from "zustand"

import { type ContentCount, countJournalContents } from "@/domain/archives/contentCounts"
import { useServices } from "@/hooks/useServices"
import { getJournal } from "@/services/archives/journal"

/** What a backup would hold. It counts on every render, so call it in a small component. */
export function useJournalContents(): ContentCount[] {
  const services = useServices()
  // Subscribes to every collection.
  useStore(services.records.store)
  return countJournalContents(getJournal(services))
}
