import type { Media } from "@/services/media/Media"
import type { AccountStore } from "@/stores/accountStore"

import type { SyncDependencies } from "./pushChanges"
import { RetryingTask } from "./RetryingTask"
import { syncRecords } from "./syncRecords"

interface Dependencies extends SyncDependencies {
  accountStore: AccountStore
  media: Media
}

/** Syncs records and uploads media. The two run apart, so that no record waits for a photo. */
export class Sync {
  private readonly recordTask: RetryingTask
  private readonly mediaTask: RetryingTask
  private isEnabled = false

  constructor(private readonly dependencies: Dependencies) {
    this.recordTask = new RetryingTask((context) => syncRecords(dependencies, context))
    this.mediaTask = new RetryingTask(({ signal }) => dependencies.media.uploadFiles(signal))
  }

  /** Whether records are syncing, and why the latest attempt failed. */
  get store(): RetryingTask["store"] {
    return this.recordTask.store
  }

  /**
   * Pushes, then pulls, and starts pending uploads. It does nothing without a session, and
   * resolves after a failure too, which is retried with backoff.
   */
  async run(): Promise<void> {
    if (!this.canRun()) return
    void this.uploadMedia()
    await this.recordTask.request()
  }

  async uploadMedia(): Promise<void> {
    if (this.canRun()) await this.mediaTask.request()
  }

  /** Aborts the requests in flight and ignores their responses. Queued changes stay queued. */
  cancel(): void {
    this.recordTask.cancel()
    this.mediaTask.cancel()
  }

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled
    this.cancel()
  }

  private canRun(): boolean {
    return this.isEnabled && this.dependencies.accountStore.getState().token !== null
  }
}
