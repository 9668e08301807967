import type { Phone } from "../support/Phone"
import { signIn } from "../support/signIn"
import { expect, test } from "../support/test"

const SAMPLES = {
  en: {
    pancakes: "Oat pancakes",
    pancakeNote: "Extra banana. Gone in five minutes.",
    pho: "Beef pho",
    restaurant: "Little Hanoi",
    toast: "Toast and miso soup",
    pizza: "Pan pizza",
    goulash: "Beef goulash",
    event: "Christmas",
    eventNote: "Nine of us this year. Start the turkey an hour earlier next time!",
    dishes: ["Turkey", "Broccoli bake", "Lava cake"],
    long: "Slow-roasted shoulder of lamb with preserved lemon, anchovy and far too many cloves of garlic again",
  },
  ja: {
    pancakes: "オートミールのパンケーキ",
    pancakeNote: "バナナ多め。5分でなくなった。",
    pho: "牛肉のフォー",
    restaurant: "リトルハノイ",
    toast: "トーストとみそ汁",
    pizza: "フライパンピザ",
    goulash: "牛肉のグーラッシュ",
    event: "クリスマス",
    eventNote: "今年は9人。次は七面鳥を1時間早く焼きはじめること！",
    dishes: ["七面鳥", "ブロッコリーのグラタン", "フォンダンショコラ"],
    long: "おばあちゃん直伝の、塩レモンとアンチョビとにんにくをたっぷり使って低温でじっくり焼いたラム肩肉のロースト",
  },
}

async function createMeals(phone: Phone) {
  const text = SAMPLES[phone.language]
  const pizza = await phone.createRecord("recipes", { title: text.pizza })
  const visit = { kind: "out" as const, restaurantName: text.restaurant, title: text.pho }
  const photoUrls = [await phone.addPhoto("pho-soup"), await phone.addPhoto("csalad")]
  return phone.createRecords("meal_records", [
    { date: await phone.getDate(-1), title: text.toast },
    { ...visit, date: await phone.getDate(-1), wantRevisit: true, photoUrls },
    { ...visit, date: await phone.getDate(-40) },
    {
      date: await phone.getDate(),
      title: text.pancakes,
      note: text.pancakeNote,
      photoUrls: [await phone.addPhoto("oatmeal-pancakes")],
    },
    {
      date: await phone.getDate(-2),
      title: text.pizza,
      recipeId: pizza.id,
      photoUrls: [await phone.addPhoto("pan-pizza")],
    },
    { date: await phone.getDate(-20), title: text.pizza, recipeId: pizza.id },
  ])
}

test("empty lists", async ({ phone }) => {
  for (const section of ["timeline", "events", "places"] as const) {
    await phone.openTab("Meals", { section })
    await phone.capture(`meals-${section}`, "empty")
  }
})

test("timeline, places and meal detail", async ({ phone }) => {
  const { t } = phone
  const text = SAMPLES[phone.language]
  const [, pho] = await createMeals(phone)
  await phone.openTab("Meals")
  await phone.capture("meals-timeline", "default")
  await phone.getButton(t("common.search")).click()
  await phone.getField(t("meals.search.timeline")).fill("zzz")
  await phone.capture("meals-timeline", "no-results")
  await phone.getButton(t("meals.search.close")).click()

  await phone.openTab("Meals", { section: "places" })
  await phone.capture("meals-places", "default")
  await phone.getButton(new RegExp(`^${text.restaurant}`)).click()
  await phone.capture("place-detail", "default")
  await phone.navigate("MealDetail", { mealId: pho!.id })
  await phone.capture("meal-detail", "default")
  await phone.getButton(t("common.viewPhoto", { number: 1, total: 2 })).click()
  await phone.capture("photo-viewer", "default")
  await phone.navigate("MealDetail", { mealId: "deleted" })
  await phone.capture("meal-detail", "missing")

  const longFields = {
    kind: "out",
    title: text.long,
    restaurantName: text.long,
    wantRevisit: true,
  } as const
  const longMeal = await phone.createRecord("meal_records", {
    ...longFields,
    date: await phone.getDate(),
  })
  await phone.openTab("Meals", { section: "timeline" })
  await phone.captureLongContent("meals-timeline")
  await phone.navigate("MealDetail", { mealId: longMeal.id })
  await phone.captureLongContent("meal-detail")
})

