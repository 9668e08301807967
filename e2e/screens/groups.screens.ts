import { API_URL } from "../support/environment"
import { getInviteCode, openLink, requestDish, sendMessage } from "../support/groupContent"
import { createGroup } from "../support/groups"
import { signIn, waitForSync } from "../support/signIn"
import { expect, test } from "../support/test"

const SAMPLES = {
  en: {
    names: ["Mio", "Ken"],
    group: "Family",
    longGroup: "The Sunday lunch and leftovers committee",
    dishes: ["Gyoza", "Lava cake", "Lasagne", "Carbonara", "Miso soup"],
    longDish: "Slow-braised pork belly with daikon, soft eggs and far too much ginger",
    restaurant: "Pho 88",
    note: "More pepper next time. Everyone went back for seconds.",
    messages: [
      "What shall we have tonight?",
      "Gyoza! I’ll pick up cabbage on the way home.",
      "Back by seven",
    ],
  },
  ja: {
    names: ["みお", "けん"],
    group: "わが家",
    longGroup: "日曜のお昼ごはんと残りものをおいしく食べる会・東京支部（二〇二七年度）",
    dishes: ["餃子", "フォンダンショコラ", "ラザニア", "カルボナーラ", "みそ汁"],
    longDish: "じっくり煮込んだ豚の角煮、大根と半熟たまごとたっぷりの生姜を添えて",
    restaurant: "フォー88",
    note: "次はこしょう多めで。みんなおかわりしました。",
    messages: [
      "今夜は何にする？",
      "餃子がいいな。帰りにキャベツを買っていくね。",
      "7時には帰ります",
    ],
  },
} as const

test("joining and creating", async ({ phone, openPhone }) => {
  const { t } = phone
  const sample = SAMPLES[phone.language]
  const owner = await openPhone()
  await signIn(owner, sample.names[1])
  await createGroup(owner, [], sample.group)
  const inviteCode = await getInviteCode(owner)

  await phone.openTab("Groups")
  await phone.capture("groups", "signed-out")
  await openLink(phone, `okawari://join/${inviteCode}`)
  await expect(phone.getText(t("groups.join.guestTitle"))).toBeVisible()
  await phone.capture("join-group", "signed-out")
  await signIn(phone, sample.names[0])
  await expect(phone.getButton(t("groups.join.confirm"))).toBeVisible()
  await phone.capture("join-group", "question")
  await phone.getButton(t("groups.join.decline")).click()
  await phone.capture("groups", "empty")

  await phone.navigate("JoinGroup")
  await phone.getField(t("groups.join.code")).fill("2222 2222")
  await phone.capture("join-group", "code")
  await phone.getButton(t("groups.join.find")).click()
  await expect(phone.getText(t("groups.join.notFound"))).toBeVisible()
  await phone.capture("join-group", "no-results")

  await phone.navigate("CreateGroup")
  await phone.capture("create-group", "empty")
  await phone.getField(t("groups.form.name")).fill(sample.longGroup)
  await phone.getButton(t("groups.form.create")).click()
  await expect(phone.getButton(t("groups.sharing.accept"))).toBeVisible()
  await phone.capture("group-sharing", "question")
  await phone.getButton(t("groups.sharing.accept")).click()
  for (const [section, emptyTitle] of [
    ["meals", t("groups.feed.emptyTitle")],
    ["requests", t("groups.requests.emptyTitle")],
    ["chat", t("groups.chat.emptyTitle")],
  ] as const) {
    await phone.getByRole("tab", t(`groups.group.${section}`)).click()
    await expect(phone.getText(emptyTitle)).toBeVisible()
    await phone.capture(`group-${section}`, "empty")
  }
})

