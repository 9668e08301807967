import * as ExpoNotifications from "expo-notifications"
import { parseTrigger } from "expo-notifications/build/scheduleNotificationAsync"

import { createExpoNotifications } from "./notifications"

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestExactAlarmPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const library = jest.mocked(ExpoNotifications)
const notifications = createExpoNotifications()
const [[foregroundHandler]] = library.setNotificationHandler.mock.calls

function setPermissions(status, allowsExactAlarms = true) {
  const granted = status === "granted"
  library.getPermissionsAsync.mockResolvedValue({
    status,
    granted,
    canAskAgain: status !== "denied",
  })
  library.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: allowsExactAlarms })
}

test.each([
  ["undetermined", true, "undetermined"],
  ["denied", true, "denied"],
  ["granted", true, "granted"],
  ["granted", false, "inexact"],
])("status %s with exact alarms %s is reported as %s", async (status, isExact, expected) => {
  setPermissions(status, isExact)

  expect(await notifications.getPermission()).toBe(expected)
})

test("the channel exists before the permission prompt, as Android 13 requires", async () => {
  setPermissions("granted")

  await notifications.requestPermission("Timers")

  expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    library.requestPermissionsAsync.mock.invocationCallOrder[0],
  )
})

test("allowing exact alarms in the system settings grants the permission", async () => {
  setPermissions("granted", false)
  library.requestExactAlarmPermissionsAsync.mockImplementation(async () =>
    setPermissions("granted"),
  )

  expect(await notifications.requestExactDelivery()).toBe("granted")
})

test("the native trigger is an alarm clock on the next whole second", async () => {
  await notifications.schedule({ id: "rice", title: "Rice", body: "Done", time: 480_001 })

  expect(parseTrigger(library.scheduleNotificationAsync.mock.lastCall[0].trigger)).toEqual({
    type: "date",
    timestamp: 481_000,
    channelId: "timers",
    delivery: "alarmClock",
  })
})

test("cancelling removes both the scheduled and the shown notification", async () => {
  await notifications.cancel("rice")

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith("rice")
  expect(library.dismissNotificationAsync).toHaveBeenCalledWith("rice")
})

test("a notification is silent while the app is in the foreground", async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: false,
    shouldPlaySound: false,
  })
})
