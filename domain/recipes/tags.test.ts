import { countTags, deduplicateTags, suggestTags } from "./tags"

test("equal tags keep their first spelling", () => {
  expect(deduplicateTags([" #Quick", "quick", "", "カレー", "かれー"])).toEqual(["Quick", "カレー"])
})

test("the most used tag comes first", () => {
  expect(countTags([{ tags: ["soup", "Quick"] }, { tags: ["quick"] }])).toEqual([
    { tag: "Quick", count: 2 },
    { tag: "soup", count: 1 },
  ])
})

test("suggestions match the typed text and leave out chosen tags", () => {
  expect(suggestTags(["Soup", "Sour", "Cake"], ["soup"], "sou")).toEqual(["Sour"])
})
