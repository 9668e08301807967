import { randomUUID } from "node:crypto"

import type { Recipe } from "@/domain/records/types"
import { getData } from "@/services/api/createApi"

import { addPhoto, addRecipe, getDate, type Member, signInMember } from "./demoMember"
import {
  BROCCOLI_CARBONARA,
  BUTTER_CHICKEN,
  CARBONARA,
  EVERYDAY_RECIPES,
  GOULASH,
  PARTNER_RECIPES,
} from "./demoRecipes"

export const TEST_LOGINS = {
  Mia: "mia@example.com",
  Ken: "ken@example.com",
  Aya: "aya@example.com",
}

interface Household {
  mia: Member
  ken: Member
  aya: Member
  groupId: string
}

/** Loads the household into the server at `apiUrl`, unless it is already there. */
export async function seedHousehold(apiUrl: string): Promise<void> {
  const mia = await signInMember(apiUrl, TEST_LOGINS.Mia, "Mia")
  const ken = await signInMember(apiUrl, TEST_LOGINS.Ken, "Ken")
  const aya = await signInMember(apiUrl, TEST_LOGINS.Aya, "Aya")
  const members = [mia, ken, aya]

  if (mia.records.list("recipes").length === 0) {
    const household = { mia, ken, aya, groupId: await createGroup(mia, [ken, aya]) }
    await addCookbookAndPlan(household)
    await addMealsOut(household)
    await addChristmases(household)
    await addConversation(household)
    for (const { sync } of members) await Promise.all([sync.run(), sync.uploadMedia()])
  }
  members.forEach((member) => member.stop())
}

async function createGroup(owner: Member, invitees: Member[]): Promise<string> {
  const group = await getData(owner.api.POST("/groups", { body: { name: "Family" } }))
  for (const { api } of invitees)
    await api.POST("/invites/accept", { body: { code: group.inviteCode ?? "" } })
  return group.id
}

async function addCookbookAndPlan(household: Household): Promise<void> {
  const { mia, ken, aya, groupId } = household
  for (const { api } of [mia, aya]) await api.PUT("/community/rules-acceptance")
  for (const recipe of EVERYDAY_RECIPES) await addRecipe(mia, groupId, recipe)
  for (const recipe of PARTNER_RECIPES) await addRecipe(ken, groupId, recipe)
  const carbonara = await addRecipe(mia, groupId, CARBONARA, { visibility: "community" })
  await addRecipe(aya, groupId, BROCCOLI_CARBONARA, {
    visibility: "community",
    sourceRecipeId: carbonara.id,
  })

  planRecipe(household, await addRecipe(mia, groupId, BUTTER_CHICKEN), 0)
  planRecipe(household, await addRecipe(mia, groupId, GOULASH), 2)
  ken.records.createMany("plan_entries", [
    { groupId, date: getDate(1), type: "text", text: "Leftovers" },
    { groupId, date: getDate(3), type: "special", text: "Aya’s birthday" },
    { groupId, date: getDate(5), type: "eatOut", text: "Little Hanoi" },
  ])
  ken.records.createMany("shopping_items", [
    { groupId, name: "Milk", quantity: 1, unit: "l" },
    { groupId, name: "Rice", checked: true },
  ])
}

function planRecipe({ mia, groupId }: Household, recipe: Recipe, dayOffset: number): void {
  const { id: recipeId, title, baseServings: servings } = recipe
  const entry = mia.records.create("plan_entries", {
    groupId,
    recipeId,
    servings,
    date: getDate(dayOffset),
    type: "recipe",
    text: title,
  })
  mia.records.createMany(
    "shopping_items",
    recipe.ingredients.map(({ name, quantity, unit }) => ({
      groupId,
      recipeId,
      name,
      quantity,
      unit,
      recipeTitle: title,
      planEntryId: entry.id,
    })),
  )
}

async function addMealsOut({ mia, groupId }: Household): Promise<void> {
  const visits = [
    {
      title: "Beef pho",
      restaurantName: "Little Hanoi",
      photo: "pho-soup",
      daysAgo: 1,
      wantRevisit: true,
    },
    {
      title: "Sticky chicken",
      restaurantName: "Little Hanoi",
      photo: "asian-style-chicken-sticky-sauce",
      daysAgo: 48,
      wantRevisit: true,
    },
    {
      title: "Guacamole",
      restaurantName: "Casa Verde",
      photo: "guacamole",
      daysAgo: 20,
      wantRevisit: false,
    },
  ]
  for (const { photo, daysAgo, ...fields } of visits) {
    const photoUrls = [await addPhoto(mia, photo)]
    mia.records.create("meal_records", {
      ...fields,
      photoUrls,
      kind: "out",
      date: getDate(-daysAgo),
      groupIds: [groupId],
    })
  }
}

async function addChristmases({ mia, groupId }: Household): Promise<void> {
  const lastYear = new Date().getFullYear() - 1
  const groupIds = [groupId]
  const dinners = [
    {
      date: `${lastYear}-12-25`,
      note: "Nine of us this year. Start the turkey an hour earlier next time!",
      dishes: { Turkey: "smoked-turkey", "Lava cake": "lavacake" },
    },
    {
      date: `${lastYear - 1}-12-25`,
      note: "",
      dishes: { "Country skillet": "country-skillet", "Banana muffins": "banana-muffins" },
    },
  ]
  for (const { date, note, dishes } of dinners) {
    const event = mia.records.create("events", {
      title: "Christmas",
      yearly: true,
      date,
      note,
      groupIds,
    })
    for (const [title, photo] of Object.entries(dishes)) {
      mia.records.create("meal_records", {
        title,
        date,
        groupIds,
        eventId: event.id,
        photoUrls: [await addPhoto(mia, photo)],
      })
    }
  }
}

async function addConversation({ mia, ken, aya, groupId }: Household): Promise<void> {
  const requests = [
    [mia, "Gyoza"],
    [ken, "gyoza"],
    [aya, "Lava cake"],
    [ken, "Lasagne"],
  ] as const
  for (const [{ api }, dishName] of requests) {
    await api.POST("/groups/{group_id}/requests", {
      params: { path: { group_id: groupId } },
      body: { dishName },
    })
  }
  const messages = [
    [ken, "I’m passing the market. Do we need anything?"],
    [mia, "It’s all on the list. The big tin of tomatoes, please!"],
    [aya, "Can we have lava cake on my birthday?"],
    [ken, "Only if you fold the gyoza."],
  ] as const
  for (const [{ realtime }, text] of messages) {
    await realtime.emit("chat:send", { groupId, text, idempotencyKey: randomUUID() })
  }
}
