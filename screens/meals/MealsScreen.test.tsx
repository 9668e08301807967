import { act, screen } from "@testing-library/react-native"

import { fillField, pressButton, pressControl, setSwitch } from "@/tests/controls"
import { getCurrentRoute, navigate, openTab, renderApp } from "@/tests/renderApp"

const date = "2026-03-10"
const VISIT = { date, kind: "out", title: "Beef pho", restaurantName: "Little Hanoi" } as const

async function renderMeals(...fieldsList) {
  const { records } = (await renderApp()).services
  const meals = await act(() => records.createMany("meal_records", fieldsList))
  await openTab("Meals")
  return { records, meals }
}

describe("the timeline", () => {
  test("leads to the editor when it is empty", async () => {
    await renderMeals()
    await pressButton("Log your first meal")
    expect(getCurrentRoute()?.name).toBe("MealEditor")
  })

  test("totals the month and numbers repeated cooks", async () => {
    const stew = { date, title: "Stew", recipeId: "stew" }
    await renderMeals(stew, stew, VISIT)
    expect(await screen.findByText("2 at home · 1 out")).toBeOnTheScreen()
    expect(screen.getByText("2nd time")).toBeOnTheScreen()
  })

  test("is narrowed by a search", async () => {
    await renderMeals({ date, title: "Stew" }, VISIT)
    await pressButton("Search")
    await fillField("Search dish, place or note", "hanoi")
    expect(await screen.findByText("Beef pho")).toBeOnTheScreen()
    expect(screen.queryByText("Stew")).toBeNull()
  })
})

describe("a meal", () => {
  test("comes back when its deletion is undone", async () => {
    const { records } = await renderMeals(VISIT)
    await pressButton(/^Beef pho/)
    await pressButton("More options")
    await pressButton("Delete meal")
    await screen.findByText("No meals yet")
    await pressButton("Undo")
    expect(records.list("meal_records")).toHaveLength(1)
  })

  test("opens the recipe editor prefilled", async () => {
    await renderMeals(VISIT)
    await pressButton(/^Beef pho/)
    await pressButton("Make it a recipe")
    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Beef pho")
  })

  test("can be logged again without its date or note", async () => {
    const { records } = await renderMeals({ ...VISIT, note: "Too salty" })
    await pressButton(/^Beef pho/)
    await pressButton("Had it again")
    await pressButton("Save meal")
    await screen.findByText("Meal saved")
    const repeat = records.list("meal_records").find((meal) => meal.date !== date)
    expect(repeat).toMatchObject({ title: "Beef pho", restaurantName: "Little Hanoi", note: "" })
  })

  test("keeps its title when its recipe is deleted", async () => {
    await renderMeals({ date, title: "Stew", recipeId: "deleted" })
    await pressButton(/^Stew/)
    expect(await screen.findByRole("heading", { name: "Stew" })).toBeOnTheScreen()
    expect(screen.getByText(/no longer available/)).toBeOnTheScreen()
  })

  test("says so when it is deleted while open", async () => {
    const { records, meals } = await renderMeals(VISIT)
    await navigate("MealDetail", { mealId: meals[0].id })
    await act(() => records.remove("meal_records", [meals[0].id]))
    expect(screen.getByText("This meal is gone")).toBeOnTheScreen()
  })
})

describe("places", () => {
  test("are filtered by the revisit flag", async () => {
    await renderMeals({ ...VISIT, wantRevisit: true }, { ...VISIT, restaurantName: "Ume" })
    await pressControl("tab", "Places")
    await pressControl("radio", "Want to revisit 1")
    expect(screen.getByText("Little Hanoi")).toBeOnTheScreen()
    expect(screen.queryByText("Ume")).toBeNull()
  })

  test("are marked to revisit on their latest meal", async () => {
    const { records, meals } = await renderMeals(VISIT, { ...VISIT, date: "2026-01-05" })
    await pressControl("tab", "Places")
    await pressButton(/^Little Hanoi, 2 visits/)
    await setSwitch("Want to revisit", true)
    const flags = meals.map(({ id }) => records.get("meal_records", id)?.wantRevisit)
    expect(flags).toEqual([true, false])
  })
})
