import { type ReactElement, useState } from "react"
import { useController, useWatch, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { RowCard } from "@/components/Card"
import { CheckRow } from "@/components/CheckRow"
import { Cover } from "@/components/Cover"
import { Field } from "@/components/Field"
import { createNearDateTest } from "@/domain/events/eventMeals"
import { getMealTitle } from "@/domain/meals/mealTitle"
import type { MealRecord } from "@/domain/records/types"
import { useSortedMeals } from "@/hooks/meals/useSortedMeals"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useRecords } from "@/hooks/useRecords"
import type { EventFormValues } from "@/validators/event"

/** The event's linked meals and the user's other meals around its date, to tick. */
export function EventMealsField({ control }: { control: Control<EventFormValues> }): ReactElement {
  const { t } = useTranslation()
  const { formatDay } = useDateFormat()
  const events = useRecords("events")
  const isNearDate = createNearDateTest(useWatch({ control, name: "date" }))
  const { value: mealIds, onChange } = useController({ control, name: "mealIds" }).field
  const [initialMealIds] = useState(mealIds)
  const listedIds = new Set([...initialMealIds, ...mealIds])
  const meals = useSortedMeals().filter(({ id, date }) => isNearDate(date) || listedIds.has(id))

  function describeMeal({ id, date, eventId }: MealRecord): string {
    const otherEvent = !listedIds.has(id) && events.find((event) => event.id === eventId)
    if (!otherEvent) return formatDay(date)
    return `${formatDay(date)} · ${t("events.editor.inOtherEvent", { title: otherEvent.title })}`
  }

  return (
    <Field
      label={t("events.editor.meals")}
      hint={meals.length === 0 ? t("events.editor.mealsHint") : undefined}
    >
      {meals.length > 0 && (
        <RowCard>
          {meals.map((meal) => (
            <CheckRow
              key={meal.id}
              title={getMealTitle(meal, t("meals.untitled"))}
              subtitle={describeMeal(meal)}
              leading={<Cover title={meal.title} photoUrl={meal.photoUrls[0]} size={40} />}
              isChecked={mealIds.includes(meal.id)}
              onChange={(isChecked) =>
                onChange(isChecked ? [...mealIds, meal.id] : mealIds.filter((id) => id !== meal.id))
              }
            />
          ))}
        </RowCard>
      )}
    </Field>
  )
}
