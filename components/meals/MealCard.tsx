import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Badge } from "@/components/Badge"
import { Card } from "@/components/Card"
import { Cover } from "@/components/Cover"
import { Icon } from "@/components/Icon"
import { SyncErrorBadge } from "@/components/sync/SyncErrorBadge"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { getMealTitle } from "@/domain/meals/mealTitle"
import type { MealRecord } from "@/domain/records/types"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { spacing } from "@/theme/metrics"

import { IconCaption } from "./IconCaption"

type MealCardLayout = "large" | "thumbnail" | "text"

/** A photo is large when it comes with a note, or is all that the meal has. */
export function getMealCardLayout({ photoUrls, title, note }: MealRecord): MealCardLayout {
  if (photoUrls.length === 0) return "text"
  return note !== "" || title === "" ? "large" : "thumbnail"
}

interface MealCardProps {
  meal: MealRecord
  /** Spoken after the title, since the timeline shows the date outside the card. */
  dateText: string
  /** Which cook of its recipe this meal was. */
  cookNumber?: number
}

export function MealCard({ meal, dateText, cookNumber }: MealCardProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const layout = getMealCardLayout(meal)
  const title = getMealTitle(meal, t("meals.untitled"))
  const placeName = meal.restaurantName === title ? null : meal.restaurantName
  const revisitText = meal.wantRevisit && t("meals.wantRevisit")
  const cookText =
    cookNumber !== undefined &&
    (cookNumber === 1
      ? t("meals.firstCook")
      : t("meals.cookNumber", { count: cookNumber, ordinal: true }))

  return (
    <Touchable
      label={[title, dateText, placeName, revisitText].filter(Boolean).join(", ")}
      onPress={() => navigation.push("MealDetail", { mealId: meal.id })}
    >
      <Card>
        {layout === "large" && (
          <Cover title={meal.title} photoUrl={meal.photoUrls[0]} size={156} isFullWidth />
        )}
        <View style={[styles.row, layout === "thumbnail" && styles.thumbnailRow]}>
          {layout === "thumbnail" && <Cover title={title} photoUrl={meal.photoUrls[0]} size={76} />}
          <View style={styles.texts}>
            <Text variant="rowTitle" numberOfLines={2}>
              {title}
            </Text>
            {!!placeName && <IconCaption icon="location-outline" text={placeName} />}
            {(meal.note !== "" || cookText) && (
              <Text variant="caption" numberOfLines={2}>
                {meal.note || cookText}
              </Text>
            )}
            {revisitText && <Badge tone="rose" icon="bookmark" label={revisitText} />}
            <SyncErrorBadge collection="meal_records" recordId={meal.id} />
          </View>
          {layout === "text" && (
            <Icon
              name={meal.kind === "home" ? "home-outline" : "restaurant-outline"}
              size={18}
              color="secondaryText"
            />
          )}
        </View>
      </Card>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  thumbnailRow: { paddingLeft: 10, paddingVertical: 10 },
  texts: { flex: 1, gap: 2 },
})
