import { act } from "@testing-library/react-native"

import type { Group } from "@/services/groups/types"

import { buildGroup } from "./buildGroup"
import { signIn } from "./createTestServices"
import { renderApp } from "./renderApp"

/** Renders the app signed in. The server lists `state.groups`, which a test may replace. */
export async function renderGroupApp(groups: Group[] = [buildGroup()]) {
  const app = await renderApp()
  const state = { groups }
  app.server.setHandler("GET /groups", () => state.groups)
  app.server.setHandler("GET /feed/recent", () => [])
  app.server.setHandler("GET /groups/{id}/feed", () => ({ items: [], nextCursor: null }))
  await act(() => signIn(app.services))
  return { ...app, state }
}
