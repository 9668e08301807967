import { act, fireEvent, screen, userEvent } from "@testing-library/react-native"

import { pressButton } from "@/tests/controls"
import { getCurrentRoute, navigate, openTab, renderApp } from "@/tests/renderApp"

const PAGE_URL = "https://example.com/soup"

async function renderRecipeList() {
  const app = await renderApp()
  await act(() => {
    const [soup] = app.services.records.createMany("recipes", [
      { title: "Miso soup", tags: ["Quick"] },
      { title: "Crème caramel" },
    ])
    app.services.records.create("meal_records", { date: "2020-01-01", recipeId: soup!.id })
  })
  await openTab("Recipes")
  return app
}

function listShownTitles() {
  return screen.queryAllByText(/^(Miso soup|Crème caramel)$/).map(({ children }) => children[0])
}

async function submitLink(address: string) {
  await navigate("LinkImport")
  await fireEvent.changeText(screen.getByLabelText("Link to the recipe"), address)
  await pressButton("Get the recipe")
}

describe("the recipe list", () => {
  test("offers the ways to create a recipe when it is empty", async () => {
    await renderApp()
    await openTab("Recipes")

    await pressButton(/^From a link/)

    expect(getCurrentRoute()?.name).toBe("LinkImport")
  })

  test("shows only the recipes that match the search", async () => {
    await renderRecipeList()

    await fireEvent.changeText(screen.getByLabelText("Search title or ingredient"), "creme")

    expect(listShownTitles()).toEqual(["Crème caramel"])
  })

  test("offers to start a recipe that the search did not find", async () => {
    await renderRecipeList()
    await fireEvent.changeText(screen.getByLabelText("Search title or ingredient"), "Paella")

    await pressButton("Start a recipe with this name")

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Paella")
  })

  test.each(["Tried 1", "Quick 1"])("is narrowed by the filter %s", async (name) => {
    await renderRecipeList()
    await pressButton("Filter and sort")

    await userEvent.press(screen.getByRole("checkbox", { name }))
    await pressButton("Show 1 recipe")

    expect(listShownTitles()).toEqual(["Miso soup"])
  })

  test("explains a source that has no recipes", async () => {
    await renderRecipeList()

    await userEvent.press(screen.getByRole("radio", { name: "Arranged 0" }))

    expect(screen.getByText("No arrangements yet")).toBeOnTheScreen()
  })
})

describe("importing from a link", () => {
  test("keeps the recipe when its photo cannot be downloaded", async () => {
    const { device, services } = await renderApp()
    const recipe = {
      "@type": "Recipe",
      name: "Soup",
      image: "/soup.jpg",
      recipeIngredient: ["2 leeks"],
    }
    device.pageFetcher.pages[PAGE_URL] =
      `<script type="application/ld+json">${JSON.stringify(recipe)}</script>`
    device.pageFetcher.downloadPhoto = () => Promise.reject(new Error("Download failed"))

    await submitLink(PAGE_URL)

    expect(await screen.findByText("The page’s photo couldn’t be saved.")).toBeOnTheScreen()
    expect(services.records.list("recipes")).toMatchObject([{ title: "Soup", photoUrls: [] }])
  })

  test("offers pasting the text of a page without a recipe", async () => {
    const { device } = await renderApp()
    device.pageFetcher.pages[PAGE_URL] = "<p>Hello</p>"
    await submitLink(PAGE_URL)

    await userEvent.press(await screen.findByRole("button", { name: "Paste its text instead" }))

    expect(getCurrentRoute()?.name).toBe("TextImport")
  })

  test("pastes only the address of a shared text", async () => {
    const { device } = await renderApp()
    await device.clipboard.writeText(`Leek soup ${PAGE_URL}`)
    await navigate("LinkImport")

    await pressButton("Paste")

    expect(screen.getByLabelText("Link to the recipe")).toHaveDisplayValue(PAGE_URL)
  })

  test("refuses text that is not an address", async () => {
    await renderApp()

    await submitLink("leek soup")

    expect(screen.getByText(/^Enter a web address/)).toBeOnTheScreen()
  })

  test("aborts the request on Cancel", async () => {
    const { device } = await renderApp()
    const fetchPage = jest
      .spyOn(device.pageFetcher, "fetchPage")
      .mockReturnValue(new Promise(() => {}))
    await submitLink(PAGE_URL)

    await pressButton("Cancel")

    expect(fetchPage.mock.calls[0]?.[1].aborted).toBe(true)
  })
})
