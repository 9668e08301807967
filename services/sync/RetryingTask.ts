import { createStore } from "zustand/vanilla"

const FIRST_RETRY_DELAY_MS = 1000
const MAX_RETRY_DELAY_MS = 60_000

export interface TaskContext {
  signal: AbortSignal
  /** Consecutive failures before this run. */
  failureCount: number
}

interface TaskState {
  isRunning: boolean
  /** Why the latest run failed, or null. */
  error: unknown
}

/** Throws when the task was cancelled. Call it after each `await` that precedes a state change. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error("The task was cancelled")
}

/** Runs an operation one at a time, and retries it with exponential backoff when it fails. */
export class RetryingTask {
  readonly store = createStore<TaskState>(() => ({ isRunning: false, error: null }))
  private controller: AbortController | null = null
  private completion: Promise<void> = Promise.resolve()
  private isRequested = false
  private failureCount = 0
  private retryTimer: ReturnType<typeof setTimeout> | undefined

  constructor(private readonly operation: (context: TaskContext) => Promise<void>) {}

  /** Runs now, or again after the current run. Resolves when the task is idle; never rejects. */
  request(): Promise<void> {
    this.isRequested = true
    if (!this.controller) {
      this.controller = new AbortController()
      this.completion = this.runWhileRequested(this.controller.signal)
    }
    return this.completion
  }

  /** Aborts the current run, ignores its outcome, and resets the backoff. */
  cancel(): void {
    clearTimeout(this.retryTimer)
    this.controller?.abort()
    this.controller = null
    this.failureCount = 0
    this.store.setState({ isRunning: false, error: null })
  }

  private async runWhileRequested(signal: AbortSignal): Promise<void> {
    clearTimeout(this.retryTimer)
    this.store.setState({ isRunning: true })
    let error: unknown = null
    try {
      while (this.isRequested && !signal.aborted) {
        this.isRequested = false
        await this.operation({ signal, failureCount: this.failureCount })
      }
    } catch (operationError) {
      error = operationError
    }
    if (signal.aborted) return
    this.controller = null
    if (error === null) this.failureCount = 0
    else this.scheduleRetry()
    this.store.setState({ isRunning: false, error })
  }

  private scheduleRetry(): void {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS)
    this.failureCount += 1
    // Jitter keeps devices from retrying together after an outage.
    this.retryTimer = setTimeout(() => void this.request(), delayMs * (0.5 + Math.random() / 2))
  }
}
