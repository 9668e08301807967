import type { ReactElement } from "react"
import { View } from "react-native"

import { getInitial } from "@/domain/text/initial"
import { pickTone } from "@/theme/pickTone"
import { useTheme } from "@/theme/ThemeProvider"

import { Text } from "./Text"

interface AvatarProps {
  name: string
  size?: number
}

export function Avatar({ name, size = 36 }: AvatarProps): ReactElement {
  const { fill, text } = useTheme().tones[pickTone(name, ["rose", "indigo", "sage"])]
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: text,
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Text
        variant="number"
        allowFontScaling={false}
        style={{ color: fill, fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {getInitial(name)}
      </Text>
    </View>
  )
}
