import { randomUUID } from "node:crypto"

import { expect } from "@playwright/test"

import { createDevSession } from "@/dev/headless/createDevSession"
import { requestJson } from "@/dev/headless/sendHttpRequest"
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

export async function requestCode(phone: Phone, email: string): Promise<void> {
  await requestJson("POST", `${API_URL}/dev/allow-resend`, { body: { email } })
  await phone.getField(phone.t("account.signIn.email")).fill(email)
  await phone.getButton(phone.t("account.signIn.sendCode")).click()
}

/** Waits for the mail that the worker sends over SMTP, and types its code. */
export async function enterMailedCode(phone: Phone, email: string): Promise<void> {
  const url = `${API_URL}/dev/sign-in-code?email=${encodeURIComponent(email)}`
  await expect(() => requestJson("GET", url)).toPass({ timeout: 60_000, intervals: [200] })
  const { code } = await requestJson<{ code: string }>("GET", url)
  await phone.getField(phone.t("account.signIn.code")).fill(code)
}

/** Ends the phone's session on the server, as expiry does. */
export async function revokeSession(phone: Phone): Promise<void> {
  const { token } = await phone.page.evaluate(() =>
    window.okawari.services.account.store.getState(),
  )
  await requestJson("POST", `${API_URL}/auth/sign-out`, { token: token! })
}
