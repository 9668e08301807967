import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"

import { createErrorResponse } from "@/dev/fakes/network"
import type { ChatMessage, DishRequest, SharedMeal } from "@/services/groups/types"
import { buildGroup, OTHER_MEMBER } from "@/tests/buildGroup"
import { pressButton } from "@/tests/controls"
import { TEST_ACCOUNT } from "@/tests/createTestServices"
import { getCurrentRoute, navigate } from "@/tests/renderApp"
import { renderGroupApp } from "@/tests/renderGroupApp"

const groupId = buildGroup().id

describe("meals", () => {
  const MEAL: SharedMeal = {
    id: "meal-1",
    groupId,
    ownerId: OTHER_MEMBER.id,
    authorName: "Ken",
    date: "2026-03-10",
    createdAt: "2026-03-10T12:00:00Z",
    kind: "home",
    title: "Carbonara",
    recipeId: null,
    photoUrls: [],
    note: "",
    restaurantName: null,
  }

  async function openFeed(getPage: (cursor: string | null) => unknown) {
    const app = await renderGroupApp()
    app.server.setHandler("GET /groups/{id}/feed", ({ query }) => getPage(query.get("cursor")))
    await navigate("Group", { groupId })
    return app
  }

  it("shows a meal when the server announces it", async () => {
    const items: SharedMeal[] = []
    const { server } = await openFeed(() => ({ items, nextCursor: null }))
    await screen.findByText("Nothing on the table yet")

    items.push(MEAL)
    await act(() => server.emitServerEvent("feed:update", { groupId }))

    expect(await screen.findByText(/^Ken cooked · /)).toBeOnTheScreen()
  })

  it("loads the next page at the end of the list", async () => {
    const olderMeal = { ...MEAL, id: "meal-2", title: "Stew" }

    await openFeed((cursor) =>
      cursor ? { items: [olderMeal], nextCursor: null } : { items: [MEAL], nextCursor: "next" },
    )

    expect(await screen.findByText("Stew")).toBeOnTheScreen()
  })

  it("retries after an error", async () => {
    const responses = [createErrorResponse(503, "service_unavailable")]
    await openFeed(() => responses.pop() ?? { items: [MEAL], nextCursor: null })

    await pressButton("Retry")

    expect(await screen.findByText("Carbonara")).toBeOnTheScreen()
  })

  it("keeps the last meals on screen, with the badge, while offline", async () => {
    const { server } = await openFeed(() => ({ items: [MEAL], nextCursor: null }))
    await screen.findByText("Carbonara")

    await act(() => server.setConnected(false))

    expect(await screen.findByText("Offline")).toBeOnTheScreen()
    expect(screen.getByText("Carbonara")).toBeOnTheScreen()
  })

  it("reports another member's meal", async () => {
    await openFeed(() => ({ items: [MEAL], nextCursor: null }))

    await pressButton("Options for Carbonara")
    await pressButton("Report meal")

    await waitFor(() =>
      expect(getCurrentRoute()?.params).toEqual({ targetType: "meal", targetId: MEAL.id }),
    )
  })

  it("lists another member's meal on Home", async () => {
    const { server } = await renderGroupApp()
    server.setHandler("GET /feed/recent", () => [MEAL])

    await act(() => server.emitServerEvent("feed:update", { groupId }))

    expect(await screen.findByText("Ken cooked Carbonara")).toBeOnTheScreen()
  })
})

describe("requests", () => {
  function buildRequest(userId: string): DishRequest {
    const createdAt = new Date().toISOString()
    return { id: userId, groupId, userId, dishName: "Gyoza", normalizedName: "gyoza", createdAt }
  }

  async function openRequests(userIds: string[]) {
    const app = await renderGroupApp()
    const requests = userIds.map(buildRequest)
    app.server.setHandler("GET /groups/{id}/requests", () => requests)
    app.server.setHandler("POST /groups/{id}/requests", () =>
      requests.push(buildRequest(TEST_ACCOUNT.id)),
    )
    app.server.setHandler("DELETE /groups/{id}/requests/{id}", () => requests.pop())
    await navigate("Group", { groupId, section: "requests" })
    return app
  }

  it("lists a new request and clears the field", async () => {
    await openRequests([])

    await fireEvent.changeText(await screen.findByLabelText("Dish to request"), "Gyoza")
    await pressButton("Request")

    expect(await screen.findByRole("button", { name: "Withdraw, Gyoza" })).toBeOnTheScreen()
    await waitFor(() => expect(screen.queryByDisplayValue("Gyoza")).toBeNull())
  })

  it("shows who also wants a dish after Me too", async () => {
    await openRequests([OTHER_MEMBER.id])

    await pressButton("Me too, Gyoza")

    expect(await screen.findByText("Ken also wants this")).toBeOnTheScreen()
  })

  it("withdraws the user's request", async () => {
    await openRequests([TEST_ACCOUNT.id])

    await pressButton("Withdraw, Gyoza")

    expect(await screen.findByText("No requests yet")).toBeOnTheScreen()
  })

  it("plans a requested dish in the group, with the recipe of that name", async () => {
    const { services } = await openRequests([OTHER_MEMBER.id])
    await act(() => void services.records.create("recipes", { title: "GYOZA" }))

    await pressButton(/^Gyoza, Ken/)
    await pressButton("Add to plan")

    await waitFor(() =>
      expect(getCurrentRoute()?.params).toMatchObject({
        initialFields: { groupId, type: "recipe", text: "GYOZA" },
      }),
    )
  })
})

