import { findDurations } from "./durations"
import {
  addTimer,
  addTimerMinute,
  createTimer,
  findNextTimer,
  findTimerAction,
  formatCountdown,
  getRemainingMilliseconds,
  isTimerFinished,
  isTimerRinging,
  pauseTimer,
  resumeTimer,
} from "./timers"

const MINUTE = 60_000
const timer = createTimer("rice", "Rice", 8 * 60, 0)

test("an 8-minute timer shows 3:00 after 5 minutes without any tick", () => {
  expect(formatCountdown(getRemainingMilliseconds(timer, 5 * MINUTE) / 1000)).toBe("03:00")
})

test("a timer finishes at its end time", () => {
  expect(isTimerFinished(timer, 8 * MINUTE - 1)).toBe(false)
  expect(isTimerFinished(timer, 8 * MINUTE)).toBe(true)
})

test("a timer stops ringing five minutes after its end", () => {
  expect(isTimerRinging(timer, 12 * MINUTE)).toBe(true)
  expect(isTimerRinging(timer, 13 * MINUTE)).toBe(false)
})

test("a double tap starts one timer", () => {
  expect(addTimer([timer], createTimer("again", "Rice", 8 * 60, 300))).toEqual([timer])
})

test("time spent paused does not count", () => {
  const resumed = resumeTimer(pauseTimer(timer, MINUTE), 30 * MINUTE)

  expect(getRemainingMilliseconds(resumed, 30 * MINUTE)).toBe(7 * MINUTE)
})

test("adding a minute to a paused timer leaves it paused", () => {
  expect(addTimerMinute(pauseTimer(timer, MINUTE), 2 * MINUTE)).toMatchObject({
    status: "paused",
    remainingMilliseconds: 8 * MINUTE,
  })
})

test("adding a minute to a finished timer counts from now", () => {
  expect(getRemainingMilliseconds(addTimerMinute(timer, 20 * MINUTE), 20 * MINUTE)).toBe(MINUTE)
})

test("the next timer is the running one that ends first", () => {
  const paused = pauseTimer(createTimer("egg", "Egg", 10, 0), 0)

  expect(findNextTimer([createTimer("stew", "Stew", 3600, 0), paused, timer])).toBe(timer)
})

test("a countdown of an hour or more shows the hours", () => {
  expect(formatCountdown(4505)).toBe("1:15:05")
})

test.each([
  ["Bring to the boil, then simmer for 12 minutes.", "simmer"],
  ["Boil the water. Leave for 5 minutes.", undefined],
  ["ふたをして10分蒸らし、混ぜる。", "蒸らす"],
])("the timer action of %s is %s", (step, action) => {
  expect(findTimerAction(step, findDurations(step)[0])).toBe(action)
})
