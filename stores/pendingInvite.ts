import { object, string } from "yup"

import { createPersistedStore } from "./createPersistedStore"

/**
 * The code of an invite link that the user has not answered. It is stored because the system may
 * end the app while a guest fetches their sign-in code from their mail.
 */
export const usePendingInviteStore = createPersistedStore<{ inviteCode: string | null }>({
  name: "pendingInvite",
  scope: "device",
  initialState: { inviteCode: null },
  schema: object({ inviteCode: string().nullable().defined() }),
})

export function setPendingInviteCode(inviteCode: string | null): void {
  usePendingInviteStore.setState({ inviteCode })
}
