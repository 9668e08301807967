import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import { type Duration, splitStep } from "@/domain/cooking/durations"

interface StepTextProps {
  step: string
  onPressDuration(duration: Duration): void
}

export function StepText({ step, onPressDuration }: StepTextProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Text variant="step" maxFontSizeMultiplier={1.6}>
      {splitStep(step).map(({ text, duration }) =>
        duration ? (
          // Screen readers reach nested text only when its role is "link".
          <Text
            key={duration.start}
            variant="step"
            color="accent"
            role="link"
            aria-label={t("cooking.timer.start", { duration: text })}
            style={styles.duration}
            onPress={() => onPressDuration(duration)}
          >
            <Icon name="timer-outline" size={28} color="accent" />
            {preventBreaks(text)}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  )
}

const WORD_JOINER = "\u2060"
const NO_BREAK_SPACE = "\u00a0"

/** Keeps the icon with the number, and the number with its range and unit. */
function preventBreaks(duration: string): string {
  const joinedText = duration
    .replace(/(\d) /g, `$1${NO_BREAK_SPACE}`)
    .replace(/[-–〜～分秒時]/g, `${WORD_JOINER}$&${WORD_JOINER}`)
  return WORD_JOINER + NO_BREAK_SPACE + joinedText
}

const styles = StyleSheet.create({ duration: { textDecorationLine: "underline" } })
