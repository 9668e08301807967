import { Image } from "expo-image"
import type { ReactElement } from "react"
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native"

import { getInitial } from "@/domain/text/initial"
import { usePhotoSource } from "@/hooks/usePhotoSource"
import { pickTone } from "@/theme/pickTone"
import { useTheme } from "@/theme/ThemeProvider"

import { Icon } from "./Icon"
import { Text } from "./Text"

const MAX_THUMBNAIL_HEIGHT = 200

interface CoverProps {
  title: string
  photoUrl?: string
  /** The height, and the width too unless `style` or `isFullWidth` sets another. */
  size: number
  isFullWidth?: boolean
  style?: StyleProp<ViewStyle>
}

/** A record's photo over a tinted initial, which shows when the photo is absent or not loaded. */
export function Cover({
  title,
  photoUrl,
  size,
  isFullWidth = false,
  style,
}: CoverProps): ReactElement {
  const tone = pickTone(title)
  const { fill, text } = useTheme().tones[tone]
  const initial = getInitial(title)
  const fontSize = Math.min(size * 0.42, 84)
  const shape = isFullWidth
    ? styles.fullWidth
    : { width: size, borderRadius: Math.min(size / 4.5, 14) }

  return (
    <View aria-hidden style={[styles.cover, { height: size, backgroundColor: fill }, shape, style]}>
      {initial ? (
        <Text
          variant="bodyBold"
          allowFontScaling={false}
          style={{ color: text, fontSize, lineHeight: fontSize * 1.5 }}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="restaurant-outline" size={fontSize} tone={tone} />
      )}
      {!!photoUrl && <CoverPhoto photoUrl={photoUrl} isThumbnail={size <= MAX_THUMBNAIL_HEIGHT} />}
    </View>
  )
}

function CoverPhoto({
  photoUrl,
  isThumbnail,
}: {
  photoUrl: string
  isThumbnail: boolean
}): ReactElement {
  const source = usePhotoSource(photoUrl, isThumbnail ? "thumbnail" : "full")
  return (
    <Image
      source={source}
      recyclingKey={photoUrl}
      alt=""
      contentFit="cover"
      style={StyleSheet.absoluteFill}
    />
  )
}

const styles = StyleSheet.create({
  cover: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  fullWidth: { width: "100%" },
})
