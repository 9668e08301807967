import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, useWindowDimensions, View } from "react-native"

import { Cover } from "@/components/Cover"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { getMealTitle } from "@/domain/meals/mealTitle"
import type { EventMeal } from "@/hooks/events/useEventMeals"
import { useOpenEventMeal } from "@/hooks/events/useOpenEventMeal"
import { PAGE_MARGIN, spacing } from "@/theme/metrics"

const COLUMN_COUNT = 3
const GAP = 10

export function EventMealGrid({ meals }: { meals: EventMeal[] }): ReactElement {
  const { t } = useTranslation()
  const getPressHandler = useOpenEventMeal()
  const contentWidth = useWindowDimensions().width - 2 * PAGE_MARGIN
  const size = Math.floor((contentWidth - (COLUMN_COUNT - 1) * GAP) / COLUMN_COUNT)

  return (
    <View style={styles.grid}>
      {meals.map((meal) => {
        const title = getMealTitle(meal, t("meals.untitled"))
        const onPress = getPressHandler(meal)
        const content = (
          <View style={{ width: size }}>
            <Cover title={meal.title} photoUrl={meal.photoUrls[0]} size={size} />
            <Text variant="label" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {!!meal.authorName && (
              <Text variant="caption" numberOfLines={1}>
                {meal.authorName}
              </Text>
            )}
          </View>
        )
        if (!onPress) return <View key={meal.id}>{content}</View>
        return (
          <Touchable
            key={meal.id}
            label={[title, meal.authorName].filter(Boolean).join(", ")}
            onPress={onPress}
          >
            {content}
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
  title: { marginTop: spacing.xs + 2 },
})
