import { API_URL } from "./support/environment"
import { getInviteCode, openLink, sendMessage, waitForSocket } from "./support/groupContent"
import { createGroup } from "./support/groups"
import type { Phone } from "./support/Phone"
import { createEmail, signIn, waitForSync } from "./support/signIn"
import { expect, test as base } from "./support/test"

interface Household {
  mio: Phone
  ken: Phone
  groupId: string
}

/** Mio owns the group "Family", and Ken is its other member. */
const test = base.extend<{ household: Household }>({
  async household({ openPhone }, provide) {
    const [mio, ken] = await Promise.all([openPhone(), openPhone()])
    await Promise.all([signIn(mio, "Mio"), signIn(ken, "Ken")])
    const groupId = await createGroup(mio, [ken])
    await Promise.all([waitForSocket(mio), waitForSocket(ken)])
    await provide({ mio, ken, groupId })
  },
})

async function openGroupPlan(phone: Phone, section: "calendar" | "shopping") {
  await phone.navigate("Settings")
  await phone.getButton(/^Default sharing/).click()
  await phone.getByRole("radio", "Family").click()
  await phone.openTab("Plan", { section })
}

test("acceptance 7: two members who request Gyoza each see that the other wants it", async ({
  household: { mio, ken, groupId },
}) => {
  for (const [phone, dishName] of [
    [mio, "Gyoza"],
    [ken, " ｇｙｏｚａ"],
  ] as const) {
    await phone.navigate("Group", { groupId, section: "requests" })
    await phone.getField("Dish to request").fill(dishName)
    await phone.getButton("Request").click()
  }

  await expect(mio.getText("Ken also wants this")).toBeVisible()
  await expect(ken.getText("Mio also wants this")).toBeVisible()
})

test("acceptance 12: members see the owner's new name, and cannot rename", async ({
  household: { mio, ken, groupId },
}) => {
  await ken.navigate("Group", { groupId })
  await mio.navigate("Group", { groupId })

  await mio.getButton("Group options").click()
  await mio.getButton("Rename group").click()
  await mio.getField("Group name").fill("Sunday lunch")
  await mio.getButton("Save name").click()

  await expect(ken.getByRole("heading", "Sunday lunch")).toBeVisible()
  await ken.getButton("Group options").click()
  await expect(ken.getButton("Leave group")).toBeVisible()
  await expect(ken.getButton("Rename group")).toHaveCount(0)
})

test("onions that two members add offline are summed, and a check reaches the owner", async ({
  household: { mio, ken },
}) => {
  for (const [phone, line] of [
    [mio, "1 onion"],
    [ken, "2 onion"],
  ] as const) {
    await openGroupPlan(phone, "shopping")
    await phone.setOffline(true)
    await phone.getField("Add an item").fill(line)
    await phone.getButton("Add to the list").click()
  }

  await Promise.all([mio.setOffline(false), ken.setOffline(false)])

  await expect(mio.getByRole("checkbox", /^onion, 3/)).toBeVisible()
  await ken.getByRole("checkbox", /^onion, 3/).click()
  await expect(mio.getByRole("checkbox", /^onion, 3/)).toBeChecked()
})

test("the owner sees a member move their plan entry without a refresh", async ({
  household: { mio, ken, groupId },
}) => {
  const [today, newDate] = await Promise.all([mio.getDate(), mio.getDate(30)])
  const fields = { groupId, date: today, type: "text", text: "Hotpot" } as const
  const { id } = await mio.createRecord("plan_entries", fields)
  await openGroupPlan(mio, "calendar")
  await expect(mio.getText("Hotpot")).toBeVisible()
  await waitForSync(mio)
  await waitForSync(ken)

  await ken.page.evaluate(
    (entry) => window.okawari.services.records.update("plan_entries", entry.id, entry.fields),
    { id, fields: { date: newDate } },
  )

  await expect(mio.getText("Hotpot")).toHaveCount(0)
})

