import type { Alarm } from "@/services/device/alarm"

export interface FakeAlarm extends Alarm {
  isRinging(): boolean
}

export function createFakeAlarm(): FakeAlarm {
  let playerCount = 0
  return {
    start() {
      playerCount += 1
      return () => {
        playerCount -= 1
      }
    },
    isRinging: () => playerCount > 0,
  }
}
