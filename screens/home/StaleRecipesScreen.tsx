import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { CardSegment } from "@/components/Card"
import { EmptyState } from "@/components/EmptyState"
import { RecipeRow } from "@/components/recipes/RecipeRow"
import { Screen } from "@/components/Screen"
import { ScreenList } from "@/components/ScreenList"
import { StackHeader } from "@/components/StackHeader"
import { Text } from "@/components/Text"
import { useStaleRecipes } from "@/hooks/home/useStaleRecipes"
import type { StackScreenProps } from "@/navigation/routes"

export function StaleRecipesScreen({ navigation }: StackScreenProps<"StaleRecipes">): ReactElement {
  const { t } = useTranslation()
  const staleRecipes = useStaleRecipes()
  const header = (
    <StackHeader title={t("home.stale.title")}>
      {staleRecipes.length > 0 && <Text color="secondaryText">{t("home.stale.caption")}</Text>}
    </StackHeader>
  )

  return (
    <Screen layout="fixed" header={header}>
      <ScreenList
        data={staleRecipes}
        keyExtractor={({ recipe }) => recipe.id}
        ListEmptyComponent={
          <EmptyState
            illustration="bowl"
            title={t("home.stale.emptyTitle")}
            message={t("home.stale.emptyMessage")}
          />
        }
        renderItem={({ item: { recipe }, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === staleRecipes.length - 1}>
            <RecipeRow
              recipe={recipe}
              onPress={() => navigation.navigate("RecipeDetail", { recipeId: recipe.id })}
            />
          </CardSegment>
        )}
      />
    </Screen>
  )
}
