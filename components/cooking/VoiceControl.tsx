import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import type { VoiceCommand } from "@/domain/cooking/voiceCommands"
import { useVoiceCommands } from "@/hooks/cooking/useVoiceCommands"
import { spacing } from "@/theme/metrics"

import { COOKING_TOUCH_SIZE } from "./metrics"

interface VoiceControlProps {
  isSpeaking: boolean
  onCommand(command: VoiceCommand): void
}

/** Listens for commands, shows what was heard, and mutes when pressed. */
export function VoiceControl({ isSpeaking, onCommand }: VoiceControlProps): ReactElement {
  const { t } = useTranslation()
  const { status, heardText, isRemote, toggle } = useVoiceCommands(onCommand, isSpeaking)
  const isListening = status === "listening"
  const hasHeardText = isListening && heardText !== ""
  const statusText = t(`cooking.voice.${isListening && isSpeaking ? "speaking" : status}`)

  return (
    <Touchable
      label={isListening ? t("cooking.voice.mute") : statusText}
      style={styles.row}
      onPress={toggle}
    >
      <Icon
        name={isListening ? "mic" : "mic-off-outline"}
        color={isListening ? "accent" : "secondaryText"}
      />
      <View style={styles.texts}>
        <Text
          variant={hasHeardText ? "label" : "caption"}
          numberOfLines={hasHeardText ? 2 : undefined}
          maxFontSizeMultiplier={1.3}
        >
          {hasHeardText ? t("cooking.voice.heard", { text: heardText }) : statusText}
        </Text>
        {isRemote && (isListening || status === "off") && (
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {t("cooking.voice.remoteAudio")}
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
    marginVertical: -spacing.sm,
  },
  texts: { flexShrink: 1 },
})
