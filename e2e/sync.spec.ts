import { API_URL } from "./support/environment"
import type { Phone } from "./support/Phone"
import {
  createEmail,
  enterMailedCode,
  requestCode,
  revokeSession,
  signIn,
  waitForSync,
} from "./support/signIn"
import { startTcpProxy } from "./support/startTcpProxy"
import { expect, test } from "./support/test"

const RECIPE_TITLES = ["Goulash", "Carbonara", "豚の生姜焼き"]
const MEAL_TITLES = ["Pancakes", "Ramen"]

async function expectJournal(phone: Phone) {
  await phone.openTab("Recipes")
  for (const title of RECIPE_TITLES) await expect(phone.getText(title)).toBeVisible()
  await phone.openTab("Meals")
  for (const title of MEAL_TITLES) await expect(phone.getText(title)).toBeVisible()
}

async function connectThroughProxy(phone: Phone) {
  const proxy = await startTcpProxy()
  await phone.page.addInitScript((url) => (window.okawariApiUrl = url), proxy.url)
  await phone.restart()
  return proxy
}

async function signInBoth(phone: Phone, secondPhone: Phone) {
  const { email } = await signIn(phone)
  await signIn(secondPhone, "Hana", email)
}

test("acceptance 6: a guest's 3 recipes and 2 meals appear after sign-in and on a second device", async ({
  phone,
  openPhone,
}) => {
  const email = createEmail()
  const date = await phone.getDate()
  await phone.createRecords(
    "recipes",
    RECIPE_TITLES.map((title) => ({ title })),
  )
  await phone.createRecords(
    "meal_records",
    MEAL_TITLES.map((title) => ({ title, date })),
  )

  await phone.getButton("Settings").click()
  await phone.getButton("Sign in").click()
  await requestCode(phone, email)
  await enterMailedCode(phone, email)
  await phone.getField("Display name").fill("Hana")
  await phone.getButton("Continue").click()
  await expect(phone.getText("Everything is synced")).toBeVisible()
  await expectJournal(phone)

  const secondPhone = await openPhone()
  await secondPhone.navigate("SignIn")
  await requestCode(secondPhone, email)
  await enterMailedCode(secondPhone, email)
  await expect(secondPhone.getText("Signed in as Hana")).toBeVisible()
  await expectJournal(secondPhone)
})

test("acceptance 10: a meal added in airplane mode is saved, and syncs once back online", async ({
  phone,
  openPhone,
}) => {
  // Chromium's offline mode can lapse during a reload, so the proxy is closed as well.
  const proxy = await connectThroughProxy(phone)
  const secondPhone = await openPhone()
  await signInBoth(phone, secondPhone)
  await secondPhone.openTab("Meals")

  await phone.setOffline(true)
  proxy.setAvailable(false)
  await phone.getButton("Log a meal").click()
  await phone.getField("What did you eat?").fill("Onigiri")
  await phone.getButton("Save meal").click()
  await expect(phone.getText("Meal saved")).toBeVisible()
  await phone.restart()
  await phone.openTab("Meals")
  await expect(phone.getText("Onigiri")).toBeVisible()
  await expect(phone.getText("Offline")).toBeVisible()
  await expect(secondPhone.getText("No meals yet")).toBeVisible()

  proxy.setAvailable(true)
  await phone.setOffline(false)
  await expect(secondPhone.getText("Onigiri")).toBeVisible()
  await expect(phone.getText("Offline")).toBeHidden()
})

test("the plan, the list and events arrive on a second device without a refresh", async ({
  phone,
  openPhone,
}) => {
  const secondPhone = await openPhone()
  await signInBoth(phone, secondPhone)
  const date = await phone.getDate()

  await phone.createRecord("plan_entries", { date, type: "text", text: "Leftovers" })
  await expect(secondPhone.getText("Leftovers")).toBeVisible()
  await secondPhone.openTab("Plan", { section: "shopping" })
  await phone.createRecord("shopping_items", { name: "Leeks" })
  await expect(secondPhone.getText("Leeks")).toBeVisible()
  await secondPhone.openTab("Meals", { section: "events" })
  await phone.createRecord("events", { date, title: "Housewarming" })
  await expect(secondPhone.getText("Housewarming")).toBeVisible()
})

