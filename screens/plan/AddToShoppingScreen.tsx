import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { RowCard } from "@/components/Card"
import { CheckRow } from "@/components/CheckRow"
import { EmptyState } from "@/components/EmptyState"
import { ScopeField } from "@/components/plan/ScopeField"
import { ServingsStepper } from "@/components/recipes/ServingsStepper"
import { Screen } from "@/components/Screen"
import { Section } from "@/components/Section"
import { StackHeader } from "@/components/StackHeader"
import { formatAmount } from "@/domain/ingredients/formatAmount"
import { createRecipeItems } from "@/domain/shopping/items"
import { usePlanScope } from "@/hooks/plan/usePlanScope"
import { useVisibleRecipe } from "@/hooks/queries/useVisibleRecipe"
import { useAddItems } from "@/hooks/shopping/useAddItems"
import type { StackScreenProps } from "@/navigation/routes"

export function AddToShoppingScreen({
  navigation,
  route,
}: StackScreenProps<"AddToShopping">): ReactElement {
  const { t } = useTranslation()
  const addItems = useAddItems()
  const { recipe } = useVisibleRecipe(route.params.recipeId)
  const [groupId, setGroupId] = useState(usePlanScope().groupId)
  const [servings, setServings] = useState(route.params.servings)
  const [skippedIndexes, setSkippedIndexes] = useState<number[]>([])
  const items = recipe ? createRecipeItems(recipe, servings) : []
  const selectedItems = items.filter((_, index) => !skippedIndexes.includes(index))
  const isAllSelected = selectedItems.length === items.length
  const header = <StackHeader exit="close" title={t("shopping.fromRecipe.title")} />

  function setSelected(index: number, isSelected: boolean): void {
    setSkippedIndexes(
      isSelected ? skippedIndexes.filter((other) => other !== index) : [...skippedIndexes, index],
    )
  }

  function addSelectedItems(): void {
    // The screen stays tappable while it slides away.
    if (!navigation.isFocused()) return
    addItems(selectedItems, groupId)
    navigation.goBack()
  }

  if (!recipe || items.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="basket"
          title={t("shopping.fromRecipe.emptyTitle")}
          message={t("shopping.fromRecipe.emptyMessage")}
        />
      </Screen>
    )
  }

  const count = selectedItems.length
  return (
    <Screen
      header={header}
      footer={
        <Button
          icon="cart-outline"
          label={t("shopping.fromRecipe.submit", { count })}
          isDisabled={count === 0}
          onPress={addSelectedItems}
        />
      }
    >
      <Section
        title={recipe.title}
        action={<ServingsStepper servings={servings} onChange={setServings} />}
      />
      <ScopeField label={t("shopping.fromRecipe.list")} groupId={groupId} onChange={setGroupId} />
      <Section
        level="minor"
        title={t("shopping.fromRecipe.hint")}
        action={
          <Button
            variant="text"
            size="small"
            label={t(
              isAllSelected ? "shopping.fromRecipe.selectNone" : "shopping.fromRecipe.selectAll",
            )}
            onPress={() => setSkippedIndexes(isAllSelected ? [...items.keys()] : [])}
          />
        }
      >
        <RowCard>
          {items.map((item, index) => (
            <CheckRow
              key={index}
              title={item.name}
              subtitle={item.note}
              amount={formatAmount(item)}
              isChecked={!skippedIndexes.includes(index)}
              onChange={(isChecked) => setSelected(index, isChecked)}
            />
          ))}
        </RowCard>
      </Section>
    </Screen>
  )
}
