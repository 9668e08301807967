import { yupResolver } from "@hookform/resolvers/yup"
import { useRef, useState } from "react"
import { useForm, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { listMealLinkEdits } from "@/domain/events/eventMeals"
import { RECORD_DEFAULTS } from "@/domain/records/defaults"
import { useDevice } from "@/hooks/useDevice"
import { useDiscardGuard } from "@/hooks/useDiscardGuard"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { useServices } from "@/hooks/useServices"
import { useToday } from "@/hooks/useToday"
import type { MealRoutes } from "@/navigation/routes/meals"
import { showToast } from "@/stores/toast"
import { createEventSchema, type EventFormValues } from "@/validators/event"

import { useMealsByEvent } from "./useEventMeals"

interface EventForm {
  control: Control<EventFormValues>
  saveEvent(): Promise<void>
}

export function useEventForm({
  eventId,
  initialFields,
}: MealRoutes["EventEditor"] = {}): EventForm {
  const { t } = useTranslation()
  const { records } = useServices()
  const { haptics } = useDevice()
  const navigation = useRootNavigation()
  const today = useToday()
  const mealsByEventId = useMealsByEvent()
  const [event] = useState(() => (eventId ? records.get("events", eventId) : undefined))
  const [initialMealIds] = useState(
    () => (event && mealsByEventId.get(event.id)?.map(({ id }) => id)) ?? [],
  )
  const isSaved = useRef(false)

  const { title, date, yearly, scenePhotoUrls, note, groupIds } = event ?? {
    ...RECORD_DEFAULTS.events,
    title: "",
    date: today,
    ...initialFields,
  }
  const form = useForm<EventFormValues>({
    resolver: yupResolver(createEventSchema(t)),
    defaultValues: { title, date, yearly, scenePhotoUrls, note, groupIds, mealIds: initialMealIds },
  })
  const allowExit = useDiscardGuard(form.formState.isDirty)

  function storeEvent({ mealIds, ...fields }: EventFormValues): void {
    // A second tap can arrive before the screen has closed.
    if (isSaved.current) return
    isSaved.current = true
    allowExit()
    // An event that another device deleted meanwhile is saved as a new one.
    if (event && records.get("events", event.id)) {
      records.update("events", event.id, fields, event)
      records.updateMany("meal_records", listMealLinkEdits(event.id, initialMealIds, mealIds))
      navigation.goBack()
    } else {
      const { id } = records.create("events", fields)
      records.updateMany("meal_records", listMealLinkEdits(id, [], mealIds))
      navigation.replace("EventDetail", { eventId: id })
    }
    haptics.play("success")
    showToast({ message: t("events.editor.saved") })
  }

  return { control: form.control, saveEvent: () => form.handleSubmit(storeEvent)() }
}
