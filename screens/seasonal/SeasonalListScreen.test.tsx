import { act, screen } from "@testing-library/react-native"

import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"
import { fillField, pressButton, pressControl } from "@/tests/controls"
import { navigate, renderApp } from "@/tests/renderApp"

const SEARCH = "Search an ingredient"

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 4, 10, 12) }))
afterEach(() => jest.useRealTimers())

async function renderList() {
  const app = await renderApp()
  await navigate("SeasonalList")
  return app
}

test("an unknown ingredient has no data, and is not called out of season", async () => {
  await renderList()
  await fillField(SEARCH, "durian")
  expect(await screen.findByText("No data for “durian”")).toBeOnTheScreen()
  expect(screen.queryByText("Out of season")).toBeNull()
})

test("a search ignores the category filter", async () => {
  await renderList()
  await pressControl("radio", "Mushrooms")
  await fillField(SEARCH, "アスパラ")
  expect(
    await screen.findByRole("button", { name: "Asparagus, In season, Apr to Jun" }),
  ).toBeOnTheScreen()
})

test("the months follow the chosen region", async () => {
  await renderApp()
  await navigate("SeasonalDetail", { ingredientId: "asparagus" })
  await pressButton("Season region: US and Europe")
  await pressButton("Southern hemisphere")
  expect(await screen.findByText("Sep to Dec")).toBeOnTheScreen()
  expect(screen.getByText("Out of season")).toBeOnTheScreen()
})

test("an entry lists the user's recipes that use it", async () => {
  const { records } = (await renderList()).services
  const ingredients = parseIngredientLines(["2 eggplants"])
  await act(() => records.create("recipes", { title: "Moussaka", ingredients }))
  await fillField(SEARCH, "aubergine")
  await pressButton(/^Aubergine/)
  expect(await screen.findByRole("button", { name: /^Moussaka/ })).toBeOnTheScreen()
})
