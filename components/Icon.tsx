import Ionicons from "@expo/vector-icons/Ionicons"
import type { ReactElement } from "react"

import type { ColorName, Tone } from "@/theme/colors"
import { useTheme } from "@/theme/ThemeProvider"

export type IconName = keyof typeof Ionicons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
  /** Uses the text colour of this tone instead of `color`. */
  tone?: Tone
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = "text", tone }: IconProps): ReactElement {
  const { colors, tones } = useTheme()
  return (
    <Ionicons aria-hidden name={name} size={size} color={tone ? tones[tone].text : colors[color]} />
  )
}
