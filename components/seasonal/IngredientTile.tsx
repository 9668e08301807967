import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Path } from "react-native-svg"

import type { SeasonalIngredient } from "@/domain/seasonal/catalog"
import { GLYPH_PATHS } from "@/domain/seasonal/glyphs"
import { radius } from "@/theme/metrics"
import { useTheme } from "@/theme/ThemeProvider"

interface IngredientTileProps {
  ingredient: SeasonalIngredient
  size?: number
}

export function IngredientTile({ ingredient, size = 44 }: IngredientTileProps): ReactElement {
  const { fill, text } = useTheme().tones[ingredient.tone]
  const glyphSize = size * 0.62
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor: fill }]}>
      <Svg width={glyphSize} height={glyphSize} viewBox="0 0 24 24">
        <Path
          d={GLYPH_PATHS[ingredient.glyph]}
          fill="none"
          stroke={text}
          strokeWidth={1.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
})
