import { openSettings, openURL } from "expo-linking"
import { AccessibilityInfo, Appearance } from "react-native"

export interface System {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>
  /** Speaks `message` through VoiceOver or TalkBack. */
  announce(message: string): void
  /** Sets the appearance of native views, such as the keyboard and pickers. */
  setAppearance(appearance: "light" | "dark" | "system"): void
}

export const expoSystem: System = {
  openSettings: () => openSettings(),
  async openUrl(url) {
    await openURL(url)
  },
  announce: (message) => AccessibilityInfo.announceForAccessibility(message),
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === "system" ? "auto" : appearance),
}
