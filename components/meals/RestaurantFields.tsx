import { type ReactElement, useMemo } from "react"
import { useController, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { RowCard } from "@/components/Card"
import { Field } from "@/components/Field"
import { FormTextField } from "@/components/FormTextField"
import { Icon } from "@/components/Icon"
import { ListRow } from "@/components/ListRow"
import { SwitchRow } from "@/components/SwitchRow"
import { createCompleter } from "@/domain/meals/completion"
import type { MealFormValues } from "@/domain/meals/mealForm"
import { usePlaceCaption } from "@/hooks/meals/usePlaceCaption"
import { usePlaces } from "@/hooks/meals/usePlaces"

/** The restaurant's name, which completes to earlier places, and the revisit flag. */
export function RestaurantFields({ control }: { control: Control<MealFormValues> }): ReactElement {
  const { t } = useTranslation()
  const places = usePlaces()
  const describePlace = usePlaceCaption()
  const { field: name } = useController({ control, name: "restaurantName" })
  const { field: wantRevisit } = useController({ control, name: "wantRevisit" })
  const completePlace = useMemo(() => createCompleter(places, (place) => place.name), [places])
  const completions = completePlace(name.value)
  const isCompleted = completions[0]?.name === name.value

  return (
    <Field>
      <FormTextField
        control={control}
        name="restaurantName"
        label={t("meals.editor.restaurant")}
        placeholder={t("meals.editor.restaurantPlaceholder")}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        leading={<Icon name="location-outline" color="secondaryText" />}
      />
      {completions.length > 0 && !isCompleted && (
        <RowCard>
          {completions.map((place) => (
            <ListRow
              key={place.key}
              icon="time-outline"
              title={place.name}
              subtitle={describePlace(place)}
              onPress={() => name.onChange(place.name)}
            />
          ))}
        </RowCard>
      )}
      <RowCard>
        <SwitchRow
          icon="bookmark-outline"
          title={t("meals.wantRevisit")}
          value={wantRevisit.value}
          onChange={wantRevisit.onChange}
        />
      </RowCard>
    </Field>
  )
}
