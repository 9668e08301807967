import * as fc from "fast-check"

import { findDurations, splitStep } from "./durations"

function listDurations(step) {
  return findDurations(step).map(({ start, end, seconds }) => [step.slice(start, end), seconds])
}

test.each([
  ["Simmer for 12 minutes until thick.", "12 minutes", 720],
  ["Bake 10–12 minutes.", "10–12 minutes", 600],
  ["Bake 10 to 12 mins", "10 to 12 mins", 600],
  ["Roast for 1 hour 15.", "1 hour 15", 4500],
  ["Roast for 1 hour and 15 minutes", "1 hour and 15 minutes", 4500],
  ["Roast for 1 hr 15 min", "1 hr 15 min", 4500],
  ["Roast 1h30", "1h30", 5400],
  ["Roast 1 hour 20 cm from the heat", "1 hour", 3600],
  ["Braise 45 minutes to 1 hour 15 minutes", "45 minutes to 1 hour 15 minutes", 2700],
  ["Rest 1½ hours", "1½ hours", 5400],
  ["Rest 1 1/2 hours", "1 1/2 hours", 5400],
  ["Rest 1/2 hour", "1/2 hour", 1800],
  ["Rest 1.5 hours", "1.5 hours", 5400],
  ["Chill for half an hour", "half an hour", 1800],
  ["Let sit a half hour", "a half hour", 1800],
  ["Chill for an hour and a half", "an hour and a half", 5400],
  ["Chill for two and a half hours", "two and a half hours", 9000],
  ["Cook twenty-five minutes", "twenty-five minutes", 1500],
  ["Cook seventeen minutes", "seventeen minutes", 1020],
  ["Cook 5 more minutes", "5 more minutes", 300],
  ["Give it a 10-minute rest", "10-minute", 600],
  ["Blanch for 30 seconds", "30 seconds", 30],
  ["弱火で5分煮る", "5分", 300],
  ["５分間蒸らす", "５分間", 300],
  ["2〜3分炒める", "2〜3分", 120],
  ["2、3分炒める", "2、3分", 120],
  ["5分〜10分煮る", "5分〜10分", 300],
  ["1時間半煮込む", "1時間半", 5400],
  ["1分30秒加熱する", "1分30秒", 90],
  ["二十五分焼く", "二十五分", 1500],
  ["十分ほど置く", "十分", 600],
  ["15分目安で焼く", "15分", 900],
])("finds the duration in %s", (step, text, seconds) => {
  expect(listDurations(step)).toEqual([[text, seconds]])
})

test.each([
  "Add 2 mint leaves and 3 ham slices",
  "Heat a second pan",
  "Cook for a few minutes",
  "Wait 0 minutes",
  "Wait 1000 hours",
  "十分に冷ます",
  "3分の1を加える",
  "型の8分目まで入れる",
  "7分立てにする",
  "4等分して2人分にする",
])("finds no duration in %s", (step) => {
  expect(findDurations(step)).toEqual([])
})

test("keeps separate durations apart", () => {
  expect(listDurations("Fry 2 minutes, then bake 20 minutes")).toEqual([
    ["2 minutes", 120],
    ["20 minutes", 1200],
  ])
})

test("the segments of any step concatenate to the step", () => {
  const token = fc.constantFrom(
    "1",
    "15",
    " ",
    "-",
    "hour",
    "min",
    "分",
    "半",
    "and ",
    "a ",
    "５",
    "½",
  )
  const step = fc.array(token, { maxLength: 30 }).map((tokens) => tokens.join(""))

  fc.assert(
    fc.property(step, (text) => {
      expect(
        splitStep(text)
          .map((segment) => segment.text)
          .join(""),
      ).toBe(text)
    }),
    { seed: 1, numRuns: 1000 },
  )
})
