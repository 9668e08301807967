import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native"

import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"
import type { NewRecordFields } from "@/domain/records/defaults"
import { buildGroup } from "@/tests/buildGroup"
import { pressButton } from "@/tests/controls"
import { signIn, TEST_ACCOUNT } from "@/tests/createTestServices"
import { getCurrentRoute, navigate, renderApp } from "@/tests/renderApp"

const STEW = {
  title: "Stew",
  ingredients: parseIngredientLines(["2 leeks", "1 l stock"]),
  steps: ["Chop.", "Simmer."],
}

async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text)
}

async function renderEditor(fields: NewRecordFields<"recipes"> = STEW, doubtfulLines?: string[]) {
  const app = await renderApp()
  const { records } = app.services
  const { id: recipeId } = await act(async () => records.create("recipes", fields))
  await navigate("RecipeEditor", { recipeId, doubtfulLines })

  async function saveRecipe() {
    await pressButton("Save")
    await waitFor(() => expect(getCurrentRoute()?.name).toBe("RecipeDetail"))
    return records.list("recipes")[0]!
  }
  return { ...app, records, recipeId, saveRecipe }
}

async function renderMemberEditor() {
  const app = await renderApp()
  app.server.setHandler("GET /groups", () => [buildGroup()])
  app.server.setHandler("GET /account", () => ({ ...TEST_ACCOUNT, rulesAcceptedAt: null }))
  await act(() => signIn(app.services))
  await navigate("RecipeEditor", { initialFields: { title: "Stew" } })
  return app
}

test("a recipe without a title is not saved", async () => {
  const { services } = await renderApp()
  await navigate("RecipeEditor")

  await pressButton("Save")

  expect(await screen.findByText("Give your recipe a title.")).toBeOnTheScreen()
  expect(services.records.list("recipes")).toEqual([])
})

test("a pasted list fills rows and sections", async () => {
  const { saveRecipe } = await renderEditor({ title: "Salad" })

  await enterText("Add an ingredient", "2 tbsp olive oil\nタレ:\n醤油 大さじ2")

  expect((await saveRecipe()).ingredients).toMatchObject([
    { name: "olive oil", quantity: 2, unit: "tbsp", section: "" },
    { name: "醤油", quantity: 2, unit: "大さじ", section: "タレ" },
  ])
})

test("a whole line in the name field fills the row's empty amount", async () => {
  await renderEditor({ title: "Salad", ingredients: parseIngredientLines(["oil"]) })

  await enterText("Ingredient 1", "2 tbsp oil")
  await fireEvent(screen.getByLabelText("Ingredient 1"), "blur")

  expect(screen.getByLabelText("Quantity of ingredient 1")).toHaveDisplayValue("2")
})

test("a section can start in the middle of the list", async () => {
  const { saveRecipe } = await renderEditor()
  await pressButton("Options for stock")
  await pressButton("Start a section here")

  await enterText("Section name", "Broth")

  expect((await saveRecipe()).ingredients).toMatchObject([{ section: "" }, { section: "Broth" }])
})

test("a removed ingredient comes back with Undo", async () => {
  const { saveRecipe } = await renderEditor()
  await pressButton("Options for leeks")
  await pressButton("Remove")

  await pressButton("Undo")

  expect((await saveRecipe()).ingredients).toEqual(STEW.ingredients)
})

test("steps are reordered with the arrow buttons", async () => {
  const { saveRecipe } = await renderEditor()
  await pressButton("Reorder steps")

  await pressButton("Move down: Chop.")
  await pressButton("Done")

  expect((await saveRecipe()).steps).toEqual(["Simmer.", "Chop."])
})

test("a comma ends a tag", async () => {
  const { saveRecipe } = await renderEditor()

  await enterText("Add a tag", "winter, one pot")

  expect((await saveRecipe()).tags).toEqual(["winter", "one pot"])
})

test("adding a second photo keeps the first", async () => {
  const { saveRecipe } = await renderEditor()

  for (const number of [1, 2]) {
    await pressButton("Add photo")
    await pressButton("Choose from library")
    await screen.findByRole("button", { name: `Remove photo ${number}` })
  }

  expect((await saveRecipe()).photoUrls).toHaveLength(2)
})

