import { randomUUID } from "node:crypto"

import { addCalendarDays } from "@/domain/dates/calendarDate"
import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"

import type { Phone } from "../support/Phone"
import { signIn, waitForSync } from "../support/signIn"
import { expect, test } from "../support/test"

const SAMPLES = {
  en: {
    titles: ["Butter chicken", "Carbonara", "Gyoza", "Hoisin pork", "Miso soup", "Oat pancakes"],
    ingredients: [
      "450 g chicken thighs",
      "1½ onions, finely chopped",
      "¾ tbsp garam masala",
      "salt to taste",
      "Sauce:",
      "300 g crushed tomatoes",
      "150 ml cream",
    ],
    steps: [
      "Brown the chicken in butter, then lift it out.",
      "Soften the onions, stir in the tomatoes and garam masala, and simmer for 12 minutes until thick.",
      "Return the chicken, add the cream and season.",
    ],
    note: "Even better the next day.",
    tags: ["Curry", "Weeknight"],
    longTitle:
      "Grandmother’s slow-braised beef ribs with star anise, orange peel and far too much ginger for winter",
  },
  ja: {
    titles: [
      "バターチキンカレー",
      "カルボナーラ",
      "餃子",
      "豚の角煮",
      "味噌汁",
      "オートミールパンケーキ",
    ],
    ingredients: [
      "鶏もも肉 450g",
      "玉ねぎ 1個半(みじん切り)",
      "ガラムマサラ 大さじ3/4",
      "塩 少々",
      "ソース:",
      "トマト缶 300g",
      "生クリーム 150ml",
    ],
    steps: [
      "鶏肉をバターで焼き、いったん取り出す。",
      "玉ねぎを炒め、トマトとガラムマサラを加えて、とろみが出るまで12分煮る。",
      "鶏肉を戻し、生クリームと塩で味を調える。",
    ],
    note: "翌日のほうがおいしい。",
    tags: ["カレー", "平日"],
    longTitle:
      "おばあちゃんがお正月に作ってくれた八角と陳皮と生姜たっぷりの骨付き牛バラ肉のとろとろ煮込み"
        .repeat(3)
        .slice(0, 100),
  },
}
const PHOTO_NAMES = [
  "butter-chicken-masala",
  "carbonara",
  null,
  "hoisin-pork-belly",
  null,
  "oatmeal-pancakes",
]
const COOK_COUNTS = [9, 5, 0, 2, 31, 4]

async function createRecipes(phone: Phone) {
  const { titles, ingredients, steps, note, tags } = SAMPLES[phone.language]
  const recipes = []
  for (const [index, title] of [...titles.entries()].reverse()) {
    const photoName = PHOTO_NAMES[index]
    const content = {
      baseServings: 3,
      ingredients: parseIngredientLines(ingredients),
      steps,
      note,
      tags,
      sourceUrl: "https://example.com/curry",
    }
    const recipe = await phone.createRecord("recipes", {
      title,
      photoUrls: photoName ? [await phone.addPhoto(photoName)] : [],
      ...(index === 0 && content),
    })
    const lastDate = await phone.getDate(-9 - index * 11)
    const meals = Array.from({ length: COOK_COUNTS[index]! }, (_, mealIndex) => ({
      recipeId: recipe.id,
      title,
      date: addCalendarDays(lastDate, -17 * mealIndex),
    }))
    await phone.createRecords("meal_records", meals)
    recipes.unshift(recipe)
  }
  return recipes
}

function createLongRecipe(phone: Phone) {
  const { longTitle, ingredients, steps } = SAMPLES[phone.language]
  const lines = [
    `1250 g ${longTitle}`,
    ...Array.from({ length: 59 }, (_, index) => ingredients[index % 4]!),
  ]
  return phone.createRecord("recipes", {
    title: longTitle,
    ingredients: parseIngredientLines(lines),
    steps,
  })
}

test("recipe list", async ({ phone }) => {
  const { t } = phone
  await phone.openTab("Recipes")
  await expect(phone.getText(t("recipes.empty.title"))).toBeVisible()
  await phone.capture("recipe-list", "empty")

  await createRecipes(phone)
  await expect(phone.getField(t("recipes.list.search"))).toBeVisible()
  await phone.capture("recipe-list", "filled")

  await phone.getButton(t("recipes.list.filter")).click()
  await phone.getByRole("checkbox", `${t("recipes.labels.repertoire")} 3`).click()
  await phone.capture("recipe-list", "filters")
  await phone.getButton(t("recipes.list.show", { count: 3 })).click()

  await phone.getField(t("recipes.list.search")).fill("paella")
  await phone.capture("recipe-list", "no-results")
  await phone.getButton(t("recipes.list.clearFilters")).click()
  await phone.getButton(t("common.clearSearch")).click()

  await phone.getButton(t("recipes.add")).click()
  await phone.capture("recipe-list", "creation-options")
  await phone.getButton(t("common.close")).click()

  await createLongRecipe(phone)
  await phone.captureLongContent("recipe-list")
})

