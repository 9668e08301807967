import { extractSignInCode, isPlausibleEmail, normalizeEmail } from "./signInInput"

test("an address typed in full-width characters is normalized", () => {
  expect(normalizeEmail("　Ｈａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ ")).toBe("hana@example.com")
})

test.each(["", "hana", "hana@", "@example.com", "hana@example", "a@b@c.com", "a b@c.com", "a@c."])(
  "%j is not an address",
  (text) => expect(isPlausibleEmail(text)).toBe(false),
)

test("an address may have a tag and subdomains", () => {
  expect(isPlausibleEmail("hana+food@mail.example.co.jp")).toBe(true)
})

test.each(["123456", "123 456", "１２３４５６", "Code: 123-456\n", "1234567"])(
  "the code in %j is 123456",
  (text) => expect(extractSignInCode(text)).toBe("123456"),
)
