import { createGroup } from "./support/groups"
import { readPhotoUri } from "./support/Phone"
import { signIn, waitForSync } from "./support/signIn"
import { expect, test } from "./support/test"

test("acceptance 9: this year's Christmas lists last year's meals", async ({ phone }) => {
  const year = Number((await phone.getDate()).slice(0, 4))
  await phone.openTab("Meals", { section: "events" })
  await phone.getButton("New event").click()
  await phone.getField("What’s the occasion?").fill("Christmas")
  await phone.getByRole("radio", "Pick a date").click()
  await phone.getField("Date picker").fill(`${year - 1}-12-25`)
  await phone.getByRole("switch", "Every year").click()
  await phone.getButton("Save event").click()
  await phone.getButton("Add meal").click()
  await phone.getField("What did you eat?").fill("Roast turkey")
  await phone.getButton("Save meal").click()

  await phone.getButton("Create this year’s").click()
  await phone.getButton("Save event").click()

  await expect(phone.getText(`25 December ${year}`)).toBeVisible()
  await expect(phone.getButton(`Last year, 25 December ${year - 1}`)).toBeVisible()
  await expect(phone.getButton("Plan Roast turkey again")).toBeVisible()
})

test("a meal with only a photo is there after a restart", async ({ phone }) => {
  await phone.page.evaluate(
    (uri) => (window.okawari.device.camera.pictureUri = uri),
    readPhotoUri("carbonara"),
  )
  await phone.openTab("Meals")
  await phone.getButton("Log a meal").click()
  await phone.getButton("Add photo").click()
  await phone.getButton("Take a photo").click()
  await phone.getButton("Take the photo").click()
  await expect(phone.getButton("View photo 1 of 1")).toBeVisible()
  await phone.getButton("Save meal").click()
  await expect(phone.getText("Meal saved")).toBeVisible()

  await phone.restart()
  await phone.openTab("Meals")
  await phone.getButton(/^A meal, /).click()
  await phone.getButton("View photo 1 of 1").click()

  await expect(phone.getByRole("img", "Photo 1 of 1").last()).not.toHaveJSProperty(
    "naturalWidth",
    0,
  )
})

test("the viewer opens at the chosen photo and pages from there", async ({ phone }) => {
  const photoUrls = await Promise.all(
    ["carbonara", "lasagna", "roesti"].map((name) => phone.addPhoto(name)),
  )
  await phone.navigate("PhotoViewer", { photoUrls, initialIndex: 1 })
  await expect(phone.getByRole("img", "Photo 2 of 3").last()).toBeInViewport()

  await phone.getButton("Next photo").click()

  await expect(phone.getByRole("heading", "3 of 3")).toBeVisible()
})

test("a shared event shows a member's shared meal and not their private one", async ({
  phone,
  openPhone,
}) => {
  const member = await openPhone()
  await Promise.all([signIn(phone, "Hana"), signIn(member, "Ken")])
  const groupIds = [await createGroup(phone, [member])]
  const date = await phone.getDate()
  const event = await phone.createRecord("events", { title: "Picnic", date, groupIds })
  await waitForSync(phone)
  await member.createRecord("meal_records", { date, title: "Secret cake", eventId: event.id })
  await phone.navigate("EventDetail", { eventId: event.id })

  await member.openTab("Meals", { section: "events" })
  await member.getButton(/^Picnic, /).click()
  await member.getButton("Add meal").click()
  await member.getField("What did you eat?").fill("Onigiri")
  await member.getButton("Save meal").click()

  await expect(phone.getText("Onigiri")).toBeVisible()
  await expect(phone.getText("Secret cake")).toBeHidden()
})
