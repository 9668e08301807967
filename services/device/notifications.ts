import * as ExpoNotifications from "expo-notifications"

/** `inexact`: notifications are allowed, but Android may deliver them minutes late. */
export type NotificationPermission = "undetermined" | "granted" | "inexact" | "denied"

export interface ScheduledNotification {
  id: string
  title: string
  body: string
  /** Milliseconds since the epoch, in the future. */
  time: number
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>
  /** `channelName` is the category name that Android's notification settings show. */
  requestPermission(channelName: string): Promise<NotificationPermission>
  /** Opens Android's "Alarms & reminders" setting and resolves when the user returns. */
  requestExactDelivery(): Promise<NotificationPermission>
  /** Replaces the scheduled notification with the same `id`, if there is one. */
  schedule(notification: ScheduledNotification): Promise<void>
  /** Removes the notification, whether it is scheduled or already shown. */
  cancel(id: string): Promise<void>
}

const CHANNEL_ID = "timers"
const SOUND_FILE_NAME = "timer.wav"

async function getPermission(): Promise<NotificationPermission> {
  const { granted, status, canAskAgain } = await ExpoNotifications.getPermissionsAsync()
  if (!granted) return status === "undetermined" && canAskAgain ? "undetermined" : "denied"
  const exactAlarms = await ExpoNotifications.getExactAlarmPermissionsAsync()
  return exactAlarms.granted ? "granted" : "inexact"
}

async function requestPermission(channelName: string): Promise<NotificationPermission> {
  // Android 13 shows its prompt only once the app has a channel.
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: ExpoNotifications.AndroidImportance.MAX,
    sound: SOUND_FILE_NAME,
    audioAttributes: { usage: ExpoNotifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
  })
  await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
  return getPermission()
}

async function requestExactDelivery(): Promise<NotificationPermission> {
  await ExpoNotifications.requestExactAlarmPermissionsAsync()
  return getPermission()
}

async function schedule({ id, title, body, time }: ScheduledNotification): Promise<void> {
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: SOUND_FILE_NAME, interruptionLevel: "timeSensitive" },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      // iOS truncates the date to whole seconds and throws if the result is in the past.
      date: Math.ceil(time / 1000) * 1000,
      channelId: CHANNEL_ID,
      delivery: "alarmClock",
    },
  })
}

async function cancel(id: string): Promise<void> {
  await ExpoNotifications.cancelScheduledNotificationAsync(id)
  await ExpoNotifications.dismissNotificationAsync(id)
}

export function createExpoNotifications(): Notifications {
  // In the foreground the app rings by itself; a banner would ring a second time.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  })
  return { getPermission, requestPermission, requestExactDelivery, schedule, cancel }
}
