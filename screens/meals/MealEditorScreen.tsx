import { type ReactElement, useState } from "react"
import { Controller, useController } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { DateField } from "@/components/DateField"
import { FormTextField } from "@/components/FormTextField"
import { AudienceField } from "@/components/groups/AudienceField"
import { MealEventField } from "@/components/meals/MealEventField"
import { MealTitleField } from "@/components/meals/MealTitleField"
import { RestaurantFields } from "@/components/meals/RestaurantFields"
import { PhotoField } from "@/components/photos/PhotoField"
import { Screen } from "@/components/Screen"
import { SegmentedControl } from "@/components/SegmentedControl"
import { StackHeader } from "@/components/StackHeader"
import { useMealForm } from "@/hooks/meals/useMealForm"
import type { StackScreenProps } from "@/navigation/routes"

const KINDS = ["home", "out"] as const

export function MealEditorScreen({ route }: StackScreenProps<"MealEditor">): ReactElement {
  const { t } = useTranslation()
  const { control, saveMeal } = useMealForm(route.params)
  const { field: kind } = useController({ control, name: "kind" })
  const [isAddingPhoto, setIsAddingPhoto] = useState(false)
  const title = t(route.params?.mealId ? "meals.editor.editTitle" : "meals.log")

  return (
    <Screen
      header={<StackHeader exit="close" title={title} />}
      footer={
        <Button label={t("meals.editor.save")} isDisabled={isAddingPhoto} onPress={saveMeal} />
      }
    >
      <SegmentedControl
        segments={KINDS.map((value) => ({ value, label: t(`meals.kinds.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <Controller
        control={control}
        name="photoUrls"
        rules={{ deps: "title" }}
        render={({ field }) => (
          <PhotoField
            photoUrls={field.value}
            opensOnMount={route.params?.addsPhoto}
            onChange={field.onChange}
            onBusyChange={setIsAddingPhoto}
          />
        )}
      />
      <MealTitleField control={control} />
      <Controller
        control={control}
        name="groupIds"
        render={({ field }) => <AudienceField groupIds={field.value} onChange={field.onChange} />}
      />
      {kind.value === "out" && <RestaurantFields control={control} />}
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DateField
            label={t("meals.editor.date")}
            shortcutOffsets={[0, -1]}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <MealEventField control={control} />
      <FormTextField
        control={control}
        name="note"
        label={t("meals.editor.note")}
        placeholder={t("meals.editor.notePlaceholder")}
        multiline
        minLineCount={2}
      />
    </Screen>
  )
}
