import { buildRecord } from "@/tests/buildRecord"

import { listPlaces, listRevisitEdits, searchPlaces } from "./places"

const buildVisit = (restaurantName: string | null, fields = {}) =>
  buildRecord("meal_records", { date: "2027-03-10", kind: "out", restaurantName, ...fields })

test("spellings of one restaurant form one place, named as the latest visit spells it", () => {
  const places = listPlaces([buildVisit("Little Hanoi"), buildVisit(" little  ｈａｎｏｉ")])
  expect(places.map((place) => place.name)).toEqual(["Little Hanoi"])
})

test("several dishes on one day are one visit", () => {
  const meals = [buildVisit("Ume"), buildVisit("Ume"), buildVisit("Ume", { date: "2027-01-02" })]
  expect(listPlaces(meals)[0]?.visitCount).toBe(2)
})

test("a place is one to revisit when any of its meals has the flag", () => {
  const meals = [buildVisit("Ume"), buildVisit("Ume", { wantRevisit: true })]
  expect(listPlaces(meals)[0]?.wantRevisit).toBe(true)
})

test("home meals and unnamed restaurants are not places", () => {
  expect(listPlaces([buildVisit(null), buildVisit("Ume", { kind: "home" })])).toEqual([])
})

test("a search for a place ignores accents", () => {
  const places = listPlaces([buildVisit("Café Río"), buildVisit("Ume")])
  expect(searchPlaces(places, "cafe rio").map(({ name }) => name)).toEqual(["Café Río"])
})

test("clearing a place's flag clears it on every meal that has it", () => {
  const meals = [true, false, true].map((wantRevisit) => buildVisit("Ume", { wantRevisit }))
  const edits = listRevisitEdits(listPlaces(meals)[0]!, false)
  expect(edits.map(({ id }) => id)).toEqual([meals[0]!.id, meals[2]!.id])
})
