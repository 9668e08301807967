import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useRef } from "react"
import { useTranslation } from "react-i18next"

import { useMenu } from "./useMenu"

/**
 * Asks before the back button or gesture leaves a form while `hasChanges` is true.
 * Returns `allowExit`, which a form calls after saving and before it navigates.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const openMenu = useMenu()
  const isExitAllowed = useRef(false)

  usePreventRemove(hasChanges, ({ data }) => {
    const exitScreen = (): void => navigation.dispatch(data.action)
    if (isExitAllowed.current) return exitScreen()
    openMenu({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      items: [{ label: t("common.discard.confirm"), isDestructive: true, onSelect: exitScreen }],
      cancelLabel: t("common.discard.cancel"),
    })
  })

  return function allowExit() {
    isExitAllowed.current = true
  }
}
