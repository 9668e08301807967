import { type ReactElement, useMemo } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { ButtonRow } from "@/components/ButtonRow"
import { Chip, ChipRow } from "@/components/Chip"
import { Section } from "@/components/Section"
import { Sheet } from "@/components/Sheet"
import { countLabels, RECIPE_LABELS, RECIPE_SORT_ORDERS } from "@/domain/recipes/recipeList"
import { countTags } from "@/domain/recipes/tags"
import { toggleItem } from "@/domain/toggleItem"
import type { RecipeListState } from "@/hooks/recipes/useRecipeList"

/** An imported collection can have thousands of tags. The search field finds the rarer ones. */
const MAX_TAG_COUNT = 60

export function FilterSheet({
  list,
  onClose,
}: {
  list: RecipeListState
  onClose(): void
}): ReactElement {
  const { t } = useTranslation()
  const { allEntries, filter, updateFilter } = list
  const labelCounts = useMemo(() => countLabels(allEntries), [allEntries])
  const tagCounts = useMemo(
    () => countTags(allEntries.map(({ recipe }) => recipe)).slice(0, MAX_TAG_COUNT),
    [allEntries],
  )

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t("recipes.list.clearFilters")}
        isDisabled={filter.labels.length + filter.tags.length === 0}
        onPress={() => updateFilter({ labels: [], tags: [] })}
      />
      <Button label={t("recipes.list.show", { count: list.entries.length })} onPress={onClose} />
    </ButtonRow>
  )

  return (
    <Sheet title={t("recipes.list.filter")} footer={footer} onClose={onClose}>
      <Section level="minor" title={t("recipes.list.sortBy")}>
        <ChipRow>
          {RECIPE_SORT_ORDERS.map((order) => (
            <Chip
              key={order}
              label={t(`recipes.list.sortOrders.${order}`)}
              isSelected={order === list.sortOrder}
              onPress={() => list.setSortOrder(order)}
            />
          ))}
        </ChipRow>
      </Section>
      <Section level="minor" title={t("recipes.list.label")}>
        <ChipRow>
          {RECIPE_LABELS.map((label) => (
            <Chip
              key={label}
              selectionRole="checkbox"
              label={`${t(`recipes.labels.${label}`)} ${labelCounts[label]}`}
              isSelected={filter.labels.includes(label)}
              onPress={() => updateFilter({ labels: toggleItem(filter.labels, label) })}
            />
          ))}
        </ChipRow>
      </Section>
      {tagCounts.length > 0 && (
        <Section level="minor" title={t("recipes.tags")}>
          <ChipRow>
            {tagCounts.map(({ tag, count }) => (
              <Chip
                key={tag}
                selectionRole="checkbox"
                label={`${tag} ${count}`}
                isSelected={filter.tags.includes(tag)}
                onPress={() => updateFilter({ tags: toggleItem(filter.tags, tag) })}
              />
            ))}
          </ChipRow>
        </Section>
      )}
    </Sheet>
  )
}
