import { useIsFocused } from "@react-navigation/native"
import { useEffect, useEffectEvent, useState } from "react"
import { useTranslation } from "react-i18next"

import { isTimerRinging } from "@/domain/cooking/timers"
import type { VoiceCommand } from "@/domain/cooking/voiceCommands"
import { useClockValue } from "@/hooks/useClockValue"
import { useDevice } from "@/hooks/useDevice"
import { useIsAppActive } from "@/hooks/useIsAppActive"
import { useLanguage } from "@/i18n/useLanguage"
import { createCommandDetector } from "@/services/cooking/createCommandDetector"
import type {
  SpeechFailure,
  SpeechPermission,
  SpeechSupport,
} from "@/services/device/speechRecognition"
import { SpeechListener } from "@/services/speech/SpeechListener"
import { useCookingStore } from "@/stores/cooking"

const HEARD_TEXT_TIMEOUT_MS = 4000
const ALARM_RELEASE_DELAY_MS = 500

export type VoiceStatus =
  "listening" | "off" | "denied" | "unavailable" | "failed" | "networkFailed"

interface VoiceCommands {
  status: VoiceStatus
  /** The latest utterance, for a few seconds. */
  heardText: string
  /** Whether audio may leave the phone. */
  isRemote: boolean
  /** Mutes while listening, and otherwise does what listening needs. */
  toggle(): void
}

const FAILURE_STATUSES: Record<SpeechFailure, VoiceStatus> = {
  permission: "denied",
  unavailable: "unavailable",
  network: "networkFailed",
  interrupted: "failed",
  recognizer: "failed",
}

/** Listens while the screen is focused. `isSuspended` keeps the app from hearing its own voice. */
export function useVoiceCommands(
  onCommand: (command: VoiceCommand) => void,
  isSuspended: boolean,
): VoiceCommands {
  const { t } = useTranslation()
  const { speechRecognition, system } = useDevice()
  const language = useLanguage()
  const isFocused = useIsFocused()
  const isAppActive = useIsAppActive()
  const isMuted = useCookingStore((state) => state.isMuted)
  const timers = useCookingStore((state) => state.timers)
  const isRinging = useClockValue((now) =>
    timers.some((timer) => isTimerRinging(timer, now - ALARM_RELEASE_DELAY_MS)),
  )
  const [listener] = useState(() => new SpeechListener(speechRecognition))
  const [permission, setPermission] = useState<SpeechPermission>("undetermined")
  const [support, setSupport] = useState<SpeechSupport | null>(null)
  const [failure, setFailure] = useState<SpeechFailure | null>(null)
  const [heardText, setHeardText] = useState("")
  const status = getStatus({ permission, support, failure, isMuted })
  const isListening = status === "listening" && isFocused && isAppActive && !isSuspended

  // Returning from the settings or from a phone call may have made listening possible again.
  useEffect(() => {
    if (!isAppActive) return
    void Promise.all([
      speechRecognition.getPermission().then(setPermission),
      speechRecognition.getSupport(language).then(setSupport),
    ]).then(() => setFailure(null))
  }, [isAppActive, language, speechRecognition])

  const runCommand = useEffectEvent(onCommand)
  useEffect(() => {
    if (!isListening || !support) return
    const detector = createCommandDetector((command) => runCommand(command))
    listener.start({
      mode: "commands",
      support,
      expectedPhrases: t("cooking.voice.phrases").split("|"),
      onUtterance(utterance) {
        setHeardText(utterance.text)
        detector.handleUtterance(utterance)
      },
      onFailure: setFailure,
    })
    return () => {
      detector.stop()
      void listener.stop()
    }
    // iOS deactivates the audio session when an alarm stops, which ends recognition without an event.
  }, [isListening, isRinging, listener, support, t])

  useEffect(() => {
    if (heardText === "") return
    const timeout = setTimeout(() => setHeardText(""), HEARD_TEXT_TIMEOUT_MS)
    return () => clearTimeout(timeout)
  }, [heardText])

  function toggle(): void {
    if (status === "denied") return void system.openSettings()
    useCookingStore.setState({ isMuted: status === "listening" })
    setFailure(null)
    if (permission !== "granted") void speechRecognition.requestPermission().then(setPermission)
  }

  return { status, heardText, isRemote: support?.isOnDevice === false, toggle }
}

function getStatus(state: {
  permission: SpeechPermission
  support: SpeechSupport | null
  failure: SpeechFailure | null
  isMuted: boolean
}): VoiceStatus {
  if (state.support?.isAvailable === false) return "unavailable"
  if (state.permission === "denied") return "denied"
  if (state.failure) return FAILURE_STATUSES[state.failure]
  return state.permission === "granted" && !state.isMuted ? "listening" : "off"
}
