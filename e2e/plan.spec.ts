import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"

import { createGroup } from "./support/groups"
import { addShoppingItems, createSampleRecipe, planRecipe } from "./support/kitchen"
import type { Phone } from "./support/Phone"
import { createEmail, signIn, waitForSync } from "./support/signIn"
import { expect, test } from "./support/test"

async function selectScope(phone: Phone, name: string) {
  await phone.getButton(/^Showing: /).click()
  await phone.getButton(name).click()
}

/** Sets the phone's time zone and clock, and restarts the app. */
async function setClock(phone: Phone, timezoneId: string, time: string) {
  const session = await phone.page.context().newCDPSession(phone.page)
  await session.send("Emulation.setTimezoneOverride", { timezoneId })
  await phone.page.clock.install({ time: new Date(time) })
  await phone.restart()
}

test("acceptance 8: bulk-adding onion 2 pieces to onion 1 piece gives one row of 3", async ({
  phone,
}) => {
  const ingredients = parseIngredientLines(["2 pieces onion"])
  const recipe = await phone.createRecord("recipes", { title: "Onion soup", ingredients })
  await phone.getButton("Shopping list").click()
  await addShoppingItems(phone, "1 piece onion")

  await phone.navigate("RecipeDetail", { recipeId: recipe.id })
  await phone.getButton("Add to shopping list").click()
  await phone.getButton("Add 1 item").click()
  await phone.getButton("View list").click()

  await expect(phone.page.getByRole("checkbox")).toHaveAccessibleName("onion, 3 pieces")
})

test("a guest's plan and list arrive on a second device after sign-in", async ({
  phone,
  openPhone,
}) => {
  const recipe = await createSampleRecipe(phone, "rice")
  await phone.navigate("RecipeDetail", { recipeId: recipe.id, servings: 6 })
  await phone.getButton("Add to plan").click()
  await phone.getByRole("radio", "Tomorrow").click()
  await phone.getButton("Add to plan").click()
  await phone.getButton("View plan").click()
  await phone.getButton("Shop this week").click()
  const email = createEmail()
  await signIn(phone, "Hana", email)

  const tablet = await openPhone()
  await signIn(tablet, "Hana", email)

  await tablet.openTab("Plan")
  await expect(tablet.getButton("Rice, 6 servings")).toBeVisible()
  await tablet.getByRole("tab", "Shopping").click()
  await expect(tablet.getByRole("checkbox", "rice, 450 g")).toBeVisible()
})

test("a list checked and cleared offline is empty on both devices after a restart", async ({
  phone,
  openPhone,
}) => {
  const tablet = await openPhone()
  const email = createEmail()
  await signIn(phone, "Hana", email)
  await phone.createRecord("shopping_items", { name: "milk" })
  await waitForSync(phone)
  await signIn(tablet, "Hana", email)
  await tablet.openTab("Plan", { section: "shopping" })
  await expect(tablet.getByRole("checkbox", "milk")).toBeVisible()

  await phone.setOffline(true)
  await phone.openTab("Plan", { section: "shopping" })
  await phone.getByRole("checkbox", "milk").click()
  await phone.getButton("Clear the checked items").click()
  await phone.restart()
  await phone.setOffline(false)

  await phone.openTab("Plan", { section: "shopping" })
  await expect(phone.getText("Your list is empty")).toBeVisible()
  await expect(tablet.getText("Your list is empty")).toBeVisible()
})

test("a plan and list moved to a group reach a member, with the shared recipe", async ({
  phone,
  openPhone,
}) => {
  const partner = await openPhone()
  await Promise.all([signIn(phone, "Hana"), signIn(partner, "Ken")])
  await createGroup(phone, [partner])
  await planRecipe(phone, await createSampleRecipe(phone, "rice"))
  await phone.createRecord("shopping_items", { name: "milk" })

  await phone.openTab("Plan")
  await selectScope(phone, "Move mine to Family")
  await phone.getButton("Move them and share their recipes").click()

  await partner.openTab("Plan", { section: "shopping" })
  await selectScope(partner, "Family")
  await expect(partner.getByRole("checkbox", "milk, Added by Hana")).toBeVisible()
  await partner.getByRole("tab", "Calendar").click()
  await partner.getButton("Rice, 2 servings · Added by Hana").click()
  await expect(partner.getText("Rinse the rice.")).toBeVisible()
})

test("in America/Denver, a picked date is stored and shown as picked", async ({ phone }) => {
  await setClock(phone, "America/Denver", "2027-03-05T21:00:00-07:00")
  await phone.navigate("PlanEntryEditor", { initialFields: { text: "Tacos" } })

  await phone.getByRole("radio", "Pick a date").click()
  await phone.getField("Date picker").fill("2027-03-10")
  await phone.getButton("Add to plan").click()
  await phone.getButton("View plan").click()

  await expect(phone.getByRole("radio", "Wednesday 10 March, 1 planned")).toBeChecked()
  const entries = await phone.page.evaluate(() =>
    window.okawari.services.records.list("plan_entries"),
  )
  expect(entries).toMatchObject([{ date: "2027-03-10" }])
})

test("in Asia/Tokyo, an entry logged at 07:30 is a meal on that day", async ({ phone }) => {
  await setClock(phone, "Asia/Tokyo", "2027-03-10T07:30:00+09:00")
  await phone.createRecord("plan_entries", { date: "2027-03-10", type: "text", text: "Natto" })

  await phone.getButton("Log Natto as eaten").click()

  await expect(phone.getText("Wednesday 10 March")).toBeVisible()
  const meals = await phone.page.evaluate(() =>
    window.okawari.services.records.list("meal_records"),
  )
  expect(meals).toMatchObject([{ date: "2027-03-10", title: "Natto" }])
})

test("in America/New_York, the week when clocks go back has each day once", async ({ phone }) => {
  await setClock(phone, "America/New_York", "2027-11-04T23:30:00-04:00")

  await phone.openTab("Plan")

  await expect(phone.page.getByRole("radio")).toHaveText(["4", "5", "6", "7", "8", "9", "10"])
})
