import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"

import { createErrorResponse } from "@/dev/fakes/network"
import { signIn, TEST_ACCOUNT } from "@/tests/createTestServices"
import { getCurrentRoute, navigate, renderApp } from "@/tests/renderApp"

const REQUEST_CODE = "POST /auth/request-code"
const VERIFY_CODE = "POST /auth/verify-code"

const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole("button", { name }))
const typeInto = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text)

async function renderSignInApp() {
  const app = await renderApp()
  app.server.setHandler(REQUEST_CODE, () => ({ resendAfterSeconds: 60 }))
  app.server.setHandler(VERIFY_CODE, () => ({ token: "token", account: TEST_ACCOUNT }))
  const listBodies = (route: string) =>
    app.server.requests.filter((request) => request.route === route).map(({ body }) => body)
  return { ...app, listBodies }
}

async function sendCode(email = TEST_ACCOUNT.email) {
  await navigate("SignIn")
  await typeInto("Email address", email)
  await pressButton("Send code")
}

test("a pasted code signs in and returns to the caller", async () => {
  const { services, listBodies } = await renderSignInApp()
  await navigate("Settings")
  await sendCode(" Hana@Example.com ")
  await typeInto("6-digit code", "123 456")

  await waitFor(() => expect(getCurrentRoute()?.name).toBe("Settings"))
  expect(listBodies(VERIFY_CODE)).toEqual([{ email: "hana@example.com", code: "123456" }])
  expect(services.account.store.getState().token).toBe("token")
})

test("a mistyped address is not sent", async () => {
  const { listBodies } = await renderSignInApp()
  await sendCode("hana@example")
  expect(await screen.findByText("Enter an email address like you@example.com.")).toBeOnTheScreen()
  expect(listBodies(REQUEST_CODE)).toEqual([])
})

test("without a connection the address stays, with the reason", async () => {
  const { server } = await renderSignInApp()
  await act(() => server.setConnected(false))
  await sendCode()
  expect(await screen.findByText(/Can’t reach Okawari/)).toBeOnTheScreen()
  expect(screen.getByLabelText("Email address")).toHaveDisplayValue(TEST_ACCOUNT.email)
})

test("a code that was sent a moment ago can still be entered", async () => {
  const { server } = await renderSignInApp()
  const body = JSON.stringify({ code: "resend_too_soon", message: "", retryAfterSeconds: 40 })
  server.setHandler(REQUEST_CODE, () => new Response(body, { status: 429 }))
  await sendCode()
  expect(await screen.findByText(/Send a new code in \d+ s/)).toBeOnTheScreen()
})

test("a new code can be requested when the countdown ends", async () => {
  const { server } = await renderSignInApp()
  server.setHandlerOnce(REQUEST_CODE, () => ({ resendAfterSeconds: 0 }))
  await sendCode()
  await pressButton("Send a new code")
  expect(await screen.findByText(/Send a new code in \d+ s/)).toBeOnTheScreen()
})

test("a wrong code is cleared for the next attempt", async () => {
  const { server } = await renderSignInApp()
  server.setHandler(VERIFY_CODE, () => createErrorResponse(400, "code_incorrect"))
  await sendCode()
  await typeInto("6-digit code", "000000")
  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen()
  expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("")
})

test("a new account is asked for its display name", async () => {
  const { server, listBodies } = await renderSignInApp()
  const account = { ...TEST_ACCOUNT, displayName: "" }
  server.setHandler(VERIFY_CODE, () => ({ token: "token", account }))
  server.setHandler("PATCH /account", ({ body }) => ({ ...account, ...body }))
  await sendCode()
  await typeInto("6-digit code", "123456")
  await typeInto("Display name", " Hana ")
  await pressButton("Continue")
  expect(await screen.findByText("Signed in as Hana")).toBeOnTheScreen()
  expect(listBodies("PATCH /account")).toEqual([{ displayName: "Hana" }])
})

test("a failed migration continues on Retry", async () => {
  const { server, services } = await renderSignInApp()
  const { id } = await act(() => services.records.create("recipes", { title: "Stew" }))
  server.setHandlerOnce("POST /sync/migrate", () => createErrorResponse(503, "service_unavailable"))
  await sendCode()
  await typeInto("6-digit code", "123456")
  await pressButton("Retry")
  await screen.findByText("Signed in as Hana")
  expect(server.sync.getRecord(id)?.title).toBe("Stew")
})

test("another account replaces an expired one only after a warning", async () => {
  const { services } = await renderSignInApp()
  await act(async () => {
    await signIn(services, { id: "ken", email: "ken@example.com", displayName: "Ken" })
    await services.account.expireSession()
    services.records.create("recipes", { title: "Stew" })
  })
  await sendCode()
  await typeInto("6-digit code", "123456")
  await screen.findByText(/1 change or photo hasn’t synced yet/)
  expect(services.records.list("recipes")).toHaveLength(1)

  await pressButton("Remove it and continue")

  await screen.findByText("Signed in as Hana")
  expect(services.records.list("recipes")).toEqual([])
})
