import * as fc from "fast-check"

import {
  formatInviteCode,
  isCompleteInviteCode,
  normalizeInviteCode,
  getInvitePath,
  parseInviteLink,
} from "./inviteCode"

it.each([
  "abcd2345",
  " ABCD 2345\n",
  "abcd-2345",
  "ＡＢＣＤ　２３４５",
  "\u200bABCD2345",
  "okawari://join/ABCD2345",
  "Join Family on Okawari: okawari://join/ABCD2345\nOr enter the code ABCD 2345.",
])("reads %j as the code ABCD2345", (text) => {
  expect(normalizeInviteCode(text)).toBe("ABCD2345")
})

it.each(["", "ABCD234", "ABCD23456", "ABCD234?"])("does not accept %j as a code", (text) => {
  expect(isCompleteInviteCode(text)).toBe(false)
})

it("reads back every code that it formats", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z2-9]{8}$/), (code) => {
      expect(normalizeInviteCode(formatInviteCode(code))).toBe(code)
    }),
    { seed: 1 },
  )
})

it("reads the code of a link that it created", () => {
  expect(parseInviteLink(`okawari://${getInvitePath("ABCD2345")}`)).toBe("ABCD2345")
})

it("ignores a link that is not an invite", () => {
  expect(parseInviteLink("app.okawari:/oauthredirect?code=ABCD2345")).toBeNull()
})
