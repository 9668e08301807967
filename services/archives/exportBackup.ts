import { writeBackup } from "@/domain/archives/writeBackup"
import { createZipWriter } from "@/domain/archives/zipWriter"
import { toCalendarDate } from "@/domain/dates/calendarDate"
import { ApiError } from "@/services/api/ApiError"

import { type ArchiveServices, getJournal } from "./journal"
import { createSliceScheduler, type TaskOptions } from "./progress"

export interface BackupFile {
  uri: string
  missingMediaCount: number
}

/** Writes the journal to a temporary ZIP, one entry at a time. */
export async function exportBackup(
  services: ArchiveServices,
  options: TaskOptions,
): Promise<BackupFile> {
  const { account, device } = services
  // The previous backup was kept until now, since the app that received it may read it later.
  device.archiveFiles.deleteTemporaryFiles()
  const file = device.archiveFiles.createTemporaryFile(`okawari-${toCalendarDate(new Date())}.zip`)
  try {
    const result = await writeBackup(getJournal(services), createZipWriter(file.append), {
      hasAccount: account.store.getState().account !== null,
      readMedia: createMediaReader(services),
      onProgress: createSliceScheduler(options),
    })
    return { ...result, uri: file.close() }
  } catch (error) {
    device.archiveFiles.deleteFile(file.close())
    throw error
  }
}

/** After one download gets no response, it tries no other, since each would wait for its timeout. */
function createMediaReader({
  media,
}: ArchiveServices): (url: string) => Promise<Uint8Array | null> {
  let isServerReachable = true
  return async (url) => {
    const needsDownload = media.getSource(url).headers !== undefined
    if (needsDownload && !isServerReachable) return null
    try {
      return await media.readBytes(url)
    } catch (error) {
      if (error instanceof ApiError && error.status === 0) isServerReachable = false
      return null
    }
  }
}
