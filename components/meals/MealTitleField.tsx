import { type ReactElement, useMemo, useState } from "react"
import { useController, useWatch, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"

import { RowCard } from "@/components/Card"
import { Cover } from "@/components/Cover"
import { Field } from "@/components/Field"
import { Icon } from "@/components/Icon"
import { IconButton } from "@/components/IconButton"
import { ListRow } from "@/components/ListRow"
import { RecipePicker } from "@/components/recipes/RecipePicker"
import { TextField } from "@/components/TextField"
import { createCompleter } from "@/domain/meals/completion"
import type { MealFormValues } from "@/domain/meals/mealForm"
import { getCookStats } from "@/domain/recipes/cookStats"
import type { Recipe } from "@/domain/records/types"
import { useReadableRecipes } from "@/hooks/queries/useVisibleRecipe"
import { useCookStats } from "@/hooks/recipes/useCookStats"
import { useIsOwnRecord } from "@/hooks/useAccount"

/** The dish's name, which for a home meal completes to a recipe and links it. */
export function MealTitleField({ control }: { control: Control<MealFormValues> }): ReactElement {
  const { t } = useTranslation()
  const recipes = useReadableRecipes()
  const cookStats = useCookStats()
  const isOwnRecord = useIsOwnRecord()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const isHome = useWatch({ control, name: "kind" }) === "home"
  const {
    field: { ref, value: title, onChange: setTitle, onBlur },
    fieldState,
  } = useController({ control, name: "title" })
  const { value: recipeId, onChange: setRecipeId } = useController({
    control,
    name: "recipeId",
  }).field

  const completeRecipe = useMemo(
    () => createCompleter(recipes, (recipe) => recipe.title),
    [recipes],
  )
  const linkedRecipe = recipes.find(({ id }) => id === recipeId)
  const completions = isHome && recipeId === null ? completeRecipe(title) : []

  function changeTitle(text: string): void {
    setTitle(text)
    // An emptied field starts another dish, whose cook count must not go to this recipe.
    if (text === "") setRecipeId(null)
  }

  function linkRecipe(recipe: Recipe): void {
    setRecipeId(recipe.id)
    setTitle(recipe.title)
    Keyboard.dismiss()
  }

  function describeRecipe(recipe: Recipe): string {
    const source = t(isOwnRecord(recipe) ? "meals.editor.ownRecipe" : "meals.editor.otherRecipe")
    const { cookCount: count } = getCookStats(cookStats, recipe.id)
    return count === 0 ? source : `${source} · ${t("meals.editor.cookCount", { count })}`
  }

  return (
    <Field>
      <TextField
        ref={ref}
        label={t("meals.editor.title")}
        placeholder={t(
          isHome ? "meals.editor.titlePlaceholder" : "meals.editor.outTitlePlaceholder",
        )}
        value={title}
        error={fieldState.error?.message}
        returnKeyType="done"
        onChangeText={changeTitle}
        onBlur={onBlur}
        trailing={
          isHome &&
          recipes.length > 0 && (
            <IconButton
              icon="book-outline"
              color="accent"
              label={t("meals.editor.chooseRecipe")}
              onPress={() => setIsPickerOpen(true)}
            />
          )
        }
      />
      {completions.length > 0 && (
        <RowCard>
          {completions.map((recipe) => (
            <ListRow
              key={recipe.id}
              title={recipe.title}
              subtitle={describeRecipe(recipe)}
              accessibilityLabel={t("meals.editor.linkRecipe", { title: recipe.title })}
              leading={<Cover title={recipe.title} photoUrl={recipe.photoUrls[0]} size={40} />}
              trailing={<Icon name="link" color="accent" />}
              onPress={() => linkRecipe(recipe)}
            />
          ))}
        </RowCard>
      )}
      {isHome && recipeId !== null && (
        <RowCard>
          <ListRow
            title={linkedRecipe?.title ?? title}
            subtitle={t("meals.editor.linkedRecipe")}
            leading={
              <Cover
                title={linkedRecipe?.title ?? title}
                photoUrl={linkedRecipe?.photoUrls[0]}
                size={40}
              />
            }
            action={
              <IconButton
                icon="close"
                color="secondaryText"
                label={t("meals.editor.unlinkRecipe")}
                onPress={() => setRecipeId(null)}
              />
            }
          />
        </RowCard>
      )}
      {isPickerOpen && (
        <RecipePicker onSelect={linkRecipe} onClose={() => setIsPickerOpen(false)} />
      )}
    </Field>
  )
}
