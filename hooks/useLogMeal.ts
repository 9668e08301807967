import { StackActions } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import type { NewRecordFields } from "@/domain/records/defaults"
import type { MealRecord, PlanEntry } from "@/domain/records/types"
import { navigationRef } from "@/navigation/navigationRef"
import { showToast } from "@/stores/toast"

import { useDefaultGroupId } from "./groups/useDefaultGroupId"
import { useGroups } from "./queries/useGroups"
import { useServices } from "./useServices"

/**
 * Returns a function that logs a meal without a form, and offers Undo and "Add photo".
 * The meal is shared with the default group, unless it comes from an `entry` of another plan.
 */
export function useLogMeal(
  entry?: PlanEntry,
): (fields: NewRecordFields<"meal_records">) => MealRecord {
  const { t } = useTranslation()
  const { records, device } = useServices()
  const defaultGroupId = useDefaultGroupId()
  const groupId = entry && entry.groupId !== defaultGroupId ? null : defaultGroupId
  const group = useGroups().find(({ id }) => id === groupId)

  return function logMeal(fields) {
    const meal = records.create("meal_records", { ...fields, groupIds: group ? [group.id] : [] })
    device.haptics.play("success")
    showToast({
      message: group
        ? t("recipes.cooked.loggedAndShared", { name: group.name })
        : t("recipes.cooked.logged"),
      actions: [
        { label: t("common.undo"), onPress: () => records.remove("meal_records", [meal.id]) },
        {
          label: t("recipes.cooked.addPhoto"),
          // The toast can outlive the screen that logged the meal, and lie over another meal's form.
          onPress: () =>
            navigationRef.dispatch(
              StackActions.push("MealEditor", { mealId: meal.id, addsPhoto: true }),
            ),
        },
      ],
    })
    return meal
  }
}
