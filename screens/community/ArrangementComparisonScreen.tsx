import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { RecipeComparison, RecipeComparisonSkeleton } from "@/components/community/RecipeComparison"
import { EmptyState, ErrorState } from "@/components/EmptyState"
import { Screen } from "@/components/Screen"
import { StackHeader } from "@/components/StackHeader"
import { OfflineBadge } from "@/components/sync/OfflineBadge"
import { useComparisonLabels } from "@/hooks/community/useComparisonLabels"
import { useVisibleRecipe } from "@/hooks/queries/useVisibleRecipe"
import { useRecord } from "@/hooks/useRecords"
import type { StackScreenProps } from "@/navigation/routes"
import { getErrorMessage } from "@/services/api/getErrorMessage"

export function ArrangementComparisonScreen({
  navigation,
  route,
}: StackScreenProps<"ArrangementComparison">): ReactElement {
  const { t } = useTranslation()
  const { recipeId, arrangementId } = route.params
  const original = useRecord("recipes", recipeId)
  const arrangement = useVisibleRecipe(arrangementId)
  const labels = useComparisonLabels(recipeId, arrangementId)

  function renderContent(): ReactElement {
    if (arrangement.status === "loading") return <RecipeComparisonSkeleton />
    if (arrangement.status === "error") {
      return (
        <ErrorState message={getErrorMessage(arrangement.error, t)} onRetry={arrangement.retry} />
      )
    }
    if (!original || !arrangement.recipe) {
      return (
        <EmptyState
          illustration="plate"
          title={t("community.comparison.removedTitle")}
          message={t("community.comparison.removedMessage")}
        />
      )
    }
    return (
      <RecipeComparison
        original={original}
        arranged={arrangement.recipe}
        arrangedCaption={labels.version}
      />
    )
  }

  return (
    <Screen
      header={<StackHeader title={labels.title} actions={<OfflineBadge />} />}
      footer={
        arrangement.recipe && (
          <Button
            label={labels.open}
            onPress={() => navigation.push("RecipeDetail", { recipeId: arrangementId })}
          />
        )
      }
    >
      {renderContent()}
    </Screen>
  )
}
