import { i18n } from "@/i18n/i18n"

import { ApiError } from "./ApiError"
import { getErrorMessage } from "./getErrorMessage"

test("a known code is translated", () => {
  const error = new ApiError("code_expired", "Sign-in code expired", 400)
  expect(getErrorMessage(error, i18n.getFixedT("ja"))).toBe(
    "このコードはもう使えません。再送信してください。",
  )
})

test("an unknown code shows the server's message as it is", () => {
  const error = new ApiError("invalid_record", "title: {{x}} $t(common.add) <b>", 422)
  expect(getErrorMessage(error, i18n.t)).toBe(error.message)
})

test("an error of the app itself shows no technical text", () => {
  expect(getErrorMessage(new TypeError("x is undefined"), i18n.t)).toBe(
    "Something went wrong. Please try again.",
  )
})
