import { FlashList } from "@shopify/flash-list"
import { type ReactElement, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"

import { CardSegment } from "@/components/Card"
import { EmptyState, NoResults } from "@/components/EmptyState"
import { SearchField } from "@/components/SearchField"
import { Sheet } from "@/components/Sheet"
import { EMPTY_FILTER, searchRecipeEntries } from "@/domain/recipes/recipeList"
import type { Recipe } from "@/domain/records/types"
import { useRecipeEntries } from "@/hooks/recipes/useRecipeEntries"

import { RecipeRow } from "./RecipeRow"

interface RecipePickerProps {
  onSelect(recipe: Recipe): void
  /** Also called after `onSelect`. */
  onClose(): void
}

export function RecipePicker({ onSelect, onClose }: RecipePickerProps): ReactElement {
  const { t } = useTranslation()
  const [query, setQuery] = useState("")
  const allEntries = useRecipeEntries("recentlyCooked")
  const { entries } = useMemo(
    () => searchRecipeEntries(allEntries, { ...EMPTY_FILTER, query }),
    [allEntries, query],
  )

  function selectRecipe(recipe: Recipe): void {
    onSelect(recipe)
    onClose()
  }

  return (
    <Sheet title={t("recipes.picker.title")} layout="fixed" onClose={onClose}>
      {allEntries.length === 0 ? (
        <EmptyState
          illustration="bowl"
          title={t("recipes.empty.title")}
          message={t("recipes.picker.emptyMessage")}
        />
      ) : (
        <>
          <SearchField label={t("recipes.list.search")} value={query} onChangeText={setQuery} />
          <FlashList
            data={entries}
            keyExtractor={({ recipe }) => recipe.id}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={<NoResults />}
            renderItem={({ item: { recipe }, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
                <RecipeRow recipe={recipe} onPress={() => selectRecipe(recipe)} />
              </CardSegment>
            )}
          />
        </>
      )}
    </Sheet>
  )
}
