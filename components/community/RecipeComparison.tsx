import { type ReactElement, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Cover } from "@/components/Cover"
import { Icon } from "@/components/Icon"
import { Section } from "@/components/Section"
import { Skeleton, SkeletonBlock } from "@/components/Skeleton"
import { Text } from "@/components/Text"
import { compareIngredients } from "@/domain/community/compareIngredients"
import { compareSteps } from "@/domain/community/compareSteps"
import type { Recipe } from "@/domain/records/types"
import { radius, spacing } from "@/theme/metrics"

import { IngredientChanges } from "./IngredientChanges"
import { StepChanges } from "./StepChanges"

const COVER_HEIGHT = 124

interface RecipeComparisonProps {
  original: Recipe
  arranged: Recipe
  arrangedCaption: string
}

export function RecipeComparison({
  original,
  arranged,
  arrangedCaption,
}: RecipeComparisonProps): ReactElement {
  const { t } = useTranslation()
  const ingredients = useMemo(() => compareIngredients(original, arranged), [original, arranged])
  const steps = useMemo(() => compareSteps(original.steps, arranged.steps), [original, arranged])
  return (
    <>
      <View style={styles.pair}>
        <RecipeTile recipe={original} caption={t("community.comparison.original")} />
        <View style={styles.arrow}>
          <Icon name="arrow-forward" color="accent" />
        </View>
        <RecipeTile recipe={arranged} caption={arrangedCaption} />
      </View>
      <Section
        title={t("community.comparison.ingredients")}
        action={
          <Text variant="label" color="secondaryText">
            {t("community.comparison.servings", { count: original.baseServings })}
          </Text>
        }
      >
        <IngredientChanges {...ingredients} />
      </Section>
      <Section title={t("community.comparison.steps")}>
        <StepChanges {...steps} />
      </Section>
    </>
  )
}

export function RecipeComparisonSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View style={styles.pair}>
        <SkeletonBlock width="45%" height={COVER_HEIGHT} />
        <SkeletonBlock width="45%" height={COVER_HEIGHT} />
      </View>
      <SkeletonBlock width="35%" height={18} />
      <SkeletonBlock height={160} />
      <SkeletonBlock width="25%" height={18} />
      <SkeletonBlock height={90} />
    </Skeleton>
  )
}

function RecipeTile({ recipe, caption }: { recipe: Recipe; caption: string }): ReactElement {
  return (
    <View style={styles.tile}>
      <Cover
        title={recipe.title}
        photoUrl={recipe.photoUrls[0]}
        size={COVER_HEIGHT}
        isFullWidth
        style={styles.cover}
      />
      <Text variant="rowTitle" numberOfLines={3} maxFontSizeMultiplier={1.5}>
        {recipe.title}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1.5}>
        {caption}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", justifyContent: "space-between", gap: 10 },
  tile: { flex: 1 },
  cover: { borderRadius: radius.card, marginBottom: spacing.sm },
  arrow: { height: COVER_HEIGHT, justifyContent: "center" },
})