describe("chat", () => {
  function buildMessage(sequence: number, text = `Message ${sequence}`): ChatMessage {
    const author = { userId: OTHER_MEMBER.id, authorName: "Ken" }
    return { ...author, id: text, groupId, sequence, text, createdAt: "2026-03-10T12:00:00Z" }
  }

  /** `messages` is the server's history, newest first. */
  async function openChat(group = buildGroup()) {
    const app = await renderGroupApp([group])
    const messages = [buildMessage(1)]
    const getPosition = () => ({ latestSequence: messages.length })
    app.server.setHandler("GET /groups/{id}/messages", () => ({
      ...getPosition(),
      items: messages,
      nextBefore: null,
    }))
    app.server.setSocketHandler("group:join", () => ({ ok: true, data: getPosition() }))
    await navigate("Group", { groupId, section: "chat" })
    await screen.findByText("Message 1")
    return { ...app, messages }
  }

  async function sendText(text: string) {
    await fireEvent.changeText(screen.getByLabelText("Message"), text)
    await pressButton("Send")
  }

  afterEach(() => jest.useRealTimers())

  it("shows a sent message once, although the server also broadcasts it", async () => {
    const { server } = await openChat()
    const message = buildMessage(2, "Hello")
    server.setSocketHandler("chat:send", () => {
      server.emitServerEvent("chat:message", message)
      return { ok: true, data: message }
    })

    await sendText("Hello")

    await waitFor(() => expect(screen.queryByDisplayValue("Hello")).toBeNull())
    expect(await screen.findAllByText("Hello")).toHaveLength(1)
  })

  it("keeps a failed message, and retries it with the same key", async () => {
    const { server } = await openChat()
    server.setSocketHandler("chat:send", () => Promise.reject(new Error("timed out")))
    await sendText("Hello")
    await screen.findByText(/^Not sent/)

    await pressButton("Send")

    const listSends = () => server.emittedEvents.filter(({ event }) => event === "chat:send")
    await waitFor(() => expect(listSends()).toHaveLength(2))
    expect(listSends()[1]).toEqual(listSends()[0])
    expect(screen.getByDisplayValue("Hello")).toBeOnTheScreen()
  })

  it("names the limit of a message that is too long", async () => {
    await openChat()

    await fireEvent.changeText(screen.getByLabelText("Message"), "🍙".repeat(1001))

    expect(screen.getByText(/^1001 of 1000 characters/)).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled()
  })

  it("is disabled while offline", async () => {
    const { server } = await openChat()
    await fireEvent.changeText(screen.getByLabelText("Message"), "Hello")

    await act(() => server.setConnected(false))

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled()
  })

  it("fetches the messages that a gap in the sequence reveals", async () => {
    const { server, messages } = await openChat()
    messages.unshift(buildMessage(3), buildMessage(2))

    await act(() => server.emitServerEvent("chat:message", messages[0]))

    expect(await screen.findByText("Message 2")).toBeOnTheScreen()
  })

  it("catches up when no event arrives, as during a Redis outage", async () => {
    jest.useFakeTimers({ advanceTimers: true })
    const { messages } = await openChat()
    messages.unshift(buildMessage(2))

    await act(() => jest.advanceTimersByTime(10_000))

    expect(await screen.findByText("Message 2")).toBeOnTheScreen()
  })

  it("marks where the unread messages start, and reports them as read", async () => {
    const { server } = await openChat(buildGroup({ unreadMessageCount: 1 }))

    expect(screen.getByText("New messages")).toBeOnTheScreen()
    await waitFor(() =>
      expect(server.requests.find(({ route }) => route.endsWith("/read-mark"))?.body).toEqual({
        sequence: 1,
      }),
    )
  })

  it("reports another member's message", async () => {
    await openChat()

    await pressButton(/Message 1$/)
    await pressButton("Report message")

    await waitFor(() => expect(getCurrentRoute()?.params).toMatchObject({ targetType: "message" }))
  })
})
