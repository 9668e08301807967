import { act, fireEvent, screen } from "@testing-library/react-native"

import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"
import { setDefaultGroupId } from "@/stores/defaultGroup"
import { buildGroup } from "@/tests/buildGroup"
import { fillField, pressButton, pressControl } from "@/tests/controls"
import { signIn } from "@/tests/createTestServices"
import { navigate, openTab, renderApp } from "@/tests/renderApp"

const TODAY = "2027-03-10"

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) }))
afterEach(() => jest.useRealTimers())

const waitForRegrouping = () => act(() => jest.advanceTimersByTimeAsync(1500))
const listLabels = (role) =>
  screen.queryAllByRole(role).map(({ props }) => props.accessibilityLabel)

async function addItems(text) {
  await fillField("Add an item", text)
  await pressButton("Add to the list")
}

/** Opens the Plan tab with a stew for two planned today at four servings. */
async function renderPlan(section = "calendar") {
  const app = await renderApp()
  const { records } = app.services
  const ingredients = parseIngredientLines(["1 onion", "150 g rice"])
  const recipe = await act(() => records.create("recipes", { title: "Stew", ingredients }))
  const entryFields = {
    date: TODAY,
    type: "recipe",
    recipeId: recipe.id,
    text: "Stew",
    servings: 4,
  }
  const entry = await act(() => records.create("plan_entries", entryFields))
  await openTab("Plan", { section })
  return { ...app, records, recipe, entry }
}

async function renderGroupPlan() {
  const app = await renderPlan()
  const group = buildGroup()
  app.server.setHandler("GET /groups", () => [group])
  await act(() => signIn(app.services))
  await screen.findByRole("button", { name: "Showing: Only me" })
  return { ...app, group }
}

/** The server handles the next request at once; its response waits for the returned function. */
function holdNextResponse(network) {
  const { promise, resolve } = Promise.withResolvers()
  const sendRequest = network.fetch
  jest.spyOn(network, "fetch").mockImplementationOnce(async (request) => {
    const response = await sendRequest(request)
    await promise
    return response
  })
  return resolve
}

describe("calendar", () => {
  test("a recipe is found in the picker and planned", async () => {
    const { records } = await renderPlan()
    await act(() => records.create("recipes", { title: "Crème caramel" }))
    await navigate("PlanEntryEditor")
    await pressButton(/^Choose a recipe/)

    await fillField("Search title or ingredient", "creme")
    await pressButton(/^Crème caramel/)
    await pressButton("Add to plan")

    expect(records.list("plan_entries").map(({ text }) => text)).toEqual(["Stew", "Crème caramel"])
  })

  test("a note is added to the day that was tapped", async () => {
    const { records } = await renderPlan()

    await pressButton("Add to Friday 12")
    await pressControl("radio", "Note")
    await fillField("Dish or note", " Leftovers ")
    await pressButton("Add to plan")

    expect(records.list("plan_entries")[1]).toMatchObject({ date: "2027-03-12", text: "Leftovers" })
  })

  test("an entry without a recipe is not saved", async () => {
    await renderPlan()
    await navigate("PlanEntryEditor")

    await pressButton("Add to plan")

    expect(await screen.findByText("Choose a recipe, or switch to Note.")).toBeOnTheScreen()
  })

  test("editing keeps a change that another device made meanwhile", async () => {
    const { records, entry } = await renderPlan()
    await navigate("PlanEntryEditor", { entryId: entry.id })
    await act(() => records.update("plan_entries", entry.id, { date: "2027-03-13" }))

    await pressButton("More servings")
    await pressButton("Save")

    expect(records.list("plan_entries")).toMatchObject([{ date: "2027-03-13", servings: 5 }])
  })

  test("an entry moves to another day", async () => {
    await renderPlan()

    await pressButton("Options for Stew")
    await pressButton("Move to another day")
    await pressControl("radio", "Tomorrow")
    await pressButton("Move")

    expect(listLabels("radio")).toContain("Thursday 11 March, 1 planned")
  })

  test("one tap logs an entry as a meal", async () => {
    const { records, recipe } = await renderPlan()

    await pressButton("Log Stew as eaten")

    expect(records.list("meal_records")).toMatchObject([{ date: TODAY, recipeId: recipe.id }])
  })

  test("picking a day in the month shows its week", async () => {
    await renderPlan()

    await pressButton("March, show the whole month")
    await pressButton("Next month")
    await pressControl("radio", /^Friday 16 April/)

    expect(screen.getByRole("button", { name: "Add to Friday 16" })).toBeOnTheScreen()
  })

  test("shopping the week twice adds it once, at the planned servings", async () => {
    await renderPlan()

    await pressButton("Shop this week")
    await pressButton("Shop this week")

    await pressControl("tab", "Shopping")
    expect(listLabels("checkbox")).toEqual(["onion, 2", "rice, 300 g"])
  })

  test("shopping the week does not add what was bought and cleared", async () => {
    await renderPlan("shopping")
    await pressButton("Shop this week")
    await pressControl("checkbox", /^onion/)
    await pressControl("checkbox", /^rice/)
    await waitForRegrouping()
    await pressButton("Clear the checked items")

    await pressButton("Shop this week")

    expect(listLabels("checkbox")).toEqual([])
  })
})

