import type { ReactElement } from "react"

import type { ColorName } from "@/theme/colors"
import { createStyles } from "@/theme/createStyles"
import { MIN_TOUCH_SIZE, radius } from "@/theme/metrics"

import { Icon, type IconName } from "./Icon"
import { Touchable } from "./Touchable"

interface IconButtonProps {
  icon: IconName
  label: string
  /** Use "circle" in a tab's header and over a photo. */
  variant?: "plain" | "circle" | "accent"
  color?: ColorName
  size?: number
  isDisabled?: boolean
  onPress(): void
}

export function IconButton({
  icon,
  label,
  variant = "plain",
  color = variant === "accent" ? "onAccent" : "text",
  size = MIN_TOUCH_SIZE,
  isDisabled,
  onPress,
}: IconButtonProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], { width: size, height: size }]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  plain: {},
  circle: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.soft },
  accent: { backgroundColor: colors.accent },
}))
