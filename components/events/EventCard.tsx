import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Badge } from "@/components/Badge"
import { Card } from "@/components/Card"
import { Cover } from "@/components/Cover"
import { SyncErrorBadge } from "@/components/sync/SyncErrorBadge"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { listEventPhotoUrls } from "@/domain/events/eventMeals"
import type { MealEvent, MealRecord } from "@/domain/records/types"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { spacing } from "@/theme/metrics"

interface EventCardProps {
  event: MealEvent
  meals: MealRecord[]
}

export function EventCard({ event, meals }: EventCardProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const dateText = useDateFormat().formatDate(event.date, "full")
  const [photoUrl] = listEventPhotoUrls(event, meals)
  const mealTitles = meals.flatMap(({ title }) => title || []).join(t("events.mealSeparator"))

  return (
    <Touchable
      label={`${event.title}, ${dateText}`}
      onPress={() => navigation.navigate("EventDetail", { eventId: event.id })}
      style={styles.touchable}
    >
      <Card>
        {photoUrl !== undefined && (
          <Cover title={event.title} photoUrl={photoUrl} size={140} isFullWidth />
        )}
        <View style={styles.row}>
          {photoUrl === undefined && <Cover title={event.title} size={60} />}
          <View style={styles.texts}>
            <Text variant="rowTitle" numberOfLines={2}>
              {event.title}
            </Text>
            <View style={styles.dateRow}>
              <Text variant="caption">{dateText}</Text>
              {event.yearly && <Badge tone="gold" icon="repeat" label={t("events.yearly")} />}
            </View>
            {mealTitles !== "" && (
              <Text variant="caption" color="text" numberOfLines={1}>
                {mealTitles}
              </Text>
            )}
            <SyncErrorBadge collection="events" recordId={event.id} />
          </View>
        </View>
      </Card>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  touchable: { marginBottom: spacing.md },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  dateRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
})
