import { test as base, expect, type Page } from "@playwright/test"

import type { Language } from "@/domain/text/language"

import { Phone } from "./Phone"

export interface PhoneOptions {
  language: Language
  /** Whether `Phone.capture` writes screenshots instead of checking accessibility. */
  isCapturing: boolean
}

interface PhoneFixtures {
  /** A fresh install, already open. */
  phone: Phone
  /** Opens another fresh install with its own storage. */
  openPhone(): Promise<Phone>
}

const LOCALES = { en: "en-GB", ja: "ja-JP" }

export const test = base.extend<PhoneOptions & PhoneFixtures>({
  language: ["en", { option: true }],
  isCapturing: [false, { option: true }],

  async openPhone({ browser, language, isCapturing }, provide) {
    const pages: Page[] = []
    const uncaughtErrors: Error[] = []
    await provide(async () => {
      // Chromium treats a page that was loaded offline as public, and would block the test API.
      const permissions = ["local-network-access"]
      const context = await browser.newContext({ locale: LOCALES[language], permissions })
      const page = await context.newPage()
      pages.push(page)
      page.on("pageerror", (error) => uncaughtErrors.push(error))
      const phone = new Phone(page, language, isCapturing)
      await phone.install()
      return phone
    })
    await Promise.all(pages.map((page) => page.context().close()))
    expect(uncaughtErrors).toEqual([])
  },

  async phone({ openPhone }, provide) {
    await provide(await openPhone())
  },
})

export { expect }
