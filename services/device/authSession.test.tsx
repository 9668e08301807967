import { exchangeCodeAsync } from "expo-auth-session"
import { openAuthSessionAsync } from "expo-web-browser"
import { Platform } from "react-native"

import { expoAuthSession } from "./authSession"

// The library's own AuthRequest builds the URL and checks the redirect.
jest.mock("expo-auth-session", () => ({
  ...jest.requireActual("expo-auth-session"),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: "id-token" })),
}))
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }))
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomValues: (array: Uint8Array) => array.fill(1),
  digestStringAsync: async () => "challenge",
}))
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: {
    expoConfig: { ios: { bundleIdentifier: "app.ios" }, android: { package: "app.android" } },
  },
}))

const REQUEST = { clientId: "client-id", nonce: "nonce-1" }
const openBrowser = jest.mocked(openAuthSessionAsync)

function redirectWith(parameters: Record<string, string>) {
  openBrowser.mockImplementationOnce(async (url, redirectUri) => {
    const state = new URL(url).searchParams.get("state") ?? ""
    return {
      type: "success",
      url: `${redirectUri}?${new URLSearchParams({ state, ...parameters })}`,
    }
  })
}

beforeEach(() => jest.clearAllMocks())

it("selects the platform's client id", () => {
  const clientIds = { iosClientId: "ios", androidClientId: "android" }

  expect(expoAuthSession.selectClientId(clientIds)).toBe(Platform.OS)
})

it("asks Google for a code, with PKCE, the nonce and the application's redirect", async () => {
  redirectWith({ code: "code-1" })

  await expoAuthSession.requestGoogleIdToken(REQUEST)

  expect(Object.fromEntries(new URL(openBrowser.mock.calls[0]![0]).searchParams)).toMatchObject({
    response_type: "code",
    code_challenge: "challenge",
    nonce: "nonce-1",
    redirect_uri: `app.${Platform.OS}:/oauthredirect`,
  })
})

it("exchanges the code and its verifier for the ID token", async () => {
  redirectWith({ code: "code-1" })

  expect(await expoAuthSession.requestGoogleIdToken(REQUEST)).toBe("id-token")
  expect(jest.mocked(exchangeCodeAsync).mock.calls[0]?.[0]).toMatchObject({
    code: "code-1",
    extraParams: { code_verifier: expect.stringMatching(/^.{43,128}$/) },
  })
})

it("resolves to null when the user closes the page", async () => {
  openBrowser.mockResolvedValueOnce({ type: "cancel" } as never)

  expect(await expoAuthSession.requestGoogleIdToken(REQUEST)).toBeNull()
})

it("resolves to null when the user declines", async () => {
  redirectWith({ error: "access_denied" })

  expect(await expoAuthSession.requestGoogleIdToken(REQUEST)).toBeNull()
})

it("rejects a redirect with another state", async () => {
  redirectWith({ code: "code-1", state: "another-state" })

  await expect(expoAuthSession.requestGoogleIdToken(REQUEST)).rejects.toMatchObject({
    code: "state_mismatch",
  })
})
