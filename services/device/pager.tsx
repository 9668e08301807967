import { type ComponentType, type ReactElement, useEffect, useRef } from "react"
import { StyleSheet, View } from "react-native"
import PagerView from "react-native-pager-view"

export interface PagerProps {
  pageIndex: number
  onPageChange: (pageIndex: number) => void
  /** One keyed element per page. */
  children: ReactElement[]
}

export type Pager = ComponentType<PagerProps>

export function NativePager({ pageIndex, onPageChange, children }: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null)

  // An animated jump would report the pages that it passes as selected.
  useEffect(() => pagerRef.current?.setPageWithoutAnimation(pageIndex), [pageIndex])

  return (
    <PagerView
      // Remounting selects `initialPage` again after a page is added, replaced or removed.
      key={children.map((page) => page.key).join()}
      ref={pagerRef}
      style={styles.pager}
      initialPage={pageIndex}
      onPageSelected={(event) => onPageChange(event.nativeEvent.position)}
    >
      {children.map((page) => (
        <View key={page.key} collapsable={false} style={styles.page}>
          {page}
        </View>
      ))}
    </PagerView>
  )
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  page: { width: "100%", height: "100%" },
})
