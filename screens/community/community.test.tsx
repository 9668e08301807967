import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"

import { createErrorResponse } from "@/dev/fakes/network"
import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"
import { buildRecord } from "@/tests/buildRecord"
import { pressButton } from "@/tests/controls"
import { signIn, TEST_ACCOUNT } from "@/tests/createTestServices"
import { navigate, openTab, renderApp } from "@/tests/renderApp"

const AUTHOR_ID = "22222222-2222-4222-8222-222222222222"
const STEW = {
  ...buildRecord("recipes", {
    id: "33333333-3333-4333-8333-333333333333",
    ownerId: AUTHOR_ID,
    title: "Stew",
    visibility: "community",
    isOfficial: false,
    ingredients: parseIngredientLines(["300 g beef", "2 carrots"]),
    steps: ["Simmer for an hour."],
  }),
  authorName: "Aya",
}
const STEW_SUMMARY = {
  id: STEW.id,
  title: "Stew",
  photoUrl: null,
  isOfficial: false,
  authorName: "Aya",
}

const createPage = (...items: object[]) => ({ items, nextCursor: null })
const findButton = (name: string | RegExp) => screen.findByRole("button", { name })

async function renderAsMember() {
  const app = await renderApp()
  const { server, services } = app
  server.setHandler("GET /community/recipes", () => createPage(STEW_SUMMARY))
  server.setHandler(`GET /recipes/${STEW.id}`, () => STEW)
  server.setHandler("POST /recipes/lookup", () => [STEW])
  server.setHandler("GET /account", () => ({ ...TEST_ACCOUNT, rulesAcceptedAt: null }))
  server.setHandler("PUT /community/rules-acceptance", () => ({}))
  server.setHandler("PUT /blocks/{id}", () => ({}))
  await act(() => signIn(services))
  const findRequest = (route: string) =>
    server.requests.findLast((request) => request.route === route)
  return { ...app, findRequest }
}

describe("the community list", () => {
  const openCommunity = () => openTab("Recipes", { section: "community" })

  it("tells a guest what signing in adds", async () => {
    await renderApp()

    await openCommunity()

    expect(await screen.findByText("Cook from other kitchens")).toBeOnTheScreen()
  })

  it("names official recipes and former members", async () => {
    const { server } = await renderAsMember()
    const ownerless = { ...STEW_SUMMARY, authorName: null }
    server.setHandler("GET /community/recipes", () =>
      createPage(ownerless, { ...ownerless, id: AUTHOR_ID, isOfficial: true }),
    )

    await openCommunity()

    expect(await findButton("Stew, former member")).toBeOnTheScreen()
    expect(await findButton("Stew, Official")).toBeOnTheScreen()
  })

  it("sends the search text and the Official filter", async () => {
    const { findRequest } = await renderAsMember()
    await openCommunity()

    await fireEvent.press(await screen.findByRole("radio", { name: "Official" }))
    await fireEvent.changeText(screen.getByLabelText("Search title, ingredient or tag"), " 生姜 ")

    await waitFor(() =>
      expect(Object.fromEntries(findRequest("GET /community/recipes")!.query)).toEqual({
        query: "生姜",
        official: "true",
      }),
    )
  })

  it("shows the user's own recipe once it is published", async () => {
    const { server, services } = await renderAsMember()
    await openCommunity()
    await findButton("Stew, Aya")
    server.setHandler("GET /community/recipes", () =>
      createPage({ ...STEW_SUMMARY, title: "Pie", authorName: "Hana" }),
    )

    await act(
      () => void services.records.create("recipes", { title: "Pie", visibility: "community" }),
    )

    expect(await findButton("Pie, Hana")).toBeOnTheScreen()
  })

  it("loads after Retry when the first request failed", async () => {
    const { server } = await renderAsMember()
    server.setHandlerOnce("GET /community/recipes", () =>
      createErrorResponse(503, "service_unavailable"),
    )
    await openCommunity()

    await pressButton("Retry")

    expect(await findButton("Stew, Aya")).toBeOnTheScreen()
  })
})

describe("a favourite", () => {
  it("is fetched and then opens offline", async () => {
    const { server, findRequest } = await renderAsMember()
    await openTab("Recipes", { section: "community" })
    await pressButton("Add Stew to favourites")
    await waitFor(() =>
      expect(findRequest("POST /recipes/lookup")?.body).toEqual({ ids: [STEW.id] }),
    )

    await act(() => server.setConnected(false))
    await navigate("RecipeDetail", { recipeId: STEW.id })

    expect(await screen.findByText("Simmer for an hour.")).toBeOnTheScreen()
  })

  it("joins the recipe list when it is set offline on an open recipe", async () => {
    const { server } = await renderAsMember()
    await navigate("RecipeDetail", { recipeId: STEW.id })
    const favoriteButton = await findButton("Add Stew to favourites")
    await act(() => server.setConnected(false))

    await fireEvent.press(favoriteButton)
    await openTab("Recipes")

    expect(await screen.findByRole("radio", { name: /^Favourites.*1/ })).toBeOnTheScreen()
  })

  it("loses its copy once the recipe is no longer visible", async () => {
    const { server, services } = await renderAsMember()
    await act(() => void services.records.create("favorites", { recipeId: STEW.id }))
    await openTab("Recipes")
    await screen.findByRole("radio", { name: /^Favourites.*1/ })

    server.setHandler("POST /recipes/lookup", () => [])
    await act(() => services.refresh())

    expect(await screen.findByText("No recipes yet")).toBeOnTheScreen()
  })
})

