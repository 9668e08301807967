import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { Icon, type IconName } from "@/components/Icon"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import type { ColorName } from "@/theme/colors"
import { spacing } from "@/theme/metrics"

import { COOKING_TOUCH_SIZE } from "./metrics"

interface HintButtonProps {
  icon: IconName
  iconColor: ColorName
  text: string
  isEmphasized?: boolean
  /** A second line. */
  note?: string
  /** Defaults to `text`. */
  label?: string
  onPress(): void
}

/** A status line that can be pressed. It is compact, to leave the height to the step. */
export function HintButton({
  icon,
  iconColor,
  text,
  isEmphasized,
  note,
  label = text,
  onPress,
}: HintButtonProps): ReactElement {
  return (
    <Touchable label={label} style={styles.row} onPress={onPress}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.texts}>
        <Text
          variant={isEmphasized ? "label" : "caption"}
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}
        >
          {text}
        </Text>
        {!!note && (
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {note}
          </Text>
        )}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: COOKING_TOUCH_SIZE,
    marginVertical: -spacing.xs,
  },
  texts: { flexShrink: 1 },
})
