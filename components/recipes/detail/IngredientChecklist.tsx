import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { RowCard } from "@/components/Card"
import { CheckRow } from "@/components/CheckRow"
import { IconButton } from "@/components/IconButton"
import { Section } from "@/components/Section"
import { formatAmount } from "@/domain/ingredients/formatAmount"
import { scaleIngredient } from "@/domain/ingredients/scaleIngredient"
import { groupIngredientsBySection } from "@/domain/recipes/ingredientSections"
import type { Ingredient, Recipe } from "@/domain/records/types"
import { findSeasonalIngredient } from "@/domain/seasonal/catalog"
import { useSeason } from "@/hooks/seasonal/useSeason"
import { useIsNarrow } from "@/hooks/useIsNarrow"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { MIN_TOUCH_SIZE, spacing } from "@/theme/metrics"

import { ServingsStepper } from "../ServingsStepper"

interface IngredientChecklistProps {
  recipe: Recipe
  servings: number
  onChangeServings(servings: number): void
}

export function IngredientChecklist({
  recipe,
  servings,
  onChangeServings,
}: IngredientChecklistProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const isNarrow = useIsNarrow()
  const { summarize } = useSeason()
  const ingredients = recipe.ingredients.map((ingredient) =>
    scaleIngredient(ingredient, recipe.baseServings, servings),
  )
  const hasSeasonalLinks = ingredients.some(({ name }) => findSeasonalIngredient(name))

  function renderSeasonalLink({ name }: Ingredient): ReactElement | undefined {
    const entry = findSeasonalIngredient(name)
    // The spacer keeps the amounts in one column.
    if (!entry) return hasSeasonalLinks && !isNarrow ? <View style={styles.spacer} /> : undefined
    const isInSeason = summarize(entry).status === "inSeason"
    return (
      <IconButton
        icon={isInSeason ? "leaf" : "leaf-outline"}
        color={isInSeason ? "success" : "secondaryText"}
        label={t("recipes.detail.seasonalLink", { name })}
        onPress={() => navigation.navigate("SeasonalDetail", { ingredientId: entry.id })}
      />
    )
  }

  return (
    <Section
      title={t("recipes.ingredients")}
      action={<ServingsStepper servings={servings} onChange={onChangeServings} />}
    >
      {groupIngredientsBySection(ingredients).map(({ title, rows }) => {
        const card = (
          <RowCard>
            {rows.map(({ ingredient, index }) => (
              <IngredientRow
                key={`${index}/${ingredient.name}`}
                ingredient={ingredient}
                action={renderSeasonalLink(ingredient)}
              />
            ))}
          </RowCard>
        )
        return (
          <View key={rows[0]?.index} style={styles.section}>
            {title ? (
              <Section level="minor" title={title}>
                {card}
              </Section>
            ) : (
              card
            )}
          </View>
        )
      })}
    </Section>
  )
}

function IngredientRow({
  ingredient,
  action,
}: {
  ingredient: Ingredient
  action?: ReactElement
}): ReactElement {
  const [isChecked, setIsChecked] = useState(false)
  return (
    <CheckRow
      title={ingredient.name}
      subtitle={ingredient.note}
      amount={formatAmount(ingredient)}
      isChecked={isChecked}
      isStruckWhenChecked
      action={action}
      onChange={setIsChecked}
    />
  )
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  spacer: { width: MIN_TOUCH_SIZE },
})
