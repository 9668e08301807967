import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState, NoResults } from "@/components/EmptyState"
import { useTimeline } from "@/hooks/meals/useTimeline"

import { TimelineList } from "./TimelineList"

export interface MealsSectionProps {
  /** Null while the search field is closed. */
  query: string | null
  onAdd(): void
}

export function MealTimeline({ query, onAdd }: MealsSectionProps): ReactElement {
  const { t } = useTranslation()
  const { rows, cookNumbers, hasMeals } = useTimeline(query)
  const emptyState = hasMeals ? (
    <NoResults message={t("meals.search.noResults")} />
  ) : (
    <EmptyState
      illustration="plate"
      title={t("meals.empty.title")}
      message={t("meals.empty.message")}
      action={{ label: t("meals.empty.action"), icon: "camera-outline", onPress: onAdd }}
    />
  )
  // A new key starts the search results at their top.
  return (
    <TimelineList
      key={query ? "results" : "all"}
      rows={rows}
      cookNumbers={cookNumbers}
      emptyState={emptyState}
    />
  )
}
