import { createSampleRecipe, planRecipe, sayCommand } from "./support/kitchen"
import type { Phone } from "./support/Phone"
import { expect, test } from "./support/test"

const VOICE_OFF = "Voice commands are off. Tap to turn them on."

/** Starts the curry from Home, then adds the rice from today's plan and the salad from the list. */
async function openThreeRecipes(phone: Phone) {
  await planRecipe(phone, await createSampleRecipe(phone, "curry"), { servings: 3 })
  await planRecipe(phone, await createSampleRecipe(phone, "rice"))
  await createSampleRecipe(phone, "salad")
  await phone.getButton("Cook Butter chicken").click()
  await phone.getButton("Cook another recipe").click()
  await phone.getButton("Rice").click()
  await expect(phone.getByRole("tab", "Rice")).toBeVisible()
  await phone.getButton("More options").click()
  await phone.getButton("Cook another recipe").click()
  await phone.getButton(/^Salad, /).click()
  await expect(phone.getText("lettuce")).toBeVisible()
}

async function restartAndResume(phone: Phone) {
  await phone.restart()
  await phone.getButton("Back to cooking: Butter chicken · Rice · Salad").click()
}

test("cooking mode: three recipes and two timers by voice, through a reload", async ({ phone }) => {
  await openThreeRecipes(phone)
  await phone.getButton(VOICE_OFF).click()
  await phone.getByRole("tab", "Rice").click()
  await sayCommand(phone, "next")
  await sayCommand(phone, "timer eight minutes")
  await phone.getByRole("tab", "Butter chicken").click()
  for (const utterance of ["next", "next", "next time I'll use less salt", "timer 20 minutes"]) {
    await sayCommand(phone, utterance)
  }
  await expect(phone.getText("Heard “timer 20 minutes”")).toBeVisible()

  await restartAndResume(phone)

  await expect(phone.getText("Step 3 of 4")).toBeVisible()
  await expect(phone.getText("¾ tbsp")).toBeVisible()
  await expect(phone.page.getByRole("timer")).toHaveCount(2)
  await phone.getByRole("tab", "Rice").click()
  await expect(phone.getText("Step 2 of 2")).toBeVisible()
  await phone.getButton(VOICE_OFF).click()
  await phone.page.clock.setSystemTime(Date.now() + 8 * 60_000)
  await expect(phone.getButton("Stop Rice · step 2")).toBeVisible()
  await sayCommand(phone, "stop")
  await expect(phone.page.getByRole("timer")).toHaveCount(1)
})

test("cooking mode: the same by taps, with the microphone denied", async ({ phone }) => {
  await phone.page.evaluate(() => window.okawari.device.speechRecognition.setPermission("denied"))
  await openThreeRecipes(phone)
  await expect(phone.getButton(/^The microphone is off/)).toBeVisible()
  await phone.getByRole("tab", "Rice").click()
  await phone.getButton("Next").click()
  await phone.getByRole("link", "Start a timer for 8 minutes").click()
  await phone.getByRole("tab", "Butter chicken").click()
  await phone.getButton("Next").click()
  await phone.getButton("Next").click()
  await phone.getByRole("link", "Start a timer for 12 minutes").click()

  await restartAndResume(phone)

  await expect(phone.getText("Step 3 of 4")).toBeVisible()
  await expect(phone.getButton("Pause Rice · steam")).toBeVisible()
  await expect(phone.getButton("Pause Butter chicken · simmer")).toBeVisible()
  await phone.getButton("Next").click()
  await phone.getButton("Finish").click()
  await phone.getButton("Cooked it").click()
  await phone.getButton("Leave cooking mode").click()
  await expect(phone.getButton("Butter chicken is logged. View the meal")).toBeVisible()
})
