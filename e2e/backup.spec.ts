import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"

import { chooseFile, exportBackup } from "./support/archives"
import type { Phone } from "./support/Phone"
import { signIn, waitForSync } from "./support/signIn"
import { expect, test } from "./support/test"

async function createJournal(phone: Phone) {
  const date = await phone.getDate()
  const { id: recipeId, title } = await phone.createRecord("recipes", {
    title: "豚肉の生姜焼き <b>&",
    ingredients: parseIngredientLines(["たれ:", "しょうゆ 大さじ2", "2-3 cloves garlic, crushed"]),
    steps: ["Fry.\nServe."],
    tags: ["quick"],
    photoUrls: [await phone.addPhoto("hoisin-pork-belly")],
  })
  const scenePhotoUrls = [await phone.addPhoto("lavacake")]
  const event = await phone.createRecord("events", { title: "Birthday", date, scenePhotoUrls })
  await phone.createRecord("meal_records", { date, title, recipeId, eventId: event.id })
  const entry = await phone.createRecord("plan_entries", { date, type: "recipe", recipeId })
  await phone.createRecord("shopping_items", { name: "ginger", recipeId, planEntryId: entry.id })
}

/** Returns the journal with each id replaced by its collection, and each photo by its digest. */
function readJournal(phone: Phone) {
  return phone.page.evaluate(async () => {
    const { records, media } = window.okawari.services
    const names = ["recipes", "events", "meal_records", "plan_entries", "shopping_items"] as const
    const ignoredFields = ["ownerId", "addedBy", "updatedAt"]
    let text = JSON.stringify(
      names.map((name) => records.list(name)),
      (key, value) => {
        if (key === "createdAt") return Date.parse(value)
        return ignoredFields.includes(key) ? undefined : value
      },
    )
    for (const name of names) {
      for (const { id } of records.list(name)) text = text.replaceAll(id, name)
    }
    for (const [url] of text.matchAll(/\/media\/[\w-]+/g)) {
      const digest = await crypto.subtle.digest("SHA-256", (await media.readBytes(url)).slice())
      text = text.replace(url, new Uint8Array(digest).join())
    }
    return JSON.parse(text)
  })
}

async function restoreBackup(phone: Phone, backup: string) {
  await phone.navigate("Backup")
  await phone.getButton("Restore a backup").click()
  await chooseFile(phone, "okawari.zip", backup)
  await phone.getButton("Restore").click()
  await expect(phone.getText("Your journal is restored")).toBeVisible()
}

test("a backup restores the same journal on a fresh install", async ({ phone, openPhone }) => {
  await createJournal(phone)
  await phone.navigate("Settings")
  await phone.getButton(/^Backup/).click()
  const backup = await exportBackup(phone)
  const freshPhone = await openPhone()

  await restoreBackup(freshPhone, backup)
  await freshPhone.restart()

  expect(await readJournal(freshPhone)).toEqual(await readJournal(phone))
})

test("one account's backup syncs when it is restored into another account", async ({
  phone,
  openPhone,
}) => {
  await signIn(phone, "Hana")
  await createJournal(phone)
  await waitForSync(phone)
  await phone.navigate("Backup")
  const backup = await exportBackup(phone)
  const otherPhone = await openPhone()
  const account = await signIn(otherPhone, "Ken")

  await restoreBackup(otherPhone, backup)
  await waitForSync(otherPhone)

  const syncState = await otherPhone.page.evaluate(() => {
    const { records, media } = window.okawari.services
    const names = ["recipes", "events", "meal_records", "plan_entries", "shopping_items"] as const
    return {
      ownerIds: names.map((name) => records.list(name)[0]?.ownerId),
      unsyncedMedia: media.listUnsynced(),
    }
  })
  expect(syncState).toEqual({ ownerIds: Array(5).fill(account.id), unsyncedMedia: [] })
})