test("recipe detail", async ({ phone }) => {
  const { t } = phone
  const recipes = await createRecipes(phone)
  await phone.navigate("RecipeDetail", { recipeId: recipes[0]!.id })
  await phone.page.getByRole("checkbox").first().click()
  await phone.capture("recipe-detail", "filled")
  await phone.getText(t("recipes.detail.history")).scrollIntoViewIfNeeded()
  await phone.capture("recipe-detail", "steps")

  await phone.navigate("RecipeDetail", { recipeId: (await createLongRecipe(phone)).id })
  await phone.captureLongContent("recipe-detail")

  await phone.navigate("RecipeDetail", { recipeId: "missing" })
  await phone.capture("recipe-detail", "removed")

  await phone.navigate("RecipeDetail", { recipeId: recipes[2]!.id })
  await phone.capture("recipe-detail", "title-only")
  await phone.getButton(t("recipes.detail.cookedIt")).click()
  await phone.capture("recipe-detail", "new-label")
})

test("recipe editor", async ({ phone }) => {
  const { t } = phone
  const { titles, ingredients, steps, tags } = SAMPLES[phone.language]
  await phone.navigate("RecipeEditor")
  await phone.capture("recipe-editor", "empty")
  await phone.getField(t("recipes.editor.addIngredient")).fill(ingredients.slice(0, 2).join("\n"))
  await phone.getField(t("recipes.editor.quantity", { number: 1 })).fill("?")
  await phone.getButton(t("common.save")).click()
  await expect(phone.getText(t("recipes.editor.invalid.title"))).toBeVisible()
  await phone.capture("recipe-editor", "invalid")

  await signIn(phone)
  const draft = await phone.createRecord("recipes", {
    title: titles[0]!,
    ingredients: parseIngredientLines(ingredients),
    steps,
    tags,
    photoUrls: [await phone.addPhoto("butter-chicken-masala")],
    origin: "photo",
    isDraft: true,
  })
  await phone.navigate("RecipeEditor", { recipeId: draft.id, doubtfulLines: [ingredients[2]!] })
  await phone.capture("recipe-editor", "draft")
  await phone.getButton(t("recipes.editor.reorderIngredients")).click()
  await phone.capture("recipe-editor", "reorder")
  await phone.getButton(t("common.done")).click()
  await phone.getButton(t("recipes.editor.addStep")).click()
  await phone.capture("recipe-editor", "steps")
  await phone.page.getByRole("radio").last().click()
  await phone.capture("recipe-editor", "publish")

  await phone.navigate("RecipeEditor", { recipeId: (await createLongRecipe(phone)).id })
  await phone.captureLongContent("recipe-editor")
})

test("recipes of a member", async ({ phone }) => {
  const { t, page } = phone
  const { titles, steps } = SAMPLES[phone.language]
  await signIn(phone)
  await page.route("**/recipes/*", () => {})
  await phone.navigate("RecipeDetail", { recipeId: randomUUID() })
  await phone.capture("recipe-detail", "loading")
  await page.unrouteAll()

  const fields = { title: titles[2]!, steps, visibility: "community", baseServings: -1 } as const
  const rejectedRecipe = await phone.createRecord("recipes", fields)
  await waitForSync(phone)
  await phone.navigate("RecipeDetail", { recipeId: rejectedRecipe.id })
  await phone.capture("recipe-detail", "sync-failed")

  await phone.setOffline(true)
  await phone.navigate("RecipeDetail", { recipeId: randomUUID() })
  await expect(phone.getText(t("common.errorTitle"))).toBeVisible()
  await phone.capture("recipe-detail", "offline")

  await phone.navigate("RecipeEditor")
  await phone.getField(t("recipes.editor.title")).fill(titles[4]!)
  await phone.openTab("Recipes")
  await phone.capture("recipe-list", "offline")
  await phone.getButton(t("recipes.autosave.resume")).click()
  await phone.capture("recipe-editor", "restored")
})

test("link import", async ({ phone }) => {
  const { t } = phone
  await phone.navigate("LinkImport")
  await phone.capture("link-import", "empty")

  await phone.page.evaluate(
    () => (window.okawari.device.pageFetcher.pages["https://example.com/"] = "<p>Hello</p>"),
  )
  await phone.getField(t("recipes.link.address")).fill("example.com")
  await phone.getButton(t("recipes.link.submit")).click()
  await expect(phone.getButton(t("recipes.link.pasteText"))).toBeVisible()
  await phone.capture("link-import", "no-recipe")

  await phone.page.evaluate(
    () => (window.okawari.device.pageFetcher.fetchPage = () => new Promise(() => {})),
  )
  await phone.getButton(t("recipes.link.submit")).click()
  await phone.capture("link-import", "loading")
})