describe("while another device changes the recipe", () => {
  test("its change to another field survives", async () => {
    const { records, recipeId, saveRecipe } = await renderEditor()
    await enterText("Step 1", "Slice.")

    await act(() => records.update("recipes", recipeId, { title: "Winter stew" }))

    expect(await saveRecipe()).toMatchObject({ title: "Winter stew", steps: ["Slice.", "Simmer."] })
  })

  test("its deletion does not lose the edit", async () => {
    const { records, recipeId, saveRecipe } = await renderEditor()
    await enterText("Step 1", "Slice.")

    await act(() => records.remove("recipes", [recipeId]))

    expect(await saveRecipe()).toMatchObject({ title: "Stew", steps: ["Slice.", "Simmer."] })
  })
})

describe("the autosave", () => {
  async function restartEditor() {
    const { device, unmount, records, recipeId } = await renderEditor()
    await enterText("Step 2", "Fry.\nServe.")
    await records.flush()
    await unmount()
    await renderApp(device)
    await navigate("RecipeEditor", { recipeId })
  }

  test("restores typed steps after the process ends", async () => {
    await restartEditor()

    expect(screen.getByLabelText("Step 3")).toHaveDisplayValue("Serve.")
  })

  test("can be discarded", async () => {
    await restartEditor()

    await pressButton("Discard")

    expect(screen.getByLabelText("Step 2")).toHaveDisplayValue("Simmer.")
  })

  test("comes back with Undo after it is discarded in the editor", async () => {
    await restartEditor()
    await pressButton("Discard")

    await pressButton("Undo")

    expect(screen.getByLabelText("Step 3")).toHaveDisplayValue("Serve.")
  })

  test("is not left by an edit that was taken back", async () => {
    const { recipeId } = await renderEditor()
    await enterText("Add an ingredient", "salt\n")
    await pressButton("Options for salt")
    await pressButton("Remove")
    await screen.findByText("Removed “salt”")

    await navigate("RecipeDetail", { recipeId })

    expect(screen.queryByRole("button", { name: "Continue editing" })).toBeNull()
  })

  test("comes back with Undo after it is discarded from the detail screen", async () => {
    const { recipeId } = await renderEditor()
    await enterText("Title", "Winter stew")
    await pressButton("Close")
    await navigate("RecipeDetail", { recipeId })
    await pressButton("Discard")

    await pressButton("Undo")
    await pressButton("Continue editing")

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Winter stew")
  })

  test("is removed by saving", async () => {
    const { saveRecipe } = await renderEditor()
    await enterText("Title", "Winter stew")

    await saveRecipe()

    await waitFor(() =>
      expect(screen.queryByRole("button", { name: "Continue editing" })).toBeNull(),
    )
  })
})

describe("an imported draft", () => {
  const DRAFT = { ...STEW, isDraft: true, origin: "photo" as const, photoUrls: ["/media/page"] }

  test("loses the mark of a doubtful line when that line is corrected", async () => {
    await renderEditor(DRAFT, ["2 leeks", "Simmer."])

    await enterText("Quantity of ingredient 1", "3")

    expect(screen.getByText(/^1 line was hard to read/)).toBeOnTheScreen()
  })

  test("keeps its marks when it is opened again", async () => {
    const { recipeId } = await renderEditor(DRAFT, ["2 leeks"])
    await pressButton("Close")

    await navigate("RecipeEditor", { recipeId })

    expect(screen.getByText(/^1 line was hard to read/)).toBeOnTheScreen()
  })

  test("has its photo one tap away", async () => {
    await renderEditor(DRAFT)

    await pressButton("View the original photo")

    expect(getCurrentRoute()).toMatchObject({
      name: "PhotoViewer",
      params: { photoUrls: DRAFT.photoUrls },
    })
  })

  test("is finished by saving, which removes its recording", async () => {
    const { saveRecipe } = await renderEditor({ ...DRAFT, audioUrls: ["/media/recording"] })

    expect(await saveRecipe()).toMatchObject({ isDraft: false, audioUrls: [] })
  })
})

describe("visibility", () => {
  test("group preselects a member's only group", async () => {
    await renderMemberEditor()

    await userEvent.press(await screen.findByRole("radio", { name: /^My groups, Members/ }))

    expect(screen.getByText("Members of Family will see this recipe.")).toBeOnTheScreen()
  })

  test("community saves nothing until the rules are accepted", async () => {
    const { services } = await renderMemberEditor()
    await userEvent.press(screen.getByRole("radio", { name: /^Community/ }))

    await pressButton("Save and publish")
    await screen.findByText("Community rules")
    expect(services.records.list("recipes")).toEqual([])
    await pressButton("Agree and publish")

    await waitFor(() =>
      expect(services.records.list("recipes")).toMatchObject([{ visibility: "community" }]),
    )
  })
})
