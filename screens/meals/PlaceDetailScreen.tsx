import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Button } from "@/components/Button"
import { ButtonRow } from "@/components/ButtonRow"
import { RowCard } from "@/components/Card"
import { Cover } from "@/components/Cover"
import { ListRow } from "@/components/ListRow"
import { MissingRecordScreen } from "@/components/meals/MissingRecordScreen"
import { TimelineList } from "@/components/meals/TimelineList"
import { Screen } from "@/components/Screen"
import { StackHeader } from "@/components/StackHeader"
import { SwitchRow } from "@/components/SwitchRow"
import { listRevisitEdits } from "@/domain/meals/places"
import { buildTimeline } from "@/domain/meals/timeline"
import { usePlaceCaption } from "@/hooks/meals/usePlaceCaption"
import { usePlaces } from "@/hooks/meals/usePlaces"
import { usePlanAgain } from "@/hooks/meals/usePlanAgain"
import { useServices } from "@/hooks/useServices"
import { useToday } from "@/hooks/useToday"
import type { StackScreenProps } from "@/navigation/routes"
import { spacing } from "@/theme/metrics"

export function PlaceDetailScreen({
  navigation,
  route,
}: StackScreenProps<"PlaceDetail">): ReactElement {
  const { t } = useTranslation()
  const { records } = useServices()
  const today = useToday()
  const planAgain = usePlanAgain()
  const describePlace = usePlaceCaption()
  const place = usePlaces().find(({ key }) => key === route.params.placeKey)
  if (!place)
    return (
      <MissingRecordScreen
        title={t("meals.places.missing.title")}
        message={t("meals.places.missing.message")}
      />
    )

  const summary = (
    <View style={styles.summary}>
      <RowCard>
        <ListRow
          title={place.name}
          subtitle={describePlace(place)}
          leading={<Cover title={place.name} photoUrl={place.photoUrl} size={60} />}
        />
        <SwitchRow
          icon="bookmark-outline"
          title={t("meals.wantRevisit")}
          value={place.wantRevisit}
          onChange={(value) => records.updateMany("meal_records", listRevisitEdits(place, value))}
        />
      </RowCard>
    </View>
  )
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={t("meals.places.planVisit")}
        onPress={() => planAgain(place.meals[0], today)}
      />
      <Button
        icon="add"
        label={t("meals.places.logVisit")}
        onPress={() =>
          navigation.navigate("MealEditor", {
            initialFields: { kind: "out", restaurantName: place.name },
          })
        }
      />
    </ButtonRow>
  )

  return (
    <Screen layout="fixed" header={<StackHeader title={t("meals.detail.place")} />} footer={footer}>
      <TimelineList rows={buildTimeline(place.meals)} header={summary} />
    </Screen>
  )
}

const styles = StyleSheet.create({ summary: { paddingBottom: spacing.lg } })
