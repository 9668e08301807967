import { readFileSync } from "node:fs"

import { createDevSession } from "@/dev/headless/createDevSession"
import { createHeadlessDevice } from "@/dev/headless/createHeadlessDevice"
import { addCalendarDays, type CalendarDate, toCalendarDate } from "@/domain/dates/calendarDate"
import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"
import type { Recipe, RecordFields } from "@/domain/records/types"
import { createServices, type ServiceDevice, type Services } from "@/services/createServices"
import type { Network } from "@/services/device/network"
import { openSocket } from "@/services/realtime/openSocket"

import type { DemoRecipe } from "./demoRecipes"

export type Member = Services<ServiceDevice>

const HISTORY_DAY_COUNT = 365

export function getDate(dayOffset: number): CalendarDate {
  return addCalendarDays(toCalendarDate(new Date()), dayOffset)
}

/** Runs the app's own services in Node, signed in through the dev server's test login. */
export async function signInMember(
  apiUrl: string,
  email: string,
  displayName: string,
): Promise<Member> {
  const network: Network = {
    fetch: (request, signal) => fetch(request, { signal }),
    openSocket,
    subscribe: () => () => {},
  }
  const member = createServices({ device: createHeadlessDevice(network), apiUrl })
  await member.start()
  await member.account.signIn(await createDevSession(apiUrl, email, displayName))
  await member.sync.run()
  return member
}

export function addPhoto(member: Member, name: string): Promise<string> {
  return member.media.addBytes(readFileSync(`dev/seed/photos/${name}.jpg`), "photo")
}

/** Creates `demoRecipe`, shared with the group, and a year of meals that cooked it. */
export async function addRecipe(
  member: Member,
  groupId: string,
  { title, photo, servings, tags, ingredients, steps, history }: DemoRecipe,
  fields: Partial<RecordFields<"recipes">> = {},
): Promise<Recipe> {
  const photoUrls = photo ? [await addPhoto(member, photo)] : []
  const groupIds = [groupId]
  const recipe = member.records.create("recipes", {
    title,
    tags,
    steps,
    photoUrls,
    groupIds,
    baseServings: servings,
    ingredients: parseIngredientLines(ingredients),
    visibility: "group",
    ...fields,
  })
  if (!history) return recipe
  for (
    let daysAgo = history.daysAgo;
    daysAgo < HISTORY_DAY_COUNT;
    daysAgo += history.intervalDays
  ) {
    const createdAt = new Date(Date.now() - daysAgo * 86_400_000).toISOString()
    member.records.create("meal_records", {
      title,
      photoUrls,
      groupIds,
      createdAt,
      recipeId: recipe.id,
      date: getDate(-daysAgo),
    })
  }
  return recipe
}
