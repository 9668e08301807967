import type { Duration } from "./durations"

interface TimerIdentity {
  id: string
  name: string
}

/** Stores its end time, not a count, so it stays correct while the app is suspended. */
export interface RunningTimer extends TimerIdentity {
  status: "running"
  /** Milliseconds since the epoch. */
  endTime: number
}

interface PausedTimer extends TimerIdentity {
  status: "paused"
  remainingMilliseconds: number
}

export type Timer = RunningTimer | PausedTimer

const MINUTE_MILLISECONDS = 60_000
const RING_MILLISECONDS = 5 * MINUTE_MILLISECONDS
const DOUBLE_TAP_MILLISECONDS = 2000

export function createTimer(id: string, name: string, seconds: number, now: number): RunningTimer {
  return { id, name, status: "running", endTime: now + seconds * 1000 }
}

export function getRemainingMilliseconds(timer: Timer, now: number): number {
  return timer.status === "paused" ? timer.remainingMilliseconds : Math.max(0, timer.endTime - now)
}

export function isTimerFinished(timer: Timer, now: number): boolean {
  return timer.status === "running" && timer.endTime <= now
}

/** A timer that finished long ago is shown, but does not sound when the app is opened. */
export function isTimerRinging(timer: Timer, now: number): boolean {
  return isTimerFinished(timer, now) && !isTimerFinished(timer, now - RING_MILLISECONDS)
}

/** Appends `timer`, unless it repeats one that was started a moment ago. */
export function addTimer(timers: Timer[], timer: RunningTimer): Timer[] {
  const isRepeat = timers.some(
    (other) =>
      other.status === "running" &&
      other.name === timer.name &&
      Math.abs(other.endTime - timer.endTime) < DOUBLE_TAP_MILLISECONDS,
  )
  return isRepeat ? timers : [...timers, timer]
}

export function pauseTimer(timer: Timer, now: number): Timer {
  const remainingMilliseconds = getRemainingMilliseconds(timer, now)
  return { id: timer.id, name: timer.name, status: "paused", remainingMilliseconds }
}

export function resumeTimer(timer: Timer, now: number): Timer {
  return createTimer(timer.id, timer.name, getRemainingMilliseconds(timer, now) / 1000, now)
}

/** A finished timer restarts with one minute, however long ago it finished. */
export function addTimerMinute(timer: Timer, now: number): Timer {
  const remainingMilliseconds = getRemainingMilliseconds(timer, now) + MINUTE_MILLISECONDS
  return timer.status === "paused"
    ? { ...timer, remainingMilliseconds }
    : { ...timer, endTime: now + remainingMilliseconds }
}

/** Returns the running timer that ends first. */
export function findNextTimer(timers: readonly Timer[]): RunningTimer | undefined {
  return timers
    .filter((timer) => timer.status === "running")
    .sort((a, b) => a.endTime - b.endTime)[0]
}

/** Formats as `MM:SS`, or `H:MM:SS` from one hour. */
export function formatCountdown(totalSeconds: number): string {
  const padDigits = (value: number) => String(value).padStart(2, "0")
  const hours = Math.floor(totalSeconds / 3600)
  const clock = `${padDigits(Math.floor(totalSeconds / 60) % 60)}:${padDigits(totalSeconds % 60)}`
  return hours > 0 ? `${hours}:${clock}` : clock
}

const ENGLISH_ACTIONS =
  /\b(bake|blanch|boil|braise|broil|brown|chill|cook|cool|fry|grill|knead|marinate|microwave|poach|proof|prove|reduce|rest|rise|roast|saut[eé]|sear|simmer|soak|stand|steam|steep|toast|whisk)(?![a-z])/gi
const JAPANESE_ACTIONS = [
  ["煮込", "煮込む"],
  ["煮", "煮る"],
  ["焼", "焼く"],
  ["蒸ら", "蒸らす"],
  ["蒸", "蒸す"],
  ["炒", "炒める"],
  ["茹", "ゆでる"],
  ["ゆで", "ゆでる"],
  ["揚", "揚げる"],
  ["炊", "炊く"],
  ["漬", "漬ける"],
  ["寝か", "寝かせる"],
  ["冷や", "冷やす"],
  ["加熱", "加熱"],
] as const

/** Returns the cooking verb that `duration` belongs to: before it in English, after in Japanese. */
export function findTimerAction(step: string, duration: Duration): string | undefined {
  const sentenceBefore =
    step
      .slice(0, duration.start)
      .split(/[.;!]\s/)
      .at(-1) ?? ""
  const clauseAfter = step.slice(duration.end).split(/[、。]/)[0] ?? ""
  return (
    sentenceBefore.match(ENGLISH_ACTIONS)?.at(-1)?.toLowerCase() ??
    JAPANESE_ACTIONS.find(([stem]) => clauseAfter.includes(stem))?.[1]
  )
}
