import { useTranslation } from "react-i18next"

import { formatInviteCode, getInvitePath } from "@/domain/groups/inviteCode"
import { useRenewInviteCode } from "@/hooks/queries/useGroups"
import { useClockValue } from "@/hooks/useClockValue"
import { useDevice } from "@/hooks/useDevice"
import { getErrorMessage } from "@/services/api/getErrorMessage"
import type { Group } from "@/services/groups/types"
import { showToast } from "@/stores/toast"

interface Invite {
  isExpired: boolean
  isRenewing: boolean
  errorMessage: string | null
  copyCode(): void
  shareLink(): void
  renewCode(): void
}

export function useInvite({ id, name, inviteCode, inviteExpiresAt }: Group): Invite {
  const { t } = useTranslation()
  const { clipboard, links, sharing } = useDevice()
  const renewal = useRenewInviteCode(id)
  return {
    isExpired: useClockValue((now) => Date.parse(inviteExpiresAt) <= now, 60_000),
    isRenewing: renewal.isPending,
    errorMessage: renewal.error && getErrorMessage(renewal.error, t),
    copyCode() {
      void clipboard
        .writeText(inviteCode)
        .then(() => showToast({ message: t("groups.invite.copied") }))
    },
    shareLink() {
      const link = links.createUrl(getInvitePath(inviteCode))
      const code = formatInviteCode(inviteCode)
      void sharing.shareText(t("groups.invite.message", { name, link, code }))
    },
    renewCode() {
      renewal.mutate(undefined, {
        onSuccess: () => showToast({ message: t("groups.invite.renewed") }),
      })
    },
  }
}
