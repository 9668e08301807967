import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { BackupOverview } from "@/components/archives/BackupOverview"
import { TaskProgress } from "@/components/archives/TaskProgress"
import { StackHeader } from "@/components/StackHeader"
import { useBackupExport } from "@/hooks/archives/useBackupExport"

export function BackupScreen(): ReactElement {
  const { t } = useTranslation()
  const backupExport = useBackupExport()
  const { progress, backup, cancelTask } = backupExport
  const header = <StackHeader title={t("archives.backup.title")} />
  // The task goes on while the share sheet is open, when the backup is ready already.
  return progress && !backup ? (
    <TaskProgress header={header} task="exporting" progress={progress} onCancel={cancelTask} />
  ) : (
    <BackupOverview header={header} backupExport={backupExport} />
  )
}
