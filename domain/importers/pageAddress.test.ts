import { getSiteName, parsePageAddress } from "./pageAddress"

test.each([
  [" example.com/tart ", "https://example.com/tart"],
  ["Lemon tart https://example.com/tart?id=2.", "https://example.com/tart?id=2"],
  ["「肉じゃが」https://example.jp/1。", "https://example.jp/1"],
  ["HTTP://Example.com/Tart", "https://example.com/Tart"],
  ["http://127.0.0.1:8080/tart", "http://127.0.0.1:8080/tart"],
])("%s is the address %s", (text, expected) => {
  expect(parsePageAddress(text)).toBe(expected)
})

test.each([
  "",
  "lemon tart",
  "file:///recipe.html",
  "javascript:alert(1)",
  "https://user:secret@example.com",
])("%j is not an address", (text) => {
  expect(parsePageAddress(text)).toBeNull()
})

test("a site's name has no www", () => {
  expect(getSiteName("https://www.example.com/tart")).toBe("example.com")
})

test("a link that is not a web address has no site name", () => {
  expect(getSiteName("tel:123")).toBeNull()
})
