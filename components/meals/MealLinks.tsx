import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { RowCard } from "@/components/Card"
import { IconTile } from "@/components/IconTile"
import { ListRow } from "@/components/ListRow"
import { SwitchRow } from "@/components/SwitchRow"
import type { MealRecord } from "@/domain/records/types"
import { normalizeName } from "@/domain/text/normalize"
import { useVisibleRecipe } from "@/hooks/queries/useVisibleRecipe"
import { useRecord } from "@/hooks/useRecords"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { useServices } from "@/hooks/useServices"

/** Rows for the recipe, the place and the event of `meal`, where it has them. */
export function MealLinks({ meal }: { meal: MealRecord }): ReactElement | null {
  const { t } = useTranslation()
  const { records } = useServices()
  const navigation = useRootNavigation()
  const event = useRecord("events", meal.eventId)
  const { restaurantName, recipeId } = meal
  if (meal.kind === "home" && !recipeId && !event) return null

  return (
    <RowCard>
      {recipeId !== null && <RecipeLink recipeId={recipeId} title={meal.title} />}
      {!!restaurantName && (
        <ListRow
          title={restaurantName}
          subtitle={t("meals.detail.place")}
          leading={<IconTile icon="location-outline" tone="indigo" />}
          hasChevron
          onPress={() =>
            navigation.push("PlaceDetail", { placeKey: normalizeName(restaurantName) })
          }
        />
      )}
      {meal.kind === "out" && (
        <SwitchRow
          icon="bookmark-outline"
          title={t("meals.wantRevisit")}
          value={meal.wantRevisit}
          onChange={(wantRevisit) => records.update("meal_records", meal.id, { wantRevisit })}
        />
      )}
      {event && (
        <ListRow
          title={event.title}
          subtitle={t("meals.detail.event")}
          leading={<IconTile icon="gift-outline" tone="gold" />}
          hasChevron
          onPress={() => navigation.push("EventDetail", { eventId: event.id })}
        />
      )}
    </RowCard>
  )
}

function RecipeLink({ recipeId, title }: { recipeId: string; title: string }): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const { recipe, status } = useVisibleRecipe(recipeId)
  const isRemoved = status === "removed"
  return (
    <ListRow
      title={recipe?.title ?? title}
      subtitle={t(isRemoved ? "meals.detail.recipeRemoved" : "meals.detail.recipe")}
      leading={<IconTile icon="book-outline" tone={isRemoved ? "neutral" : "rose"} />}
      hasChevron={!isRemoved}
      onPress={isRemoved ? undefined : () => navigation.push("RecipeDetail", { recipeId })}
    />
  )
}
