import { act, screen, userEvent, waitFor } from "@testing-library/react-native"

import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"
import { buildRecord } from "@/tests/buildRecord"
import { pressButton } from "@/tests/controls"
import { signIn } from "@/tests/createTestServices"
import { getCurrentRoute, navigate, renderApp } from "@/tests/renderApp"

const FIELDS = {
  title: "Leek pie",
  ingredients: parseIngredientLines(["200 g flour", "Filling:", "2 leeks"]),
  steps: ["Sift the flour."],
  sourceUrl: "https://example.com/pie",
}

async function renderDetail(cookDates: string[] = []) {
  const app = await renderApp()
  const { records } = app.services
  const { id: recipeId } = await act(async () => records.create("recipes", FIELDS))
  const meals = await act(async () =>
    records.createMany(
      "meal_records",
      cookDates.map((date) => ({ date, recipeId })),
    ),
  )
  await navigate("RecipeDetail", { recipeId })
  return { ...app, records, recipeId, meals }
}

describe("Cooked it", () => {
  test("logs a home meal of the recipe, with a haptic", async () => {
    const { records, recipeId, device } = await renderDetail()

    await pressButton("Cooked it")

    expect(records.list("meal_records")).toMatchObject([
      { kind: "home", recipeId, title: "Leek pie" },
    ])
    expect(device.haptics.played).toEqual(["success"])
  })

  test("can be undone", async () => {
    await renderDetail()
    await pressButton("Cooked it")

    await pressButton("Undo")

    expect(screen.getByText("Not cooked yet")).toBeOnTheScreen()
  })

  test("offers to add a photo to the new meal", async () => {
    const { records } = await renderDetail()
    await pressButton("Cooked it")

    await pressButton("Add photo")

    expect(getCurrentRoute()).toMatchObject({
      name: "MealEditor",
      params: { mealId: records.list("meal_records")[0]?.id },
    })
  })

  test("celebrates a new label", async () => {
    const { device } = await renderDetail(["2020-04-01", "2020-04-09"])

    await pressButton("Cooked it")

    expect(device.system.announcements).toContain("It’s in your repertoire!")
  })
})

test("deleting the latest meal restores the earlier count and date", async () => {
  const { records, meals } = await renderDetail(["2020-04-01", "2020-04-09"])

  await act(() => records.remove("meal_records", [meals[1]!.id]))

  expect(screen.getByText("Cooked once · last on 1 April 2020")).toBeOnTheScreen()
})

test("planning a recipe for a past day does not count as cooking it", async () => {
  const { records, recipeId } = await renderDetail()

  await act(
    () => void records.create("plan_entries", { date: "2020-04-01", type: "recipe", recipeId }),
  )

  expect(screen.getByText("Not cooked yet")).toBeOnTheScreen()
})

test("shopping starts from the shown servings", async () => {
  const { recipeId } = await renderDetail()
  await pressButton("More servings")

  await pressButton("Add to shopping list")

  expect(getCurrentRoute()).toMatchObject({
    name: "AddToShopping",
    params: { recipeId, servings: 3 },
  })
})

test("cooking starts from the shown servings", async () => {
  await renderDetail()
  await pressButton("More servings")

  await pressButton("Start cooking")

  expect(getCurrentRoute()?.name).toBe("Cooking")
  expect(await screen.findByText("300 g")).toBeOnTheScreen()
})

test("an ingredient links to its seasonal entry", async () => {
  await renderDetail()

  await pressButton("leeks: season and storage")

  expect(getCurrentRoute()?.name).toBe("SeasonalDetail")
})

test("the source link opens the original page", async () => {
  const { device } = await renderDetail()

  await pressButton(/^example.com/)

  expect(device.system.openedUrls).toEqual([FIELDS.sourceUrl])
})

test("a deleted recipe comes back with Undo", async () => {
  const { records } = await renderDetail()
  await pressButton("More options")
  await userEvent.press(await screen.findByRole("button", { name: "Delete" }))

  await userEvent.press(await screen.findByRole("button", { name: "Undo" }))

  expect(records.list("recipes")).toHaveLength(1)
})

test("somebody else's recipe cannot be edited", async () => {
  const { services, server } = await renderApp()
  const recipe = buildRecord("recipes", { ...FIELDS, ownerId: "ken", visibility: "group" })
  server.sync.setRecord("recipes", recipe.id, { ...recipe })
  await act(() => signIn(services))

  await navigate("RecipeDetail", { recipeId: recipe.id })

  expect(screen.getByRole("button", { name: "Cooked it" })).toBeOnTheScreen()
  expect(screen.queryByRole("button", { name: "Edit" })).toBeNull()
})

describe("sharing", () => {
  async function selectMenuItem(name: string) {
    await pressButton("More options")
    await userEvent.press(await screen.findByRole("button", { name }))
  }

  test("as text uses the shown servings", async () => {
    const { device } = await renderDetail()
    await pressButton("More servings")

    await selectMenuItem("Share as text")

    await waitFor(() =>
      expect(device.sharing.sharedTexts).toEqual([expect.stringContaining("300 g flour")]),
    )
  })

  test("as a PDF names the file after the recipe", async () => {
    const { device } = await renderDetail()

    await selectMenuItem("Share as PDF")

    await waitFor(() =>
      expect(device.sharing.sharedFiles).toEqual([
        { fileUri: "file:///cache/Leek pie.pdf", mimeType: "application/pdf" },
      ]),
    )
  })

  test("on paper embeds the first photo", async () => {
    const { device, services, records, recipeId } = await renderDetail()
    await act(async () => {
      const photoUrl = await services.media.addBytes(Uint8Array.of(0xff, 0xd8, 0xff), "photo")
      records.update("recipes", recipeId, { photoUrls: [photoUrl] })
    })

    await selectMenuItem("Print")

    await waitFor(() =>
      expect(device.printer.documents).toEqual([
        expect.stringContaining('"data:image/jpeg;base64,/9j/"'),
      ]),
    )
  })

  test("reports a failure to print", async () => {
    const { device } = await renderDetail()
    device.printer.print = () => Promise.reject(new Error("No print service"))

    await selectMenuItem("Print")

    expect(await screen.findByText("That didn’t work. Please try again.")).toBeOnTheScreen()
  })
})
