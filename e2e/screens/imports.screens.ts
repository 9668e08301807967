import {
  chooseImages,
  createScriptedImage,
  dragCropCorner,
  importImage,
  PRINTED_RECIPE_URI,
  speakText,
} from "../support/imports"
import { expect, test } from "../support/test"

const TALK = {
  en: [
    "Today I’m making tomato soup.",
    "So I chop two onions, no, three.",
    "Then six tomatoes go in and it simmers.",
  ],
  ja: [
    "今日はトマトスープを作ります。",
    "玉ねぎを2個、いや3個刻みます。",
    "トマト6個を入れて煮込みます。",
  ],
}

test("photo import", async ({ phone }) => {
  const { t } = phone
  await phone.navigate("PhotoImport")
  await phone.capture("photo-import", "default")
  await chooseImages(phone, [PRINTED_RECIPE_URI, PRINTED_RECIPE_URI])
  await expect(phone.getButton(t("imports.photo.read"))).toBeEnabled()
  await dragCropCorner(phone, "right-bottom", -40, -60)
  await phone.capture("photo-import", "crop")
  await phone.captureLongContent("photo-import")

  await phone.page.route("**/imports/photo", () => {})
  await phone.getButton(t("imports.photo.read")).click()
  await phone.capture("photo-import", "loading")
  await phone.getButton(t("common.cancel")).click()
  await phone.page.unroute("**/imports/photo")

  await importImage(phone, await createScriptedImage(phone, "noRecipe"))
  await expect(phone.getText(t("imports.errors.no_recipe_found"))).toBeVisible()
  await phone.capture("photo-import", "error")
})

test("photo import with none left", async ({ phone }) => {
  const count = { importsMonth: (await phone.getDate()).slice(0, 7), importsUsedThisMonth: 5 }
  await phone.page.evaluate(
    (value) =>
      window.okawari.services.device.cacheStorage.setItem("store/device/guestImportCount", value),
    JSON.stringify(count),
  )
  await phone.restart()
  await phone.navigate("PhotoImport")
  await expect(phone.getButton(phone.t("photos.take"))).toBeDisabled()
  await phone.capture("photo-import", "exhausted")
})

test("voice import", async ({ phone }) => {
  const { t } = phone
  await phone.page.evaluate(() => {
    window.okawari.device.speechRecognition.setSupport({ isOnDevice: false })
    window.okawari.device.speechRecognition.setAudioUri("data:audio/wav;base64,UklGRg==")
  })
  await phone.navigate("VoiceImport")
  await phone.capture("voice-import", "default")
  await phone.getButton(t("imports.voice.start")).click()
  for (const sentence of TALK[phone.language]) await speakText(phone, sentence)
  await phone.capture("voice-import", "listening")
  await phone.getButton(t("imports.voice.pause")).click()
  await phone.capture("voice-import", "paused")
  await phone.captureLongContent("voice-import")
  await phone.getButton(t("imports.createDraft")).click()
  await phone.getButton(t("imports.audio.play")).click()
  await phone.capture("voice-import", "draft")

  await phone.page.evaluate(() => window.okawari.device.speechRecognition.setPermission("denied"))
  await phone.navigate("VoiceImport")
  await phone.capture("voice-import", "permission-denied")
})

test("text import", async ({ phone }) => {
  const { t } = phone
  await phone.navigate("TextImport")
  await phone.capture("text-import", "empty")
  await phone.getField(t("imports.text.label")).fill(TALK[phone.language].join("\n"))
  await phone.setOffline(true)
  await phone.getButton(t("imports.createDraft")).click()
  await expect(phone.getText(t("imports.offline"))).toBeVisible()
  await phone.capture("text-import", "offline")
})
