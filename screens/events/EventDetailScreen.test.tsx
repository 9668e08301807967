import { act, screen } from "@testing-library/react-native"

import { buildGroup, OTHER_MEMBER } from "@/tests/buildGroup"
import { buildRecord } from "@/tests/buildRecord"
import { fillField, pressButton, pressControl } from "@/tests/controls"
import { getCurrentRoute, navigate, openTab, renderApp } from "@/tests/renderApp"
import { renderGroupApp } from "@/tests/renderGroupApp"

beforeEach(() => jest.useFakeTimers({ now: new Date(2029, 1, 20, 12) }))
afterEach(() => jest.useRealTimers())

/** Renders the app with a yearly event on each date, each with one meal named after its year. */
async function renderEvents(...dates) {
  const { records } = (await renderApp()).services
  const events = await act(() =>
    records.createMany(
      "events",
      dates.map((date) => ({ title: "Anniversary", date, yearly: true })),
    ),
  )
  const meals = await act(() =>
    records.createMany(
      "meal_records",
      events.map(({ id, date }) => ({ date, eventId: id, title: `Cake of ${date.slice(0, 4)}` })),
    ),
  )
  return { records, events, meals }
}

test("28 February lists the meals of 29 February as last year's", async () => {
  const { events } = await renderEvents("2029-02-28", "2028-02-29")
  await navigate("EventDetail", { eventId: events[0].id })
  expect(await screen.findByText("Last year")).toBeOnTheScreen()
  expect(screen.getByText("Cake of 2028")).toBeOnTheScreen()
})

test("an earlier year's meal is planned again on this year's date", async () => {
  const { events } = await renderEvents("2029-02-28", "2026-02-27")
  await navigate("EventDetail", { eventId: events[0].id })
  await pressButton("Plan Cake of 2026 again")
  expect(getCurrentRoute()).toMatchObject({
    name: "PlanEntryEditor",
    params: { initialFields: { date: "2029-02-28", text: "Cake of 2026" } },
  })
})

test("Home's reminder leads to creating this year's event", async () => {
  const { records } = await renderEvents("2028-02-25")
  await pressButton(/^Anniversary is in 5 days/)
  await pressButton("Create this year’s")
  await pressButton("Save event")
  await screen.findByText("Last year")
  expect(records.list("events")).toContainEqual(expect.objectContaining({ date: "2029-02-25" }))
})

test("a new event needs a title", async () => {
  await renderEvents()
  await openTab("Meals", { section: "events" })
  await pressButton("Create your first event")
  await pressButton("Save event")
  expect(await screen.findByText("Give the event a name.")).toBeOnTheScreen()
})

test("a logged meal is linked from the event", async () => {
  const { records, events } = await renderEvents("2029-02-10")
  const meal = await act(() =>
    records.create("meal_records", { date: "2029-02-10", title: "Soup" }),
  )
  await navigate("EventDetail", { eventId: events[0].id })
  await pressButton("Add meal")
  await pressButton("Choose from meals you logged")
  await pressControl("checkbox", /^Soup/)
  await pressButton("Save event")
  await screen.findByText("Event saved")
  expect(records.get("meal_records", meal.id)?.eventId).toBe(events[0].id)
})

test("deleting an event keeps its meals", async () => {
  const { records } = await renderEvents("2029-02-10")
  await openTab("Meals", { section: "events" })
  await pressButton(/^Anniversary, /)
  await pressButton("More options")
  await pressButton("Delete event")
  await screen.findByText("No events yet")
  expect(records.list("meal_records")).toHaveLength(1)
})

test("a search that matches no event says so", async () => {
  await renderEvents("2029-02-10")
  await openTab("Meals", { section: "events" })
  await pressButton("Search")
  await fillField("Search events", "picnic")
  expect(await screen.findByText("Nothing found")).toBeOnTheScreen()
})

test("another member's event shows their meals and cannot be edited", async () => {
  const { server, services } = await renderGroupApp()
  const fields = { date: "2029-02-10", ownerId: OTHER_MEMBER.id, groupIds: [buildGroup().id] }
  const event = buildRecord("events", { ...fields, title: "Picnic" })
  const meal = buildRecord("meal_records", { ...fields, title: "Onigiri" })
  server.sync.setRecord("events", event.id, { ...event })
  server.setHandler("GET /events/{id}/meals", () => [
    { ...meal, authorName: "Ken", groupId: buildGroup().id },
  ])
  await act(() => services.sync.run())
  await navigate("EventDetail", { eventId: event.id })
  expect(await screen.findByText("Onigiri")).toBeOnTheScreen()
  expect(screen.queryByRole("button", { name: "More options" })).toBeNull()
})