test("meal editor", async ({ phone }) => {
  const { t } = phone
  const text = SAMPLES[phone.language]
  await createMeals(phone)
  const photoUrls = [await phone.addPhoto("beef-goulash")]
  await phone.createRecord("recipes", { title: text.goulash, photoUrls })
  await phone.navigate("MealEditor", { initialFields: { photoUrls } })
  await phone.getField(t("meals.editor.title")).fill(text.goulash.slice(0, 4))
  await phone.capture("meal-editor", "default")
  await phone.getButton(t("photos.add")).click()
  await phone.getButton(t("photos.take")).click()
  await expect(phone.getButton(t("photos.camera.shutter"))).toBeEnabled()
  await phone.capture("camera", "default")
  await phone.getButton(t("photos.camera.shutter")).click()

  await phone.navigate("MealEditor", { initialFields: { kind: "out" } })
  await phone.page.evaluate(() => (window.okawari.device.camera.isPermissionGranted = false))
  await phone.getButton(t("photos.add")).click()
  await phone.getButton(t("photos.take")).click()
  await phone.getButton(t("meals.editor.save")).click()
  await phone.capture("meal-editor", "permission-denied")
  await phone.captureLongContent("meal-editor")
})

test("events", async ({ phone }) => {
  const text = SAMPLES[phone.language]
  const dates = ["2025-12-25", "2024-12-25", "2023-12-23"]
  const [latest, lastYear] = await phone.createRecords(
    "events",
    dates.map((date, index) => ({
      title: text.event,
      date,
      yearly: true,
      note: index === 0 ? text.eventNote : "",
    })),
  )
  for (const [index, photo] of [
    "smoked-turkey",
    "baked-pasta-with-broccoli",
    "lavacake",
  ].entries()) {
    const photoUrls = [await phone.addPhoto(photo)]
    await phone.createRecord("meal_records", {
      date: dates[0]!,
      eventId: latest!.id,
      title: text.dishes[index],
      photoUrls,
    })
  }
  await phone.createRecords("meal_records", [
    {
      date: dates[1]!,
      eventId: lastYear!.id,
      title: text.goulash,
      photoUrls: [await phone.addPhoto("beef-goulash")],
    },
    { date: dates[1]!, eventId: lastYear!.id, title: text.pizza },
  ])
  await phone.openTab("Meals", { section: "events" })
  await phone.capture("meals-events", "default")
  await phone.navigate("EventDetail", { eventId: latest!.id })
  await phone.capture("event-detail", "default")
  await phone.captureLongContent("event-detail")
  await phone.getButton(/^2023/).scrollIntoViewIfNeeded()
  await phone.capture("event-detail", "history")
  await phone.navigate("EventEditor", { eventId: latest!.id })
  await phone.capture("event-editor", "default")
})

test("seasonal ingredients", async ({ phone }) => {
  const ingredient = { quantity: 1, quantityMax: null, unit: "", note: "", section: "" }
  await phone.createRecord("recipes", {
    title: SAMPLES[phone.language].dishes[1]!,
    ingredients: [{ ...ingredient, name: "broccoli" }],
  })
  await phone.navigate("SeasonalList")
  await phone.capture("seasonal-list", "default")
  await phone.getField(phone.t("seasonal.search")).fill("Durian")
  await phone.capture("seasonal-list", "no-results")
  await phone.navigate("SeasonalDetail", { ingredientId: "broccoli" })
  await phone.capture("seasonal-detail", "default")
  await phone.captureLongContent("seasonal-detail")
})

test("a meal that the server rejects, and the timeline offline", async ({ phone }) => {
  const { t } = phone
  const text = SAMPLES[phone.language]
  await signIn(phone)
  const overlongTitle = text.long.repeat(3)
  const meal = await phone.createRecord("meal_records", {
    date: await phone.getDate(),
    title: overlongTitle,
  })
  await phone.navigate("MealDetail", { mealId: meal.id })
  await expect(phone.getButton(t("common.retry"))).toBeVisible()
  await phone.capture("meal-detail", "sync-failed")
  await phone.setOffline(true)
  await phone.openTab("Meals")
  await phone.capture("meals-timeline", "offline")
})
