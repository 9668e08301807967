import { strFromU8, unzipSync } from "fflate"

import { createFakeArchiveFiles, createMemoryFile } from "@/dev/fakes/archiveFiles"
import { createFakeImageEditor } from "@/dev/fakes/imageEditor"
import { createFakeNetwork } from "@/dev/fakes/network"
import { createHeadlessDevice } from "@/dev/headless/createHeadlessDevice"
import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"
import { archives } from "@/i18n/en/archives"
import { createPaprikaArchive, createZip, PHOTO_BASE64, PHOTO_BYTES } from "@/tests/archiveFixtures"
import { createTestServices, signIn } from "@/tests/createTestServices"

import { applyImportPlan } from "./applyImportPlan"
import { exportBackup } from "./exportBackup"
import type { ArchiveServices } from "./journal"
import { planImport } from "./planImport"

const OPTIONS = {
  signal: new AbortController().signal,
  onProgress: () => {},
  labels: archives.noteLabels,
}
const MANIFEST = { "okawari-backup.json": { format: "okawari-backup", version: 1 } }
const OTHER_ID = "22222222-2222-4222-8222-222222222222"
const SOUP = { name: "Soup", ingredients: "2 leeks", directions: "Simmer." }

const startedServices: ArchiveServices[] = []
afterEach(() => startedServices.splice(0).forEach((services) => services.stop()))

async function installApp() {
  const { services, server } = createTestServices({
    ...createHeadlessDevice(createFakeNetwork()),
    archiveFiles: createFakeArchiveFiles(),
    imageEditor: createFakeImageEditor(),
  })
  await services.start()
  startedServices.push(services)
  return { ...services, server }
}

async function importFile(app: ArchiveServices, bytes: Uint8Array) {
  const plan = await planImport(app, createMemoryFile("export.zip", bytes), OPTIONS)
  return { ...plan, ...(await applyImportPlan(app, plan, OPTIONS)) }
}

async function exportBytes(app: ArchiveServices) {
  const file = await app.device.archiveFiles.openReader((await exportBackup(app, OPTIONS)).uri)
  return file.read(0, file.size)
}

describe("importing another app's export", () => {
  it("saves a private recipe with parsed ingredients and its photo", async () => {
    const app = await installApp()

    await importFile(app, createPaprikaArchive([{ ...SOUP, photo_data: PHOTO_BASE64 }]))

    const [recipe] = app.records.list("recipes")
    expect(recipe).toMatchObject({
      visibility: "private",
      origin: "archive",
      ingredients: [{ name: "leeks", quantity: 2 }],
    })
    expect(await app.media.readBytes(recipe!.photoUrls[0]!)).toEqual(PHOTO_BYTES)
  })

  it("makes no duplicate from the same file twice", async () => {
    const app = await installApp()
    await importFile(app, createPaprikaArchive([SOUP]))

    const { skipped } = await importFile(app, createPaprikaArchive([SOUP]))

    expect([app.records.list("recipes").length, skipped]).toEqual([
      1,
      [{ name: "Soup", reason: "duplicate" }],
    ])
  })

  it("recognizes an edited recipe by its title and source link", async () => {
    const app = await installApp()
    const archive = createPaprikaArchive([{ ...SOUP, source_url: "https://example.com/soup" }])
    await importFile(app, archive)
    app.records.update("recipes", app.records.list("recipes")[0]!.id, { steps: ["Boil."] })

    await importFile(app, archive)

    expect(app.records.list("recipes")).toHaveLength(1)
  })

  it("keeps two different recipes of the same title", async () => {
    const app = await installApp()

    await importFile(app, createPaprikaArchive([SOUP, { ...SOUP, ingredients: "3 leeks" }]))

    expect(app.records.list("recipes")).toHaveLength(2)
  })

  it("saves and reports a recipe whose photo is unreadable", async () => {
    const app = await installApp()

    const result = await importFile(app, createPaprikaArchive([{ ...SOUP, photo_data: "!" }]))

    expect(result.incompleteRecords.map(({ name }) => name)).toEqual(["Soup"])
    expect(app.records.list("recipes")).toMatchObject([{ title: "Soup", photoUrls: [] }])
  })

  it("keeps exactly the reported recipes when it is stopped", async () => {
    const app = await installApp()
    const file = createMemoryFile("a.zip", createPaprikaArchive([SOUP, { name: "Stew" }]))
    const plan = await planImport(app, file, OPTIONS)
    const controller = new AbortController()

    const result = await applyImportPlan(app, plan, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    })

    expect([result.savedRecords.length, app.records.list("recipes").length]).toEqual([1, 1])
  })
})

