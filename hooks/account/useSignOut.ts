import { useTranslation } from "react-i18next"

import { useSyncSummary } from "@/hooks/sync/useSyncSummary"
import { useMenu } from "@/hooks/useMenu"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { useServices } from "@/hooks/useServices"
import { getErrorMessage } from "@/services/api/getErrorMessage"
import { showToast } from "@/stores/toast"

/** Returns a function that signs out after a confirmation, which warns of unsynced changes. */
export function useSignOut(): () => void {
  const { t } = useTranslation()
  const { account } = useServices()
  const navigation = useRootNavigation()
  const openMenu = useMenu()
  const { unsyncedCount } = useSyncSummary()

  async function signOut(): Promise<void> {
    try {
      await account.signOut()
      // Open screens may hold the account's data in their state.
      navigation.reset({ routes: [{ name: "Tabs" }] })
      showToast({ message: t("account.signOut.done") })
    } catch (error) {
      showToast({ message: getErrorMessage(error, t) })
    }
  }

  return function confirmSignOut() {
    const isSynced = unsyncedCount === 0
    openMenu({
      title: t("account.signOut.title"),
      message: isSynced
        ? t("account.signOut.message")
        : t("account.unsyncedWarning", { count: unsyncedCount }),
      items: [
        {
          label: isSynced ? t("account.signOut.action") : t("account.signOut.confirmUnsynced"),
          isDestructive: true,
          onSelect: () => void signOut(),
        },
      ],
    })
  }
}
