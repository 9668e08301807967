import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/Button"
import { Cover } from "@/components/Cover"
import { Icon } from "@/components/Icon"
import { ListRow } from "@/components/ListRow"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import type { CalendarDate } from "@/domain/dates/calendarDate"
import { getMealTitle } from "@/domain/meals/mealTitle"
import type { MealEvent } from "@/domain/records/types"
import { useEventMeals } from "@/hooks/events/useEventMeals"
import { useOpenEventMeal } from "@/hooks/events/useOpenEventMeal"
import { usePlanAgain } from "@/hooks/meals/usePlanAgain"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { createStyles } from "@/theme/createStyles"
import { radius, spacing } from "@/theme/metrics"

interface PastEventCardProps {
  heading: string
  event: MealEvent
  /** The date that "Plan again" proposes. */
  planDate: CalendarDate
}

/** The meals and the note of an earlier year's event. */
export function PastEventCard({ heading, event, planDate }: PastEventCardProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useRootNavigation()
  const meals = useEventMeals(event)
  const planAgain = usePlanAgain()
  const getPressHandler = useOpenEventMeal()
  const dateText = useDateFormat().formatDate(event.date, "full")
  const remark = event.note || (meals.length === 0 && t("events.detail.noPastMeals"))

  return (
    <View style={styles.card}>
      <Touchable
        label={`${heading}, ${dateText}`}
        onPress={() => navigation.push("EventDetail", { eventId: event.id })}
        style={styles.headingRow}
      >
        <Icon name="time-outline" />
        <Text variant="section" style={styles.heading}>
          {heading}
        </Text>
        <Text variant="caption">{dateText}</Text>
      </Touchable>
      {remark && (
        <Text variant="caption" color="text" numberOfLines={3} style={styles.remark}>
          {remark}
        </Text>
      )}
      {meals.map((meal) => {
        const title = getMealTitle(meal, t("meals.untitled"))
        return (
          <ListRow
            key={meal.id}
            title={title}
            subtitle={meal.authorName}
            leading={<Cover title={meal.title} photoUrl={meal.photoUrls[0]} size={48} />}
            onPress={getPressHandler(meal)}
            action={
              <Button
                variant="text"
                size="small"
                label={t("meals.detail.planAgain")}
                accessibilityLabel={t("meals.detail.planAgainNamed", { title })}
                style={styles.planButton}
                onPress={() => planAgain(meal, planDate)}
              />
            }
          />
        )
      })}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingVertical: spacing.xs, borderRadius: radius.card, backgroundColor: colors.soft },
  headingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  heading: { flexGrow: 1 },
  remark: { paddingHorizontal: 14, paddingBottom: spacing.sm },
  planButton: { marginRight: 6 },
}))
