import { useEffect, useRef, useState } from "react"

import { ArchiveError, type ArchiveErrorCode, EntryError } from "@/domain/archives/errors"
import type { Progress, TaskOptions } from "@/services/archives/progress"

export type FailureCode = ArchiveErrorCode | "storage"

interface CancellableTask {
  /** Null unless a task is running. */
  progress: Progress | null
  /** Why the latest task failed. A cancelled task has not failed. */
  failure: FailureCode | null
  /** Does nothing while another task is running. */
  runTask: (task: (options: TaskOptions) => Promise<void>) => Promise<void>
  cancelTask: () => void
}

/** Runs one long archive task at a time. Leaving the screen cancels it. */
export function useCancellableTask(): CancellableTask {
  const [progress, setProgress] = useState<Progress | null>(null)
  const [failure, setFailure] = useState<FailureCode | null>(null)
  const controller = useRef<AbortController | null>(null)
  useEffect(() => () => controller.current?.abort(), [])

  return {
    progress,
    failure,
    async runTask(task) {
      if (controller.current) return
      const { signal } = (controller.current = new AbortController())
      setFailure(null)
      setProgress({ completedCount: 0, totalCount: 0 })
      try {
        await task({ signal, onProgress: setProgress })
      } catch (error) {
        if (!signal.aborted) setFailure(getFailureCode(error))
      } finally {
        controller.current = null
        setProgress(null)
      }
    },
    cancelTask: () => controller.current?.abort(),
  }
}

function getFailureCode(error: unknown): FailureCode {
  if (error instanceof ArchiveError) return error.code
  // An EntryError gets this far only from a backup's manifest.
  return error instanceof EntryError ? "corrupt" : "storage"
}
