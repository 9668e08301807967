import { useMutation, useQuery, type UseMutationResult } from "@tanstack/react-query"

import { useServices } from "@/hooks/useServices"
import type { Session } from "@/services/account/AccountService"
import { getData } from "@/services/api/createApi"

const googleKeys = { clientIds: ["googleClientIds"] as const }

/** Null until the server has answered, and when it has no client id for this platform. */
export function useGoogleClientId(): string | null {
  const { api, device } = useServices()
  const { data } = useQuery({
    queryKey: googleKeys.clientIds,
    queryFn: ({ signal }) => getData(api.GET("/auth/google/client-ids", { signal })),
  })
  return data ? device.authSession.selectClientId(data) : null
}

/** Takes the client id. The result is null when the user cancels on Google's page. */
export function useRequestGoogleSession(): UseMutationResult<Session | null, Error, string> {
  const { api, device } = useServices()
  return useMutation({
    async mutationFn(clientId: string) {
      const { nonce } = await getData(api.POST("/auth/google/nonce"))
      const idToken = await device.authSession.requestGoogleIdToken({ clientId, nonce })
      if (idToken === null) return null
      return getData(api.POST("/auth/google/exchange", { body: { idToken } }))
    },
    // The result holds a session token.
    gcTime: 0,
  })
}
