import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { RowCard } from "@/components/Card"
import { IconTile } from "@/components/IconTile"
import { ListRow } from "@/components/ListRow"
import { ProgressBar } from "@/components/ProgressBar"
import { Section } from "@/components/Section"
import { type ChecklistTask, hideChecklist } from "@/hooks/home/useChecklist"

const TASK_ICONS = {
  meal: "camera-outline",
  recipe: "book-outline",
  plan: "calendar-outline",
} as const

export function Checklist({ tasks }: { tasks: ChecklistTask[] }): ReactElement {
  const { t } = useTranslation()
  const doneCount = tasks.filter((task) => task.isDone).length
  return (
    <Section
      title={t("home.checklist.title")}
      action={
        <Button
          variant="text"
          size="small"
          label={t("home.checklist.hide")}
          accessibilityLabel={t("home.checklist.hideLabel")}
          onPress={hideChecklist}
        />
      }
    >
      {doneCount > 0 && (
        <ProgressBar
          label={t("home.checklist.progress", { done: doneCount, total: tasks.length })}
          fraction={doneCount / tasks.length}
        />
      )}
      <RowCard>
        {tasks.map(({ key, isDone, open }) => (
          <ListRow
            key={key}
            title={t(`home.checklist.${key}.title`)}
            subtitle={isDone ? t("common.done") : t(`home.checklist.${key}.hint`)}
            color={isDone ? "secondaryText" : undefined}
            leading={
              <IconTile
                icon={isDone ? "checkmark" : TASK_ICONS[key]}
                tone={isDone ? "sage" : "rose"}
                isRound
              />
            }
            hasChevron={!isDone}
            onPress={isDone ? undefined : open}
          />
        ))}
      </RowCard>
    </Section>
  )
}
