import { addImport, getImportQuota, NO_IMPORTS } from "./quota"

const EXHAUSTED_IN_MARCH = { importsMonth: "2027-03", importsUsedThisMonth: 5 }

test("five imports leave none until the first of the next month", () => {
  expect(getImportQuota(EXHAUSTED_IN_MARCH, "2027-03-31")).toEqual({
    remainingCount: 0,
    resetDate: "2027-04-01",
  })
})

test("the count resets in a new month", () => {
  expect(addImport(EXHAUSTED_IN_MARCH, "2027-04-01")).toEqual({
    importsMonth: "2027-04",
    importsUsedThisMonth: 1,
  })
})

test("the stored month never moves backward", () => {
  expect(getImportQuota(EXHAUSTED_IN_MARCH, "2027-02-15").remainingCount).toBe(0)
})

test.each([
  ["2027-02-28", "2027-03-01"],
  ["2027-12-31", "2028-01-01"],
])("on %s the reset date is %s", (today, expectedDate) => {
  expect(getImportQuota(NO_IMPORTS, today).resetDate).toBe(expectedDate)
})
