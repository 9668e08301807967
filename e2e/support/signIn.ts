import { randomUUID } from "node:crypto"

import { createDevSession } from "@/dev/headless/createDevSession"
import type { Account } from "@/stores/accountStore"

import { API_URL } from "./environment"
import type { Phone } from "./Phone"

export function createEmail(name = "cook"): string {
  return `${name}.${randomUUID().slice(0, 8)}@example.com`
}

/** Signs in without the screens, and waits for the first sync. The default address is unique. */
export async function signIn(
  phone: Phone,
  displayName = "Hana",
  email = createEmail(),
): Promise<Account> {
  const session = await createDevSession(API_URL, email, displayName)
  await phone.page.evaluate((input) => window.okawari.services.account.signIn(input), session)
  await waitForSync(phone)
  return session.account
}

/** Resolves after the phone has pushed, pulled and uploaded its media. */
export async function waitForSync(phone: Phone): Promise<void> {
  await phone.page.evaluate(async () => {
    await window.okawari.services.sync.run()
    await window.okawari.services.sync.uploadMedia()
  })
}
