import type { FlashListRef } from "@shopify/flash-list"
import { type ReactElement, useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { CardSegment } from "@/components/Card"
import { EmptyState, NoResults } from "@/components/EmptyState"
import { ScreenList } from "@/components/ScreenList"
import { EMPTY_FILTER, type RecipeEntry } from "@/domain/recipes/recipeList"
import type { RecipeListState } from "@/hooks/recipes/useRecipeList"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { spacing } from "@/theme/metrics"

import { AutosaveNotice } from "../AutosaveNotice"
import { RecipeRow } from "../RecipeRow"
import { RecipeListControls } from "./RecipeListControls"

export function MyRecipeList({ list }: { list: RecipeListState }): ReactElement {
  const navigation = useRootNavigation()
  const listRef = useRef<FlashListRef<RecipeEntry>>(null)
  const { entries, filter, sortOrder } = list

  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [filter, sortOrder],
  )

  return (
    <>
      <RecipeListControls list={list} />
      <ScreenList
        ref={listRef}
        data={entries}
        keyExtractor={({ recipe }) => recipe.id}
        ListHeaderComponent={<AutosaveNotice style={styles.notice} />}
        ListEmptyComponent={<NoMatchingRecipes list={list} />}
        renderItem={({ item: { recipe }, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
            <RecipeRow
              recipe={recipe}
              onPress={() => navigation.navigate("RecipeDetail", { recipeId: recipe.id })}
            />
          </CardSegment>
        )}
      />
    </>
  )
}

function NoMatchingRecipes({
  list: { filter, updateFilter },
}: {
  list: RecipeListState
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const title = filter.query.trim()
  const hasLabelOrTag = filter.labels.length + filter.tags.length > 0

  if (filter.source !== "all" && !hasLabelOrTag && title === "") {
    const key = `recipes.list.emptySources.${filter.source}` as const
    return (
      <EmptyState illustration="bowl" title={t(`${key}.title`)} message={t(`${key}.message`)} />
    )
  }
  if (filter.source !== "all" || hasLabelOrTag) {
    const clearFilters = (): void => updateFilter({ ...EMPTY_FILTER, query: filter.query })
    return <NoResults action={{ label: t("recipes.list.clearFilters"), onPress: clearFilters }} />
  }
  const startRecipe = (): void => navigation.navigate("RecipeEditor", { initialFields: { title } })
  return (
    <NoResults
      action={{ label: t("recipes.list.createNamed"), icon: "add", onPress: startRecipe }}
    />
  )
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
})
