import type { FlashListRef } from "@shopify/flash-list"
import { type ReactElement, useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Chip, ChipRow } from "@/components/Chip"
import { EmptyState, ErrorState, NoResults } from "@/components/EmptyState"
import { NextPageStatus } from "@/components/groups/NextPageStatus"
import { ScreenList } from "@/components/ScreenList"
import { SearchField } from "@/components/SearchField"
import { useCommunitySearch } from "@/hooks/community/useCommunitySearch"
import { usePullToRefresh } from "@/hooks/usePullToRefresh"
import { type ListedRecipe, useCommunityRecipes } from "@/hooks/queries/useCommunityRecipes"
import { useAccount } from "@/hooks/useAccount"
import { useIsNarrow } from "@/hooks/useIsNarrow"
import { useIsOffline } from "@/hooks/useIsOffline"
import { getErrorMessage } from "@/services/api/getErrorMessage"
import { PAGE_MARGIN, spacing } from "@/theme/metrics"

import { CommunityCard, CommunitySkeleton } from "./CommunityCard"
import { CommunityInvitation } from "./CommunityInvitation"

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
  const isGrid = !useIsNarrow()
  const recipes = useCommunityRecipes(query, isOfficial)
  const refreshProps = usePullToRefresh(recipes.refetch)
  const list = useRef<FlashListRef<ListedRecipe>>(null)
  useEffect(() => list.current?.scrollToTop(), [query, isOfficial])
  const errorMessage = recipes.error && getErrorMessage(recipes.error, t)

  function renderEmptyState(): ReactElement {
    if (recipes.isPending) return <CommunitySkeleton />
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

  return (
    <ScreenList
      ref={list}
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
      ListFooterComponent={<NextPageStatus query={recipes} />}
      onEndReached={() => {
        if (recipes.hasNextPage) void recipes.fetchNextPage({ cancelRefetch: false })
      }}
    />
  )
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: PAGE_MARGIN, paddingVertical: spacing.xs },
})
