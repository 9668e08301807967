import { useSyncExternalStore } from "react"
import { AppState } from "react-native"

import { type CalendarDate, toCalendarDate } from "@/domain/dates/calendarDate"

// Polling also notices a changed clock or time zone, which a timer set for midnight would not.
const POLL_INTERVAL_MS = 30_000

function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, POLL_INTERVAL_MS)
  const subscription = AppState.addEventListener("change", onChange)
  return () => {
    clearInterval(interval)
    subscription.remove()
  }
}

function getToday(): CalendarDate {
  return toCalendarDate(new Date())
}

/** Returns the device's current day, and re-renders when it changes. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, getToday)
}
