import type { AuthSession } from "@/services/device/authSession"

type IdTokenRequest = Parameters<AuthSession["requestGoogleIdToken"]>[0]

export interface FakeAuthSession extends AuthSession {
  /** Stands for Google's page. Until it is set, the user cancels. */
  setProvider(provider: (request: IdTokenRequest) => Promise<string | null>): void
  /** Signs in as `email` through the dev server's identity provider. */
  setLocalIdentity(apiUrl: string, email: string): void
}

export function createFakeAuthSession(): FakeAuthSession {
  let requestIdToken: AuthSession["requestGoogleIdToken"] = async () => null
  return {
    selectClientId: ({ iosClientId }) => iosClientId,
    requestGoogleIdToken: (request) => requestIdToken(request),
    setProvider(provider) {
      requestIdToken = provider
    },
    setLocalIdentity(apiUrl, email) {
      requestIdToken = async (request) => {
        const response = await fetch(`${apiUrl}/dev/identity/token`, {
          method: "POST",
          headers: { "Content-Type": "application/json" },
          body: JSON.stringify({ ...request, email }),
        })
        return (await response.json()) as string
      }
    },
  }
}
