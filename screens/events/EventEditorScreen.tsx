import { type ReactElement, useState } from "react"
import { Controller } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { RowCard } from "@/components/Card"
import { DateField } from "@/components/DateField"
import { EventMealsField } from "@/components/events/EventMealsField"
import { FormTextField } from "@/components/FormTextField"
import { AudienceField } from "@/components/groups/AudienceField"
import { PhotoField } from "@/components/photos/PhotoField"
import { Screen } from "@/components/Screen"
import { StackHeader } from "@/components/StackHeader"
import { SwitchRow } from "@/components/SwitchRow"
import { useEventForm } from "@/hooks/events/useEventForm"
import type { StackScreenProps } from "@/navigation/routes"

export function EventEditorScreen({ route }: StackScreenProps<"EventEditor">): ReactElement {
  const { t } = useTranslation()
  const { control, saveEvent } = useEventForm(route.params)
  const [isAddingPhoto, setIsAddingPhoto] = useState(false)
  const title = t(route.params?.eventId ? "events.detail.edit" : "events.create")

  return (
    <Screen
      header={<StackHeader exit="close" title={title} />}
      footer={
        <Button label={t("events.editor.save")} isDisabled={isAddingPhoto} onPress={saveEvent} />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t("events.editor.title")}
        placeholder={t("events.editor.titlePlaceholder")}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DateField
            label={t("events.editor.date")}
            shortcutOffsets={[0]}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="yearly"
        render={({ field }) => (
          <RowCard>
            <SwitchRow
              icon="repeat"
              title={t("events.yearly")}
              subtitle={t("events.editor.yearlyHint")}
              value={field.value}
              onChange={field.onChange}
            />
          </RowCard>
        )}
      />
      <EventMealsField control={control} />
      <Controller
        control={control}
        name="scenePhotoUrls"
        render={({ field }) => (
          <PhotoField
            label={t("events.editor.photos")}
            photoUrls={field.value}
            onChange={field.onChange}
            onBusyChange={setIsAddingPhoto}
          />
        )}
      />
      <FormTextField
        control={control}
        name="note"
        label={t("events.editor.note")}
        placeholder={t("events.editor.notePlaceholder")}
        multiline
      />
      <Controller
        control={control}
        name="groupIds"
        render={({ field }) => <AudienceField groupIds={field.value} onChange={field.onChange} />}
      />
    </Screen>
  )
}
