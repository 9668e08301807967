import { useEffect, useRef, useState } from "react"

import type { ImportPlan } from "@/domain/archives/importPlan"
import { useServices } from "@/hooks/useServices"
import { applyImportPlan, type ImportResult } from "@/services/archives/applyImportPlan"
import { planImport } from "@/services/archives/planImport"
import type { Progress } from "@/services/archives/progress"

import { type FailureCode, useCancellableTask } from "./useCancellableTask"
import { useNoteLabels } from "./useNoteLabels"

export interface ImportPreview {
  fileName: string
  plan: ImportPlan
  /** Set once the plan has been applied. */
  result?: ImportResult
}

interface ArchiveImport {
  preview: ImportPreview | null
  progress: Progress | null
  failure: FailureCode | null
  chooseFile: () => Promise<void>
  importFile: () => Promise<void>
  cancelTask: () => void
}

export function useArchiveImport(): ArchiveImport {
  const services = useServices()
  const { archiveFiles, documentPicker, haptics } = services.device
  const labels = useNoteLabels()
  const { runTask, ...task } = useCancellableTask()
  const [preview, setPreview] = useState<ImportPreview | null>(null)
  // The file stays open after the preview, because photos are read only when they are saved.
  const releaseFile = useRef<(() => void) | null>(null)
  const saving = useRef(Promise.resolve())
  useEffect(() => () => void saving.current.then(() => releaseFile.current?.()), [])

  async function chooseFile(): Promise<void> {
    const picking = documentPicker.pickDocument()
    // A rejection, such as a full disk during the copy, is reported by the task below.
    if ((await picking.catch(() => undefined)) === null) return
    setPreview(null)
    await runTask(async (options) => {
      const { uri, name } = (await picking)!
      releaseFile.current?.()
      const reader = await archiveFiles.openReader(uri)
      releaseFile.current = () => {
        releaseFile.current = null
        reader.close()
        archiveFiles.deleteFile(uri)
      }
      const plan = await planImport(services, { ...reader, name }, { ...options, labels })
      setPreview({ fileName: name, plan })
    })
  }

  function importFile(): Promise<void> {
    saving.current = runTask(async (options) => {
      if (!preview) return
      const result = await applyImportPlan(services, preview.plan, options)
      setPreview({ ...preview, result })
      haptics.play("success")
    })
    return saving.current
  }

  return { ...task, preview, chooseFile, importFile }
}
