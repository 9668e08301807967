import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, useWindowDimensions, View } from "react-native"

import { Chip, ChipRow } from "@/components/Chip"
import { EmptyState, ErrorState, NoResults } from "@/components/EmptyState"
import { Notice } from "@/components/Notice"
import { ScreenList } from "@/components/ScreenList"
import { SearchField } from "@/components/SearchField"
import { useCommunitySearch } from "@/hooks/community/useCommunitySearch"
import { usePullToRefresh } from "@/hooks/usePullToRefresh"
import { useCommunityRecipes } from "@/hooks/queries/useCommunityRecipes"
import { useAccount } from "@/hooks/useAccount"
import { useIsOffline } from "@/hooks/useIsOffline"
import { getErrorMessage } from "@/services/api/getErrorMessage"
import { PAGE_MARGIN, spacing } from "@/theme/metrics"

import { CommunityCard, CommunitySkeleton } from "./CommunityCard"
import { CommunityInvitation } from "./CommunityInvitation"

const MAX_GRID_FONT_SCALE = 1.4

/** The Community section of the Recipes tab, for a `Screen` with the fixed layout. */
export function CommunityList(): ReactElement {
  return useAccount() ? <CommunityBrowser /> : <CommunityInvitation />
}

function CommunityBrowser(): ReactElement {
  const { t } = useTranslation()
  const { text, query, setText } = useCommunitySearch()
  const [isOfficial, setIsOfficial] = useState(false)
  return (
    <>
      <View style={styles.controls}>
        <SearchField label={t("community.list.search")} value={text} onChangeText={setText} />
        <ChipRow>
          <Chip
            label={t("community.list.all")}
            isSelected={!isOfficial}
            onPress={() => setIsOfficial(false)}
          />
          <Chip
            label={t("community.official")}
            icon="ribbon-outline"
            isSelected={isOfficial}
            onPress={() => setIsOfficial(true)}
          />
        </ChipRow>
      </View>
      <CommunityGrid query={query} isOfficial={isOfficial} />
    </>
  )
}

function CommunityGrid({
  query,
  isOfficial,
}: {
  query: string
  isOfficial: boolean
}): ReactElement {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const isGrid = useWindowDimensions().fontScale <= MAX_GRID_FONT_SCALE
  const recipes = useCommunityRecipes(query, isOfficial)
  const refreshProps = usePullToRefresh(recipes.refetch)
  const errorMessage = recipes.error && getErrorMessage(recipes.error, t)

  function renderEmptyState(): ReactElement {
    if (recipes.isPending) return <CommunitySkeleton rowCount={3} />
    if (errorMessage) {
      const message = query && isOffline ? t("community.list.offlineSearch") : errorMessage
      return <ErrorState message={message} onRetry={() => void recipes.refetch()} />
    }
    if (query || isOfficial) return <NoResults />
    return (
      <EmptyState
        illustration="pot"
        title={t("community.list.emptyTitle")}
        message={t("community.list.emptyMessage")}
      />
    )
  }

  function renderFooter(): ReactElement | null {
    if (recipes.isFetchingNextPage) return <CommunitySkeleton rowCount={1} />
    if (!recipes.isFetchNextPageError || !errorMessage) return null
    const retry = { label: t("common.retry"), onPress: () => void recipes.fetchNextPage() }
    return <Notice tone="error" message={errorMessage} actions={[retry]} />
  }

  return (
    <ScreenList
      // A new search starts at the top.
      key={`${isOfficial} ${query}`}
      {...refreshProps}
      data={recipes.data}
      numColumns={isGrid ? 2 : 1}
      keyExtractor={(recipe) => recipe.id}
      renderItem={({ item, index }) => (
        <CommunityCard
          recipe={item}
          column={isGrid ? (index % 2 === 0 ? "left" : "right") : "only"}
        />
      )}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={renderFooter()}
      onEndReached={() => {
        if (recipes.hasNextPage) void recipes.fetchNextPage({ cancelRefetch: false })
      }}
    />
  )
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: PAGE_MARGIN, paddingVertical: spacing.xs },
})
