import type { System } from "@/services/device/system"

interface FakeSystem extends System {
  settingsOpenCount: number
  openedUrls: string[]
  announcements: string[]
  appearance: string
}

export function createFakeSystem(): FakeSystem {
  const system: FakeSystem = {
    settingsOpenCount: 0,
    openedUrls: [],
    announcements: [],
    appearance: "system",
    async openSettings() {
      system.settingsOpenCount += 1
    },
    openUrl: async (url) => void system.openedUrls.push(url),
    announce: (message) => void system.announcements.push(message),
    setAppearance(appearance) {
      system.appearance = appearance
    },
  }
  return system
}
