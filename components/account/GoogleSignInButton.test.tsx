import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { createErrorResponse } from "@/dev/fakes/network"
import { TEST_ACCOUNT } from "@/tests/createTestServices"
import { navigate, renderApp } from "@/tests/renderApp"

const BUTTON = { name: "Continue with Google" }

async function openSignIn(iosClientId: string | null = "client-id") {
  const app = await renderApp()
  const { device, server } = app
  server.setHandler("GET /auth/google/client-ids", () => ({ iosClientId, androidClientId: null }))
  server.setHandler("POST /auth/google/nonce", () => ({ nonce: "nonce-1" }))
  device.authSession.setProvider(async ({ clientId, nonce }) => `${clientId}/${nonce}`)
  await navigate("SignIn")
  return app
}

it("is absent without a client id", async () => {
  const { services } = await openSignIn(null)

  await waitFor(() => expect(services.queryClient.getQueryData(["googleClientIds"])).toBeDefined())

  expect(screen.queryByRole("button", BUTTON)).toBeNull()
})

it("exchanges the ID token and runs the migration", async () => {
  const { server, services } = await openSignIn()
  server.setHandler("POST /auth/google/exchange", ({ body }) => ({
    token: `session of ${String(body.idToken)}`,
    account: TEST_ACCOUNT,
  }))

  await fireEvent.press(await screen.findByRole("button", BUTTON))

  await waitFor(() =>
    expect(services.account.store.getState().token).toBe("session of client-id/nonce-1"),
  )
  expect(server.requests.map(({ route }) => route)).toContain("POST /sync/migrate")
})

it("explains the server's refusal", async () => {
  const { server } = await openSignIn()
  server.setHandler("POST /auth/google/exchange", () =>
    createErrorResponse(400, "invalid_id_token"),
  )

  await fireEvent.press(await screen.findByRole("button", BUTTON))

  expect(await screen.findByText(/Google couldn’t confirm who you are/)).toBeOnTheScreen()
})

it("explains a failure on Google's page", async () => {
  const { device } = await openSignIn()
  device.authSession.setProvider(() => Promise.reject(new Error("state_mismatch")))

  await fireEvent.press(await screen.findByRole("button", BUTTON))

  expect(await screen.findByText(/Google sign-in didn’t finish/)).toBeOnTheScreen()
})
