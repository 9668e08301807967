import { type ReactElement, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native"

import { IconButton } from "@/components/IconButton"
import { ZoomablePhoto } from "@/components/photos/ZoomablePhoto"
import { Screen } from "@/components/Screen"
import { StackHeader } from "@/components/StackHeader"
import { useLayoutSize } from "@/hooks/photos/useLayoutSize"
import type { StackScreenProps } from "@/navigation/routes"
import { ThemeProvider } from "@/theme/ThemeProvider"

export function PhotoViewerScreen({ route }: StackScreenProps<"PhotoViewer">): ReactElement {
  const { t } = useTranslation()
  const { photoUrls, initialIndex } = route.params
  const { width } = useWindowDimensions()
  const listRef = useRef<FlatList<string>>(null)
  const [pageSize, measurePage] = useLayoutSize()
  const [pageIndex, setPageIndex] = useState(initialIndex)
  const [zoomedUrl, setZoomedUrl] = useState<string | null>(null)
  const total = photoUrls.length

  const pageButtons = total > 1 && (
    <>
      <IconButton
        icon="chevron-back"
        label={t("photos.previous")}
        isDisabled={pageIndex <= 0}
        onPress={() => listRef.current?.scrollToIndex({ index: pageIndex - 1 })}
      />
      <IconButton
        icon="chevron-forward"
        label={t("photos.next")}
        isDisabled={pageIndex >= total - 1}
        onPress={() => listRef.current?.scrollToIndex({ index: pageIndex + 1 })}
      />
    </>
  )
  const title = t("photos.position", { number: pageIndex + 1, total })

  return (
    <ThemeProvider scheme="dark">
      <Screen
        layout="fixed"
        header={<StackHeader exit="close" title={title} actions={pageButtons} />}
      >
        <View style={styles.pages} onLayout={measurePage}>
          <FlatList
            ref={listRef}
            horizontal
            pagingEnabled
            tabIndex={0}
            data={photoUrls}
            windowSize={3}
            initialNumToRender={1}
            initialScrollIndex={initialIndex}
            showsHorizontalScrollIndicator={false}
            scrollEnabled={zoomedUrl !== photoUrls[pageIndex]}
            keyExtractor={(photoUrl) => photoUrl}
            getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
            onScroll={(event) =>
              setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))
            }
            renderItem={({ item: photoUrl, index }) => (
              <ZoomablePhoto
                photoUrl={photoUrl}
                label={t("photos.photo", { number: index + 1, total })}
                size={{ width, height: pageSize?.height ?? width }}
                isZoomed={zoomedUrl === photoUrl}
                onZoomChange={(isZoomed) => setZoomedUrl(isZoomed ? photoUrl : null)}
              />
            )}
          />
        </View>
      </Screen>
    </ThemeProvider>
  )
}

const styles = StyleSheet.create({ pages: { flex: 1 } })