test("a lively group", async ({ phone, openPhone }) => {
  const { t } = phone
  const { names, dishes, messages, ...sample } = SAMPLES[phone.language]
  const ken = await openPhone()
  await Promise.all([signIn(phone, names[0]), signIn(ken, names[1])])
  const groupId = await createGroup(phone, [ken], sample.group)
  const groupIds = [groupId]
  const [today, yesterday] = await Promise.all([ken.getDate(), ken.getDate(-1)])
  const shared = { visibility: "group" as const, groupIds }
  const [, , carbonara] = await ken.createRecords("recipes", [
    { ...shared, title: dishes[1], photoUrls: [await ken.addPhoto("lavacake")] },
    { ...shared, title: dishes[2], photoUrls: [await ken.addPhoto("lasagna")] },
    { ...shared, title: dishes[3] },
  ])
  const photoUrls = [await ken.addPhoto("carbonara"), await ken.addPhoto("csalad")]
  await ken.createRecords("meal_records", [
    {
      groupIds,
      date: today,
      title: dishes[3],
      recipeId: carbonara!.id,
      photoUrls,
      note: sample.note,
    },
    {
      groupIds,
      date: await ken.getDate(-3),
      kind: "out",
      title: sample.longDish,
      restaurantName: sample.restaurant,
    },
  ])
  await phone.createRecord("meal_records", { groupIds, date: yesterday, title: dishes[4] })
  await Promise.all([waitForSync(ken), waitForSync(phone)])
  await requestDish(phone, groupId, sample.longDish)
  await requestDish(phone, groupId, dishes[0])
  for (const dish of dishes.slice(0, 3)) await requestDish(ken, groupId, dish)
  await sendMessage(phone, groupId, messages[0])
  for (const text of messages.slice(1)) await sendMessage(ken, groupId, text)

  await phone.openTab("Groups")
  await expect(
    phone.getButton(new RegExp(t("groups.list.unreadCount", { count: 2 }))),
  ).toBeVisible()
  await phone.capture("groups", "content")
  await phone.navigate("Group", { groupId })
  for (const [section, tabLabel, text] of [
    ["meals", t("groups.group.meals"), sample.note],
    ["requests", t("groups.group.requests"), dishes[0]],
    ["chat", t("groups.group.chatWithUnread"), messages[2]],
  ] as const) {
    await phone.getByRole("tab", tabLabel).click()
    await expect(phone.getText(text)).toBeVisible()
    await phone.capture(`group-${section}`, "content")
    await phone.captureLongContent(`group-${section}`)
  }
  await phone.setOffline(true)
  await expect(phone.getText(t("account.offline"))).toBeVisible()
  await phone.capture("group-chat", "offline")
  await phone.getByRole("tab", t("groups.group.requests")).click()
  await phone.capture("group-requests", "offline")
  await phone.setOffline(false)

  await phone.getButton(t("groups.group.options")).click()
  await phone.getButton(t("groups.form.renameTitle")).click()
  await expect(phone.getButton(t("groups.form.save"))).toBeVisible()
  await phone.capture("group-rename", "content")
  await phone.getButton(t("common.close")).click()
  await phone.navigate("GroupMembers", { groupId })
  await phone.capture("group-members", "content")
  await phone.navigate("GroupInvite", { groupId })
  await phone.capture("group-invite", "content")
  await phone.navigate("Group", { groupId: "00000000-0000-4000-8000-000000000000" })
  await phone.capture("group", "removed")
})

test("a slow and then failing server", async ({ phone }) => {
  await signIn(phone)
  const groupId = await createGroup(phone)
  for (const [section, resource] of [
    ["meals", "feed"],
    ["requests", "requests"],
    ["chat", "messages"],
  ] as const) {
    const failure = Promise.withResolvers<void>()
    await phone.page.route(`${API_URL}/groups/*/${resource}*`, async (route) => {
      await failure.promise
      const json = { code: "service_unavailable", message: "Unavailable" }
      await route.fulfill({ status: 503, json, headers: { "Access-Control-Allow-Origin": "*" } })
    })

    await phone.navigate("Group", { groupId, section })
    await phone.capture(`group-${section}`, "loading")
    failure.resolve()
    await expect(phone.getButton(phone.t("common.retry"))).toBeVisible()
    await phone.capture(`group-${section}`, "error")
  }
})
