import { AuthRequest, exchangeCodeAsync, Prompt } from "expo-auth-session"
import { discovery } from "expo-auth-session/providers/google"
import Constants from "expo-constants"
import { Platform } from "react-native"

export interface GoogleClientIds {
  iosClientId: string | null
  androidClientId: string | null
}

export interface AuthSession {
  /** Returns this platform's client id, or null when it has none. */
  selectClientId(clientIds: GoogleClientIds): string | null
  /** Opens Google's sign-in page. Resolves to null when the user cancels. */
  requestGoogleIdToken(request: { clientId: string; nonce: string }): Promise<string | null>
}

function getRedirectUri(): string {
  const applicationId = Platform.select({
    ios: Constants.expoConfig?.ios?.bundleIdentifier,
    android: Constants.expoConfig?.android?.package,
  })
  return `${applicationId}:/oauthredirect`
}

export const expoAuthSession: AuthSession = {
  selectClientId: ({ iosClientId, androidClientId }) =>
    Platform.OS === "ios" ? iosClientId : androidClientId,

  // Google gives an installed app its ID token through the authorization code flow with PKCE.
  async requestGoogleIdToken({ clientId, nonce }) {
    const redirectUri = getRedirectUri()
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ["openid", "profile", "email"],
      prompt: Prompt.SelectAccount,
      extraParams: { nonce },
    })
    const result = await request.promptAsync(discovery)
    if (result.type === "error" && result.error?.code !== "access_denied") throw result.error
    if (result.type !== "success") return null
    const { idToken } = await exchangeCodeAsync(
      {
        clientId,
        redirectUri,
        code: result.params.code ?? "",
        extraParams: { code_verifier: request.codeVerifier ?? "" },
      },
      discovery,
    )
    if (!idToken) throw new Error("Google's token response has no id_token")
    return idToken
  },
}
