import type { ReactElement } from "react"

import type { PagerProps } from "@/services/device/pager"

/** Shows the selected page only. It has no swipe gesture. */
export function FakePager({ pageIndex, children }: PagerProps): ReactElement | null {
  return children[pageIndex] ?? null
}
