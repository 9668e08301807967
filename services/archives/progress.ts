import type { ProgressCallback } from "@/domain/archives/scanRecipes"
import { throwIfAborted } from "@/services/sync/RetryingTask"

export interface Progress {
  completedCount: number
  totalCount: number
}

export interface TaskOptions {
  signal: AbortSignal
  onProgress: (progress: Progress) => void
}

const SLICE_DURATION_MS = 40

/**
 * Splits a long loop into slices: between them it reports progress and lets the screen render.
 * The callback rejects once `signal` is aborted.
 */
export function createSliceScheduler({ signal, onProgress }: TaskOptions): ProgressCallback {
  let sliceEnd = 0
  return async (completedCount, totalCount) => {
    if (Date.now() >= sliceEnd) {
      onProgress({ completedCount, totalCount })
      await new Promise((resolve) => setTimeout(resolve, 0))
      sliceEnd = Date.now() + SLICE_DURATION_MS
    }
    throwIfAborted(signal)
  }
}
