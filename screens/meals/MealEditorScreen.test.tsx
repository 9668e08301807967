import { act, screen } from "@testing-library/react-native"

import { useDefaultGroupStore } from "@/stores/defaultGroup"
import { buildGroup } from "@/tests/buildGroup"
import { fillField, pressButton, pressControl } from "@/tests/controls"
import { navigate, renderApp } from "@/tests/renderApp"
import { renderGroupApp } from "@/tests/renderGroupApp"

const TITLE = "What did you eat?"
const date = "2026-03-10"

async function renderEditor() {
  const app = await renderApp()
  await navigate("MealEditor")
  return { ...app, records: app.services.records }
}

async function saveMeal() {
  await pressButton("Save meal")
  await screen.findByText("Meal saved")
}

async function addPhoto(source) {
  await pressButton("Add photo")
  await pressButton(source)
}

test("an empty meal is refused", async () => {
  await renderEditor()
  await fillField(TITLE, "　 ")
  await pressButton("Save meal")
  expect(await screen.findByText("Add a photo or say what you ate.")).toBeOnTheScreen()
})

test("a title of 101 characters is refused and kept", async () => {
  await renderEditor()
  await fillField(TITLE, "🍙".repeat(101))
  await pressButton("Save meal")
  expect(await screen.findByText("Use 100 characters or fewer.")).toBeOnTheScreen()
  expect(screen.getByLabelText(TITLE)).toHaveDisplayValue("🍙".repeat(101))
})

test("a completion links its recipe", async () => {
  const { records } = await renderEditor()
  const recipe = await act(() => records.create("recipes", { title: "Beef goulash" }))
  await fillField(TITLE, "goul")
  await pressButton("Link the recipe Beef goulash")
  await saveMeal()
  expect(records.list("meal_records")).toMatchObject([
    { title: "Beef goulash", recipeId: recipe.id },
  ])
})

test("a restaurant completes to an earlier place", async () => {
  const { records } = await renderEditor()
  await act(() =>
    records.create("meal_records", { date, kind: "out", restaurantName: "Little Hanoi" }),
  )
  await pressControl("tab", "Eating out")
  await fillField("Where?", "han")
  await pressButton(/^Little Hanoi/)
  expect(screen.getByLabelText("Where?")).toHaveDisplayValue("Little Hanoi")
})

test("a meal joins an event of its date", async () => {
  const { records } = (await renderApp()).services
  const event = await act(() => records.create("events", { title: "Picnic", date }))
  await navigate("MealEditor", { initialFields: { date, title: "Onigiri" } })
  await pressControl("checkbox", "Picnic")
  await saveMeal()
  expect(records.list("meal_records")).toMatchObject([{ eventId: event.id }])
})

test("a new meal is shared with the default group", async () => {
  const { records } = (await renderGroupApp()).services
  await act(() => useDefaultGroupStore.setState({ groupId: buildGroup().id }))
  await navigate("MealEditor")
  await fillField(TITLE, "Stew")
  await saveMeal()
  expect(records.list("meal_records")).toMatchObject([{ groupIds: [buildGroup().id] }])
})

test("closing asks before it discards typed text", async () => {
  await renderEditor()
  await fillField("Note", "Needs more salt")
  await pressButton("Close")
  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen()
})

test("an edit keeps a change that arrived while the editor was open", async () => {
  const { records } = (await renderApp()).services
  const { id } = await act(() => records.create("meal_records", { date, title: "Stew" }))
  await navigate("MealEditor", { mealId: id })
  await act(() => records.update("meal_records", id, { note: "From the tablet" }))
  await fillField(TITLE, "Beef stew")
  await saveMeal()
  expect(records.get("meal_records", id)).toMatchObject({
    title: "Beef stew",
    note: "From the tablet",
  })
})

test("an edit of a meal that was deleted meanwhile is still saved", async () => {
  const { records } = (await renderApp()).services
  const { id } = await act(() => records.create("meal_records", { date, title: "Stew" }))
  await navigate("MealEditor", { mealId: id })
  await fillField("Note", "Needs more salt")
  await act(() => records.remove("meal_records", [id]))
  await saveMeal()
  expect(records.list("meal_records")).toMatchObject([{ note: "Needs more salt" }])
})

describe("photos", () => {
  test("one from the camera and then one from the library are both kept", async () => {
    const { records } = await renderEditor()
    await addPhoto("Take a photo")
    await pressButton("Take the photo")
    await addPhoto("Choose from library")
    await screen.findByRole("button", { name: "View photo 2 of 2" })
    await saveMeal()
    expect(records.list("meal_records")[0]?.photoUrls).toHaveLength(2)
  })

  test("a file that is not an image is reported and the others are added", async () => {
    const { device } = await renderEditor()
    device.photoLibrary.selectedUris = ["notes.pdf", "dinner.jpg"]
    device.imageEditor.unreadableUris = ["notes.pdf"]
    await addPhoto("Choose from library")
    expect(await screen.findByRole("button", { name: "View photo 1 of 1" })).toBeOnTheScreen()
    expect(screen.getByText(/isn’t a picture we can read/)).toBeOnTheScreen()
  })

  test("a full disk is reported", async () => {
    const { device } = await renderEditor()
    device.mediaFiles.isFull = true
    await addPhoto("Choose from library")
    expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen()
  })

  test.each(["Take a photo", "Choose from library"])(
    "denied access to %j offers the settings",
    async (source) => {
      const { device } = await renderEditor()
      device.camera.isPermissionGranted = false
      device.photoLibrary.isAccessible = false
      await addPhoto(source)
      await pressButton("Open settings")
      expect(device.system.settingsOpenCount).toBe(1)
    },
  )

  test("a tap opens the viewer at that photo", async () => {
    await renderApp()
    await navigate("MealEditor", { initialFields: { photoUrls: ["/media/a", "/media/b"] } })
    await pressButton("View photo 2 of 2")
    expect(await screen.findByRole("heading", { name: "2 of 2" })).toBeOnTheScreen()
  })
})
