import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState, ErrorState } from "@/components/EmptyState"
import { RecipeDetail } from "@/components/recipes/detail/RecipeDetail"
import { Screen } from "@/components/Screen"
import { Skeleton, SkeletonBlock } from "@/components/Skeleton"
import { StackHeader } from "@/components/StackHeader"
import { OfflineBadge } from "@/components/sync/OfflineBadge"
import { useVisibleRecipe } from "@/hooks/queries/useVisibleRecipe"
import type { StackScreenProps } from "@/navigation/routes"
import { getErrorMessage } from "@/services/api/getErrorMessage"

export function RecipeDetailScreen({
  navigation,
  route,
}: StackScreenProps<"RecipeDetail">): ReactElement {
  const { t } = useTranslation()
  const { recipeId, servings } = route.params
  const result = useVisibleRecipe(recipeId)

  if (result.status === "ready")
    return <RecipeDetail key={recipeId} recipe={result.recipe} initialServings={servings} />

  return (
    <Screen header={<StackHeader title={t("recipes.detail.title")} actions={<OfflineBadge />} />}>
      {result.status === "loading" && (
        <Skeleton>
          <SkeletonBlock height={170} />
          <SkeletonBlock width="70%" height={28} />
          <SkeletonBlock width="45%" height={14} />
          <SkeletonBlock width="55%" height={44} />
          <SkeletonBlock height={240} />
        </Skeleton>
      )}
      {result.status === "error" && (
        <ErrorState message={getErrorMessage(result.error, t)} onRetry={result.retry} />
      )}
      {result.status === "removed" && (
        <EmptyState
          illustration="plate"
          title={t("recipes.detail.removedTitle")}
          message={t("recipes.detail.removedMessage")}
          action={{ label: t("recipes.detail.goBack"), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  )
}
