import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { EventHistory } from "@/components/events/EventHistory"
import { EventMealGrid } from "@/components/events/EventMealGrid"
import { IconButton } from "@/components/IconButton"
import { AudienceCaption } from "@/components/meals/AudienceCaption"
import { DetailHeading } from "@/components/meals/DetailHeading"
import { IconCaption } from "@/components/meals/IconCaption"
import { MissingRecordScreen } from "@/components/meals/MissingRecordScreen"
import { PhotoScreen } from "@/components/PhotoScreen"
import { Section } from "@/components/Section"
import { OfflineBadge } from "@/components/sync/OfflineBadge"
import { SyncErrorNotice } from "@/components/sync/SyncErrorNotice"
import { Text } from "@/components/Text"
import { listEventPhotoUrls } from "@/domain/events/eventMeals"
import type { MealEvent } from "@/domain/records/types"
import { useEventActions } from "@/hooks/events/useEventActions"
import { useEventMeals } from "@/hooks/events/useEventMeals"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useRecord } from "@/hooks/useRecords"
import type { StackScreenProps } from "@/navigation/routes"

export function EventDetailScreen({ route }: StackScreenProps<"EventDetail">): ReactElement {
  const { t } = useTranslation()
  const event = useRecord("events", route.params.eventId)
  if (!event)
    return (
      <MissingRecordScreen
        title={t("events.missing.title")}
        message={t("events.missing.message")}
      />
    )
  return <EventDetail event={event} />
}

function EventDetail({ event }: { event: MealEvent }): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useDateFormat()
  const meals = useEventMeals(event)
  const { isOwn, repeatAction, addMeal, openEventMenu } = useEventActions(event)

  return (
    <PhotoScreen
      title={event.title}
      photoUrls={listEventPhotoUrls(event, meals)}
      actions={
        isOwn && (
          <IconButton
            variant="circle"
            icon="ellipsis-horizontal"
            label={t("common.more")}
            onPress={openEventMenu}
          />
        )
      }
      footer={repeatAction && <Button icon="add" {...repeatAction} />}
    >
      <SyncErrorNotice collection="events" recordId={event.id} />
      <DetailHeading title={event.title} note={event.note}>
        <IconCaption icon="calendar-outline" text={formatDate(event.date, "full")} />
        {event.yearly && <IconCaption icon="repeat" text={t("events.yearly")} />}
        <AudienceCaption groupIds={event.groupIds} />
        {event.groupIds.length > 0 && <OfflineBadge />}
      </DetailHeading>
      <Section
        title={t("events.detail.meals")}
        action={
          <Button
            variant="text"
            size="small"
            label={t("events.detail.addMeal")}
            onPress={addMeal}
          />
        }
      >
        {meals.length > 0 ? (
          <EventMealGrid meals={meals} />
        ) : (
          <Text color="secondaryText">{t("events.detail.noMeals")}</Text>
        )}
      </Section>
      <EventHistory event={event} />
    </PhotoScreen>
  )
}
