import { useEffect } from "react"

import { parseInviteLink } from "@/domain/groups/inviteCode"
import { useDevice } from "@/hooks/useDevice"
import { navigationRef } from "@/navigation/navigationRef"
import { setPendingInviteCode, usePendingInviteStore } from "@/stores/pendingInvite"

function openInvite(inviteCode: string | null): void {
  if (inviteCode === null) return
  setPendingInviteCode(inviteCode)
  navigationRef.navigate("JoinGroup", { inviteCode })
}

/** Opens invite links, and an invite that was unanswered when the app last ended. */
export function useInviteLinks(): void {
  const { links } = useDevice()
  useEffect(() => {
    void links.getInitialUrl().then((url) => {
      openInvite(parseInviteLink(url ?? "") ?? usePendingInviteStore.getState().inviteCode)
    })
    return links.subscribe((url) => openInvite(parseInviteLink(url)))
  }, [links])
}
