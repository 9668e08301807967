import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Chip, ChipRow } from "@/components/Chip"
import { IconButton } from "@/components/IconButton"
import { SearchField } from "@/components/SearchField"
import { RECIPE_SOURCES } from "@/domain/recipes/recipeList"
import type { RecipeListState } from "@/hooks/recipes/useRecipeList"
import { useAccount } from "@/hooks/useAccount"
import { PAGE_MARGIN, spacing } from "@/theme/metrics"

import { FilterSheet } from "./FilterSheet"

const GUEST_SOURCES = ["all", "mine", "arranged"] as const

export function RecipeListControls({ list }: { list: RecipeListState }): ReactElement {
  const { t } = useTranslation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const sources = useAccount() ? RECIPE_SOURCES : GUEST_SOURCES
  const { filter, updateFilter } = list
  const activeFilters = [
    ...filter.labels.map((label) => ({
      key: `label/${label}`,
      name: t(`recipes.labels.${label}`),
      remove: () => updateFilter({ labels: filter.labels.filter((other) => other !== label) }),
    })),
    ...filter.tags.map((tag) => ({
      key: `tag/${tag}`,
      name: tag,
      remove: () => updateFilter({ tags: filter.tags.filter((other) => other !== tag) }),
    })),
  ]

  return (
    <View style={styles.controls}>
      <SearchField
        label={t("recipes.list.search")}
        value={filter.query}
        onChangeText={(query) => updateFilter({ query })}
        trailing={
          <IconButton
            icon={activeFilters.length > 0 ? "options" : "options-outline"}
            color={activeFilters.length > 0 ? "accent" : "text"}
            label={t("recipes.list.filter")}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <ChipRow isScrollable>
        {activeFilters.map(({ key, name, remove }) => (
          <Chip
            key={key}
            label={name}
            accessibilityLabel={t("recipes.list.removeFilter", { name })}
            trailingIcon="close"
            onPress={remove}
          />
        ))}
        {sources.map((source) => (
          <Chip
            key={source}
            label={`${t(`recipes.list.sources.${source}`)} ${list.sourceCounts[source]}`}
            isSelected={source === filter.source}
            onPress={() => updateFilter({ source })}
          />
        ))}
      </ChipRow>
      {isSheetOpen && <FilterSheet list={list} onClose={() => setIsSheetOpen(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.xs,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs,
  },
})
