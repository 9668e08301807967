import { resolveApiUrl } from "./resolveApiUrl"

test("a development build uses the computer that runs Metro", () => {
  expect(resolveApiUrl({ metroHost: "laptop.local:8081", isDevelopment: true })).toBe(
    "http://laptop.local:8000",
  )
})

test("a release uses the configured address without its trailing slash", () => {
  expect(resolveApiUrl({ configuredUrl: "https://api.example.com/", isDevelopment: false })).toBe(
    "https://api.example.com",
  )
})

test.each(["http://api.example.com", undefined])(
  "a release refuses the address %s",
  (configuredUrl) => {
    expect(() => resolveApiUrl({ configuredUrl, isDevelopment: false })).toThrow(
      "EXPO_PUBLIC_API_URL",
    )
  },
)
