import type { ReactElement } from "react"
import { View } from "react-native"

import { Avatar } from "@/components/Avatar"
import type { ColorName } from "@/theme/colors"
import { radius } from "@/theme/metrics"
import { useTheme } from "@/theme/ThemeProvider"

const MAX_AVATAR_COUNT = 3

interface AvatarStackProps {
  names: string[]
  size: number
  /** The colour behind the stack, which separates overlapping avatars. */
  outlineColor?: ColorName
}

export function AvatarStack({
  names,
  size,
  outlineColor = "surface",
}: AvatarStackProps): ReactElement {
  const { colors } = useTheme()
  const outline = { borderWidth: 2, borderRadius: radius.pill, borderColor: colors[outlineColor] }
  return (
    <View aria-hidden style={{ flexDirection: "row" }}>
      {names.slice(0, MAX_AVATAR_COUNT).map((name, index) => (
        <View key={index} style={[outline, index > 0 && { marginLeft: -size / 3.5 }]}>
          <Avatar name={name} size={size} />
        </View>
      ))}
    </View>
  )
}
