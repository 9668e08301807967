import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Card } from "@/components/Card"
import { Cover } from "@/components/Cover"
import { Skeleton, SkeletonBlock } from "@/components/Skeleton"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { useAuthorName } from "@/hooks/community/useAuthorName"
import type { ListedRecipe } from "@/hooks/queries/useCommunityRecipes"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { spacing } from "@/theme/metrics"

import { FavoriteButton } from "./FavoriteButton"
import { OfficialBadge } from "./OfficialBadge"

const COVER_HEIGHT = 136
const GUTTER = spacing.md

interface CommunityCardProps {
  recipe: ListedRecipe
  column: "left" | "right" | "only"
}

export function CommunityCard({ recipe, column }: CommunityCardProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const authorName = useAuthorName()(recipe)
  const { id, title, photoUrl, isOfficial } = recipe
  return (
    <Card style={[styles.card, styles[column]]}>
      <Touchable
        label={`${title}, ${isOfficial ? t("community.official") : authorName}`}
        onPress={() => navigation.navigate("RecipeDetail", { recipeId: id })}
        style={styles.content}
      >
        <Cover title={title} photoUrl={photoUrl ?? undefined} size={COVER_HEIGHT} isFullWidth />
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          {isOfficial ? (
            <OfficialBadge />
          ) : (
            <Text variant="caption" numberOfLines={1}>
              {authorName}
            </Text>
          )}
        </View>
      </Touchable>
      <View style={styles.favorite}>
        <FavoriteButton recipe={recipe} />
      </View>
    </Card>
  )
}

export function CommunitySkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: 3 }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.skeletonRow}>
          {["left", "right"].map((column) => (
            <View key={column} style={styles.skeletonCell}>
              <SkeletonBlock height={COVER_HEIGHT} />
              <SkeletonBlock width="80%" height={14} />
              <SkeletonBlock width="45%" height={10} />
            </View>
          ))}
        </View>
      ))}
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, marginBottom: GUTTER },
  left: { marginRight: GUTTER / 2 },
  right: { marginLeft: GUTTER / 2 },
  only: {},
  content: { flexGrow: 1 },
  texts: { flexGrow: 1, justifyContent: "space-between", gap: 6, padding: spacing.md },
  favorite: { position: "absolute", top: 6, right: 6 },
  skeletonRow: { flexDirection: "row", gap: GUTTER },
  skeletonCell: { flex: 1, gap: spacing.sm, paddingBottom: spacing.md },
})
