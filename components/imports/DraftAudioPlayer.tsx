import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Card } from "@/components/Card"
import { Field } from "@/components/Field"
import { IconButton } from "@/components/IconButton"
import { ProgressBar } from "@/components/ProgressBar"
import { Text } from "@/components/Text"
import { formatCountdown } from "@/domain/cooking/timers"
import { useAudioPlaylist } from "@/hooks/imports/useAudioPlaylist"
import { spacing } from "@/theme/metrics"

/** Plays what was said for a voice draft. The recognizer writes one part per session. */
export function DraftAudioPlayer({ audioUrls }: { audioUrls: string[] }): ReactElement {
  const { t } = useTranslation()
  const { state, positionSeconds, durationSeconds, partIndex, togglePlayback, playNextPart } =
    useAudioPlaylist(audioUrls)
  const isPlaying = state === "playing"
  const hasParts = audioUrls.length > 1
  const isLoaded = durationSeconds > 0
  const captions = [
    hasParts && t("imports.audio.part", { number: partIndex + 1, total: audioUrls.length }),
    isLoaded &&
      [positionSeconds, durationSeconds]
        .map((seconds) => formatCountdown(Math.round(seconds)))
        .join(" / "),
  ]

  return (
    <Field error={state === "failed" ? t("imports.audio.failed") : undefined}>
      <Card style={styles.card}>
        <IconButton
          variant="accent"
          icon={isPlaying ? "pause" : "play"}
          label={t(isPlaying ? "imports.audio.pause" : "imports.audio.play")}
          onPress={togglePlayback}
        />
        <View style={styles.texts}>
          <Text variant="label">{t("imports.audio.title")}</Text>
          <ProgressBar
            label={t("imports.audio.title")}
            fraction={isLoaded ? positionSeconds / durationSeconds : 0}
          />
          <Text variant="caption">
            {isLoaded ? captions.filter(Boolean).join(" · ") : t("imports.audio.hint")}
          </Text>
        </View>
        {hasParts && (
          <IconButton
            icon="play-skip-forward"
            label={t("imports.audio.next")}
            onPress={playNextPart}
          />
        )}
      </Card>
    </Field>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
})