test("a chat message is marked unread until it is read, and is answered live", async ({
  household: { mio, ken, groupId },
}) => {
  await mio.navigate("Group", { groupId, section: "chat" })
  await mio.getField("Message").fill("Curry tonight? <b>🍛</b>")
  await mio.getButton("Send").click()

  await ken.getByRole("tab", "Groups, new activity").click()
  await ken.getButton(/1 unread message/).click()
  await expect(ken.getText("Curry tonight? <b>🍛</b>")).toBeVisible()
  await ken.getField("Message").fill("Yes please")
  await ken.getButton("Send").click()

  await expect(mio.getText("Yes please")).toBeVisible()
  await ken.getButton("Back").click()
  await expect(ken.getByRole("tab", "Groups")).toBeVisible()
})

test("a removed member's device drops the group's records and cached queries", async ({
  household: { mio, ken, groupId },
}) => {
  await mio.createRecord("recipes", { title: "Secret", visibility: "group", groupIds: [groupId] })
  await mio.createRecord("meal_records", {
    title: "Secret",
    date: await mio.getDate(),
    groupIds: [groupId],
  })
  await sendMessage(mio, groupId, "Secret")
  await expect(ken.getText("Mio cooked Secret")).toBeVisible()
  await ken.navigate("Group", { groupId, section: "chat" })
  await expect(ken.getText("Secret")).toBeVisible()

  await mio.navigate("GroupMembers", { groupId })
  await mio.getButton("Options for Ken").click()
  await mio.getButton("Remove from group").click()
  await expect(mio.getText("Remove Ken?")).toBeVisible()
  await mio.getButton("Remove from group").click()

  await expect(ken.getText("You’re no longer in this group")).toBeVisible()
  const readDeviceData = () =>
    ken.page.evaluate(() => {
      const { device, queryClient, records } = window.okawari.services
      const storedValues = device.cacheStorage.getAllKeys().map(device.cacheStorage.getItem)
      return JSON.stringify([queryClient.getQueriesData({}), records.list("recipes"), storedValues])
    })
  await expect.poll(readDeviceData).not.toContain("Secret")
})

test("an invite link survives a restart and Google sign-in, and asks before joining", async ({
  phone: mio,
  openPhone,
}) => {
  await signIn(mio, "Mio")
  await createGroup(mio)
  const aya = await openPhone()
  await aya.createRecord("recipes", { title: "Guest recipe" })
  await openLink(aya, `okawari://join/${await getInviteCode(mio)}`)
  await expect(aya.getText("You’re invited")).toBeVisible()
  await aya.restart()

  await aya.page.evaluate(
    ({ apiUrl, email }) => window.okawari.device.authSession.setLocalIdentity(apiUrl, email),
    { apiUrl: API_URL, email: createEmail("aya") },
  )
  await aya.getButton("Sign in").click()
  await aya.getButton("Continue with Google").click()
  await aya.getField("Display name").fill("Aya")
  await aya.getButton("Continue").click()

  await expect(aya.getText("Join Family?")).toBeVisible()
  await aya.getButton("Join group").click()
  await aya.getButton("Share by default").click()
  await expect(aya.getButton("2 members")).toBeVisible()
  const migratedRecipes = await aya.page.evaluate(() =>
    window.okawari.services.records.list("recipes"),
  )
  expect(migratedRecipes).toMatchObject([{ title: "Guest recipe", ownerId: expect.any(String) }])
})

test("scrolling up a long chat loads its older pages", async ({ phone }) => {
  await signIn(phone)
  const groupId = await createGroup(phone)
  for (let number = 1; number <= 45; number += 1)
    await sendMessage(phone, groupId, `Line ${number}`)
  await phone.navigate("Group", { groupId, section: "chat" })
  await expect(phone.getText("Line 45")).toBeInViewport()

  await phone.getText("Line 45").hover()

  await expect(async () => {
    await phone.page.mouse.wheel(0, -2000)
    expect(await phone.getText("Line 1").count()).toBe(1)
  }).toPass()
})
