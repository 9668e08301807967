import "@/dev/preview/previewGlobals"

import { readFileSync } from "node:fs"

import type { Locator, Page } from "@playwright/test"
import { createInstance, type TFunction } from "i18next"

import { addCalendarDays, type CalendarDate } from "@/domain/dates/calendarDate"
import type { NewRecordFields } from "@/domain/records/defaults"
import type { Collection, RecordsByCollection } from "@/domain/records/types"
import type { Language } from "@/domain/text/language"
import { en } from "@/i18n/en"
import { ja } from "@/i18n/ja"
import type { RootRoutes, TabRoutes } from "@/navigation/routes"

import { checkAccessibility, saveScreenshots, withLargeText } from "./capture"
import { API_URL, PREVIEW_URL } from "./environment"

type Name = string | RegExp

/** One install of the app in the browser preview, with the screen size and insets of a phone. */
export class Phone {
  readonly t: TFunction

  constructor(
    readonly page: Page,
    readonly language: Language,
    private readonly isCapturing: boolean,
  ) {
    const i18n = createInstance()
    void i18n.init({
      lng: language,
      resources: { en: { translation: en }, ja: { translation: ja } },
      initAsync: false,
      interpolation: { escapeValue: false },
    })
    this.t = i18n.t
  }

  async install(): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page)
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 47, bottom: 34 } })
    await this.page.addInitScript((apiUrl) => (window.okawariApiUrl = apiUrl), API_URL)
    await this.restart()
  }

  /** Ends the process and opens the app again. Storage stays; the fakes' scripts do not. */
  async restart(): Promise<void> {
    await this.page.evaluate(() => window.okawari?.services.records.flush())
    await this.page.goto(PREVIEW_URL)
    await this.page.waitForFunction(() => window.okawari?.navigation.isReady())
  }

  /** Airplane mode. The app's own files still load, as they do on a phone. */
  async setOffline(isOffline: boolean): Promise<void> {
    const context = this.page.context()
    await context.unroute(`${PREVIEW_URL}/**`)
    await context.unroute(`${API_URL}/**`)
    if (isOffline) {
      // Chromium's offline mode can lapse while a page reloads.
      await context.route(`${API_URL}/**`, (route) => route.abort("internetdisconnected"))
      await context.route(`${PREVIEW_URL}/**`, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      )
    }
    await context.setOffline(isOffline)
  }

  async navigate<Route extends keyof RootRoutes>(
    name: Route,
    params?: RootRoutes[Route],
  ): Promise<void> {
    await this.page.evaluate(
      (payload) => window.okawari.navigation.dispatch({ type: "PUSH", payload }),
      { name, params } as object,
    )
  }

  async openTab<Route extends keyof TabRoutes>(
    screen: Route,
    params?: TabRoutes[Route],
  ): Promise<void> {
    await this.page.evaluate(
      (payload) => window.okawari.navigation.dispatch({ type: "POP_TO", payload }),
      { name: "Tabs", params: { screen, params } } as object,
    )
  }

  createRecords<C extends Collection>(
    collection: C,
    fieldsList: NewRecordFields<C>[],
  ): Promise<RecordsByCollection[C][]> {
    return this.page.evaluate(
      (input) => window.okawari.services.records.createMany(input.collection, input.fieldsList),
      { collection, fieldsList },
    )
  }

  async createRecord<C extends Collection>(
    collection: C,
    fields: NewRecordFields<C>,
  ): Promise<RecordsByCollection[C]> {
    const [record] = await this.createRecords(collection, [fields])
    return record!
  }

  /** Stores `dev/seed/photos/<name>.jpg` on the phone and returns its media URL. */
  addPhoto(name: string): Promise<string> {
    return this.page.evaluate(
      (uri) => window.okawari.services.media.add(uri, "photo"),
      readPhotoUri(name),
    )
  }

  /** Returns the phone's day, moved by `dayOffset`. */
  async getDate(dayOffset = 0): Promise<CalendarDate> {
    const today = await this.page.evaluate(() => new Date().toLocaleDateString("sv"))
    return addCalendarDays(today, dayOffset)
  }

  getByRole(role: Parameters<Page["getByRole"]>[0], name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true })
  }

  getButton(name: Name): Locator {
    return this.getByRole("button", name)
  }

  getField(name: Name): Locator {
    return this.getByRole("textbox", name).or(this.getByRole("searchbox", name))
  }

  /** Ignores the screens that are behind the current one. */
  getText(text: Name): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(":not([aria-hidden=true] *)"))
      .filter({ visible: true })
  }

  /** Writes screenshots of the current screen in both themes, or checks its accessibility. */
  async capture(screen: string, state: string): Promise<void> {
    if (this.isCapturing) await saveScreenshots(this.page, `${screen}.${state}`, this.language)
    else await checkAccessibility(this.page, `${screen}.${state}`)
  }

  /** Captures the states "narrow", on a 320-point screen, and "large-text", at 200%. */
  async captureLongContent(screen: string): Promise<void> {
    if (!this.isCapturing) return this.capture(screen, "long-content")
    const viewport = this.page.viewportSize()!
    await this.page.setViewportSize({ width: 320, height: 640 })
    await this.capture(screen, "narrow")
    await this.page.setViewportSize(viewport)
    await withLargeText(this.page, () => this.capture(screen, "large-text"))
  }
}

export function readPhotoUri(name: string): string {
  return `data:image/jpeg;base64,${readFileSync(`dev/seed/photos/${name}.jpg`, "base64")}`
}
