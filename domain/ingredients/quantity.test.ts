import { parseQuantity } from "./quantity"

test.each([
  ["3/4", 0.75],
  ["1 1/2", 1.5],
  ["1½", 1.5],
  ["２", 2],
  ["1,5", 1.5],
  ["1,000", 1000],
  ["0,125", 0.125],
  [".5", 0.5],
  ["1と1/2", 1.5],
  ["1⁄2", 0.5],
])("the quantity %s is %d", (text, quantity) => {
  expect(parseQuantity(text)).toEqual({ quantity, quantityMax: null })
})

test.each(["2-3", "2 – 3", "2 to 3", "２～３", "3-2"])("%s is the range from 2 to 3", (text) => {
  expect(parseQuantity(text)).toEqual({ quantity: 2, quantityMax: 3 })
})

test("a blank field has no quantity", () => {
  expect(parseQuantity(" ")).toEqual({ quantity: null, quantityMax: null })
})

test.each(["some", "1/0", "-2", "1.2.3", "2 cups", "1e9"])("%s is not a quantity", (text) => {
  expect(parseQuantity(text)).toBeNull()
})
