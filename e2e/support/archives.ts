import { encodeDataUri } from "@/dev/fakes/archiveFiles"

import type { Phone } from "./Phone"

/** Answers the document picker with `file`, which is bytes or a data URI. */
export async function chooseFile(
  phone: Phone,
  name: string,
  file: Uint8Array | string,
): Promise<void> {
  const uri = typeof file === "string" ? file : encodeDataUri(file)
  await phone.page.evaluate(
    (picked) => void (window.okawari.device.documentPicker.nextDocument = picked),
    { name, uri },
  )
  const { t } = phone
  await phone
    .getButton(t("archives.import.choose"))
    .or(phone.getButton(t("archives.import.chooseAnother")))
    .click()
}

/** Exports from the open Backup screen, and returns the shared file as a data URI. */
export async function exportBackup(phone: Phone): Promise<string> {
  await phone.getButton(phone.t("archives.backup.export")).click()
  const sharedUri = await phone.page.waitForFunction(
    () => window.okawari.device.sharing.sharedFiles[0]?.fileUri,
  )
  return (await sharedUri.jsonValue())!
}
