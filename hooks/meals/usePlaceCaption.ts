import { useTranslation } from "react-i18next"

import type { Place } from "@/domain/meals/places"
import { useDateFormat } from "@/hooks/useDateFormat"

/** Returns a function that describes a place as "3 visits · 9 days ago". */
export function usePlaceCaption(): (place: Place) => string {
  const { t } = useTranslation()
  const { formatDaysAgo } = useDateFormat()
  return ({ visitCount, meals: [latestMeal] }) =>
    t("meals.places.caption", { count: visitCount, ago: formatDaysAgo(latestMeal.date) })
}
