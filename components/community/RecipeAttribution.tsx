import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Avatar } from "@/components/Avatar"
import { Card } from "@/components/Card"
import { ListRow } from "@/components/ListRow"
import { Text } from "@/components/Text"
import type { Recipe } from "@/domain/records/types"
import { useAuthorName } from "@/hooks/community/useAuthorName"
import { useServerRecipe } from "@/hooks/queries/useServerRecipe"
import { useVisibleRecipe } from "@/hooks/queries/useVisibleRecipe"
import { useIsOwnRecord } from "@/hooks/useAccount"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { spacing } from "@/theme/metrics"

import { OfficialBadge } from "./OfficialBadge"

interface RecipeAttributionProps {
  recipe: Recipe & { authorName?: string | null }
}

/** Who wrote a recipe, unless the user did, and which recipe it arranges. */
export function RecipeAttribution({ recipe }: RecipeAttributionProps): ReactElement {
  const isOwn = useIsOwnRecord()
  return (
    <>
      {!isOwn(recipe) && <AuthorLine recipe={recipe} />}
      {recipe.sourceRecipeId !== null && <SourceLink sourceRecipeId={recipe.sourceRecipeId} />}
    </>
  )
}

function AuthorLine({ recipe }: RecipeAttributionProps): ReactElement | null {
  const { t } = useTranslation()
  const getAuthorName = useAuthorName()
  // A group's synced record carries only its owner's id.
  const { data } = useServerRecipe(recipe.authorName === undefined ? recipe.id : null)
  const { authorName } = data ?? recipe
  if (authorName === undefined) return null

  const name = getAuthorName({ isOfficial: recipe.isOfficial, authorName })
  return (
    <View style={styles.authorLine}>
      {recipe.isOfficial ? <OfficialBadge /> : !!authorName && <Avatar name={name} size={24} />}
      <Text variant="caption" style={styles.authorName}>
        {t("community.byAuthor", { name })}
      </Text>
    </View>
  )
}

function SourceLink({ sourceRecipeId }: { sourceRecipeId: string }): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const { status, recipe: source } = useVisibleRecipe(sourceRecipeId)
  const title = source
    ? t("community.source.arrangedFrom", { title: source.title })
    : t("community.source.unavailable")
  return (
    <Card>
      {status === "removed" ? (
        <ListRow
          icon="git-branch-outline"
          color="secondaryText"
          title={t("community.source.removed")}
        />
      ) : (
        <ListRow
          icon="git-branch-outline"
          title={title}
          hasChevron
          onPress={() => navigation.push("RecipeDetail", { recipeId: sourceRecipeId })}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  authorLine: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  authorName: { flexShrink: 1, fontSize: 14 },
})
