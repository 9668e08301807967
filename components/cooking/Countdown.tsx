import type { ReactElement } from "react"
import { StyleSheet } from "react-native"

import { Text } from "@/components/Text"
import { formatCountdown, getRemainingMilliseconds, type Timer } from "@/domain/cooking/timers"
import { useClockValue } from "@/hooks/useClockValue"
import type { ColorName } from "@/theme/colors"
import type { TextVariant } from "@/theme/typography"

interface CountdownProps {
  timer: Timer
  variant: TextVariant
  color: ColorName
}

/** The only component that re-renders when a timer ticks. */
export function Countdown({ timer, variant, color }: CountdownProps): ReactElement {
  const seconds = useClockValue((now) => Math.ceil(getRemainingMilliseconds(timer, now) / 1000))
  return (
    <Text
      role="timer"
      variant={variant}
      color={color}
      maxFontSizeMultiplier={1.4}
      style={styles.digits}
    >
      {formatCountdown(seconds)}
    </Text>
  )
}

const styles = StyleSheet.create({ digits: { fontVariant: ["tabular-nums"] } })
