import { yupResolver } from "@hookform/resolvers/yup"
import { useRef, useState } from "react"
import { useForm, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { toMealFields, toMealFormValues, type MealFormValues } from "@/domain/meals/mealForm"
import { RECORD_DEFAULTS } from "@/domain/records/defaults"
import { useDefaultGroupId } from "@/hooks/groups/useDefaultGroupId"
import { useDevice } from "@/hooks/useDevice"
import { useDiscardGuard } from "@/hooks/useDiscardGuard"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { useServices } from "@/hooks/useServices"
import { useToday } from "@/hooks/useToday"
import type { MealRoutes } from "@/navigation/routes/meals"
import { showToast } from "@/stores/toast"
import { createMealSchema } from "@/validators/meal"

interface MealForm {
  control: Control<MealFormValues>
  saveMeal(): Promise<void>
}

export function useMealForm({ mealId, initialFields }: MealRoutes["MealEditor"] = {}): MealForm {
  const { t } = useTranslation()
  const { records } = useServices()
  const { haptics } = useDevice()
  const navigation = useRootNavigation()
  const today = useToday()
  const defaultGroupId = useDefaultGroupId()
  const [meal] = useState(() => (mealId ? records.get("meal_records", mealId) : undefined))
  const isSaved = useRef(false)

  const form = useForm<MealFormValues>({
    resolver: yupResolver(createMealSchema(t)),
    defaultValues: toMealFormValues(
      meal ?? {
        ...RECORD_DEFAULTS.meal_records,
        date: today,
        groupIds: defaultGroupId ? [defaultGroupId] : [],
        ...initialFields,
      },
    ),
  })
  const allowExit = useDiscardGuard(form.formState.isDirty)

  function storeMeal(values: MealFormValues): void {
    // A second tap can arrive before the screen has closed.
    if (isSaved.current) return
    isSaved.current = true
    const fields = toMealFields(values)
    // A meal that another device deleted meanwhile is saved as a new one, so nothing typed is lost.
    if (meal && records.get("meal_records", meal.id))
      records.update("meal_records", meal.id, fields, meal)
    else records.create("meal_records", fields)
    haptics.play("success")
    showToast({ message: t("meals.editor.saved") })
    allowExit()
    navigation.goBack()
  }

  return { control: form.control, saveMeal: () => form.handleSubmit(storeMeal)() }
}
