import type { ImportPlan, PlannedMedia, PlannedRecord } from "@/domain/archives/importPlan"
import { LIMITS } from "@/domain/limits"

import type { ArchiveServices } from "./journal"
import { createSliceScheduler, type TaskOptions } from "./progress"

export interface ImportResult {
  savedRecords: PlannedRecord[]
  /** Saved, but without at least one of their photos. */
  incompleteRecords: PlannedRecord[]
}

/** Each write to the store copies its list of records, so records are written in batches. */
const BATCH_SIZE = 50

/** Saves the plan's records in order. Aborting `signal` keeps, and reports, those saved so far. */
export async function applyImportPlan(
  services: ArchiveServices,
  plan: ImportPlan,
  { signal, onProgress }: TaskOptions,
): Promise<ImportResult> {
  const reportProgress = createSliceScheduler({ signal: new AbortController().signal, onProgress })
  const result: ImportResult = { savedRecords: [], incompleteRecords: [] }
  let batch: PlannedRecord["fields"][] = []

  for (const [index, record] of plan.records.entries()) {
    const { mediaFields, isComplete } = await saveMedia(services, record.media, plan.source)
    batch.push({ ...record.fields, ...mediaFields })
    result.savedRecords.push(record)
    if (!isComplete) result.incompleteRecords.push(record)
    await reportProgress(index + 1, plan.records.length)

    const endsCollection = plan.records[index + 1]?.collection !== record.collection
    if (batch.length === BATCH_SIZE || endsCollection || signal.aborted) {
      services.records.createMany(record.collection, batch)
      batch = []
    }
    if (signal.aborted) break
  }
  return result
}

async function saveMedia(
  services: ArchiveServices,
  media: PlannedMedia[],
  source: ImportPlan["source"],
): Promise<{ mediaFields: Record<string, string[]>; isComplete: boolean }> {
  const mediaFields = Object.fromEntries(media.map(({ field }) => [field, [] as string[]]))
  let isComplete = true
  for (const { field, read } of media) {
    try {
      const bytes = await read()
      const url = await (source === "otherApp"
        ? saveResizedPhoto(services, bytes)
        : services.media.addBytes(bytes, field === "audioUrls" ? "audio" : "photo"))
      mediaFields[field]?.push(url)
    } catch {
      isComplete = false
    }
  }
  return { mediaFields, isComplete }
}

/** Another app's photo can have any size and format, and can carry a location. */
async function saveResizedPhoto(
  { device, media }: ArchiveServices,
  bytes: Uint8Array,
): Promise<string> {
  const { archiveFiles, imageEditor, ids } = device
  const file = archiveFiles.createTemporaryFile(ids.createUuid())
  const temporaryUris: string[] = []
  try {
    await file.append(bytes).finally(() => temporaryUris.push(file.close()))
    const resized = await imageEditor.resize(temporaryUris[0]!, LIMITS.photoDimension)
    temporaryUris.push(resized.uri)
    return await media.add(resized.uri, "photo")
  } finally {
    temporaryUris.forEach(archiveFiles.deleteFile)
  }
}
