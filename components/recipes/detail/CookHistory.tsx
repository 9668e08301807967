import { type ReactElement, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { RowCard } from "@/components/Card"
import { Cover } from "@/components/Cover"
import { IconTile } from "@/components/IconTile"
import { ListRow } from "@/components/ListRow"
import { Section } from "@/components/Section"
import { sortMealsNewestFirst } from "@/domain/meals/timeline"
import { truncateCodePoints } from "@/domain/text/codePoints"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useRecords } from "@/hooks/useRecords"
import { useRootNavigation } from "@/hooks/useRootNavigation"

const INITIAL_ROW_COUNT = 3
const PAGE_ROW_COUNT = 20
const MAX_NOTE_LENGTH = 80

function abbreviateNote(note: string): string {
  const beginning = truncateCodePoints(note, MAX_NOTE_LENGTH)
  return beginning === note ? note : `${beginning}…`
}

/** The viewer's own home meals of a recipe, newest first. */
export function CookHistory({ recipeId }: { recipeId: string }): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const { formatDay } = useDateFormat()
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT)
  const allMeals = useRecords("meal_records")
  const meals = useMemo(
    () =>
      sortMealsNewestFirst(
        allMeals.filter((meal) => meal.recipeId === recipeId && meal.kind === "home"),
      ),
    [allMeals, recipeId],
  )
  if (meals.length === 0) return null

  return (
    <Section title={t("recipes.detail.history")}>
      <RowCard>
        {meals.slice(0, rowCount).map(({ id, date, title, note, photoUrls: [photoUrl] }) => (
          <ListRow
            key={id}
            title={formatDay(date)}
            subtitle={abbreviateNote(note)}
            leading={
              photoUrl ? (
                <Cover title={title} photoUrl={photoUrl} size={44} />
              ) : (
                <IconTile icon="restaurant-outline" tone="neutral" />
              )
            }
            hasChevron
            onPress={() => navigation.navigate("MealDetail", { mealId: id })}
          />
        ))}
      </RowCard>
      {meals.length > rowCount && (
        <Button
          variant="text"
          size="small"
          label={t("recipes.detail.earlierHistory", { count: meals.length - rowCount })}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Section>
  )
}
