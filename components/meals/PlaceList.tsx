import { type ReactElement, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { CardSegment } from "@/components/Card"
import { Chip, ChipRow } from "@/components/Chip"
import { Cover } from "@/components/Cover"
import { EmptyState, NoResults } from "@/components/EmptyState"
import { Icon } from "@/components/Icon"
import { ListRow } from "@/components/ListRow"
import { ScreenList } from "@/components/ScreenList"
import { searchPlaces } from "@/domain/meals/places"
import { usePlaceCaption } from "@/hooks/meals/usePlaceCaption"
import { usePlaces } from "@/hooks/meals/usePlaces"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { spacing } from "@/theme/metrics"

import type { MealsSectionProps } from "./MealTimeline"

export function PlaceList({ query, onAdd }: MealsSectionProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const describePlace = usePlaceCaption()
  const allPlaces = usePlaces()
  const [isRevisitOnly, setIsRevisitOnly] = useState(false)
  const matches = useMemo(() => searchPlaces(allPlaces, query ?? ""), [allPlaces, query])
  const revisitMatches = matches.filter((place) => place.wantRevisit)
  const places = isRevisitOnly ? revisitMatches : matches

  function renderEmptyState(): ReactElement {
    if (allPlaces.length === 0) {
      return (
        <EmptyState
          illustration="restaurant"
          title={t("meals.places.empty.title")}
          message={t("meals.places.empty.message")}
          action={{ label: t("meals.places.logFirst"), icon: "location-outline", onPress: onAdd }}
        />
      )
    }
    if (query) return <NoResults />
    return (
      <NoResults
        title={t("meals.places.noRevisit.title")}
        message={t("meals.places.noRevisit.message")}
      />
    )
  }

  const filters = (
    <View style={styles.filters}>
      <ChipRow>
        <Chip
          label={t("meals.places.all", { count: matches.length })}
          isSelected={!isRevisitOnly}
          onPress={() => setIsRevisitOnly(false)}
        />
        <Chip
          icon="bookmark"
          label={t("meals.places.revisit", { count: revisitMatches.length })}
          isSelected={isRevisitOnly}
          onPress={() => setIsRevisitOnly(true)}
        />
      </ChipRow>
    </View>
  )

  return (
    <ScreenList
      data={places}
      keyExtractor={(place) => place.key}
      ListHeaderComponent={allPlaces.length > 0 ? filters : null}
      ListEmptyComponent={renderEmptyState()}
      renderItem={({ item: place, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === places.length - 1}>
          <ListRow
            title={place.name}
            subtitle={describePlace(place)}
            accessibilityLabel={[
              place.name,
              describePlace(place),
              place.wantRevisit && t("meals.wantRevisit"),
            ]
              .filter(Boolean)
              .join(", ")}
            leading={<Cover title={place.name} photoUrl={place.photoUrl} size={60} />}
            trailing={place.wantRevisit && <Icon name="bookmark" color="accent" />}
            hasChevron
            onPress={() => navigation.navigate("PlaceDetail", { placeKey: place.key })}
          />
        </CardSegment>
      )}
    />
  )
}

const styles = StyleSheet.create({ filters: { paddingBottom: spacing.sm } })
