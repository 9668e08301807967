import { useMutation } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { useAccount } from "@/hooks/useAccount"
import { useMenu } from "@/hooks/useMenu"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { useServices } from "@/hooks/useServices"
import { showToast } from "@/stores/toast"

interface AccountDeletion {
  isDeleting: boolean
  error: Error | null
  confirmDeletion(deleteCommunityRecipes: boolean): void
}

export function useDeleteAccount(): AccountDeletion {
  const { t } = useTranslation()
  const { account } = useServices()
  const email = useAccount()?.email
  const navigation = useRootNavigation()
  const openMenu = useMenu()
  const { mutate, isPending, error } = useMutation({
    mutationFn: (deleteCommunityRecipes: boolean) => account.deleteAccount(deleteCommunityRecipes),
    onSuccess() {
      navigation.reset({ routes: [{ name: "Tabs" }] })
      showToast({ message: t("account.deleteAccount.done") })
    },
  })

  function confirmDeletion(deleteCommunityRecipes: boolean): void {
    openMenu({
      title: t("account.deleteAccount.confirmTitle", { email }),
      message: t("account.deleteAccount.heading"),
      items: [
        {
          label: t("account.deleteAccount.confirm"),
          isDestructive: true,
          onSelect: () => mutate(deleteCommunityRecipes),
        },
      ],
    })
  }

  return { isDeleting: isPending, error, confirmDeletion }
}
