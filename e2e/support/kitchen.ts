import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"
import type { PlanEntry, Recipe } from "@/domain/records/types"

import type { Phone } from "./Phone"

const SAMPLE_RECIPES = {
  en: {
    curry: {
      title: "Butter chicken",
      lines: [
        "300 g chicken thighs",
        "1 onion",
        "200 g tomatoes",
        "½ tbsp garam masala",
        "100 ml cream",
      ],
      steps: [
        "Cut the chicken into bite-sized pieces.",
        "Fry the onion for 5 minutes, then add the chicken.",
        "Stir in the tomatoes and garam masala, then simmer for 12 minutes until thick.",
        "Add the cream and serve.",
      ],
    },
    rice: {
      title: "Rice",
      lines: ["150 g rice", "200 ml water"],
      steps: ["Rinse the rice.", "Add the water, cover and steam for 8 minutes."],
    },
    salad: { title: "Salad", lines: ["1 lettuce", "2 onion", "salt to taste"], steps: [] },
  },
  ja: {
    curry: {
      title: "バターチキン",
      lines: [
        "鶏もも肉 300g",
        "玉ねぎ 1個",
        "トマト缶 200g",
        "ガラムマサラ 大さじ1/2",
        "生クリーム 100ml",
      ],
      steps: [
        "鶏肉をひと口大に切る。",
        "玉ねぎを5分炒め、鶏肉を加える。",
        "トマト缶とガラムマサラを加え、とろみがつくまで12分煮込む。",
        "生クリームを加えて仕上げる。",
      ],
    },
    rice: {
      title: "ごはん",
      lines: ["米 1合", "水 200ml"],
      steps: ["米を研ぐ。", "水を加え、ふたをして8分炊く。"],
    },
    salad: { title: "サラダ", lines: ["レタス 1個", "玉ねぎ 2個", "塩 少々"], steps: [] },
  },
}

/** Creates a sample recipe for two, in the phone's language. */
export function createSampleRecipe(
  phone: Phone,
  key: keyof typeof SAMPLE_RECIPES.en,
  fields: Partial<Recipe> = {},
): Promise<Recipe> {
  const { lines, ...sample } = SAMPLE_RECIPES[phone.language][key]
  return phone.createRecord("recipes", {
    ...sample,
    ingredients: parseIngredientLines(lines),
    ...fields,
  })
}

/** Plans `recipe` for today unless `fields` names another date. */
export async function planRecipe(
  phone: Phone,
  recipe: Recipe,
  fields: Partial<PlanEntry> = {},
): Promise<PlanEntry> {
  return phone.createRecord("plan_entries", {
    date: await phone.getDate(),
    type: "recipe",
    recipeId: recipe.id,
    text: recipe.title,
    servings: recipe.baseServings,
    ...fields,
  })
}

export async function addShoppingItems(phone: Phone, text: string): Promise<void> {
  await phone.getField(phone.t("shopping.field.label")).fill(text)
  await phone.getButton(phone.t("shopping.field.submit")).click()
}

/** Opens `recipe` in cooking mode from the tabs. */
export async function startCooking(phone: Phone, recipe: Recipe): Promise<void> {
  await phone.openTab("Home")
  await phone.navigate("Cooking", { recipeId: recipe.id })
}

export async function sayCommand(phone: Phone, utterance: string): Promise<void> {
  await phone.page.waitForFunction(() => window.okawari.device.speechRecognition.isListening())
  await phone.page.evaluate((text) => window.okawari.device.speechRecognition.say(text), utterance)
}
