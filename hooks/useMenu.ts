import { useActionSheet } from "@expo/react-native-action-sheet"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { radius, spacing } from "@/theme/metrics"
import { useTheme } from "@/theme/ThemeProvider"

// On Android the library reports the selection before it has rendered as closed, and it drops a
// menu that is opened in between.
const SELECTION_DELAY_MS = 50

export interface MenuItem {
  label: string
  isDestructive?: boolean
  onSelect(): void
}

interface Menu {
  title?: string
  message?: string
  /** A false entry is left out, so that an item can be conditional. */
  items: (MenuItem | false)[]
  cancelLabel?: string
  onCancel?(): void
}

/**
 * Returns a function that opens the platform's action sheet. A menu with a message and one
 * destructive item is how the app asks for confirmation.
 */
export function useMenu(): (menu: Menu) => void {
  const { t } = useTranslation()
  const { showActionSheetWithOptions } = useActionSheet()
  const { colors, scheme, typography } = useTheme()
  const insets = useSafeAreaInsets()

  return function openMenu({ title, message, items, cancelLabel = t("common.cancel"), onCancel }) {
    const shownItems = items.filter((item) => item !== false)
    Keyboard.dismiss()
    showActionSheetWithOptions(
      {
        title,
        message,
        options: [...shownItems.map((item) => item.label), cancelLabel],
        cancelButtonIndex: shownItems.length,
        destructiveButtonIndex: shownItems.flatMap((item, index) =>
          item.isDestructive ? [index] : [],
        ),
        userInterfaceStyle: scheme,
        // The remaining options style the sheet that the library draws on Android.
        useModal: true,
        destructiveColor: colors.error,
        textStyle: { ...typography.rowTitle, color: colors.text },
        titleTextStyle: { ...typography.section, color: colors.text },
        messageTextStyle: { ...typography.body, color: colors.secondaryText },
        separatorStyle: { backgroundColor: colors.soft },
        containerStyle: {
          backgroundColor: colors.surface,
          borderTopLeftRadius: radius.sheet,
          borderTopRightRadius: radius.sheet,
          paddingTop: spacing.sm,
          paddingBottom: insets.bottom,
        },
      },
      (index = shownItems.length) => {
        const handleSelection = shownItems[index]?.onSelect ?? onCancel
        if (handleSelection) setTimeout(handleSelection, SELECTION_DELAY_MS)
      },
    )
  }
}
