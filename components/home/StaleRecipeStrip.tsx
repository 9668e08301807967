import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { Button } from "@/components/Button"
import { ChipRow } from "@/components/Chip"
import { Cover } from "@/components/Cover"
import { Section } from "@/components/Section"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { useStaleRecipes } from "@/hooks/home/useStaleRecipes"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useRootNavigation } from "@/hooks/useRootNavigation"

const MAX_TILE_COUNT = 10
const TILE_WIDTH = 132

export function StaleRecipeStrip(): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const { formatDaysAgo } = useDateFormat()
  const staleRecipes = useStaleRecipes()
  if (staleRecipes.length === 0) return null

  return (
    <Section
      title={t("home.stale.title")}
      action={
        <Button
          variant="text"
          size="small"
          label={t("common.seeAll")}
          accessibilityLabel={`${t("common.seeAll")}, ${t("home.stale.title")}`}
          onPress={() => navigation.navigate("StaleRecipes")}
        />
      }
    >
      <ChipRow isScrollable>
        {staleRecipes.slice(0, MAX_TILE_COUNT).map(({ recipe, lastCookedAt }) => (
          <Touchable
            key={recipe.id}
            label={`${recipe.title}, ${t("home.stale.lastCooked", { ago: formatDaysAgo(lastCookedAt) })}`}
            style={styles.tile}
            onPress={() => navigation.navigate("RecipeDetail", { recipeId: recipe.id })}
          >
            <Cover
              title={recipe.title}
              photoUrl={recipe.photoUrls[0]}
              size={96}
              style={styles.cover}
            />
            <Text variant="label" numberOfLines={1}>
              {recipe.title}
            </Text>
            <Text variant="caption">{formatDaysAgo(lastCookedAt)}</Text>
          </Touchable>
        ))}
      </ChipRow>
    </Section>
  )
}

const styles = StyleSheet.create({
  tile: { width: TILE_WIDTH, marginRight: 4 },
  cover: { width: TILE_WIDTH, marginBottom: 6 },
})
