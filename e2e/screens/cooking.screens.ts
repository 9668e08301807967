import { createSampleRecipe, sayCommand, startCooking } from "../support/kitchen"
import { expect, test } from "../support/test"

const LONG_STEP_SENTENCES = {
  en: "Turn the heat down low, cover the pan and cook for 10–12 minutes, stirring so that the onion does not catch. ",
  ja: "弱火にしてふたをし、玉ねぎが焦げないようにときどき混ぜながら10〜12分煮る。",
}

test("cooking three recipes", async ({ phone }) => {
  const { t } = phone
  const recipes = {
    curry: await createSampleRecipe(phone, "curry"),
    rice: await createSampleRecipe(phone, "rice"),
    salad: await createSampleRecipe(phone, "salad"),
  }
  await startCooking(phone, recipes.curry)
  await phone.capture("cooking", "first-step")
  await phone.getButton(t("cooking.voice.off")).click()
  await startCooking(phone, recipes.rice)
  await phone.getButton(t("cooking.next")).click()
  await phone.page.getByRole("link").click()
  await startCooking(phone, recipes.salad)
  await phone.capture("cooking", "no-steps")
  await phone.getByRole("tab", recipes.curry.title).click()
  await phone.getButton(t("cooking.next")).click()
  await phone.getButton(t("cooking.next")).click()
  await phone.capture("cooking", "default")
  await phone.getButton(t("cooking.ingredients")).click()
  await phone.capture("cooking", "ingredients")
  await phone.getButton(t("common.close")).click()
  await sayCommand(phone, t("cooking.next"))
  await sayCommand(phone, t("cooking.next"))
  await phone.capture("cooking", "finished")
  await startCooking(phone, await createSampleRecipe(phone, "rice"))
  await phone.capture("cooking", "replace")
  await phone.openTab("Home")
  await phone.capture("home", "cooking-bar")
})

test("a 600-character step, denied permissions and a finished timer", async ({ phone }) => {
  const { t } = phone
  await phone.page.evaluate(() => {
    window.okawari.device.speechRecognition.setPermission("denied")
    window.okawari.device.notifications.promptAnswer = "denied"
  })
  const step = LONG_STEP_SENTENCES[phone.language].repeat(20).slice(0, 600)
  await startCooking(phone, await createSampleRecipe(phone, "curry", { steps: [step, step] }))
  await phone.capture("cooking", "long-step")
  await phone.getButton(t("common.more")).click()
  await phone.getButton(t("cooking.menu.addTimer")).click()
  await phone.capture("cooking", "timer-options")
  await phone.getButton(t("cooking.timer.minutes", { count: 5 })).click()
  await phone.capture("cooking", "permission-denied")
  await phone.captureLongContent("cooking")
  await phone.page.clock.setSystemTime(Date.now() + 6 * 60_000)
  await expect(phone.getText(t("cooking.timer.finished"))).toBeVisible()
  await phone.capture("cooking", "timer-finished")
})
