import { randomUUID } from "node:crypto"

import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"

import { publishRecipe, searchCommunity } from "../support/community"
import { API_URL } from "../support/environment"
import type { Phone } from "../support/Phone"
import { signIn } from "../support/signIn"
import { expect, test } from "../support/test"

const SAMPLES = {
  en: {
    names: ["Mio", "Aya"],
    titles: [
      "Carbonara",
      "Broccoli carbonara",
      "Sunday lasagne with three cheeses and a slow ragù",
    ],
    ingredients: ["200 g spaghetti", "100 g guanciale", "40 g pecorino", "2 eggs", "black pepper"],
    arrangedIngredients: [
      "400 g spaghetti",
      "2 heads broccoli",
      "140 g pecorino",
      "4 eggs",
      "black pepper",
    ],
    steps: [
      "Boil the pasta.",
      "Crisp up the guanciale slowly.",
      "Toss with the eggs and cheese.",
      "Eat at once.",
    ],
    arrangedSteps: [
      "Boil the pasta.",
      "Toss with the eggs and cheese, then bake for 10 minutes until golden.",
      "Eat while hot.",
    ],
  },
  ja: {
    names: ["みお", "あや"],
    titles: [
      "カルボナーラ",
      "ブロッコリーのカルボナーラ",
      "3種のチーズとじっくり煮込んだラグーで作る日曜日のラザニア",
    ],
    ingredients: [
      "スパゲッティ 200g",
      "ベーコン 100g",
      "粉チーズ 40g",
      "卵 2個",
      "黒こしょう 少々",
    ],
    arrangedIngredients: [
      "スパゲッティ 400g",
      "ブロッコリー 2株",
      "粉チーズ 140g",
      "卵 4個",
      "黒こしょう 少々",
    ],
    steps: ["パスタをゆでる。", "ベーコンをじっくり炒める。", "卵とチーズであえる。"],
    arrangedSteps: ["パスタをゆでる。", "卵とチーズであえて、オーブンで10分焼く。"],
  },
}

/** Captures a screen's loading and error states by holding, and then failing, its request. */
async function captureRequestStates(
  phone: Phone,
  screen: string,
  path: string,
  open: () => Promise<void>,
) {
  const { promise: captured, resolve: finishCapture } = Promise.withResolvers<void>()
  await phone.page.route(`${API_URL}${path}`, async (route) => {
    await captured
    await route.fulfill({
      status: 503,
      json: { code: "service_unavailable", message: "Unavailable" },
      headers: { "access-control-allow-origin": "*" },
    })
  })
  await open()
  await expect(phone.getByRole("progressbar", phone.t("common.loading"))).toBeVisible()
  await phone.capture(screen, "loading")
  finishCapture()
  await expect(phone.getText(phone.t("common.errorTitle"))).toBeVisible()
  await phone.capture(screen, "error")
  await phone.page.unroute(`${API_URL}${path}`)
  await phone.getButton(phone.t("common.retry")).click()
}

test("community, arrangements and safety", async ({ phone, openPhone }) => {
  test.slow()
  const { t } = phone
  const { names, titles, ...sample } = SAMPLES[phone.language]
  await phone.openTab("Recipes", { section: "community" })
  await phone.capture("community", "signed-out")
  await phone.openTab("Recipes", { section: "mine" })

  await signIn(phone, names[0])
  const original = await publishRecipe(phone, {
    title: titles[0]!,
    ingredients: parseIngredientLines(sample.ingredients),
    steps: sample.steps,
    photoUrls: [await phone.addPhoto("carbonara")],
  })
  await phone.navigate("Arrangements", { recipeId: original.id })
  await expect(phone.getText(t("community.arrangements.emptyTitle"))).toBeVisible()
  await phone.capture("arrangements", "empty")

  const arranger = await openPhone()
  await signIn(arranger, names[1])
  await publishRecipe(arranger, {
    title: titles[2]!,
    photoUrls: [await arranger.addPhoto("lasagna")],
  })
  const arrangement = await publishRecipe(arranger, {
    title: titles[1]!,
    sourceRecipeId: original.id,
    baseServings: 4,
    ingredients: parseIngredientLines(sample.arrangedIngredients),
    steps: sample.arrangedSteps,
    photoUrls: [await arranger.addPhoto("baked-pasta-with-broccoli")],
  })

  await captureRequestStates(phone, "community", "/community/recipes?*", () =>
    phone.openTab("Recipes", { section: "community" }),
  )
  await phone
    .getButton(t("community.favorite.add", { title: titles[2] }))
    .first()
    .click()
  await phone.capture("community", "filled")
  await phone.captureLongContent("community")
  await phone.getByRole("radio", t("community.official")).click()
  await expect(phone.getText(titles[1]!)).toHaveCount(0)
  await phone.capture("community", "official")
  await phone.setOffline(true)
  await expect(phone.getText(t("account.offline"))).toBeVisible()
  await phone.capture("community", "offline")
  await phone.setOffline(false)
  await expect(phone.getText(t("account.offline"))).toHaveCount(0)
  await searchCommunity(phone, "zzzz")
  await expect(phone.getText(t("common.noResults.title"))).toBeVisible()
  await phone.capture("community", "no-results")

  await phone.navigate("Arrangements", { recipeId: original.id })
  const arrangementRow = phone.getButton(
    `${titles[1]}, ${t("community.byAuthor", { name: names[1] })}`,
  )
  await expect(arrangementRow).toBeVisible()
  await phone.capture("arrangements", "filled")
  await captureRequestStates(phone, "comparison", `/recipes/${arrangement.id}`, () =>
    arrangementRow.click(),
  )
  await expect(phone.getText(t("community.comparison.original"))).toBeVisible()
  await phone.capture("comparison", "filled")
  await phone.captureLongContent("comparison")
  await phone.getButton(t("community.comparison.open", { name: names[1] })).click()
  await phone.capture("recipe-detail", "community")

  await phone.navigate("ArrangementComparison", {
    recipeId: original.id,
    arrangementId: randomUUID(),
  })
  await expect(phone.getText(t("community.comparison.removedTitle"))).toBeVisible()
  await phone.capture("comparison", "removed")

  await phone.navigate("BlockedUsers")
  await expect(phone.getText(t("community.block.emptyTitle"))).toBeVisible()
  await phone.capture("blocked-users", "empty")
  await phone.navigate("Report", { targetType: "recipe", targetId: arrangement.id })
  await phone.getByRole("radio", t("community.report.reasons.spam")).click()
  await phone.capture("report", "filled")
  await phone.getButton(t("community.report.send")).click()
  await expect(phone.getText(t("community.report.sentTitle"))).toBeVisible()
  await phone.capture("report", "sent")
  await phone.getButton(t("community.block.action")).click()
  await phone.getButton(t("community.block.confirm")).click()
  await expect(phone.getButton(t("community.block.unblockName", { name: names[1] }))).toBeVisible()
  await phone.capture("blocked-users", "filled")

  await phone.navigate("RecipeEditor", {
    initialFields: { title: titles[0], visibility: "community" },
  })
  await phone.getButton(t("recipes.editor.saveAndPublish")).click()
  await expect(phone.getButton(t("community.rules.accept"))).toBeVisible()
  await phone.capture("community-rules", "prompt")
})
