import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { CardSegment } from "@/components/Card"
import { Chip, ChipRow } from "@/components/Chip"
import { NoResults } from "@/components/EmptyState"
import { ListRow } from "@/components/ListRow"
import { Screen } from "@/components/Screen"
import { ScreenList } from "@/components/ScreenList"
import { SearchField } from "@/components/SearchField"
import { IngredientTile } from "@/components/seasonal/IngredientTile"
import { RegionButton } from "@/components/seasonal/RegionButton"
import { SeasonBadge } from "@/components/seasonal/SeasonBadge"
import { Section } from "@/components/Section"
import { StackHeader } from "@/components/StackHeader"
import { useSeason } from "@/hooks/seasonal/useSeason"
import { SEASONAL_FILTERS, useSeasonalList } from "@/hooks/seasonal/useSeasonalList"
import type { StackScreenProps } from "@/navigation/routes"
import { spacing } from "@/theme/metrics"

export function SeasonalListScreen({ navigation }: StackScreenProps<"SeasonalList">): ReactElement {
  const { t } = useTranslation()
  const { month, formatMonth, summarize } = useSeason()
  const { query, isSearching, filter, ingredients, setQuery, setFilter } = useSeasonalList()
  const isSeasonList = !isSearching && filter === "now"
  const heading = isSeasonList
    ? t("seasonal.inSeasonIn", { month: formatMonth(month, "month") })
    : t(isSearching ? "seasonal.results" : `seasonal.filters.${filter}`)

  const header = (
    <StackHeader title={t("seasonal.title")}>
      <SearchField label={t("seasonal.search")} value={query} onChangeText={setQuery} />
      {!isSearching && (
        <ChipRow isScrollable>
          {SEASONAL_FILTERS.map((option) => (
            <Chip
              key={option}
              label={t(`seasonal.filters.${option}`)}
              isSelected={option === filter}
              onPress={() => setFilter(option)}
            />
          ))}
        </ChipRow>
      )}
    </StackHeader>
  )
  const listHeading = (
    <View style={styles.heading}>
      <Section title={heading} action={<RegionButton />} />
    </View>
  )

  return (
    <Screen layout="fixed" header={header}>
      <ScreenList
        // A new key starts each list at its top.
        key={isSearching ? "search" : filter}
        data={ingredients}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={ingredients.length > 0 ? listHeading : null}
        ListEmptyComponent={
          <NoResults
            title={t("seasonal.unknown.title", { name: query.trim() })}
            message={t("seasonal.unknown.message")}
          />
        }
        renderItem={({ item: ingredient, index }) => {
          const { name, monthsText, status } = summarize(ingredient)
          const hasBadge = isSearching || (!isSeasonList && status === "inSeason")
          return (
            <CardSegment isFirst={index === 0} isLast={index === ingredients.length - 1}>
              <ListRow
                title={name}
                subtitle={monthsText}
                accessibilityLabel={[name, t(`seasonal.statuses.${status}`), monthsText].join(", ")}
                leading={<IngredientTile ingredient={ingredient} />}
                trailing={hasBadge && <SeasonBadge status={status} />}
                hasChevron={!hasBadge}
                onPress={() =>
                  navigation.navigate("SeasonalDetail", { ingredientId: ingredient.id })
                }
              />
            </CardSegment>
          )
        }}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({ heading: { paddingBottom: spacing.md } })
