import { randomUUID } from "node:crypto"

import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"

import { publishRecipe, searchCommunity } from "./support/community"
import type { Phone } from "./support/Phone"
import { signIn, waitForSync } from "./support/signIn"
import { expect, test } from "./support/test"

/** The tests share one server, so each recipe has a title that only its own test searches for. */
async function publishCarbonara(author: Phone) {
  await signIn(author, "Ben")
  return publishRecipe(author, {
    title: `Carbonara ${randomUUID().slice(0, 8)}`,
    ingredients: parseIngredientLines(["200 g spaghetti", "40 g pecorino"]),
    steps: ["Toss with the cheese."],
  })
}

test("acceptance 11: the author sees another user's arrangement of their recipe", async ({
  phone: author,
  openPhone,
}) => {
  const original = await publishCarbonara(author)
  const arranger = await openPhone()
  await signIn(arranger, "Aya")
  await searchCommunity(arranger, original.title)
  await arranger.getButton(`${original.title}, Ben`).click()
  await arranger.getButton("Arrange").click()
  await arranger.getField("Title").fill("Cheesier carbonara")
  await arranger.getField("Quantity of ingredient 2").fill("70")
  await arranger.getButton("Save and publish").click()
  await arranger.getButton("Agree and publish").click()
  await expect(arranger.getButton(`Arranged from ${original.title}`)).toBeVisible()
  await waitForSync(arranger)

  await author.navigate("RecipeDetail", { recipeId: original.id })
  await author.getButton("Arrangements (1)").click()
  await author.getButton("Cheesier carbonara, by Aya").click()

  await expect(author.getText("How Aya arranged it")).toBeVisible()
  await expect(author.getText("40 g → 70 g")).toBeVisible()
})

test("a favourite can be read and cooked offline after a restart", async ({ phone, openPhone }) => {
  const recipe = await publishCarbonara(await openPhone())
  await signIn(phone)
  await searchCommunity(phone, recipe.title)
  await phone.getButton(`Add ${recipe.title} to favourites`).click()
  await phone.page.waitForFunction(() =>
    window.okawari.services.device.cacheStorage
      .getItem("queryCache")
      ?.includes("Toss with the cheese."),
  )

  await phone.setOffline(true)
  await phone.restart()
  await phone.openTab("Recipes")
  await phone.getByRole("radio", /^Favourites/).click()
  await phone.getButton(new RegExp(`^${recipe.title}`)).click()
  await phone.getButton("Cooked it").click()

  await expect(phone.getText("Toss with the cheese.")).toBeVisible()
  await expect(phone.getText(/^Cooked once/)).toBeVisible()
})

test("the recipe of a deleted account is listed under former member", async ({
  phone,
  openPhone,
}) => {
  const author = await openPhone()
  const recipe = await publishCarbonara(author)
  await author.page.evaluate(() => window.okawari.services.account.deleteAccount(false))
  await signIn(phone)

  await searchCommunity(phone, recipe.title)

  await expect(phone.getButton(`${recipe.title}, former member`)).toBeVisible()
})
