import { createFakeNotifications } from "@/dev/fakes/notifications"
import { addTimerMinute, createTimer, pauseTimer } from "@/domain/cooking/timers"

import { TimerScheduler } from "./TimerScheduler"

jest.useFakeTimers({ now: 0 })

const timer = createTimer("rice", "Rice · steam", 480, 0)

/** Applies each list of timers without waiting, and returns what stays scheduled. */
async function applyUpdates(...timerLists) {
  const notifications = createFakeNotifications()
  const scheduler = new TimerScheduler(notifications)
  await Promise.all(timerLists.map((timers) => scheduler.update(timers, "Time’s up")))
  return notifications.listScheduled()
}

test("a running timer is scheduled for its end time", async () => {
  expect(await applyUpdates([timer])).toEqual([
    { id: "rice", title: "Time’s up", body: "Rice · steam", time: 480_000 },
  ])
})

test("adding a minute moves the notification", async () => {
  expect(await applyUpdates([timer], [addTimerMinute(timer, 0)])).toMatchObject([{ time: 540_000 }])
})

test("pausing cancels the notification", async () => {
  expect(await applyUpdates([timer], [pauseTimer(timer, 0)])).toEqual([])
})

test("removing the timer cancels the notification", async () => {
  expect(await applyUpdates([timer], [])).toEqual([])
})

test("a finished timer is not scheduled", async () => {
  expect(await applyUpdates([createTimer("egg", "Egg", 60, -120_000)])).toEqual([])
})
