import { StackActions } from "@react-navigation/native"
import type { QueryClient } from "@tanstack/react-query"
import { act, render, waitFor } from "@testing-library/react-native"

import { AppRoot } from "@/AppRoot"
import { createFakeDevice } from "@/dev/fakes/createFakeDevice"
import { navigationRef } from "@/navigation/navigationRef"
import type { RootRoutes, TabRoutes } from "@/navigation/routes"
import { dismissToast } from "@/stores/toast"

import { createTestServices } from "./createTestServices"

const queryClients: QueryClient[] = []

// The timers that expire unused queries would keep the process alive.
afterAll(() => queryClients.forEach((queryClient) => queryClient.clear()))

/** Renders the whole app. Passing the `device` of an unmounted app simulates a restart. */
export async function renderApp(device = createFakeDevice()) {
  dismissToast()
  const { services, server } = createTestServices(device)
  queryClients.push(services.queryClient)
  const { unmount } = await render(<AppRoot services={services} />)
  await waitFor(() => expect(navigationRef.isReady()).toBe(true))
  return { device, services, server, unmount }
}

export async function navigate<Route extends keyof RootRoutes>(
  name: Route,
  params?: RootRoutes[Route],
) {
  await act(() => navigationRef.dispatch(StackActions.push(name, params)))
}

export async function openTab<Route extends keyof TabRoutes>(
  screen: Route,
  params?: TabRoutes[Route],
) {
  await act(() => navigationRef.dispatch(StackActions.popTo("Tabs", { screen, params })))
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute()
}