test("a new title and a stale device's photo both survive", async ({ phone, openPhone }) => {
  const stalePhone = await openPhone()
  await signInBoth(phone, stalePhone)
  const { id } = await phone.createRecord("recipes", { title: "Pasta" })
  await stalePhone.navigate("RecipeDetail", { recipeId: id })
  await expect(stalePhone.getText("Pasta").first()).toBeVisible()

  await stalePhone.setOffline(true)
  await phone.page.evaluate(
    (id) => window.okawari.services.records.update("recipes", id, { title: "Carbonara" }),
    id,
  )
  await waitForSync(phone)
  const photoUrls = [await stalePhone.addPhoto("carbonara")]
  await stalePhone.page.evaluate(
    ({ id, photoUrls }) => window.okawari.services.records.update("recipes", id, { photoUrls }),
    { id, photoUrls },
  )
  await stalePhone.setOffline(false)
  await expect(stalePhone.getText("Carbonara").first()).toBeVisible()
  await waitForSync(stalePhone)

  await waitForSync(phone)
  const [recipe] = await phone.page.evaluate(() => window.okawari.services.records.list("recipes"))
  expect(recipe).toMatchObject({ title: "Carbonara", photoUrls })
  const byteCount = await phone.page.evaluate(
    async (url) => (await window.okawari.services.media.readBytes(url)).length,
    photoUrls[0]!,
  )
  expect(byteCount).toBeGreaterThan(0)
})

test("changes queued when the session expires are pushed after sign-in", async ({ phone }) => {
  const { email, id: accountId } = await signIn(phone)
  await revokeSession(phone)
  await phone.createRecord("recipes", { title: "Goulash" })

  await phone.getButton("Sign in").click()
  await requestCode(phone, email)
  await enterMailedCode(phone, email)

  await expect(phone.getText("Signed in as Hana")).toBeVisible()
  const recipes = await phone.page.evaluate(() => window.okawari.services.records.list("recipes"))
  expect(recipes).toMatchObject([{ title: "Goulash", ownerId: accountId }])
})

test("when requests hang, the journal opens at once, editable, and shows the Offline badge", async ({
  phone,
}) => {
  await signIn(phone)
  await phone.createRecord("meal_records", { title: "Ramen", date: await phone.getDate() })
  await phone.page.route(`${API_URL}/**`, () => {})
  await phone.page.clock.install()
  await phone.restart()

  await phone.getButton("Log a meal").click()
  await phone.getField("What did you eat?").fill("Gyoza")
  await phone.getButton("Save meal").click()
  await phone.openTab("Meals")
  await expect(phone.getText("Ramen")).toBeVisible()
  await expect(phone.getText("Gyoza")).toBeVisible()
  await phone.page.clock.fastForward(10_000)
  await expect(phone.getText("Offline")).toBeVisible()
})

test("deleting the account empties this phone and ends the session of the other", async ({
  phone,
  openPhone,
}) => {
  const secondPhone = await openPhone()
  await signInBoth(phone, secondPhone)
  await phone.createRecord("recipes", { title: "Goulash" })

  await phone.navigate("DeleteAccount")
  await phone.getButton("Delete account").click()
  await phone.getButton("Delete for good").click()

  await expect(phone.getText("Your account is deleted")).toBeVisible()
  await phone.openTab("Recipes")
  await expect(phone.getText("No recipes yet")).toBeVisible()
  await expect(secondPhone.getText("Sign in to keep syncing")).toBeVisible()
})

test("the app says that the server is down, and recovers by itself when it is back", async ({
  phone,
  openPhone,
}) => {
  const proxy = await connectThroughProxy(phone)
  const secondPhone = await openPhone()
  await signInBoth(phone, secondPhone)
  const date = await phone.getDate()
  await Promise.all([phone.openTab("Meals"), secondPhone.openTab("Meals")])

  proxy.setAvailable(false)
  await phone.createRecord("meal_records", { date, title: "Ramen" })
  await secondPhone.createRecord("meal_records", { date, title: "Gyoza" })
  await expect(phone.getText("Offline")).toBeVisible()
  proxy.setAvailable(true)

  await expect(phone.getText("Gyoza")).toBeVisible()
  await expect(secondPhone.getText("Ramen")).toBeVisible()
  await phone.page.waitForFunction(
    () => window.okawari.services.realtime.store.getState().isConnected,
  )
})
