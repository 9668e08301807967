import { type ReactElement, useId } from "react"
import { View } from "react-native"
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg"

import { useTheme } from "@/theme/ThemeProvider"

interface EdgeFadeProps {
  edge: "top" | "bottom"
  height: number
  /** The share of `height`, from the edge, that hides the content fully. */
  opaqueFraction: number
}

/** Fades the content into the page's colour at one edge of the parent. */
export function EdgeFade({ edge, height, opaqueFraction }: EdgeFadeProps): ReactElement {
  const { background } = useTheme().colors
  const gradientId = useId()
  const [startY, endY] = edge === "top" ? [0, 1] : [1, 0]
  return (
    <View
      aria-hidden
      pointerEvents="none"
      style={{ position: "absolute", left: 0, right: 0, [edge]: 0 }}
    >
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={startY} y2={endY}>
            <Stop offset={opaqueFraction} stopColor={background} stopOpacity={1} />
            <Stop offset={1} stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}
