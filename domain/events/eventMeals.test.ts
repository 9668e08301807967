import { buildRecord } from "@/tests/buildRecord"

import {
  createNearDateTest,
  groupMealsByEvent,
  listEventPhotoUrls,
  listMealLinkEdits,
} from "./eventMeals"

const date = "2027-12-31"

test("the days before and after an event are near it, across the new year", () => {
  const dates = ["2027-12-29", "2027-12-30", "2028-01-01", "2028-01-02"]
  expect(dates.filter(createNearDateTest(date))).toEqual(["2027-12-30", "2028-01-01"])
})

test("an event's meals are in the order that they were logged", () => {
  const [starter, unlinked, dessert] = ["party", null, "party"].map((eventId) =>
    buildRecord("meal_records", { date, eventId }),
  )
  expect(groupMealsByEvent([dessert!, unlinked!, starter!])).toEqual(
    new Map([["party", [starter, dessert]]]),
  )
})

test("only the meals that were ticked or unticked are edited", () => {
  expect(listMealLinkEdits("party", ["kept", "removed"], ["kept", "added"])).toEqual([
    { id: "added", changedFields: { eventId: "party" } },
    { id: "removed", changedFields: { eventId: null } },
  ])
})

test.each([
  [["/media/scene"], ["/media/scene"]],
  [[], ["/media/dish"]],
])("with the scene photos %j, an event shows %j", (scenePhotoUrls, expectedUrls) => {
  const event = buildRecord("events", { title: "Party", date, scenePhotoUrls })
  expect(listEventPhotoUrls(event, [{ photoUrls: ["/media/dish", "/media/other"] }])).toEqual(
    expectedUrls,
  )
})
