import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { ProgressBar } from "@/components/ProgressBar"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import { useScreenAwake } from "@/hooks/useScreenAwake"
import type { Progress } from "@/services/archives/progress"

interface TaskProgressProps {
  header: ReactElement
  task: "reading" | "saving" | "exporting"
  progress: Progress
  onCancel(): void
}

/** The whole screen while a long task runs. */
export function TaskProgress({
  header,
  task,
  progress,
  onCancel,
}: TaskProgressProps): ReactElement {
  const { t } = useTranslation()
  const title = t(`archives.progress.${task}`)
  const fraction = progress.completedCount / Math.max(progress.totalCount, 1)
  // The system suspends the task when the screen locks.
  useScreenAwake()
  return (
    <Screen
      header={header}
      footer={<Button variant="secondary" label={t("archives.progress.stop")} onPress={onCancel} />}
    >
      <EmptyState illustration="box" title={title} message={t("archives.progress.hint")}>
        <ProgressBar label={title} fraction={fraction} />
        <Text variant="number" color="secondaryText" isCentered>
          {`${Math.floor(fraction * 100)}%`}
        </Text>
      </EmptyState>
    </Screen>
  )
}
