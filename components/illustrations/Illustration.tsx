import type { ReactElement } from "react"
import { View } from "react-native"
import Svg, { Ellipse, Path } from "react-native-svg"

import { useTheme } from "@/theme/ThemeProvider"

import { ILLUSTRATION_PAINTS, ILLUSTRATION_SHAPES, type Shape } from "./shapes"

const BACKDROP_COLORS = { light: "#F3E4E2", dark: "#E3CFCB" }

export type IllustrationName = keyof typeof ILLUSTRATION_SHAPES

interface IllustrationProps {
  name: IllustrationName
  width?: number
}

export function Illustration({ name, width = 190 }: IllustrationProps): ReactElement {
  const { scheme } = useTheme()
  const shapes: Shape[] = ILLUSTRATION_SHAPES[name]
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 200 150">
        <Ellipse cx={100} cy={77} rx={98} ry={72} fill={BACKDROP_COLORS[scheme]} />
        {shapes.map(({ path, fill, stroke }) => (
          <Path
            key={path}
            d={path}
            fill={fill ? ILLUSTRATION_PAINTS[fill] : "none"}
            stroke={ILLUSTRATION_PAINTS[stroke ?? "ink"]}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  )
}
