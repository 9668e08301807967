import type { Haptics } from "@/services/device/haptics"

export function createFakeHaptics(): Haptics & { played: string[] } {
  const played: string[] = []
  return { played, play: (feedback) => void played.push(feedback) }
}
