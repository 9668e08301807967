import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list"
import type { ReactElement, Ref } from "react"

import { useBottomInset } from "@/hooks/useBottomInset"
import { PAGE_MARGIN, spacing } from "@/theme/metrics"

import { ADD_BUTTON_CLEARANCE } from "./AddButton"

type ScreenListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }

/** The virtualized list of a fixed `Screen`. Its last row scrolls clear of the tabs and buttons. */
export function ScreenList<Item>(listProps: ScreenListProps<Item>): ReactElement {
  const bottomInset = useBottomInset()
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default would keep a newly saved first row above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: PAGE_MARGIN,
        paddingTop: spacing.xs,
        paddingBottom: bottomInset + ADD_BUTTON_CLEARANCE,
      }}
      {...listProps}
    />
  )
}
