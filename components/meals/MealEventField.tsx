import { type ReactElement, useState } from "react"
import { useController, useWatch, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Chip, ChipRow } from "@/components/Chip"
import { Field } from "@/components/Field"
import { createNearDateTest } from "@/domain/events/eventMeals"
import type { MealFormValues } from "@/domain/meals/mealForm"
import { useRecords } from "@/hooks/useRecords"

/** Links the meal to an event around its date. It is empty when there is none. */
export function MealEventField({
  control,
}: {
  control: Control<MealFormValues>
}): ReactElement | null {
  const { t } = useTranslation()
  const isNearDate = createNearDateTest(useWatch({ control, name: "date" }))
  const { value: eventId, onChange } = useController({ control, name: "eventId" }).field
  const [initialEventId] = useState(eventId)
  const events = useRecords("events").filter(
    ({ id, date }) => id === eventId || id === initialEventId || isNearDate(date),
  )
  if (events.length === 0) return null

  return (
    <Field label={t("meals.editor.event")}>
      <ChipRow>
        {events.map(({ id, title }) => (
          <Chip
            key={id}
            icon="gift-outline"
            label={title}
            selectionRole="checkbox"
            isSelected={id === eventId}
            onPress={() => onChange(id === eventId ? null : id)}
          />
        ))}
      </ChipRow>
    </Field>
  )
}
