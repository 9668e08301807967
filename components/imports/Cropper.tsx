import { Image } from "expo-image"
import { type ReactElement, type ReactNode, useRef } from "react"
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native"
import { GestureDetector, usePanGesture } from "react-native-gesture-handler"

import {
  type CropEdge,
  type CropRegion,
  fitSize,
  moveCropEdges,
  moveCropRegion,
  type Size,
} from "@/domain/photos/cropRegion"
import { useLayoutSize } from "@/hooks/photos/useLayoutSize"
import type { ImageFile } from "@/services/device/imageEditor"
import { darkColors } from "@/theme/colors"
import { MIN_TOUCH_SIZE, radius } from "@/theme/metrics"

const HANDLE_SIZE = MIN_TOUCH_SIZE
const CORNERS = [
  ["left", "top"],
  ["right", "top"],
  ["left", "bottom"],
  ["right", "bottom"],
] as const satisfies CropEdge[][]

interface CropperProps {
  image: ImageFile
  region: CropRegion
  onChange(region: CropRegion): void
}

/** The image with a frame to drag and resize. Cropping is optional, so screen readers skip it. */
export function Cropper({ image, region, onChange }: CropperProps): ReactElement {
  const [bounds, measureBounds] = useLayoutSize()
  // The margin keeps the handles inside this view, since Android ignores touches outside a parent.
  const size =
    bounds &&
    fitSize(image, {
      width: Math.max(bounds.width - HANDLE_SIZE, 1),
      height: Math.max(bounds.height - HANDLE_SIZE, 1),
    })
  return (
    <View aria-hidden style={styles.stage} onLayout={measureBounds}>
      {size && <CropSurface image={image} region={region} size={size} onChange={onChange} />}
    </View>
  )
}

function CropSurface({
  image,
  region,
  size,
  onChange,
}: CropperProps & { size: Size }): ReactElement {
  const { width, height } = size
  const frame = {
    left: region.left * width,
    top: region.top * height,
    width: (region.right - region.left) * width,
    height: (region.bottom - region.top) * height,
  }
  const shadeWidths = {
    borderLeftWidth: frame.left,
    borderTopWidth: frame.top,
    borderRightWidth: (1 - region.right) * width,
    borderBottomWidth: (1 - region.bottom) * height,
  }

  return (
    <View style={styles.surface}>
      <View style={size}>
        <Image source={{ uri: image.uri }} alt="" style={size} />
        <View style={[StyleSheet.absoluteFill, styles.shade, shadeWidths]} />
      </View>
      <DragArea
        testID="crop-frame"
        region={region}
        style={[styles.frame, frame]}
        onDrag={(start, x, y) => onChange(moveCropRegion(start, x / width, y / height))}
      />
      {CORNERS.map((edges) => (
        <DragArea
          key={edges.join()}
          testID={`crop-${edges.join("-")}`}
          region={region}
          style={[
            styles.handle,
            { left: region[edges[0]] * width, top: region[edges[1]] * height },
          ]}
          onDrag={(start, x, y) => onChange(moveCropEdges(start, edges, x / width, y / height))}
        >
          <View style={styles.knob} />
        </DragArea>
      ))}
    </View>
  )
}

interface DragAreaProps {
  testID: string
  region: CropRegion
  style: StyleProp<ViewStyle>
  children?: ReactNode
  /** Receives the region at the start of the drag, and the distance since then in points. */
  onDrag(startRegion: CropRegion, x: number, y: number): void
}

function DragArea({ region, onDrag, ...viewProps }: DragAreaProps): ReactElement {
  const startRegion = useRef(region)
  const gesture = usePanGesture({
    // The callbacks set React state, so they must not become worklets.
    disableReanimated: true,
    minDistance: 1,
    onBegin: () => {
      startRegion.current = region
    },
    onUpdate: ({ translationX, translationY }) =>
      onDrag(startRegion.current, translationX, translationY),
  })
  return (
    <GestureDetector gesture={gesture}>
      <View {...viewProps} />
    </GestureDetector>
  )
}

// A photo is judged best on a dark ground, so the stage is the same in both themes.
const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: darkColors.surface,
  },
  surface: { padding: HANDLE_SIZE / 2 },
  shade: { borderColor: darkColors.scrim },
  frame: {
    position: "absolute",
    margin: HANDLE_SIZE / 2,
    borderWidth: 2,
    borderColor: darkColors.accent,
  },
  handle: {
    position: "absolute",
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  knob: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: darkColors.accentOnText,
    backgroundColor: darkColors.text,
  },
})
