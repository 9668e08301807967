import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Avatar } from "@/components/Avatar"
import { RowCard } from "@/components/Card"
import { Cover } from "@/components/Cover"
import { ListRow } from "@/components/ListRow"
import { Section } from "@/components/Section"
import { toCalendarDate } from "@/domain/dates/calendarDate"
import { useGroups } from "@/hooks/queries/useGroups"
import { useRecentSharedMeals } from "@/hooks/queries/useSharedMeals"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import type { SharedMeal } from "@/services/groups/types"

const MEAL_COUNT = 3

/** Home's list of what other members ate. It renders nothing until one has shared a meal. */
export function GroupActivitySection(): ReactElement | null {
  const { t } = useTranslation()
  const meals = useRecentSharedMeals().slice(0, MEAL_COUNT)
  if (meals.length === 0) return null
  return (
    <Section title={t("groups.activity.title")}>
      <RowCard>
        {meals.map((meal) => (
          <ActivityRow key={meal.id} meal={meal} />
        ))}
      </RowCard>
    </Section>
  )
}

function ActivityRow({ meal }: { meal: SharedMeal }): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const { formatDaysAgo, formatTimeAgo } = useDateFormat()
  const { authorName: name, title, groupId } = meal
  const groupName = useGroups().find(({ id }) => id === groupId)?.name
  const isLoggedOnSameDay = toCalendarDate(new Date(meal.createdAt)) === meal.date
  const age = isLoggedOnSameDay ? formatTimeAgo(meal.createdAt) : formatDaysAgo(meal.date)
  const activity = meal.kind === "home" ? "cooked" : "ateOut"
  return (
    <ListRow
      title={t(`groups.activity.${title ? activity : "shared"}`, { name, title })}
      subtitle={[groupName, age].filter(Boolean).join(" · ")}
      leading={<Avatar name={name} />}
      trailing={<Cover title={title} photoUrl={meal.photoUrls[0]} size={44} />}
      onPress={() => navigation.navigate("Group", { groupId, section: "meals" })}
    />
  )
}
