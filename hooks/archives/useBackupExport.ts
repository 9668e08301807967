import { useState } from "react"

import { useServices } from "@/hooks/useServices"
import { type BackupFile, exportBackup } from "@/services/archives/exportBackup"
import type { Progress } from "@/services/archives/progress"

import { type FailureCode, useCancellableTask } from "./useCancellableTask"

export interface BackupExport {
  /** The latest finished backup. */
  backup: BackupFile | null
  progress: Progress | null
  failure: FailureCode | null
  createBackup: () => Promise<void>
  shareBackup: () => Promise<void>
  cancelTask: () => void
}

export function useBackupExport(): BackupExport {
  const services = useServices()
  const { runTask, ...task } = useCancellableTask()
  const [backup, setBackup] = useState<BackupFile | null>(null)
  const shareFile = ({ uri }: BackupFile): Promise<void> =>
    services.device.sharing.shareFile(uri, "application/zip")

  return {
    ...task,
    backup,
    createBackup: () =>
      runTask(async (options) => {
        setBackup(null)
        const file = await exportBackup(services, options)
        setBackup(file)
        // An incomplete backup is explained before the user decides whether to keep it.
        if (file.missingMediaCount === 0) await shareFile(file)
      }),
    shareBackup: () =>
      runTask(async () => {
        if (backup) await shareFile(backup)
      }),
  }
}
