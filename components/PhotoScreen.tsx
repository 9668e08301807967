import { useNavigation } from "@react-navigation/native"
import { type ReactElement, type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useRootNavigation } from "@/hooks/useRootNavigation"
import { createStyles } from "@/theme/createStyles"
import { PAGE_MARGIN, radius, spacing } from "@/theme/metrics"

import { Badge } from "./Badge"
import { Cover } from "./Cover"
import { EdgeFade } from "./EdgeFade"
import { IconButton } from "./IconButton"
import { Screen } from "./Screen"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

const BAR_HEIGHT = 60
const PHOTO_HEIGHT = 240
const INITIAL_HEIGHT = 150

interface PhotoScreenProps {
  /** Shown in the top bar once the photo has scrolled away. The children repeat it as a heading. */
  title: string
  photoUrls: string[]
  /** Circle icon buttons at the top right. */
  actions?: ReactNode
  footer?: ReactNode
  children: ReactNode
}

/** A detail screen that starts with the record's photos, which open in the viewer. */
export function PhotoScreen({
  title,
  photoUrls,
  actions,
  footer,
  children,
}: PhotoScreenProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const [isBarSolid, setIsBarSolid] = useState(false)
  const coverHeight = photoUrls.length > 0 ? PHOTO_HEIGHT : INITIAL_HEIGHT

  return (
    <Screen layout="fixed" isEdgeToEdge footer={footer}>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={(event) =>
          setIsBarSolid(event.nativeEvent.contentOffset.y > coverHeight - BAR_HEIGHT - radius.sheet)
        }
        contentContainerStyle={{ paddingBottom: (footer ? 0 : insets.bottom) + spacing.xl }}
      >
        <PhotoPages title={title} photoUrls={photoUrls} height={coverHeight + insets.top} />
        <View style={styles.content}>{children}</View>
      </ScrollView>
      {/* Keeps the clock and battery readable over any photo. */}
      {photoUrls.length > 0 && <EdgeFade edge="top" height={insets.top * 1.6} opaqueFraction={0} />}
      <View
        pointerEvents="box-none"
        style={[
          styles.bar,
          isBarSolid && styles.solidBar,
          { height: BAR_HEIGHT + insets.top, paddingTop: insets.top },
        ]}
      >
        <IconButton
          variant="circle"
          icon="arrow-back"
          label={t("common.back")}
          onPress={() => navigation.goBack()}
        />
        <Text
          variant="rowTitle"
          aria-hidden
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.barTitle}
        >
          {isBarSolid ? title : ""}
        </Text>
        {actions}
      </View>
    </Screen>
  )
}

interface PhotoPagesProps {
  title: string
  photoUrls: string[]
  height: number
}

function PhotoPages({ title, photoUrls, height }: PhotoPagesProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useRootNavigation()
  const { width } = useWindowDimensions()
  const [pageIndex, setPageIndex] = useState(0)
  if (photoUrls.length === 0)
    return <Cover title={title} size={height} isFullWidth style={styles.initialCover} />

  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={64}
        onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {photoUrls.map((photoUrl, index) => (
          <Touchable
            key={photoUrl}
            label={t("common.viewPhoto", { number: index + 1, total: photoUrls.length })}
            onPress={() => navigation.navigate("PhotoViewer", { photoUrls, initialIndex: index })}
            style={{ width }}
          >
            <Cover title={title} photoUrl={photoUrl} size={height} isFullWidth />
          </Touchable>
        ))}
      </ScrollView>
      {photoUrls.length > 1 && (
        <View aria-hidden style={styles.pageNumber}>
          <Badge icon="images" label={`${pageIndex + 1} / ${photoUrls.length}`} />
        </View>
      )}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  content: {
    gap: spacing.lg,
    marginTop: -radius.sheet,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 20,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  initialCover: { paddingTop: spacing.lg },
  bar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: PAGE_MARGIN,
  },
  solidBar: { backgroundColor: colors.background, borderBottomWidth: 1, borderColor: colors.soft },
  barTitle: { flex: 1 },
  pageNumber: { position: "absolute", right: PAGE_MARGIN, bottom: radius.sheet + spacing.sm },
}))
