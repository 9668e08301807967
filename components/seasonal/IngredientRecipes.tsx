import { type ReactElement, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { RowCard } from "@/components/Card"
import { RecipeRow } from "@/components/recipes/RecipeRow"
import { Section } from "@/components/Section"
import { Text } from "@/components/Text"
import { listRecipesUsing } from "@/domain/seasonal/seasons"
import { useRecords } from "@/hooks/useRecords"
import { useRootNavigation } from "@/hooks/useRootNavigation"

const PAGE_SIZE = 10

/** The user's recipes that have the seasonal ingredient `ingredientId`. */
export function IngredientRecipes({ ingredientId }: { ingredientId: string }): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const allRecipes = useRecords("recipes")
  const recipes = useMemo(
    () => listRecipesUsing(ingredientId, allRecipes),
    [allRecipes, ingredientId],
  )
  const [shownCount, setShownCount] = useState(PAGE_SIZE)

  return (
    <Section title={t("seasonal.recipes")}>
      {recipes.length === 0 ? (
        <Text color="secondaryText">{t("seasonal.noRecipes")}</Text>
      ) : (
        <RowCard>
          {recipes.slice(0, shownCount).map((recipe) => (
            <RecipeRow
              key={recipe.id}
              recipe={recipe}
              onPress={() => navigation.push("RecipeDetail", { recipeId: recipe.id })}
            />
          ))}
        </RowCard>
      )}
      {recipes.length > shownCount && (
        <Button
          variant="secondary"
          label={t("seasonal.showMore")}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Section>
  )
}
