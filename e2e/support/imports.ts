import { readFileSync } from "node:fs"

import type { Phone } from "./Phone"

/** The dev server's extractor answers by the colour of an image that has only one. */
const SCRIPTED_COLORS = { success: "#00ff00", failure: "#ff0000", noRecipe: "#ffff00" }

/** A printed page with the recipe "Tomato Soup", which the real extractor reads. */
export const PRINTED_RECIPE_URI = `data:image/jpeg;base64,${readFileSync("server/tests/imports/fixtures/printed_recipe.jpg", "base64")}`

export function createScriptedImage(
  phone: Phone,
  outcome: keyof typeof SCRIPTED_COLORS,
): Promise<string> {
  return phone.page.evaluate((color) => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 300, height: 400 })
    const context = canvas.getContext("2d")!
    context.fillStyle = color
    context.fillRect(0, 0, canvas.width, canvas.height)
    return canvas.toDataURL()
  }, SCRIPTED_COLORS[outcome])
}

/** Chooses `uris` from the library, on the first step of the photo import. */
export async function chooseImages(phone: Phone, uris: string[]): Promise<void> {
  await phone.page.evaluate(
    (value) => (window.okawari.device.photoLibrary.selectedUris = value),
    uris,
  )
  await phone.getButton(phone.t("photos.choose")).click()
}

export async function importImage(phone: Phone, uri: string): Promise<void> {
  await phone.navigate("PhotoImport")
  await chooseImages(phone, [uri])
  await phone.getButton(phone.t("imports.photo.read")).click()
}

/** Waits until the recognizer is listening, then says `text`. */
export async function speakText(phone: Phone, text: string): Promise<void> {
  await phone.page.waitForFunction(() => window.okawari.device.speechRecognition.isListening())
  await phone.page.evaluate((value) => window.okawari.device.speechRecognition.say(value), text)
}

export async function dragCropCorner(
  phone: Phone,
  corner: string,
  x: number,
  y: number,
): Promise<void> {
  const handle = phone.page.getByTestId(`crop-${corner}`)
  await handle.hover()
  const box = (await handle.boundingBox())!
  await phone.page.mouse.down()
  await phone.page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 8 })
  await phone.page.mouse.up()
}
