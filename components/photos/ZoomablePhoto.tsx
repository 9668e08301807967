import { Image } from "expo-image"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler"
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import type { Size } from "@/domain/photos/cropRegion"
import { usePhotoSource } from "@/hooks/usePhotoSource"
import { MOTION_DURATION_MS, spacing } from "@/theme/metrics"

const MAX_SCALE = 5
const DOUBLE_TAP_SCALE = 2.5

interface ZoomablePhotoProps {
  photoUrl: string
  label: string
  size: Size
  /** A drag moves a zoomed photo, and otherwise belongs to the pager around it. */
  isZoomed: boolean
  onZoomChange(isZoomed: boolean): void
}

export function ZoomablePhoto({
  photoUrl,
  label,
  size,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation()
  const source = usePhotoSource(photoUrl, "full")
  const [hasFailed, setHasFailed] = useState(false)
  const scale = useSharedValue(1)
  const offsetX = useSharedValue(0)
  const offsetY = useSharedValue(0)

  useEffect(() => {
    if (!isZoomed) scale.set(withTiming(1, { duration: MOTION_DURATION_MS }))
  }, [isZoomed, scale])

  function clampOffset(offset: number, length: number): number {
    "worklet"
    const maxOffset = (length * (scale.get() - 1)) / 2
    return clamp(offset, -maxOffset, maxOffset)
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
    onDeactivate: () => scheduleOnRN(onZoomChange, scale.get() > 1),
  })
  const pan = usePanGesture({
    enabled: isZoomed,
    onUpdate: ({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, size.width))
      offsetY.set(clampOffset(offsetY.get() + changeY, size.height))
    },
  })
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      if (!isZoomed) scale.set(withTiming(DOUBLE_TAP_SCALE, { duration: MOTION_DURATION_MS }))
      scheduleOnRN(onZoomChange, !isZoomed)
    },
  })
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap)
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), size.width) },
      { translateY: clampOffset(offsetY.get(), size.height) },
      { scale: scale.get() },
    ],
  }))

  if (hasFailed) {
    return (
      <View style={[size, styles.failure]}>
        <Icon name="cloud-offline-outline" size={40} color="secondaryText" />
        <Text color="secondaryText" isCentered>
          {t("photos.unavailable")}
        </Text>
      </View>
    )
  }
  return (
    <GestureDetector gesture={gesture}>
      <View style={[size, styles.page]}>
        <Animated.View style={[size, zoomStyle]}>
          <Image
            source={source}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            allowDownscaling={false}
            style={size}
            onError={() => setHasFailed(true)}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  page: { overflow: "hidden" },
  failure: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xxl,
  },
})
