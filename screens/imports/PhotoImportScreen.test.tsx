import { act, screen } from "@testing-library/react-native"

import { createErrorResponse } from "@/dev/fakes/network"
import { useGuestImportCount } from "@/stores/guestImportCount"
import { pressButton, pressControl } from "@/tests/controls"
import { signIn } from "@/tests/createTestServices"
import { getCurrentRoute, navigate, renderApp } from "@/tests/renderApp"

const ROUTE = "POST /imports/photo"
const DRAFT = {
  title: "Pancakes",
  servings: 0,
  ingredients: ["1/2 tsp salt"],
  steps: [],
  note: "",
  doubtfulLines: ["1/2 tsp salt"],
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) }))
afterEach(() => jest.useRealTimers())

async function renderWithPhotos(uris = ["page.jpg"]) {
  const app = await renderApp()
  app.device.photoLibrary.selectedUris = uris
  app.server.setHandler(ROUTE, () => ({ draft: DRAFT, quota: null }))
  await navigate("PhotoImport")
  await pressButton("Choose from library")
  await screen.findByRole("button", { name: "Read the recipe", disabled: false })
  return app
}

test("an import opens a draft that has the photo and its doubtful lines", async () => {
  const { services } = await renderWithPhotos()
  await pressButton("Read the recipe")
  await screen.findByText("Check your draft")
  expect(services.records.list("recipes")).toMatchObject([
    {
      title: "Pancakes",
      isDraft: true,
      origin: "photo",
      baseServings: 2,
      photoUrls: [expect.any(String)],
    },
  ])
  expect(getCurrentRoute()?.params).toMatchObject({ doubtfulLines: DRAFT.doubtfulLines })
})

test("a guest's import is counted on the device", async () => {
  await renderWithPhotos()
  await pressButton("Read the recipe")
  await screen.findByText("Check your draft")
  expect(useGuestImportCount.getState()).toEqual({
    importsMonth: "2027-03",
    importsUsedThisMonth: 1,
  })
})

test("at most four photos are taken", async () => {
  await renderWithPhotos(["1", "2", "3", "4", "5"])
  expect(screen.getAllByRole("radio", { name: /^Page/ })).toHaveLength(4)
  expect(screen.queryByRole("button", { name: "Add a page" })).toBeNull()
})

test("only the selected page is rotated", async () => {
  const { device } = await renderWithPhotos(["1", "2"])
  const crop = jest.spyOn(device.imageEditor, "crop")
  await pressControl("radio", "Page 1")
  await pressButton("Rotate")
  await pressButton("Read the recipe")
  await screen.findByText("Check your draft")
  expect(crop.mock.calls.map(([uri, { width }]) => [uri, width])).toEqual([
    ["1", 1200],
    ["2", 1600],
  ])
})

test("cancelling returns to the photos and uses no import", async () => {
  const { server } = await renderWithPhotos()
  server.setHandler(ROUTE, () => new Promise(() => {}))
  await pressButton("Read the recipe")
  await pressButton("Cancel")
  expect(await screen.findByText("5 left this month")).toBeOnTheScreen()
})

test("a photo without a recipe can be saved as one anyway", async () => {
  const { server } = await renderWithPhotos()
  server.setHandler(ROUTE, () => createErrorResponse(422, "no_recipe_found"))
  await pressButton("Read the recipe")
  await pressButton("Save the photo as a recipe")
  expect(await screen.findByRole("button", { name: "View photo 1 of 1" })).toBeOnTheScreen()
  expect(useGuestImportCount.getState().importsUsedThisMonth).toBe(0)
})

test("offline, it asks for a connection, and a retry repeats the idempotency key", async () => {
  const { server } = await renderWithPhotos()
  const append = jest.spyOn(FormData.prototype, "append")
  await act(() => server.setConnected(false))
  await pressButton("Read the recipe")
  await screen.findByText(/this needs a connection/)
  await act(() => server.setConnected(true))
  await pressButton("Retry")
  await screen.findByText("Check your draft")
  const [first, second] = append.mock.calls.filter(([name]) => name === "idempotencyKey")
  expect(second).toEqual(first)
})

test("a member with none left sees the reset date and disabled buttons", async () => {
  const { server, services } = await renderApp()
  server.setHandler("GET /imports/quota", () => ({ month: "2027-03", usedCount: 5 }))
  await act(() => signIn(services))
  await navigate("PhotoImport")
  expect(await screen.findByText(/5 more on 1 April/)).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Take a photo" })).toBeDisabled()
})
