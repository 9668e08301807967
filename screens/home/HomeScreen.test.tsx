import { act, screen } from "@testing-library/react-native"

import { pressButton } from "@/tests/controls"
import { getCurrentRoute, navigate, renderApp } from "@/tests/renderApp"

const TODAY = "2027-03-10"

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 23, 50) }))
afterEach(() => jest.useRealTimers())

/** Renders the app with one recipe, cooked on each of `mealDates`. */
async function renderWithRecipe(mealDates = []) {
  const { records } = (await renderApp()).services
  const recipe = await act(() => records.create("recipes", { title: "Lasagne" }))
  const meals = mealDates.map((date) => ({ date, recipeId: recipe.id, title: recipe.title }))
  await act(() => records.createMany("meal_records", meals))
  return { records, recipe }
}

test("a fresh install leads to a first meal", async () => {
  await renderApp()

  await pressButton(/^Log your first meal/)

  expect(getCurrentRoute()?.name).toBe("MealEditor")
})

test("the checklist can be hidden", async () => {
  await renderApp()

  await pressButton("Hide the checklist")

  expect(screen.queryByText("Get started")).toBeNull()
})

test("Home shows the new day's plan after midnight", async () => {
  const { records } = await renderWithRecipe()
  await act(() =>
    records.create("plan_entries", { date: "2027-03-11", type: "text", text: "Tacos" }),
  )

  jest.setSystemTime(new Date(2027, 2, 11, 0, 1))
  await act(() => jest.advanceTimersByTimeAsync(30_000))

  expect(screen.getByText("Thursday 11 March")).toBeOnTheScreen()
  expect(screen.getByText("Tacos")).toBeOnTheScreen()
})

test("a recipe not cooked for 60 days is in the strip and in the full list", async () => {
  await renderWithRecipe(["2027-01-09"])
  expect(screen.getByRole("button", { name: "Lasagne, Last cooked 60 days ago" })).toBeOnTheScreen()

  await pressButton("See all, It’s been a while")

  expect(screen.getByText("Lasagne")).toBeOnTheScreen()
})

test("one tap adds a suggestion to today's plan", async () => {
  const { records, recipe } = await renderWithRecipe(["2027-02-01", "2027-02-08"])
  await pressButton("Can’t decide?")

  await pressButton("Add Lasagne to today’s plan. You’ve cooked this 2 times")

  expect(records.list("plan_entries")).toMatchObject([{ date: TODAY, recipeId: recipe.id }])
})

test.each(["Undo", "Remove Lasagne from today’s plan"])(
  "%s takes a suggestion back",
  async (name) => {
    const { records } = await renderWithRecipe()
    await navigate("Suggestions")
    await pressButton(/^Add Lasagne/)

    await pressButton(name)

    expect(records.list("plan_entries")).toEqual([])
  },
)
