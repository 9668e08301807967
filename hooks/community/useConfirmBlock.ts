import { useTranslation } from "react-i18next"

import { useSetBlocked } from "@/hooks/queries/useBlockedUsers"
import { useMenu } from "@/hooks/useMenu"
import { getErrorMessage } from "@/services/api/getErrorMessage"
import { showToast } from "@/stores/toast"

type ConfirmBlock = (
  user: { id: string; displayName?: string | null },
  onBlocked?: () => void,
) => void

/** Returns a function that asks for confirmation, and then blocks the user. */
export function useConfirmBlock(): ConfirmBlock {
  const { t } = useTranslation()
  const openMenu = useMenu()
  const { mutateAsync: setBlocked } = useSetBlocked()

  return function confirmBlock({ id, displayName: name }, onBlocked) {
    async function blockUser(): Promise<void> {
      try {
        await setBlocked({ userId: id, isBlocked: true })
      } catch (error) {
        return showToast({ message: getErrorMessage(error, t) })
      }
      showToast({ message: t("community.block.blocked") })
      onBlocked?.()
    }
    openMenu({
      title: name
        ? t("community.block.confirmTitle", { name })
        : t("community.block.confirmUnnamedTitle"),
      message: t("community.block.confirmMessage"),
      items: [
        {
          label: t("community.block.confirm"),
          isDestructive: true,
          onSelect: () => void blockUser(),
        },
      ],
    })
  }
}
