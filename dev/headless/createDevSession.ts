import type { Session } from "@/services/account/AccountService"

/** Returns a session from the dev server's test login, which creates the account if needed. */
export async function createDevSession(
  apiUrl: string,
  email: string,
  displayName: string,
): Promise<Session> {
  const response = await fetch(`${apiUrl}/dev/sessions`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ email, displayName }),
  })
  if (!response.ok) throw new Error(`POST /dev/sessions answered ${response.status} for ${email}`)
  return (await response.json()) as Session
}
