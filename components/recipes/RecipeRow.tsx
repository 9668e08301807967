import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Badge } from "@/components/Badge"
import { Cover } from "@/components/Cover"
import { SyncErrorBadge } from "@/components/sync/SyncErrorBadge"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { getCookStats } from "@/domain/recipes/cookStats"
import type { Recipe } from "@/domain/records/types"
import { useCookStats } from "@/hooks/recipes/useCookStats"
import { useRecipeAuthor } from "@/hooks/recipes/useRecipeAuthor"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useIsNarrow } from "@/hooks/useIsNarrow"
import { spacing } from "@/theme/metrics"

import { LabelBadge } from "./LabelBadge"

interface RecipeRowProps {
  recipe: Recipe
  /** Replaces the cook count and date. */
  caption?: string
  /** Replaces the label badge. It must not be interactive. */
  trailing?: ReactNode
  onPress(): void
}

export function RecipeRow({ recipe, caption, trailing, onPress }: RecipeRowProps): ReactElement {
  const { t } = useTranslation()
  const { formatDaysAgo } = useDateFormat()
  const author = useRecipeAuthor(recipe)
  const isNarrow = useIsNarrow()
  const { cookCount, lastCookedAt, label } = getCookStats(useCookStats(), recipe.id)

  const history = lastCookedAt
    ? [t("recipes.times", { count: cookCount }), formatDaysAgo(lastCookedAt)]
    : [t("recipes.labels.none")]
  const subtitle =
    caption ??
    [author, recipe.sourceRecipeId && t("recipes.list.arranged"), ...history]
      .filter(Boolean)
      .join(" · ")
  const status = recipe.isDraft
    ? t("recipes.draft")
    : label !== "none" && t(`recipes.labels.${label}`)
  const badge = recipe.isDraft ? (
    <Badge label={t("recipes.draft")} icon="pencil" />
  ) : (
    <LabelBadge label={label} />
  )

  return (
    <Touchable
      label={[recipe.title, subtitle, status].filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.row}
    >
      <Cover title={recipe.title} photoUrl={recipe.photoUrls[0]} size={62} />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {recipe.title}
        </Text>
        <Text variant="caption">{subtitle}</Text>
        {isNarrow && !trailing && badge}
        <SyncErrorBadge collection="recipes" recordId={recipe.id} />
      </View>
      {trailing ?? (!isNarrow && badge)}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
})
