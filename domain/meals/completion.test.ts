import { createCompleter } from "./completion"

const complete = createCompleter(
  ["Beef goulash", "Goulash soup", "Goulash", "Pork goulash"],
  String,
)

test("completions are the three best matches: exact, then prefix, then substring", () => {
  expect(complete("goulash")).toEqual(["Goulash", "Goulash soup", "Beef goulash"])
})

test("blank text has no completions", () => {
  expect(complete(" ")).toEqual([])
})
