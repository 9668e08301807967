import { randomUUID } from "node:crypto"

import { createPaprikaArchive } from "@/tests/archiveFixtures"

import { chooseFile, exportBackup } from "../support/archives"
import { readPhotoUri } from "../support/Phone"
import { expect, test } from "../support/test"

const TITLES = {
  en: ["Leek and potato soup", "Weeknight ramen", "Grandma’s plum cake"],
  ja: ["かぼちゃのポタージュ", "平日のラーメン", "おばあちゃんの梅ケーキ"],
}

test("archive import and backup", async ({ phone, openPhone }) => {
  test.slow()
  const { t } = phone
  await phone.navigate("Backup")
  await phone.capture("backup", "empty")
  await phone.navigate("ArchiveImport")
  await phone.capture("archive-import", "start")
  await chooseFile(phone, "export.zip", createPaprikaArchive([{}]).subarray(0, 40))
  await expect(phone.getText(t("archives.failures.corrupt"))).toBeVisible()
  await phone.capture("archive-import", "refused")

  const photo = readPhotoUri("lavacake").split(",")[1]
  const recipes = TITLES[phone.language].map((name) => ({
    name,
    ingredients: "a\nb\nc",
    photo_data: photo,
  }))
  const archive = createPaprikaArchive([...recipes, recipes[0]!], {
    "Flapjacks.paprikarecipe": "{",
  })
  await chooseFile(phone, "My Recipes.paprikarecipes", archive)
  const importButton = phone.getButton(t("archives.preview.importRecipes", { count: 3 }))
  await expect(importButton).toBeVisible()
  await phone.capture("archive-import", "preview")
  await phone.captureLongContent("archive-import")

  // The second photo is held, and then fails to decode.
  const failPhoto = await phone.page.evaluateHandle(() => {
    const { imageEditor } = window.okawari.services.device
    const { resize } = imageEditor
    const { promise, reject } = Promise.withResolvers<never>()
    let callCount = 0
    imageEditor.resize = (...parameters) => (++callCount === 2 ? promise : resize(...parameters))
    return reject
  })
  await importButton.click()
  await expect(phone.getText("33%")).toBeVisible()
  await phone.capture("archive-import", "progress")
  await failPhoto.evaluate((reject) => reject(new Error("Cannot decode image")))
  await expect(phone.getText(t("archives.result.recipes", { count: 3 }))).toBeVisible()
  await phone.capture("archive-import", "result")

  await phone.createRecord("meal_records", { date: await phone.getDate(), title: recipes[0]!.name })
  await phone.openTab("Home")
  await phone.navigate("Backup")
  await phone.capture("backup", "filled")
  const backup = await exportBackup(phone)
  await phone.capture("backup", "ready")
  await phone.createRecord("recipes", { title: "Gyoza", photoUrls: [`/media/${randomUUID()}`] })
  await phone.getButton(t("archives.backup.export")).click()
  await expect(phone.getText(t("archives.backup.incomplete", { count: 1 }))).toBeVisible()
  await phone.capture("backup", "incomplete")

  const freshPhone = await openPhone()
  await freshPhone.navigate("ArchiveImport", { isRestore: true })
  await freshPhone.capture("restore", "start")
  await chooseFile(freshPhone, "okawari-2027-01-10.zip", backup)
  await expect(freshPhone.getText(t("archives.preview.backup"))).toBeVisible()
  await freshPhone.capture("restore", "preview")
})
