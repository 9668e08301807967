import { type ReactElement, useCallback, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { ButtonRow } from "@/components/ButtonRow"
import { RecipeAttribution } from "@/components/community/RecipeAttribution"
import { PhotoScreen } from "@/components/PhotoScreen"
import type { CookedLabel } from "@/domain/recipes/cookStats"
import type { Recipe } from "@/domain/records/types"
import { useLogCooked } from "@/hooks/recipes/useLogCooked"
import { useIsOwnRecord } from "@/hooks/useAccount"
import { useRootNavigation } from "@/hooks/useRootNavigation"

import { CookHistory } from "./CookHistory"
import { IngredientChecklist } from "./IngredientChecklist"
import { LabelCelebration } from "./LabelCelebration"
import { OwnerNotices } from "./OwnerNotices"
import { RecipeBarActions } from "./RecipeBarActions"
import { RecipeHeading } from "./RecipeHeading"
import { RecipeMethod } from "./RecipeMethod"
import { RecipeShortcuts } from "./RecipeShortcuts"

interface RecipeDetailProps {
  recipe: Recipe
  /** Defaults to the recipe's base servings. */
  initialServings?: number
}

export function RecipeDetail({ recipe, initialServings }: RecipeDetailProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const isOwn = useIsOwnRecord()(recipe)
  const [chosenServings, setChosenServings] = useState(initialServings)
  const [newLabel, setNewLabel] = useState<CookedLabel | null>(null)
  const endCelebration = useCallback(() => setNewLabel(null), [])
  const logCooked = useLogCooked(setNewLabel)
  const servings = chosenServings ?? recipe.baseServings
  const canCook = recipe.steps.length + recipe.ingredients.length > 0

  const footer = (
    <ButtonRow>
      <Button
        variant={canCook ? "secondary" : "primary"}
        icon="checkmark-circle-outline"
        label={t("recipes.detail.cookedIt")}
        onPress={() => logCooked(recipe)}
      />
      {canCook && (
        <Button
          icon="flame"
          label={t("recipes.detail.startCooking")}
          onPress={() => navigation.navigate("Cooking", { recipeId: recipe.id, servings })}
        />
      )}
    </ButtonRow>
  )

  return (
    <>
      <PhotoScreen
        title={recipe.title}
        photoUrls={recipe.photoUrls}
        actions={<RecipeBarActions recipe={recipe} servings={servings} isOwn={isOwn} />}
        footer={footer}
      >
        <RecipeHeading recipe={recipe} isOwn={isOwn} />
        <RecipeAttribution recipe={recipe} />
        <RecipeShortcuts isOwn={isOwn} recipe={recipe} servings={servings} />
        {isOwn && <OwnerNotices recipe={recipe} />}
        {recipe.ingredients.length > 0 && (
          <IngredientChecklist
            recipe={recipe}
            servings={servings}
            onChangeServings={setChosenServings}
          />
        )}
        <RecipeMethod recipe={recipe} />
        <CookHistory recipeId={recipe.id} />
      </PhotoScreen>
      {newLabel && <LabelCelebration label={newLabel} onEnd={endCelebration} />}
    </>
  )
}
