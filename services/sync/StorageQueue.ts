import { createStore } from "zustand/vanilla"

import type { RecordStorage } from "@/services/device/recordStorage"

const RETRY_DELAY_MS = 3000

/** `undefined` removes the key. */
type PendingWrite = { value: unknown }

/**
 * Writes JSON values to storage in the background. A write stays queued until it succeeds, so a
 * full disk loses nothing while the app runs.
 */
export class StorageQueue {
  readonly store = createStore(() => ({ hasFailed: false }))
  private readonly pendingWrites = new Map<string, PendingWrite>()
  private flushListeners: (() => void)[] = []
  private isWriting = false
  private isPaused = false
  private retryTimer: ReturnType<typeof setTimeout> | undefined

  constructor(private readonly storage: RecordStorage) {}

  set(key: string, value: unknown): void {
    this.pendingWrites.set(key, { value })
    this.startWriting()
  }

  remove(key: string): void {
    this.set(key, undefined)
  }

  /** Stores a key that has no queued write. Unlike `set`, it rejects when storage fails. */
  setImmediately(key: string, value: unknown): Promise<void> {
    return this.storage.setMany([[key, JSON.stringify(value)]])
  }

  /** Resolves when every queued write is stored. It never rejects: it waits through failures. */
  flush(): Promise<void> {
    if (!this.isWriting && this.pendingWrites.size === 0) return Promise.resolve()
    return new Promise((resolve) => this.flushListeners.push(resolve))
  }

  /** Drops queued writes, so that removals can proceed on a full disk. */
  discardPendingWrites(): void {
    this.pendingWrites.clear()
  }

  startWriting(): void {
    if (this.isWriting || this.isPaused) return
    this.isWriting = true
    clearTimeout(this.retryTimer)
    // Deferred, so that the writes of one event handler share a batch.
    void Promise.resolve().then(() => this.writeUntilEmpty())
  }

  resume(): void {
    this.isPaused = false
    if (this.pendingWrites.size > 0) this.startWriting()
  }

  pause(): void {
    this.isPaused = true
    clearTimeout(this.retryTimer)
  }

  private async writeUntilEmpty(): Promise<void> {
    try {
      while (this.pendingWrites.size > 0) await this.writeBatch()
    } catch {
      this.isWriting = false
      this.store.setState({ hasFailed: true })
      if (!this.isPaused) this.retryTimer = setTimeout(() => this.startWriting(), RETRY_DELAY_MS)
      return
    }
    this.isWriting = false
    if (this.store.getState().hasFailed) this.store.setState({ hasFailed: false })
    this.flushListeners.splice(0).forEach((resolve) => resolve())
  }

  private async writeBatch(): Promise<void> {
    const batch = [...this.pendingWrites]
    const entries: [string, string][] = []
    const removedKeys: string[] = []
    for (const [key, { value }] of batch) {
      if (value === undefined) removedKeys.push(key)
      else entries.push([key, JSON.stringify(value)])
    }
    if (entries.length > 0) await this.storage.setMany(entries)
    if (removedKeys.length > 0) await this.storage.removeMany(removedKeys)
    for (const [key, write] of batch) {
      if (this.pendingWrites.get(key) === write) this.pendingWrites.delete(key)
    }
  }
}
