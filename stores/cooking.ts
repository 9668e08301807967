import { array, boolean, lazy, number, object, string } from "yup"
import { create } from "zustand"

import { type CookingSession, EMPTY_SESSION } from "@/domain/cooking/session"
import type { Timer } from "@/domain/cooking/timers"
import type { NotificationPermission } from "@/services/device/notifications"

import { createPersistedStore } from "./createPersistedStore"

interface CookingState {
  session: CookingSession
  timers: Timer[]
  isMuted: boolean
}

const indexSchema = number().integer().min(0).required()
const sessionRecipeSchema = object({
  recipeId: string().required(),
  title: string().defined(),
  servings: number().positive().required(),
  stepIndex: indexSchema,
})
const timerSchema = lazy((timer?: Timer) =>
  object({
    id: string().required(),
    name: string().defined(),
    status: string().oneOf(["running", "paused"]).required(),
    [timer?.status === "paused" ? "remainingMilliseconds" : "endTime"]: number().required(),
  }),
)

export const useCookingStore = createPersistedStore<CookingState>({
  name: "cooking",
  scope: "account",
  initialState: { session: EMPTY_SESSION, timers: [], isMuted: false },
  schema: object({
    session: object({ recipes: array(sessionRecipeSchema).required(), activeIndex: indexSchema }),
    timers: array(timerSchema).required(),
    isMuted: boolean().required(),
  }),
})

export const useNotificationPermissionStore = create<{ permission: NotificationPermission }>(
  () => ({ permission: "undetermined" }),
)

export function setNotificationPermission(permission: NotificationPermission): void {
  useNotificationPermissionStore.setState({ permission })
}

export function updateSession(update: (session: CookingSession) => CookingSession): void {
  useCookingStore.setState(({ session }) => ({ session: update(session) }))
}

export function updateTimers(update: (timers: Timer[]) => Timer[]): void {
  useCookingStore.setState(({ timers }) => ({ timers: update(timers) }))
}

export function updateTimer(id: string, update: (timer: Timer, now: number) => Timer): void {
  updateTimers((timers) =>
    timers.map((timer) => (timer.id === id ? update(timer, Date.now()) : timer)),
  )
}

export function removeTimer(id: string): void {
  updateTimers((timers) => timers.filter((timer) => timer.id !== id))
}

export function endSession(): void {
  useCookingStore.setState({ session: EMPTY_SESSION, timers: [] })
}

export function selectRecipe(activeIndex: number): void {
  updateSession((session) => ({ ...session, activeIndex }))
}
