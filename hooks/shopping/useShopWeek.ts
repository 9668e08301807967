import { useTranslation } from "react-i18next"

import type { CalendarDate } from "@/domain/dates/calendarDate"
import { listWeekDates } from "@/domain/plan/calendar"
import { isEaten, sortByCreation } from "@/domain/plan/entries"
import { planWeekShopping } from "@/domain/shopping/items"
import { useRecipesById } from "@/hooks/plan/useRecipesById"
import { useScopedRecords } from "@/hooks/plan/useScopedRecords"
import { useServices } from "@/hooks/useServices"
import { useToday } from "@/hooks/useToday"
import { showToast } from "@/stores/toast"

import { useAddItems } from "./useAddItems"

/** Returns a function that adds the ingredients of the week containing a date, today by default. */
export function useShopWeek(groupId: string | null): (date?: CalendarDate) => void {
  const { t } = useTranslation()
  const { records } = useServices()
  const today = useToday()
  const addItems = useAddItems()
  const recipesById = useRecipesById()
  const entries = useScopedRecords("plan_entries", groupId)

  return function shopWeek(date = today) {
    const dates = listWeekDates(date, today)
    const meals = records.list("meal_records").filter((meal) => dates.includes(meal.date))
    const boughtItems = records.listDeleted("shopping_items").filter((item) => item.checked)
    const { items, unreadableTitles, hasAlreadyAddedEntries } = planWeekShopping({
      entries: sortByCreation(entries).filter((entry) => !isEaten(entry, meals, today)),
      dates,
      recipesById,
      knownItems: [...records.list("shopping_items"), ...boughtItems],
    })
    const warning =
      unreadableTitles.length > 0
        ? t("shopping.week.unreadable", {
            titles: unreadableTitles.join(t("common.listSeparator")),
          })
        : undefined
    if (items.length > 0) return addItems(items, groupId, warning)
    showToast({
      message:
        warning ??
        t(hasAlreadyAddedEntries ? "shopping.week.alreadyAdded" : "shopping.week.nothingPlanned"),
    })
  }
}
