import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { ButtonRow } from "@/components/ButtonRow"
import { IconButton } from "@/components/IconButton"
import { AudienceCaption } from "@/components/meals/AudienceCaption"
import { DetailHeading } from "@/components/meals/DetailHeading"
import { IconCaption } from "@/components/meals/IconCaption"
import { MakeRecipeButton } from "@/components/meals/MakeRecipeButton"
import { MealLinks } from "@/components/meals/MealLinks"
import { MissingRecordScreen } from "@/components/meals/MissingRecordScreen"
import { PhotoScreen } from "@/components/PhotoScreen"
import { SyncErrorNotice } from "@/components/sync/SyncErrorNotice"
import { toRepeatedMealFields } from "@/domain/meals/mealConversions"
import { getMealTitle } from "@/domain/meals/mealTitle"
import { usePlanAgain } from "@/hooks/meals/usePlanAgain"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useMenu } from "@/hooks/useMenu"
import { useRecord } from "@/hooks/useRecords"
import { useRemoveWithUndo } from "@/hooks/useRemoveWithUndo"
import { useToday } from "@/hooks/useToday"
import type { StackScreenProps } from "@/navigation/routes"

export function MealDetailScreen({
  navigation,
  route,
}: StackScreenProps<"MealDetail">): ReactElement {
  const { t } = useTranslation()
  const { mealId } = route.params
  const meal = useRecord("meal_records", mealId)
  const { formatDate } = useDateFormat()
  const today = useToday()
  const openMenu = useMenu()
  const planAgain = usePlanAgain()
  const removeWithUndo = useRemoveWithUndo()
  if (!meal)
    return (
      <MissingRecordScreen title={t("meals.missing.title")} message={t("meals.missing.message")} />
    )

  function deleteMeal(): void {
    navigation.goBack()
    removeWithUndo("meal_records", [mealId], t("meals.detail.deleted"))
  }

  const title = getMealTitle(meal, t("meals.untitled"))
  const menuItems = [
    { label: t("meals.detail.planAgain"), onSelect: () => planAgain(meal, today) },
    { label: t("meals.detail.delete"), isDestructive: true, onSelect: deleteMeal },
  ]
  const actions = (
    <>
      <IconButton
        variant="circle"
        icon="create-outline"
        label={t("meals.detail.edit")}
        onPress={() => navigation.navigate("MealEditor", { mealId })}
      />
      <IconButton
        variant="circle"
        icon="ellipsis-horizontal"
        label={t("common.more")}
        onPress={() => openMenu({ items: menuItems })}
      />
    </>
  )
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="repeat"
        label={t("meals.detail.logAgain")}
        onPress={() =>
          navigation.navigate("MealEditor", { initialFields: toRepeatedMealFields(meal) })
        }
      />
      {meal.recipeId === null && <MakeRecipeButton meal={meal} />}
    </ButtonRow>
  )

  return (
    <PhotoScreen title={title} photoUrls={meal.photoUrls} actions={actions} footer={footer}>
      <SyncErrorNotice collection="meal_records" recordId={mealId} />
      <DetailHeading title={title} note={meal.note}>
        <IconCaption icon="calendar-outline" text={formatDate(meal.date, "full")} />
        <IconCaption
          icon={meal.kind === "home" ? "home-outline" : "restaurant-outline"}
          text={t(`meals.kinds.${meal.kind}`)}
        />
        <AudienceCaption groupIds={meal.groupIds} />
      </DetailHeading>
      <MealLinks meal={meal} />
      {meal.photoUrls.length === 0 && (
        <Button
          variant="outline"
          icon="camera-outline"
          label={t("photos.add")}
          onPress={() => navigation.navigate("MealEditor", { mealId, addsPhoto: true })}
        />
      )}
    </PhotoScreen>
  )
}
