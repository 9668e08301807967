import type { Session } from "@/services/account/AccountService"

import { requestJson } from "./sendHttpRequest"

/** Returns a session from the dev server's test login, which creates the account if needed. */
export function createDevSession(
  apiUrl: string,
  email: string,
  displayName: string,
): Promise<Session> {
  return requestJson("POST", `${apiUrl}/dev/sessions`, { body: { email, displayName } })
}
