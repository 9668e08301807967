import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Card } from "@/components/Card"
import { IconTile } from "@/components/IconTile"
import { ProgressBar } from "@/components/ProgressBar"
import { Text } from "@/components/Text"
import { formatCountdown } from "@/domain/cooking/timers"
import { MAX_DICTATION_SECONDS } from "@/domain/imports/importText"
import { useDictationStore } from "@/stores/importInput"
import { spacing } from "@/theme/metrics"

export function DictationStatus({ isListening }: { isListening: boolean }): ReactElement {
  const { t } = useTranslation()
  const elapsedSeconds = useDictationStore((state) => state.elapsedSeconds)
  const pausedText = t(
    elapsedSeconds >= MAX_DICTATION_SECONDS ? "imports.voice.timeUp" : "imports.voice.paused",
  )
  return (
    <Card isPadded>
      <View style={styles.row}>
        <IconTile
          icon={isListening ? "mic" : "pause"}
          tone={isListening ? "rose" : "neutral"}
          isRound
        />
        <Text variant="rowTitle" color={isListening ? "accent" : "text"} style={styles.status}>
          {isListening ? t("imports.voice.listening") : pausedText}
        </Text>
        <Text variant="number" style={styles.time}>
          {formatCountdown(elapsedSeconds)}
          <Text
            variant="label"
            color="secondaryText"
          >{` / ${formatCountdown(MAX_DICTATION_SECONDS)}`}</Text>
        </Text>
      </View>
      <ProgressBar
        label={t("imports.voice.time")}
        fraction={elapsedSeconds / MAX_DICTATION_SECONDS}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.md },
  status: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
  time: { fontVariant: ["tabular-nums"] },
})
