import { openArchive } from "@/domain/archives/archiveEntries"
import type { ImportPlan } from "@/domain/archives/importPlan"
import { planRecipeImport } from "@/domain/archives/planRecipeImport"
import { isBackup, planRestore } from "@/domain/archives/planRestore"
import { scanRecipes } from "@/domain/archives/scanRecipes"
import type { RandomAccessFile } from "@/domain/archives/zipReader"
import type { NoteLabels } from "@/domain/importers/draftParts"

import { type ArchiveServices, getJournal } from "./journal"
import { createSliceScheduler, type TaskOptions } from "./progress"

/** Reads a backup or another app's export. `file` must stay open until the plan has been applied. */
export async function planImport(
  services: ArchiveServices,
  file: RandomAccessFile,
  options: TaskOptions & { labels: NoteLabels },
): Promise<ImportPlan> {
  const archive = await openArchive(file)
  const onProgress = createSliceScheduler(options)
  if (isBackup(archive)) {
    // Records that the account has but this device has not pulled yet must count as present.
    if (!services.connection.store.getState().isOffline) await services.sync.run()
    return planRestore(archive, {
      journal: getJournal(services),
      isSignedIn: services.account.store.getState().account !== null,
      createId: () => services.device.ids.createUuid(),
      onProgress,
    })
  }
  // Scanning and converting each fill half of the progress bar.
  const scan = await scanRecipes(archive, options.labels, (completedCount, totalCount) =>
    onProgress(completedCount, 2 * totalCount),
  )
  return planRecipeImport(scan, getJournal(services).recipes, (completedCount, totalCount) =>
    onProgress(totalCount + completedCount, 2 * totalCount),
  )
}
