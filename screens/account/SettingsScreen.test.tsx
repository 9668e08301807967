import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"

import { createErrorResponse } from "@/dev/fakes/network"
import { usePreferences } from "@/stores/preferences"
import { signIn, TEST_ACCOUNT } from "@/tests/createTestServices"
import { getCurrentRoute, navigate, renderApp } from "@/tests/renderApp"

/** An open menu is rendered last, so its item wins over a row of the same name. */
async function pressButton(name: string | RegExp) {
  await fireEvent.press((await screen.findAllByRole("button", { name })).at(-1)!)
}

async function renderSignedInSettings() {
  const app = await renderApp()
  await act(() => signIn(app.services))
  await navigate("Settings")
  const createRecipe = () => act(() => app.services.records.create("recipes", { title: "Stew" }))
  return { ...app, createRecipe }
}

test("a guest is offered sign-in", async () => {
  await renderApp()
  await navigate("Settings")
  await pressButton("Sign in")
  expect(getCurrentRoute()?.name).toBe("SignIn")
})

test("the appearance can be chosen", async () => {
  await renderApp()
  await navigate("Settings")
  await pressButton(/^Appearance/)
  await pressButton("Dark")
  await waitFor(() => expect(usePreferences.getState().appearance).toBe("dark"))
})

test("a chosen language applies at once", async () => {
  await renderApp()
  await navigate("Settings")
  await pressButton(/^Language/)
  await pressButton("日本語")
  expect(await screen.findByRole("heading", { name: "設定" })).toBeOnTheScreen()
})

test("the display name can be changed", async () => {
  const { server } = await renderSignedInSettings()
  server.setHandler("PATCH /account", ({ body }) => ({ ...TEST_ACCOUNT, ...body }))
  await pressButton("Change display name")
  await fireEvent.changeText(screen.getByLabelText("Display name"), "はな")
  await pressButton("Save")
  expect(await screen.findByText("はな")).toBeOnTheScreen()
})

test("changes made offline are counted", async () => {
  const { server, createRecipe } = await renderSignedInSettings()
  await act(() => server.setConnected(false))
  await createRecipe()
  expect(await screen.findByText("1 change waiting on this phone")).toBeOnTheScreen()
})

test("a rejected record is named, and synced on Retry", async () => {
  const { server, createRecipe } = await renderSignedInSettings()
  server.sync.rejection = { code: "invalid_record", message: "title: too long" }
  await createRecipe()
  await screen.findByText("Recipe · Stew")
  expect(screen.getByText("title: too long")).toBeOnTheScreen()

  server.sync.rejection = null
  await pressButton("Retry")

  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen()
})

test("a rejected record is discarded after a confirmation", async () => {
  const { server, services, createRecipe } = await renderSignedInSettings()
  server.sync.rejection = { code: "invalid_record", message: "title: too long" }
  await createRecipe()
  await pressButton("Discard")
  await screen.findByText("Discard this change?")
  await pressButton("Discard")
  await waitFor(() => expect(services.records.list("recipes")).toEqual([]))
})

test("sign-out warns about a photo that is not uploaded", async () => {
  const { server, services } = await renderSignedInSettings()
  server.setHandler("PUT /media/{id}", () => createErrorResponse(413, "media_quota_exceeded"))
  await act(async () => {
    const photoUrls = [await services.media.add("file:///photo.jpg", "photo")]
    services.records.create("recipes", { title: "Stew", photoUrls })
  })
  await screen.findByText("1 item wasn’t synced")
  await pressButton("Sign out")
  expect(await screen.findByText(/1 change or photo hasn’t synced yet/)).toBeOnTheScreen()
})

test("sign-out empties the phone and returns to the tabs", async () => {
  const { services, createRecipe } = await renderSignedInSettings()
  await createRecipe()
  await screen.findByText("Everything is synced")
  await pressButton("Sign out")
  await screen.findByText("Sign out?")
  await pressButton("Sign out")
  await screen.findByText("Signed out")
  expect(services.records.list("recipes")).toEqual([])
  expect(getCurrentRoute()?.name).toBe("Home")
})

test("deleting the account passes on the choice about community recipes", async () => {
  const { server } = await renderSignedInSettings()
  const deleteAccount = jest.fn(({ query }) => query.get("deleteCommunityRecipes"))
  server.setHandler("DELETE /account", deleteAccount)
  await pressButton("Delete account")
  await fireEvent.press(screen.getByRole("checkbox", { name: /Delete my community recipes/ }))
  await pressButton("Delete account")
  await pressButton("Delete for good")
  await screen.findByText("Your account is deleted")
  expect(deleteAccount).toHaveReturnedWith("true")
})

test("a full disk is shown until a write succeeds", async () => {
  const { device, createRecipe } = await renderSignedInSettings()
  device.recordStorage.isFull = true
  await createRecipe()
  await screen.findByText("Can’t save to this phone")
  device.recordStorage.isFull = false
  await pressButton("Retry")
  await waitFor(() => expect(screen.queryByText("Can’t save to this phone")).toBeNull())
})

test("an expired session asks for sign-in until the user postpones it", async () => {
  const { server, createRecipe } = await renderSignedInSettings()
  server.setHandler("POST /sync/push", () => createErrorResponse(401, "unauthenticated"))
  await createRecipe()
  await screen.findByText("Sign in to keep syncing")
  await pressButton("Later")
  expect(screen.queryByText("Sign in to keep syncing")).toBeNull()
})
