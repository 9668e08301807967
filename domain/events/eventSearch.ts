import type { MealEvent } from "@/domain/records/types"
import { normalizeSearchText } from "@/domain/text/normalize"

export function searchEvents(events: readonly MealEvent[], query: string): MealEvent[] {
  const text = normalizeSearchText(query)
  return events.filter(({ title, note }) => normalizeSearchText(`${title} ${note}`).includes(text))
}