describe("backup", () => {
  async function createJournal() {
    const app = await installApp()
    const { records } = app
    const photoUrls = [await app.media.addBytes(PHOTO_BYTES, "photo")]
    const ingredients = parseIngredientLines(["Broth:", "2 leeks"])
    const recipe = records.create("recipes", {
      title: "Soup",
      ingredients,
      photoUrls,
      visibility: "community",
    })
    records.create("recipes", { title: "Spicy soup", sourceRecipeId: recipe.id })
    const date = "2027-01-01"
    const event = records.create("events", { title: "New Year", date })
    records.create("meal_records", {
      date,
      recipeId: recipe.id,
      eventId: event.id,
      groupIds: [OTHER_ID],
    })
    const entry = records.create("plan_entries", {
      date,
      type: "recipe",
      recipeId: recipe.id,
      groupId: OTHER_ID,
    })
    records.create("shopping_items", { name: "leeks", planEntryId: entry.id })
    return { app, recipe }
  }

  async function restoreOnNewInstall(bytes: Uint8Array) {
    const app = await installApp()
    return { ...app, result: await importFile(app, bytes) }
  }

  it("restores references between records under new ids", async () => {
    const { app, recipe } = await createJournal()

    const { records } = await restoreOnNewInstall(await exportBytes(app))

    const [soup, spicySoup] = records.list("recipes")
    const [entry] = records.list("plan_entries")
    expect(soup!.id).not.toBe(recipe.id)
    expect(spicySoup!.sourceRecipeId).toBe(soup!.id)
    expect(records.list("meal_records")).toMatchObject([
      { recipeId: soup!.id, eventId: records.list("events")[0]!.id },
    ])
    expect(records.list("shopping_items")).toMatchObject([{ planEntryId: entry!.id }])
  })

  it("restores every record as private", async () => {
    const { records } = await restoreOnNewInstall(await exportBytes((await createJournal()).app))

    expect(records.list("recipes")[0]!.visibility).toBe("private")
    expect(records.list("meal_records")[0]!.groupIds).toEqual([])
    expect(records.list("plan_entries")[0]!.groupId).toBeNull()
  })

  it("restores a photo under a new URL", async () => {
    const { app, recipe } = await createJournal()

    const { records, media } = await restoreOnNewInstall(await exportBytes(app))

    const [url] = records.list("recipes")[0]!.photoUrls
    expect(url).not.toBe(recipe.photoUrls[0])
    expect(await media.readBytes(url!)).toEqual(PHOTO_BYTES)
  })

  it("leaves a record that is present alone, edits included", async () => {
    const { app, recipe } = await createJournal()
    const backup = await exportBytes(app)
    app.records.update("recipes", recipe.id, { title: "Better soup" })

    const { savedRecords } = await importFile(app, backup)

    expect([savedRecords, app.records.get("recipes", recipe.id)!.title]).toEqual([
      [],
      "Better soup",
    ])
  })

  it("adds nothing when it is restored a second time", async () => {
    const backup = await exportBytes((await createJournal()).app)
    const restoredApp = await restoreOnNewInstall(backup)

    expect((await importFile(restoredApp, backup)).savedRecords).toEqual([])
  })

  it("restores a backup that was unpacked and zipped again inside a directory", async () => {
    const entries = Object.entries(unzipSync(await exportBytes((await createJournal()).app)))

    const { result } = await restoreOnNewInstall(
      createZip(Object.fromEntries(entries.map(([path, bytes]) => [`backup/${path}`, bytes]))),
    )

    expect([result.savedRecords.length, result.incompleteRecords]).toEqual([6, []])
  })

  it("holds each recipe as schema.org JSON", async () => {
    const { app, recipe } = await createJournal()

    const entries = unzipSync(await exportBytes(app))

    expect(JSON.parse(strFromU8(entries[`recipes/${recipe.id}.json`]!))).toMatchObject({
      "@type": "Recipe",
      name: "Soup",
      recipeIngredient: ["Broth:", "2 leeks"],
    })
  })

  it("leaves out other members' recipes", async () => {
    const app = await installApp()
    const { recipe } = await createJournal()
    app.server.sync.setRecord("recipes", recipe.id, { ...recipe, ownerId: OTHER_ID })
    await signIn(app)

    expect(Object.keys(unzipSync(await exportBytes(app)))).toEqual(["okawari-backup.json"])
  })

  it("counts the photos that it cannot download", async () => {
    const app = await installApp()
    app.records.create("recipes", { title: "Soup", photoUrls: [`/media/${OTHER_ID}`] })
    app.server.setConnected(false)

    expect((await exportBackup(app, OPTIONS)).missingMediaCount).toBe(1)
  })

  it("restores favourites only for a signed-in user", async () => {
    const app = await installApp()
    await signIn(app)
    app.records.create("favorites", { recipeId: OTHER_ID })
    const backup = await exportBytes(app)

    const restoredApp = await restoreOnNewInstall(backup)
    await signIn(restoredApp)
    await importFile(restoredApp, backup)

    expect(restoredApp.result.skipped).toMatchObject([{ reason: "needsSignIn" }])
    expect(restoredApp.records.list("favorites")).toMatchObject([{ recipeId: OTHER_ID }])
  })

  it.each([
    { date: "2027-02-30" },
    { title: "x".repeat(101) },
    { kind: "takeaway" },
    { photoUrls: "a" },
  ])("skips a record that the server would reject: %j", async (fields) => {
    const meal = { id: OTHER_ID, createdAt: "2027-01-01T00:00:00Z", date: "2027-01-01", ...fields }

    const { result } = await restoreOnNewInstall(
      createZip({ ...MANIFEST, "records/meal_records/1.json": [meal] }),
    )

    expect(result.skipped).toMatchObject([{ reason: "invalidRecord" }])
  })

  it("refuses a later format version", async () => {
    const backup = createZip({ "okawari-backup.json": { format: "okawari-backup", version: 2 } })

    await expect(restoreOnNewInstall(backup)).rejects.toMatchObject({ code: "newerBackup" })
  })
})
