import { setStringAsync } from "expo-clipboard"
import { notificationAsync, selectionAsync } from "expo-haptics"
import { openSettings, openURL } from "expo-linking"
import { shareAsync } from "expo-sharing"
import { AccessibilityInfo, Appearance, Share } from "react-native"

import { createMmkvCacheStorage } from "./cacheStorage"
import { expoClipboard } from "./clipboard"
import { expoHaptics } from "./haptics"
import { expoSharing } from "./sharing"
import { expoSystem } from "./system"

jest.mock("expo-clipboard")
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}))
jest.mock("expo-linking", () => ({ openSettings: jest.fn(), openURL: jest.fn() }))
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))
// Under jest, react-native-mmkv returns its own in-memory implementation and calls no native module.
jest.mock("react-native-nitro-modules", () => ({}))

describe("cache storage", () => {
  test("returns what was stored", () => {
    const storage = createMmkvCacheStorage()

    storage.setItem("key", "value")

    expect([storage.getAllKeys(), storage.getItem("key")]).toEqual([["key"], "value"])
  })

  test("returns null for a removed key", () => {
    const storage = createMmkvCacheStorage()
    storage.setItem("key", "value")

    storage.removeItem("key")

    expect(storage.getItem("key")).toBeNull()
  })
})

test("text is copied to the clipboard", async () => {
  await expoClipboard.writeText("ABCD2345")

  expect(setStringAsync).toHaveBeenCalledWith("ABCD2345")
})

test.each(["success", "warning"])("%s is a notification haptic", (feedback) => {
  expoHaptics.play(feedback)

  expect(notificationAsync).toHaveBeenLastCalledWith(feedback)
})

test("selection is a selection haptic", () => {
  expoHaptics.play("selection")

  expect(selectionAsync).toHaveBeenCalled()
})

test("text is shared as a message", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" })

  await expoSharing.shareText("2 lemons")

  expect(share).toHaveBeenCalledWith({ message: "2 lemons" })
})

test("a file is shared with its type", async () => {
  await expoSharing.shareFile("file:///backup.zip", "application/zip")

  expect(shareAsync).toHaveBeenCalledWith("file:///backup.zip", { mimeType: "application/zip" })
})

test("the settings shortcut opens the app's system settings", async () => {
  await expoSystem.openSettings()

  expect(openSettings).toHaveBeenCalled()
})

test("an address opens in its app", async () => {
  await expoSystem.openUrl("https://example.com")

  expect(openURL).toHaveBeenCalledWith("https://example.com")
})

test("an announcement reaches the screen reader", () => {
  expoSystem.announce("Saved")

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Saved")
})

test.each([
  ["dark", "dark"],
  ["system", "auto"],
])("the appearance %s sets the colour scheme %s", (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation(() => {})

  expoSystem.setAppearance(appearance)

  expect(setColorScheme).toHaveBeenLastCalledWith(expected)
})
