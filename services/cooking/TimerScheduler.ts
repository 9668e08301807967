import type { Timer } from "@/domain/cooking/timers"
import type { Notifications } from "@/services/device/notifications"

/** Keeps one local notification per running timer. */
export class TimerScheduler {
  private knownIds: string[] = []
  // Native calls are asynchronous, and a cancellation must not overtake its scheduling.
  private queue = Promise.resolve()

  constructor(private readonly notifications: Notifications) {}

  /** `title` is the notifications' heading; each one's body is its timer's name. */
  update(timers: readonly Timer[], title: string): Promise<void> {
    const runningTimers = timers.filter((timer) => timer.status === "running")
    const runningIds = runningTimers.map((timer) => timer.id)
    for (const id of this.knownIds) {
      if (!runningIds.includes(id)) this.enqueue(() => this.notifications.cancel(id))
    }
    for (const { id, name, endTime } of runningTimers) {
      this.enqueue(async () => {
        if (endTime <= Date.now()) return
        await this.notifications.schedule({ id, title, body: name, time: endTime })
      })
    }
    this.knownIds = runningIds
    return this.queue
  }

  private enqueue(task: () => Promise<void>): void {
    this.queue = this.queue
      .then(task)
      .catch((error) => console.warn("Updating a timer notification failed", error))
  }
}
