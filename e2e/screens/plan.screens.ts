import { createGroup } from "../support/groups"
import { addShoppingItems, createSampleRecipe, planRecipe } from "../support/kitchen"
import type { Phone } from "../support/Phone"
import { signIn, waitForSync } from "../support/signIn"
import { expect, test } from "../support/test"

const TEXTS = {
  en: {
    stale: ["Lasagne", "Mapo tofu", "Rösti and eggs", "Gyoza"],
    note: "Leftovers",
    special: "Aya’s birthday",
    items: "1 l milk\nbutter\n2 lemons",
    group: "Family",
    longTitle:
      "Slow-braised pork belly with star anise, caramelised shallots and quick-pickled cucumber for a crowd",
  },
  ja: {
    stale: ["ラザニア", "麻婆豆腐", "レシュティと目玉焼き", "餃子"],
    note: "残りもの",
    special: "あやの誕生日",
    items: "牛乳 1本\nバター\nレモン 2個",
    group: "家族",
    longTitle: "八角と飴色玉ねぎでじっくり煮込んだ豚の角煮、".repeat(4),
  },
}

async function createWeek(phone: Phone, groupId: string | null = null) {
  const texts = TEXTS[phone.language]
  const curry = await createSampleRecipe(phone, "curry", {
    photoUrls: [await phone.addPhoto("butter-chicken-masala")],
  })
  const salad = await createSampleRecipe(phone, "salad")
  await planRecipe(phone, curry, { servings: 3, groupId })
  await planRecipe(phone, salad, { groupId })
  await phone.createRecords("plan_entries", [
    { date: await phone.getDate(1), type: "text", text: texts.note, groupId },
    { date: await phone.getDate(3), type: "special", text: texts.special, groupId },
    { date: await phone.getDate(5), type: "eatOut", groupId },
  ])
  return { curry, salad }
}

async function createStaleRecipes(phone: Phone) {
  const photos = ["lasagna", "mapo-tofu", "roesti"]
  for (const [index, title] of TEXTS[phone.language].stale.entries()) {
    const photoUrls = photos[index] ? [await phone.addPhoto(photos[index])] : []
    const recipe = await phone.createRecord("recipes", { title, photoUrls })
    const meal = { date: await phone.getDate(index * 12 - 100), recipeId: recipe.id, title }
    await phone.createRecords("meal_records", Array(5 - index).fill(meal))
  }
}

test("home and suggestions", async ({ phone }) => {
  await phone.capture("home", "first-run")
  await phone.getButton(phone.t("home.cantDecide")).click()
  await phone.capture("suggestions", "empty")
  await phone.openTab("Home")
  await createStaleRecipes(phone)
  await phone.capture("home", "nothing-planned")
  await createWeek(phone)
  await phone.capture("home", "default")
  await phone.captureLongContent("home")
  await phone.navigate("StaleRecipes")
  await phone.capture("stale-recipes", "default")
  await phone.navigate("Suggestions")
  await phone.getButton(new RegExp(TEXTS[phone.language].stale[1])).click()
  await phone.capture("suggestions", "default")
})

test("calendar and entry editor", async ({ phone }) => {
  const { t } = phone
  await phone.openTab("Plan")
  await phone.capture("plan", "empty")
  const { curry } = await createWeek(phone)
  await phone.createRecord("meal_records", { date: await phone.getDate(), recipeId: curry.id })
  await phone.capture("plan", "default")
  await phone.getButton(t("plan.entry.options", { title: curry.title })).click()
  await phone.getButton(t("plan.entry.move")).click()
  await phone.capture("plan", "move")
  await phone.getButton(t("common.close")).click()
  await phone.page.getByRole("button", { expanded: false }).first().click()
  await phone.capture("plan", "month")
  await phone.page.getByRole("button", { expanded: true }).click()
  await planRecipe(
    phone,
    await phone.createRecord("recipes", { title: TEXTS[phone.language].longTitle }),
  )
  await phone.captureLongContent("plan")
  await phone.navigate("PlanEntryEditor")
  await phone.getButton(t("plan.editor.addTitle")).click()
  await phone.capture("plan-entry-editor", "error")
  await phone.getByRole("radio", t("plan.types.special")).click()
  await phone.capture("plan-entry-editor", "special")
})

test("shopping", async ({ phone }) => {
  const { t } = phone
  await phone.openTab("Plan", { section: "shopping" })
  await phone.capture("shopping", "empty")
  const { curry } = await createWeek(phone)
  await phone.navigate("AddToShopping", { recipeId: curry.id, servings: 3 })
  await phone.page.getByRole("checkbox").nth(1).click()
  await phone.capture("add-to-shopping", "default")
  await phone.openTab("Plan", { section: "shopping" })
  await phone.getButton(t("shopping.week.action")).click()
  await phone.capture("shopping", "default")
  await phone.captureLongContent("shopping")
  await phone.getButton(t("shopping.editItem", { name: curry.ingredients[1].name })).click()
  await phone.capture("shopping", "edit")
})

test("a group's plan and list", async ({ phone, openPhone }) => {
  const { t } = phone
  const texts = TEXTS[phone.language]
  const partner = await openPhone()
  await Promise.all([signIn(phone), signIn(partner, "Ken")])
  const groupId = await createGroup(partner, [phone], texts.group)
  await createWeek(partner, groupId)
  await partner.createRecords(
    "shopping_items",
    texts.stale.map((name, index) => ({ name, groupId, checked: index > 1 })),
  )
  await waitForSync(partner)
  await waitForSync(phone)
  await phone.openTab("Plan", { section: "shopping" })
  await addShoppingItems(phone, texts.items)
  await phone.getButton(t("plan.scope.label", { name: t("plan.scope.own") })).click()
  await phone.getButton(texts.group).click()
  await expect(phone.getButton(t("common.cancel"))).toBeHidden()
  await phone.setOffline(true)
  await phone.capture("shopping", "group-offline")
  await phone.getButton(t("plan.scope.keepSeparate")).click()
  await phone.openTab("Plan", { section: "calendar" })
  await phone.capture("plan", "group-offline")
  await phone.openTab("Home")
  await phone.capture("home", "offline")
  const rice = await createSampleRecipe(phone, "rice")
  await phone.navigate("PlanEntryEditor", { initialFields: { recipeId: rice.id } })
  await phone.capture("plan-entry-editor", "group")
})

test("rejected changes", async ({ phone }) => {
  const { longTitle } = TEXTS[phone.language]
  await signIn(phone)
  await phone.createRecord("shopping_items", { name: longTitle, quantity: -1 })
  await phone.createRecord("plan_entries", {
    date: await phone.getDate(),
    type: "text",
    text: longTitle,
    servings: -1,
  })
  await waitForSync(phone)
  await phone.openTab("Plan")
  await phone.capture("plan", "sync-failed")
  await phone.openTab("Plan", { section: "shopping" })
  await phone.capture("shopping", "sync-failed")
})
