import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Badge } from "@/components/Badge"
import { OfflineBadge } from "@/components/sync/OfflineBadge"
import { Text } from "@/components/Text"
import { getCookStats } from "@/domain/recipes/cookStats"
import type { Recipe } from "@/domain/records/types"
import { useCookStats } from "@/hooks/recipes/useCookStats"
import { useGroupNames } from "@/hooks/recipes/useGroupNames"
import { useIsOffline } from "@/hooks/useIsOffline"
import { spacing } from "@/theme/metrics"

import { LabelBadge } from "../LabelBadge"
import { CookSummary } from "./CookSummary"

const MAX_LARGE_TITLE_LENGTH = 48

export function RecipeHeading({ recipe, isOwn }: { recipe: Recipe; isOwn: boolean }): ReactElement {
  const { t } = useTranslation()
  const stats = getCookStats(useCookStats(), recipe.id)
  const groupNames = useGroupNames(recipe.groupIds)
  const isOffline = useIsOffline()
  const isShared = isOwn && !recipe.isDraft && recipe.visibility !== "private"
  const isPublished = isShared && recipe.visibility === "community"
  const isInGroups = isShared && groupNames !== ""

  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <Text
          variant={recipe.title.length > MAX_LARGE_TITLE_LENGTH ? "section" : "heading"}
          role="heading"
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {recipe.title}
        </Text>
        <LabelBadge label={stats.label} />
      </View>
      <CookSummary stats={stats} />
      {(isPublished || isInGroups || isOffline) && (
        <View style={styles.badges}>
          <OfflineBadge />
          {isPublished && <Badge tone="rose" icon="earth" label={t("recipes.detail.published")} />}
          {isInGroups && (
            <Badge
              tone="rose"
              icon="people"
              label={t("recipes.detail.sharedWith", { names: groupNames })}
            />
          )}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  title: { flexShrink: 1 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 6 },
})
