import type { ReactElement } from "react"
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"

import type { ColorName } from "@/theme/colors"
import { useTheme } from "@/theme/ThemeProvider"
import type { TextVariant } from "@/theme/typography"

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  /** Defaults to "secondaryText" for captions and "text" otherwise. */
  color?: ColorName
  isCentered?: boolean
}

export function Text({
  variant = "body",
  color = variant === "caption" ? "secondaryText" : "text",
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors, typography } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "title" || variant === "heading" ? 1.5 : undefined}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: "center" },
        style,
      ]}
    />
  )
}
