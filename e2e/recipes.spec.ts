import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"

import type { Phone } from "./support/Phone"
import { signIn, waitForSync } from "./support/signIn"
import { expect, test } from "./support/test"

async function createRecipeCookedTwice(phone: Phone) {
  const recipe = await phone.createRecord("recipes", { title: "Gyoza" })
  const meal = { recipeId: recipe.id, title: recipe.title, date: await phone.getDate(-5) }
  await phone.createRecords("meal_records", [meal, meal])
  return recipe
}

test("acceptance 1: a guest's recipe with only a title is listed without a label", async ({
  phone,
}) => {
  await phone.getByRole("tab", "Recipes").click()
  await phone.getButton(/^Write it yourself/).click()
  await phone.getField("Title").fill("Miso soup")
  await phone.getButton("Save").click()
  await phone.getButton("Back").click()

  await expect(phone.getButton("Miso soup, Not cooked yet")).toBeVisible()
})

test("acceptance 2: cooking a recipe a third time makes it repertoire, last cooked today", async ({
  phone,
}) => {
  const recipe = await createRecipeCookedTwice(phone)
  await phone.navigate("RecipeDetail", { recipeId: recipe.id })

  await phone.getButton("Cooked it").click()

  await expect(phone.getText("Cooked 3 times · most recently today")).toBeVisible()
  await expect(phone.getText("Repertoire")).toBeVisible()
})

test("acceptance 3: three servings scale the flour and leave the salt", async ({ phone }) => {
  await phone.navigate("RecipeEditor")
  await phone.getField("Title").fill("Flatbread")
  await phone.getField("Add an ingredient").pressSequentially("200 g flour\nsalt to taste\n")
  await phone.getButton("Save").click()
  await expect(phone.getByRole("checkbox", "flour, 200 g")).toBeVisible()

  await phone.getButton("More servings").click()

  await expect(phone.getByRole("checkbox", "flour, 300 g")).toBeVisible()
  await expect(phone.getByRole("checkbox", "salt, to taste")).toBeVisible()
})

test("three typed steps are restored after the process ends", async ({ phone }) => {
  await phone.navigate("RecipeEditor")
  await phone.getField("Step 1").click()
  for (const [index, text] of ["Chop", "Fry"].entries()) {
    await phone.page.keyboard.type(`${text}\n`)
    await expect(phone.getField(`Step ${index + 2}`)).toBeFocused()
  }
  await phone.page.keyboard.type("Serve")

  await phone.restart()
  await phone.openTab("Recipes")
  await phone.getButton("Continue editing").click()

  await expect(phone.getField("Step 1")).toHaveValue("Chop")
  await expect(phone.getField("Step 2")).toHaveValue("Fry")
  await expect(phone.getField("Step 3")).toHaveValue("Serve")
})

test("dragging an ingredient's handle moves it", async ({ phone }) => {
  const ingredients = parseIngredientLines(["rice", "nori", "tuna"])
  const recipe = await phone.createRecord("recipes", { title: "Onigiri", ingredients })
  await phone.navigate("RecipeEditor", { recipeId: recipe.id })
  await phone.getButton("Reorder ingredients").click()
  const handles = phone.page.getByTestId("drag-handle")

  await handles.first().dragTo(handles.last(), { steps: 5 })
  await phone.getButton("Done").click()

  await expect(phone.getField("Ingredient 3")).toHaveValue("rice")
})

test("two offline devices that each cook a recipe agree on the count", async ({ openPhone }) => {
  const phones = await Promise.all([openPhone(), openPhone()])
  const recipe = await createRecipeCookedTwice(phones[0])
  const { email } = await signIn(phones[0])
  await signIn(phones[1], "Hana", email)
  for (const phone of phones) {
    await phone.setOffline(true)
    await phone.navigate("RecipeDetail", { recipeId: recipe.id })
    await phone.getButton("Cooked it").click()
  }

  for (const phone of phones) {
    await phone.setOffline(false)
    await waitForSync(phone)
  }

  for (const phone of phones)
    await expect(phone.getText("Cooked 4 times · most recently today")).toBeVisible()
})
