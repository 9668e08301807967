import { act, screen } from "@testing-library/react-native"

import { encodeDataUri } from "@/dev/fakes/archiveFiles"
import { createPaprikaArchive, createZip } from "@/tests/archiveFixtures"
import { pressButton } from "@/tests/controls"
import { getCurrentRoute, navigate, renderApp } from "@/tests/renderApp"

const ARCHIVE = createPaprikaArchive([{ name: "Soup" }, { name: "Stew" }], {
  "Pie.paprikarecipe": "{",
})

describe("importing", () => {
  async function chooseFile(bytes: Uint8Array | null) {
    const app = await renderApp()
    app.device.documentPicker.nextDocument = bytes && {
      name: "export.zip",
      uri: encodeDataUri(bytes),
    }
    await navigate("ArchiveImport")
    await pressButton("Choose a file")
    return app
  }

  it("stores nothing during the preview", async () => {
    const { services } = await chooseFile(ARCHIVE)

    expect(await screen.findByText("2 new recipes")).toBeOnTheScreen()
    expect(services.records.list("recipes")).toEqual([])
  })

  it("names each skipped recipe and the reason in the result", async () => {
    await chooseFile(ARCHIVE)

    await pressButton("Import 2 recipes")

    expect(await screen.findByText("2 recipes imported")).toBeOnTheScreen()
    expect(screen.getByText("Pie.paprikarecipe")).toBeOnTheScreen()
    expect(screen.getByText("It’s damaged, or isn’t a recipe export")).toBeOnTheScreen()
  })

  it("leads to the recipe list", async () => {
    await chooseFile(ARCHIVE)
    await pressButton("Import 2 recipes")

    await pressButton("See my recipes")

    expect(getCurrentRoute()?.name).toBe("Recipes")
  })

  it("explains why a file is refused", async () => {
    await chooseFile(createZip({ "holiday.jpg": "x" }))

    expect(await screen.findByText(/^There are no recipes in it/)).toBeOnTheScreen()
  })

  it("shows no error when the picker is cancelled", async () => {
    await chooseFile(null)

    expect(screen.queryByText("That file wasn’t imported")).toBeNull()
  })
})

describe("exporting", () => {
  async function openBackup(photoUrls: string[] = []) {
    const app = await renderApp()
    await act(() => app.services.records.create("recipes", { title: "Soup", photoUrls }))
    await navigate("Backup")
    return app
  }

  it("hands a ZIP to the share sheet", async () => {
    const { device } = await openBackup()

    await pressButton("Export backup")

    expect(await screen.findByText("Your backup is ready")).toBeOnTheScreen()
    expect(device.sharing.sharedFiles).toMatchObject([{ mimeType: "application/zip" }])
  })

  it("warns about missing photos before it shares", async () => {
    const { device } = await openBackup(["/media/22222222-2222-4222-8222-222222222222"])

    await pressButton("Export backup")

    expect(await screen.findByText("1 photo is missing from this backup")).toBeOnTheScreen()
    expect(device.sharing.sharedFiles).toEqual([])
  })

  it("reports a full disk", async () => {
    const { device } = await openBackup()
    device.archiveFiles.isDiskFull = true

    await pressButton("Export backup")

    expect(await screen.findByText("The backup wasn’t made")).toBeOnTheScreen()
  })
})
