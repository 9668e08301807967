import type { KeepAwake } from "@/services/device/keepAwake"

export interface FakeKeepAwake extends KeepAwake {
  isActive(): boolean
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const activeTags = new Set<string>()
  return {
    activate: async (tag) => void activeTags.add(tag),
    deactivate: async (tag) => void activeTags.delete(tag),
    isActive: () => activeTags.size > 0,
  }
}
