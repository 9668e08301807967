import type { ReactElement } from "react"
import { View } from "react-native"

import type { Tone } from "@/theme/colors"
import { useTheme } from "@/theme/ThemeProvider"

import { Icon, type IconName } from "./Icon"

interface IconTileProps {
  icon: IconName
  tone?: Tone
  size?: number
  isRound?: boolean
}

/** An icon on a tinted square or circle, for the leading edge of a row. */
export function IconTile({
  icon,
  tone = "rose",
  size = 44,
  isRound = false,
}: IconTileProps): ReactElement {
  const { tones } = useTheme()
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? size / 2 : size / 4,
        backgroundColor: tones[tone].fill,
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} tone={tone} />
    </View>
  )
}
