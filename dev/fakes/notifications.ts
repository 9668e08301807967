import type {
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from "@/services/device/notifications"

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission
  /** What the user answers to the first permission prompt. */
  promptAnswer: NotificationPermission
  listScheduled(): ScheduledNotification[]
}

export function createFakeNotifications(): FakeNotifications {
  const scheduledById = new Map<string, ScheduledNotification>()
  const notifications: FakeNotifications = {
    permission: "undetermined",
    promptAnswer: "granted",
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === "undetermined") {
        notifications.permission = notifications.promptAnswer
      }
      return notifications.permission
    },
    requestExactDelivery: async () => (notifications.permission = "granted"),
    schedule: async (notification) => void scheduledById.set(notification.id, notification),
    cancel: async (id) => void scheduledById.delete(id),
    listScheduled: () => [...scheduledById.values()],
  }
  return notifications
}
