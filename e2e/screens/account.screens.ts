import { randomUUID } from "node:crypto"

import { API_URL } from "../support/environment"
import type { Phone } from "../support/Phone"
import { createEmail, enterMailedCode, requestCode, revokeSession, signIn } from "../support/signIn"
import { expect, test } from "../support/test"

const getName = (phone: Phone) => (phone.language === "ja" ? "はな" : "Hana")

test("sign-in", async ({ phone }) => {
  const { t, page } = phone
  const email = createEmail("hana")
  await phone.createRecords("shopping_items", Array(620).fill({ name: "onion" }))
  await phone.navigate("SignIn")
  await phone.capture("sign-in", "email")
  await phone.getField(t("account.signIn.email")).fill("hana@example")
  await phone.getButton(t("account.signIn.sendCode")).click()
  await phone.capture("sign-in", "email-error")

  await requestCode(phone, email)
  await phone.getField(t("account.signIn.code")).fill("481")
  await phone.capture("sign-in", "code")
  await phone.captureLongContent("sign-in")
  await phone.getButton(t("common.continue")).click()
  await phone.capture("sign-in", "code-error")

  await enterMailedCode(phone, email)
  await phone.getField(t("account.displayName.label")).fill(getName(phone))
  await phone.capture("sign-in", "display-name")

  // The first page passes, and the second hangs until it is aborted below.
  const secondPage = new Promise<{ abort(): Promise<void> }>((resolve) => {
    void page.route(`${API_URL}/sync/migrate`, (route) =>
      route.request().postDataJSON().changes.length === 500 ? route.continue() : resolve(route),
    )
  })
  await phone.getButton(t("common.continue")).click()
  const secondPageRoute = await secondPage
  await phone.capture("sign-in", "migration")
  await secondPageRoute.abort()
  await expect(phone.getButton(t("common.retry"))).toBeVisible()
  await phone.capture("sign-in", "migration-error")
})

test("settings", async ({ phone }) => {
  const { t, page } = phone
  await phone.navigate("Settings")
  await phone.capture("settings", "signed-out")
  await signIn(phone, getName(phone), createEmail("hana"))
  await expect(phone.getText(t("account.sync.synced"))).toBeVisible()
  await phone.capture("settings", "signed-in")

  const name = phone.language === "ja" ? "玉ねぎ" : "Onions"
  await phone.createRecord("shopping_items", { name, groupId: randomUUID() })
  await expect(phone.getButton(t("account.sync.discard"))).toBeVisible()
  await phone.capture("settings", "sync-failed")
  await phone.captureLongContent("settings")

  await phone.getButton(t("account.settings.editName")).click()
  await phone.capture("settings", "display-name")
  await phone.getButton(t("common.close")).click()

  await phone.navigate("DeleteAccount")
  await phone.capture("delete-account", "default")
  await phone.captureLongContent("delete-account")
  await phone.getButton(t("common.back")).click()

  await phone.setOffline(true)
  await phone.createRecord("shopping_items", { name })
  await phone.capture("settings", "offline")
  await phone.getButton(t("account.signOut.action")).click()
  await phone.capture("settings", "sign-out-warning")
  await phone.getButton(t("common.cancel")).click()

  await phone.getButton(t("account.deleteAccount.title")).click()
  await phone.getButton(t("account.deleteAccount.title")).click()
  await phone.getButton(t("account.deleteAccount.confirm")).click()
  await expect(page.getByText(t("account.errors.network_error"))).toBeVisible()
  await phone.capture("delete-account", "offline")
})

test("expired session and full storage", async ({ phone }) => {
  const { t } = phone
  await signIn(phone, getName(phone), createEmail("hana"))
  await revokeSession(phone)
  await phone.createRecord("shopping_items", { name: "onion" })
  await expect(phone.getText(t("account.banner.expiredTitle"))).toBeVisible()
  await phone.capture("home", "session-expired")

  const email = createEmail("ken")
  await phone.getButton(t("common.signIn")).click()
  await phone.capture("sign-in", "expired")
  await requestCode(phone, email)
  await enterMailedCode(phone, email)
  await expect(phone.getButton(t("account.signIn.switchConfirm"))).toBeVisible()
  await phone.capture("sign-in", "switch-account")

  await phone.openTab("Home")
  await phone.page.evaluate(() => {
    window.okawari.services.device.recordStorage.setMany = () =>
      Promise.reject(new Error("SQLITE_FULL"))
  })
  await phone.createRecord("shopping_items", { name: "leek" })
  await expect(phone.getText(t("account.banner.storageTitle"))).toBeVisible()
  await phone.capture("home", "storage-full")
})
