import { addCalendarDays } from "@/domain/dates/calendarDate"
import { formatCalendarDate } from "@/domain/dates/formatDate"

import {
  chooseImages,
  createScriptedImage,
  dragCropCorner,
  importImage,
  PRINTED_RECIPE_URI,
  speakText,
} from "./support/imports"
import { signIn } from "./support/signIn"
import { expect, test } from "./support/test"

test("acceptance 4: after five imports the button is disabled and shows the reset date", async ({
  phone,
}) => {
  const image = await createScriptedImage(phone, "success")
  const month = (await phone.getDate()).slice(0, 7)
  const nextMonth = addCalendarDays(`${month}-01`, 31).slice(0, 7)
  // Two as a guest, which sign-in carries over, and three as a member.
  for (let importCount = 0; importCount < 5; importCount += 1) {
    if (importCount === 2) await signIn(phone)
    await importImage(phone, image)
    await expect(phone.getField("Title")).toHaveValue("Lemon pancakes")
    await phone.getButton("Save").click()
    await expect(phone.getButton("Cooked it")).toBeVisible()
    await phone.openTab("Recipes")
  }

  await phone.navigate("PhotoImport")

  await expect(phone.getButton("Take a photo")).toBeDisabled()
  await expect(phone.getButton("Choose from library")).toBeDisabled()
  const resetDate = formatCalendarDate(`${nextMonth}-01`, "monthDay", "en")
  await expect(phone.getText(new RegExp(`You get 5 more on ${resetDate}`))).toBeVisible()
})

test("acceptance 5: a failed extraction shows an error and uses no import", async ({ phone }) => {
  await signIn(phone)

  await importImage(phone, await createScriptedImage(phone, "failure"))

  await expect(phone.getText("Something went wrong while reading it.")).toBeVisible()
  await phone.restart()
  await phone.navigate("PhotoImport")
  await expect(phone.getText("5 of 5 left this month")).toBeVisible()
})

test("the real extractor reads a page that was cropped and turned sideways", async ({ phone }) => {
  await phone.navigate("PhotoImport")
  await chooseImages(phone, [PRINTED_RECIPE_URI])
  // Cuts off the steps, which are in the lower part of the page.
  await dragCropCorner(phone, "right-bottom", 0, -135)
  await phone.getButton("Rotate").click()

  await phone.getButton("Read the recipe").click()

  await expect(phone.getField("Title")).toHaveValue("Tomato Soup", { timeout: 60_000 })
  await expect(phone.getField("Quantity of ingredient 1")).toHaveValue("6")
  await expect(phone.getField("Step 3")).toBeHidden()
})

test("a transcript survives a silence and a restart, and becomes a draft", async ({ phone }) => {
  await phone.navigate("VoiceImport")
  await phone.getButton("Start talking").click()
  await speakText(phone, "Today I'm making onion soup.")
  await phone.page.evaluate(() => window.okawari.device.speechRecognition.endSession())
  await speakText(phone, "So I chop two onions, no, three.")
  await phone.restart()

  await phone.openTab("Recipes")
  await phone.getButton(/^Say it while you cook/).click()
  await phone.getButton("Create the draft").click()

  await expect(phone.getField("Title")).toHaveValue(/onion soup/i)
  await expect(phone.getField("Quantity of ingredient 1")).toHaveValue("3")
})
