import * as fc from "fast-check"

import type { JsonObject } from "@/domain/json"

import { applyChange, createChange, mergeChanges } from "./changes"

function buildChange(changedFields: JsonObject, baseFields: JsonObject = {}) {
  return { changedFields, baseFields, changedAt: "2027-01-01T00:00:00.000Z" }
}

describe("createChange", () => {
  test("holds only the fields that differ", () => {
    const change = createChange({ title: "Stew", note: "" }, { title: "Stew", note: "Hot" }, "")
    expect(change?.changedFields).toEqual({ note: "Hot" })
  })

  test("holds the base of a changed list", () => {
    const change = createChange({ steps: ["Chop"] }, { steps: ["Chop", "Fry"] }, "")
    expect(change?.baseFields).toEqual({ steps: ["Chop"] })
  })

  test("ignores the order of an ingredient's keys", () => {
    const original = { ingredients: [{ name: "egg", unit: "" }] }
    expect(createChange(original, { ingredients: [{ unit: "", name: "egg" }] }, "")).toBeNull()
  })
})

describe("applyChange", () => {
  test("keeps a photo that another device added", () => {
    const change = buildChange({ photoUrls: ["a", "b"] }, { photoUrls: ["a"] })
    expect(applyChange({ photoUrls: ["a", "c"] }, change).photoUrls).toEqual(["a", "b", "c"])
  })

  test("does not share a record again from a stale device", () => {
    const change = buildChange({ groupIds: ["old", "new"] }, { groupIds: ["old"] })
    expect(applyChange({ groupIds: [] }, change).groupIds).toEqual(["new"])
  })

  test("keeps the new order of photos", () => {
    const change = buildChange({ photoUrls: ["b", "a"] }, { photoUrls: ["a", "b"] })
    expect(applyChange({ photoUrls: ["a", "b"] }, change).photoUrls).toEqual(["b", "a"])
  })

  test("replaces steps whole", () => {
    const change = buildChange({ steps: ["Mine"] }, { steps: [] })
    expect(applyChange({ steps: ["Theirs"] }, change).steps).toEqual(["Mine"])
  })
})

describe("mergeChanges", () => {
  test("keeps the earliest base of steps", () => {
    const earlier = buildChange({ steps: ["2"] }, { steps: ["1"] })
    const later = buildChange({ steps: ["3"] }, { steps: ["2"] })
    expect(mergeChanges(earlier, later)).toEqual(buildChange({ steps: ["3"] }, { steps: ["1"] }))
  })

  test("gives a field that was created offline no base", () => {
    const later = buildChange({ steps: ["2"] }, { steps: ["1"] })
    expect(mergeChanges(buildChange({ steps: ["1"] }), later).baseFields).toEqual({})
  })

  test("has the effect of both changes in order, whatever was pulled between them", () => {
    const tags = fc.subarray(["a", "b", "c", "d"]).map((items) => ({ tags: items }))
    const changes = fc.tuple(tags, tags).map(([changed, base]) => buildChange(changed, base))
    const toSet = (fields: JsonObject) => new Set(fields.tags as string[])
    fc.assert(
      fc.property(tags, changes, changes, (serverFields, earlier, later) => {
        const expected = applyChange(applyChange(serverFields, earlier), later)
        const actual = applyChange(serverFields, mergeChanges(earlier, later))
        expect(toSet(actual)).toEqual(toSet(expected))
      }),
      { seed: 1, numRuns: 2000 },
    )
  })
})
