import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Avatar } from "@/components/Avatar"
import { Badge } from "@/components/Badge"
import { Card } from "@/components/Card"
import { Cover } from "@/components/Cover"
import { Icon } from "@/components/Icon"
import { IconButton } from "@/components/IconButton"
import { ListRow } from "@/components/ListRow"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { useSafetyMenuItems } from "@/hooks/groups/useSafetyMenuItems"
import { useAccount } from "@/hooks/useAccount"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useMenu } from "@/hooks/useMenu"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import type { SharedMeal } from "@/services/groups/types"
import { spacing } from "@/theme/metrics"

const PHOTO_HEIGHT = 210

export function FeedMealCard({ meal }: { meal: SharedMeal }): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const openMenu = useMenu()
  const listSafetyItems = useSafetyMenuItems()
  const { formatDay } = useDateFormat()
  const { authorName, photoUrls, recipeId, restaurantName: restaurant } = meal
  const isOwn = useAccount()?.id === meal.ownerId
  const title = meal.title || t("groups.feed.untitled")
  const name = isOwn ? t("groups.members.you") : authorName
  const outing = restaurant ? "ateAt" : "ateOut"
  const byline = t(`groups.feed.${meal.kind === "home" ? "cookedBy" : outing}`, {
    name,
    restaurant,
  })

  function getDetailOpener(): (() => void) | undefined {
    if (isOwn) return () => navigation.navigate("MealDetail", { mealId: meal.id })
    if (recipeId) return () => navigation.navigate("RecipeDetail", { recipeId })
    return undefined
  }
  const openDetail = getDetailOpener()

  function openOptions(): void {
    openMenu({
      title,
      items: [
        openDetail !== undefined && { label: t("groups.feed.openRecipe"), onSelect: openDetail },
        ...listSafetyItems(
          { targetType: "meal", targetId: meal.id },
          { id: meal.ownerId, displayName: authorName },
        ),
      ],
    })
  }

  return (
    <Card>
      {photoUrls.length > 0 && (
        <Touchable
          label={t("groups.feed.openPhotos", { title })}
          onPress={() => navigation.navigate("PhotoViewer", { photoUrls, initialIndex: 0 })}
        >
          <Cover title={meal.title} photoUrl={photoUrls[0]} size={PHOTO_HEIGHT} isFullWidth />
          {photoUrls.length > 1 && (
            <View aria-hidden style={styles.photoCount}>
              <Badge icon="images" label={String(photoUrls.length)} />
            </View>
          )}
        </Touchable>
      )}
      <ListRow
        title={title}
        subtitle={`${byline} · ${formatDay(meal.date)}`}
        leading={<Avatar name={authorName} />}
        trailing={!isOwn && recipeId && <Icon name="book-outline" color="accent" />}
        hasChevron={isOwn}
        action={
          !isOwn && (
            <IconButton
              icon="ellipsis-horizontal"
              color="secondaryText"
              label={t("groups.feed.options", { title })}
              onPress={openOptions}
            />
          )
        }
        onPress={openDetail}
      />
      {meal.note !== "" && <Text style={styles.note}>{meal.note}</Text>}
    </Card>
  )
}

const styles = StyleSheet.create({
  photoCount: { position: "absolute", top: spacing.md, right: spacing.md },
  note: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
})