describe("shopping list", () => {
  test("pasted lines become rows, and equal names merge", async () => {
    await renderPlan("shopping")

    await addItems("1 lemon\nmilk\n2 Lemon ")

    expect(listLabels("checkbox")).toEqual(["lemon, 3", "milk"])
  })

  test("text over the limit stays in the field, with the reason", async () => {
    await renderPlan("shopping")
    const text = "a".repeat(800)

    await addItems(text)

    expect(screen.getByText("Keep each item to 200 characters or fewer.")).toBeOnTheScreen()
    expect(screen.getByLabelText("Add an item")).toHaveDisplayValue(text)
  })

  test("a bulk add uses the shown servings and leaves out what is unticked", async () => {
    const { recipe } = await renderPlan("shopping")
    await navigate("AddToShopping", { recipeId: recipe.id, servings: 6 })

    await pressControl("checkbox", /^onion/)
    await pressButton("Add 1 item")

    expect(listLabels("checkbox")).toEqual(["rice, 450 g"])
  })

  test("an item that is checked and unchecked returns to its recipe", async () => {
    await renderPlan("shopping")
    await pressButton("Shop this week")
    await pressControl("checkbox", /^onion/)
    await waitForRegrouping()

    await pressControl("checkbox", /^onion/)
    await waitForRegrouping()

    const headings = screen.getAllByRole("heading").map(({ props }) => props.children)
    expect(headings).toEqual(["Plan", "Stew"])
  })

  test("three checks survive a late response to the first", async () => {
    const { services, device } = await renderPlan("shopping")
    await addItems("eggs\nmilk\ntea")
    await act(() => signIn(services))
    await act(() => services.sync.run())
    const releaseResponse = holdNextResponse(device.network)

    for (const name of ["eggs", "milk", "tea"]) await pressControl("checkbox", name)
    releaseResponse()
    await act(() => services.sync.run())

    expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(3)
  })

  test("editing a merged row replaces its records with one", async () => {
    const { records } = await renderPlan("shopping")
    await addItems("1 lemon\n2 lemon")

    await pressButton("Edit lemon")
    await fillField("Quantity", "５")
    await pressButton("Save")

    expect(records.list("shopping_items")).toMatchObject([{ name: "lemon", quantity: 5 }])
  })

  test("removing a recipe leaves what was added by hand", async () => {
    await renderPlan("shopping")
    await pressButton("Shop this week")
    await addItems("1 onion")

    await pressButton("Remove Stew from the list")

    expect(listLabels("checkbox")).toEqual(["onion, 1"])
  })

  test("the list is shared as text", async () => {
    const { device } = await renderPlan("shopping")
    await pressButton("Shop this week")

    await pressButton("Share the list")

    expect(device.sharing.sharedTexts).toEqual(["Stew:\n- 2 onion\n- 300 g rice"])
  })
})

describe("shopping for the week", () => {
  test("changing an entry's servings changes what is left to buy", async () => {
    const { records, entry } = await renderPlan()
    await pressButton("Shop this week")
    await navigate("PlanEntryEditor", { entryId: entry.id })

    await pressButton("Fewer servings")
    await pressButton("Save")

    expect(records.list("shopping_items").map(({ quantity }) => quantity)).toEqual([1.5, 230])
  })

  test("an entry that was eaten is not bought", async () => {
    const { records, recipe } = await renderPlan()
    await act(() => records.create("meal_records", { date: TODAY, recipeId: recipe.id }))

    await pressButton("Shop this week")

    expect(records.list("shopping_items")).toEqual([])
  })
})

describe("groups", () => {
  test("eating an entry of the user's own plan shares nothing with the default group", async () => {
    const { records, group } = await renderGroupPlan()
    await act(() => setDefaultGroupId(group.id))
    await openTab("Home")

    await pressButton("Log Stew as eaten")

    expect(records.list("meal_records")).toMatchObject([{ groupIds: [] }])
  })

  test("a new member's Home shows what another member planned", async () => {
    const { records, recipe, entry, group, server, services } = await renderGroupPlan()
    await act(() => records.remove("recipes", [recipe.id]))
    await act(() => records.remove("plan_entries", [entry.id]))
    const partnerEntry = {
      ...entry,
      id: "partner-entry",
      type: "text",
      recipeId: null,
      text: "Tacos",
    }
    server.sync.setRecord("plan_entries", partnerEntry.id, {
      ...partnerEntry,
      groupId: group.id,
      addedBy: "partner",
    })
    await act(() => services.sync.run())

    await openTab("Home")

    expect(await screen.findByText("Tacos")).toBeOnTheScreen()
  })

  test("a phone that has no default group yet offers to choose one", async () => {
    await renderGroupPlan()
    await openTab("Home")

    await pressButton("Choose what to share")

    expect(await screen.findByText("Share with Family by default?")).toBeOnTheScreen()
  })

  test.each([
    [false, "private"],
    [true, "group"],
  ])("planning a private recipe with sharing %s leaves it %s", async (isShared, visibility) => {
    const { records, recipe, group } = await renderGroupPlan()
    await navigate("PlanEntryEditor", { initialFields: { recipeId: recipe.id, groupId: group.id } })

    await fireEvent(screen.getByLabelText("Share this recipe with Family"), "valueChange", isShared)
    await pressButton("Add to plan")

    expect(records.get("recipes", recipe.id).visibility).toBe(visibility)
  })

  test("moving to a group leaves past entries in the user's own plan", async () => {
    const { records, group } = await renderGroupPlan()
    await act(() =>
      records.create("plan_entries", { date: "2027-03-09", type: "text", text: "Soup" }),
    )

    await pressButton("Showing: Only me")
    await pressButton("Move mine to Family")
    await pressButton("Move them")
    await screen.findByText("Moved to Family")

    const owners = records.list("plan_entries").map(({ text, groupId }) => [text, groupId])
    expect(Object.fromEntries(owners)).toEqual({ Soup: null, Stew: group.id })
  })
})