describe("arranging", () => {
  async function tryToPublishArrangement() {
    const app = await renderAsMember()
    await navigate("RecipeDetail", { recipeId: STEW.id })
    await pressButton("Arrange")
    // The press resolves only after the rules have been answered.
    const saveButton = await findButton("Save and publish")
    await act(() => void fireEvent.press(saveButton))
    await screen.findByText("Community rules")
    return app
  }

  it("stores nothing before the community rules are accepted", async () => {
    const { services } = await tryToPublishArrangement()

    expect(services.records.list("recipes")).toEqual([])
  })

  it("publishes a copy with a new id and records the acceptance", async () => {
    const { services, findRequest } = await tryToPublishArrangement()

    await pressButton("Agree and publish")

    expect(await findButton("Arranged from Stew")).toBeOnTheScreen()
    expect(services.records.list("recipes")).toMatchObject([
      { id: expect.not.stringMatching(STEW.id), sourceRecipeId: STEW.id, visibility: "community" },
    ])
    expect(findRequest("PUT /community/rules-acceptance")).toBeDefined()
  })

  it("shows Original removed when the source is gone", async () => {
    const { services } = await renderAsMember()
    const recipe = await act(() =>
      services.records.create("recipes", { title: "Mine", sourceRecipeId: AUTHOR_ID }),
    )

    await navigate("RecipeDetail", { recipeId: recipe.id })

    expect(await screen.findByText("Original removed")).toBeOnTheScreen()
  })
})

describe("the author", () => {
  async function openArrangements() {
    const app = await renderAsMember()
    const fields = {
      title: "Mine",
      ingredients: parseIngredientLines(["200 g beef", "1 leek"]),
      steps: ["Simmer."],
    }
    const original = await act(() => app.services.records.create("recipes", fields))
    app.server.setHandler("GET /recipes/{id}/arrangements", () => ({
      items: [STEW_SUMMARY],
      totalCount: 1,
      nextOffset: null,
    }))
    await navigate("Arrangements", { recipeId: original.id })
    return app
  }

  it("sees what an arrangement changed", async () => {
    await openArrangements()

    await pressButton("Stew, by Aya")

    for (const label of [
      "Added: 2 carrots",
      "Removed: 1 leek",
      "Changed: 300 g beef, was 200 g beef",
      /Added: +for an hour/,
    ]) {
      expect(await screen.findByLabelText(label)).toBeOnTheScreen()
    }
  })

  it("is told when an arrangement is no longer shared", async () => {
    const { server } = await openArrangements()
    server.setHandler(`GET /recipes/${STEW.id}`, () => createErrorResponse(404, "not_found"))

    await pressButton("Stew, by Aya")

    expect(await screen.findByText("No longer available")).toBeOnTheScreen()
  })
})

describe("safety", () => {
  async function openReport() {
    const app = await renderAsMember()
    app.server.setHandler("POST /reports", () => ({ authorId: AUTHOR_ID }))
    await navigate("RecipeDetail", { recipeId: STEW.id })
    await pressButton("More options")
    await pressButton("Report this recipe")
    return app
  }

  async function sendReport() {
    await fireEvent.press(await screen.findByRole("radio", { name: "Spam or advertising" }))
    await fireEvent.changeText(screen.getByLabelText("Anything to add? (optional)"), "An advert")
    await pressButton("Send report")
  }

  it("asks for a reason before it sends a report", async () => {
    await openReport()

    await pressButton("Send report")

    expect(await screen.findByText("Choose a reason.")).toBeOnTheScreen()
  })

  it("keeps the comment when a report fails", async () => {
    const { server } = await openReport()
    server.setHandler("POST /reports", () => createErrorResponse(400, "unknown", "Refused"))

    await sendReport()

    expect(await screen.findByText("Refused")).toBeOnTheScreen()
    expect(screen.getByDisplayValue("An advert")).toBeOnTheScreen()
  })

  it("offers to block the author after a report", async () => {
    const { findRequest } = await openReport()
    await sendReport()

    await pressButton("Block this person")
    await pressButton("Block")

    await waitFor(() => expect(findRequest(`PUT /blocks/${AUTHOR_ID}`)).toBeDefined())
    expect(findRequest("POST /reports")!.body).toEqual({
      targetType: "recipe",
      targetId: STEW.id,
      reason: "spam",
      comment: "An advert",
    })
  })

  it("unblocks a person from Settings", async () => {
    const { server, services } = await renderAsMember()
    const blockedUsers = [{ id: AUTHOR_ID, displayName: "Aya" }]
    server.setHandler("GET /blocks", () => blockedUsers)
    server.setHandler(`DELETE /blocks/${AUTHOR_ID}`, () => blockedUsers.pop())
    await act(() => services.refresh())
    await navigate("Settings")
    await pressButton("Blocked people")

    await pressButton("Unblock Aya")

    expect(await screen.findByText("Nobody is blocked")).toBeOnTheScreen()
  })

  it("opens the contact address from Settings", async () => {
    const { server, device } = await renderApp()
    const openUrl = jest.spyOn(device.system, "openUrl")
    server.setHandler("GET /support-links", () => ({
      contactEmail: "help@example.com",
      privacyPolicyUrl: null,
    }))
    await navigate("Settings")

    await pressButton(/^Contact us/)

    expect(openUrl).toHaveBeenCalledWith("mailto:help@example.com")
  })
})
