import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Avatar } from "@/components/Avatar"
import { Button } from "@/components/Button"
import { ListRow } from "@/components/ListRow"
import { type BlockedUser, useSetBlocked } from "@/hooks/queries/useBlockedUsers"
import { getErrorMessage } from "@/services/api/getErrorMessage"
import { showToast } from "@/stores/toast"

export function BlockedUserRow({ user }: { user: BlockedUser }): ReactElement {
  const { t } = useTranslation()
  const { mutate: setBlocked, isPending } = useSetBlocked()
  const name = user.displayName || t("community.unnamedMember")

  function unblockUser(): void {
    setBlocked(
      { userId: user.id, isBlocked: false },
      {
        onSuccess: () => showToast({ message: t("community.block.unblocked", { name }) }),
        onError: (error) => showToast({ message: getErrorMessage(error, t) }),
      },
    )
  }

  return (
    <ListRow
      title={name}
      leading={<Avatar name={name} size={40} />}
      action={
        <Button
          size="small"
          variant="secondary"
          label={t("community.block.unblock")}
          accessibilityLabel={t("community.block.unblockName", { name })}
          isLoading={isPending}
          onPress={unblockUser}
        />
      }
    />
  )
}
