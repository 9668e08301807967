import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import type { VoiceCommand } from "@/domain/cooking/voiceCommands"
import { useVoiceCommands } from "@/hooks/cooking/useVoiceCommands"

import { HintButton } from "./HintButton"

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
  const note =
    isRemote && (isListening || status === "off") ? t("cooking.voice.remoteAudio") : undefined

  return (
    <HintButton
      icon={isListening ? "mic" : "mic-off-outline"}
      iconColor={isListening ? "accent" : "secondaryText"}
      text={hasHeardText ? t("cooking.voice.heard", { text: heardText }) : statusText}
      isEmphasized={hasHeardText}
      note={note}
      label={[isListening ? t("cooking.voice.mute") : statusText, note].filter(Boolean).join(" ")}
      onPress={toggle}
    />
  )
}
